import type { AlbumChanges } from '../../types/album';
import type { ChangeSelector } from '../../services/albums/albumWriter';
import { useFeedback, useHaptics } from '../useFeedback';
import { useRuntime } from '../useRuntime';

type UpdateAlbum = (
    albumId: string,
    selectChanges: ChangeSelector,
    message: string,
) => Promise<boolean>;

/** Returns a function that changes an album, shows `message` with Undo, and resolves with success. */
export const useUndoableUpdate = (): UpdateAlbum => {
    const { albums } = useRuntime();
    const { showToast, showError } = useFeedback();
    const haptics = useHaptics();

    return async (albumId, selectChanges, message) => {
        let previousValues: AlbumChanges = {};
        try {
            await albums.updateAlbums([albumId], (album) => {
                const changes = selectChanges(album);
                previousValues = Object.fromEntries(
                    Object.entries(album).filter(([field]) => changes && field in changes),
                );
                return changes;
            });
        } catch (error) {
            showError(error);
            return false;
        }
        const undoUpdate = (): void => {
            albums.updateAlbums([albumId], () => previousValues).catch(showError);
        };
        haptics.play('success');
        showToast({ message, action: { label: 'Undo', onPress: undoUpdate } });
        return true;
    };
};
