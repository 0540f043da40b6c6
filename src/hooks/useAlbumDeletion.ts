import { formatCount } from '../utils/labels';
import { DELETED_RETENTION_DAYS } from '../utils/limits';
import { useFeedback, useHaptics } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useRequestUnlock } from './useUnlock';

interface AlbumDeletion {
    /** Confirms, deletes and offers Undo. Resolves with whether the albums were deleted. */
    deleteAlbums(albumIds: string[], title?: string): Promise<boolean>;
    /** Restores the albums that fit the album limit, and opens Unlock for the rest. */
    restoreAlbums(albumIds: string[]): Promise<void>;
}

export const useAlbumDeletion = (): AlbumDeletion => {
    const { albums } = useRuntime();
    const { requestConfirmation, showToast, showError } = useFeedback();
    const haptics = useHaptics();
    const requestUnlock = useRequestUnlock();

    const restoreAlbums = async (albumIds: string[]): Promise<void> => {
        try {
            const exceedsLimit = albumIds.length > (await albums.countAvailableSlots());
            let restoredCount = (await albums.restoreAlbums(albumIds)).length;
            if (exceedsLimit && (await requestUnlock())) {
                restoredCount += (await albums.restoreAlbums(albumIds)).length;
            }
            if (restoredCount > 0) {
                showToast({ message: `${formatCount(restoredCount, 'album')} restored` });
            }
        } catch (error) {
            showError(error);
        }
    };

    const deleteAlbums = async (albumIds: string[], title?: string): Promise<boolean> => {
        const albumCount = formatCount(albumIds.length, 'album');
        const pronoun = albumIds.length === 1 ? 'It' : 'They';
        const isConfirmed = await requestConfirmation({
            title: albumIds.length === 1 ? 'Delete this album?' : `Delete ${albumCount}?`,
            message: `${title ? `“${title}”` : pronoun} can be restored from Recently Deleted for ${DELETED_RETENTION_DAYS} days.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (!isConfirmed) {
            return false;
        }
        try {
            await albums.deleteAlbums(albumIds);
        } catch (error) {
            showError(error);
            return false;
        }
        haptics.play('impact');
        showToast({
            message: `${albumCount} deleted`,
            action: { label: 'Undo', onPress: () => restoreAlbums(albumIds) },
        });
        return true;
    };

    return { deleteAlbums, restoreAlbums };
};
