import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Dialog, Toast } from '../components';
import { useRuntime } from '../hooks/useRuntime';

export const FeedbackOverlay = (): ReactElement => {
    const { toast, confirmation, dismissToast, answerConfirmation } = useStore(
        useRuntime().feedbackStore,
    );
    return (
        <>
            <Dialog request={confirmation} onAnswer={answerConfirmation} />
            <Toast toast={toast} onDismiss={dismissToast} />
        </>
    );
};
