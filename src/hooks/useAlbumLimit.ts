import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useRequestUnlock } from './useUnlock';

/**
 * Returns a function that opens Unlock at the album limit, and resolves with whether an album fits.
 * `onDecline` is called when Unlock closes without a purchase.
 */
export const useEnsureAlbumSlot = (onDecline?: () => void): (() => Promise<boolean>) => {
    const { albums } = useRuntime();
    const { showError } = useFeedback();
    const requestUnlock = useRequestUnlock();

    return async () => {
        try {
            const hasSlot = (await albums.countAvailableSlots()) > 0 || (await requestUnlock());
            if (!hasSlot) {
                onDecline?.();
            }
            return hasSlot;
        } catch (error) {
            showError(error);
            return false;
        }
    };
};
