import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useRequestUnlock } from './useUnlock';

/** Returns a function that opens Unlock at the album limit, and resolves with whether an album fits. */
export const useEnsureAlbumSlot = (): (() => Promise<boolean>) => {
    const { albums } = useRuntime();
    const { showError } = useFeedback();
    const requestUnlock = useRequestUnlock();

    return async () => {
        try {
            return (await albums.countAvailableSlots()) > 0 || (await requestUnlock());
        } catch (error) {
            showError(error);
            return false;
        }
    };
};
