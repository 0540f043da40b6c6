import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from './useFeedback';

export const useConfirmDiscard = (): (() => Promise<boolean | null>) => {
    const { requestConfirmation } = useFeedback();
    return () =>
        requestConfirmation({
            title: 'Discard your changes?',
            message: "What you changed here hasn't been saved.",
            confirmLabel: 'Discard',
            cancelLabel: 'Keep Editing',
            isDestructive: true,
        });
};

/** Asks before the screen closes while `hasChanges`. Call the returned function after a save. */
export const useDiscardPrompt = (hasChanges: boolean): (() => void) => {
    const navigation = useNavigation();
    const confirmDiscard = useConfirmDiscard();
    const isSavedRef = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        if (isSavedRef.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isSavedRef.current = true;
    };
};
