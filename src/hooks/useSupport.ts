import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { countUnreadReplies, INITIAL_SUPPORT_STATE } from '../store/supportStore';
import type { SupportDraft, SupportMessage } from '../types/support';
import { logError } from '../utils/errors';
import { getMessageLengthError } from '../utils/supportText';
import { useIsForeground, useIsOnline } from './useConnectivity';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useSessionStore } from './useSessionStore';

export const useUnreadReplyCount = (): number =>
    useStore(useRuntime().support.supportStore, countUnreadReplies);

export type DeliveryProblem = 'signInExpired' | 'offline' | 'unreachable';

/** Returns why messages cannot be sent at present, or null if they can. */
export const useDeliveryProblem = (): DeliveryProblem | null => {
    const { supportStore } = useRuntime().support;
    const hasSyncFailed = useStore(supportStore, (state) => state.hasSyncFailed);
    const isExpired = useSessionStore(({ account, token }) => account !== null && token === null);
    const isOnline = useIsOnline();
    if (isExpired) {
        return 'signInExpired';
    }
    if (!isOnline) {
        return 'offline';
    }
    return hasSyncFailed ? 'unreachable' : null;
};

interface SupportThread {
    messages: SupportMessage[];
    syncThread(): void;
    retryMessage(messageId: string): void;
    discardMessage(messageId: string): void;
}

/** Refreshes the thread on mount, and marks its replies read while the screen is in view. */
export const useSupportThread = (): SupportThread => {
    const { support } = useRuntime();
    const { showError } = useFeedback();
    const messages = useStore(support.supportStore, (state) => state.messages);
    const hasUnreadReplies = useUnreadReplyCount() > 0;
    const isFocused = useIsFocused();
    const isInView = useIsForeground() && isFocused;

    useEffect(() => void support.syncThread(), [support]);

    useEffect(() => {
        if (isInView && hasUnreadReplies) {
            support.markRepliesRead().catch(logError);
        }
    }, [support, isInView, hasUnreadReplies, messages]);

    return {
        messages,
        syncThread: support.syncThread,
        retryMessage: (messageId) => support.retryMessage(messageId).catch(showError),
        discardMessage: (messageId) => support.discardMessage(messageId).catch(showError),
    };
};

interface DraftEditor {
    draft: SupportDraft;
    lengthError: string | null;
    canSend: boolean;
    updateDraft(changes: Partial<SupportDraft>): void;
    sendDraft(): Promise<void>;
}

const isSendable = ({ body }: SupportDraft): boolean =>
    body.trim() !== '' && getMessageLengthError(body) === null;

export const useSupportDraft = (): DraftEditor => {
    const { supportStore, queueMessage } = useRuntime().support;
    const { showError } = useFeedback();
    const draft = useStore(supportStore, (state) => state.draft);

    const updateDraft = (changes: Partial<SupportDraft>): void =>
        supportStore.setState((state) => ({ draft: { ...state.draft, ...changes } }));

    return {
        draft,
        lengthError: getMessageLengthError(draft.body),
        canSend: isSendable(draft),
        updateDraft,
        async sendDraft() {
            // The draft is read from the store and cleared at once, so a double tap sends it once.
            const submittedDraft = supportStore.getState().draft;
            if (!isSendable(submittedDraft)) {
                return;
            }
            updateDraft(INITIAL_SUPPORT_STATE.draft);
            try {
                await queueMessage(submittedDraft);
            } catch (error) {
                updateDraft(submittedDraft);
                showError(error);
            }
        },
    };
};
