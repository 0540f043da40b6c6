import { useMutation } from '@tanstack/react-query';

import type { ConfirmationRequest } from '../../types/feedback';
import { formatCount } from '../../utils/labels';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';

interface SignOut {
    isSigningOut: boolean;
    /** Attempts a last sync, then asks for confirmation. */
    requestSignOut(): void;
}

const buildConfirmation = (unsentCount: number): ConfirmationRequest => ({
    title:
        unsentCount > 0
            ? `Sign out with ${formatCount(unsentCount, 'unsent change')}?`
            : 'Sign out?',
    message:
        unsentCount > 0
            ? "Your albums stay on this phone, but your account won't have your latest changes."
            : "Your albums stay on this phone, but they won't be backed up or synced until you sign in again.",
    confirmLabel: 'Sign Out',
    isDestructive: unsentCount > 0,
});

export const useSignOut = (): SignOut => {
    const { account } = useRuntime();
    const { requestConfirmation, showToast, showError } = useFeedback();

    const { mutate, isPending } = useMutation({
        async mutationFn() {
            await account.syncNow();
            const unsentCount = await account.countUnsentChanges();
            if (await requestConfirmation(buildConfirmation(unsentCount))) {
                await account.signOut();
                showToast({ message: 'Signed out' });
            }
        },
        onError: showError,
    });

    return { isSigningOut: isPending, requestSignOut: () => mutate() };
};
