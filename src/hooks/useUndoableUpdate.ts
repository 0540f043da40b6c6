import type { ChangeSelector } from '../services/albums/albumWriter';
import type { AlbumChanges } from '../types/album';
import { useFeedback, useHaptics } from './useFeedback';
import { useRuntime } from './useRuntime';

type UpdateAlbums = (
    albumIds: string[],
    selectChanges: ChangeSelector,
    message: string,
) => Promise<boolean>;

/** Returns a function that changes albums, shows `message` with Undo, and resolves with success. */
export const useUndoableUpdate = (): UpdateAlbums => {
    const { albums } = useRuntime();
    const { showToast, showError } = useFeedback();
    const haptics = useHaptics();

    return async (albumIds, selectChanges, message) => {
        const previousValuesById = new Map<string, AlbumChanges>();
        try {
            await albums.updateAlbums(albumIds, (album) => {
                const changes = album.deleted ? null : selectChanges(album);
                if (changes) {
                    const entries = Object.entries(album).filter(([field]) => field in changes);
                    previousValuesById.set(album.id, Object.fromEntries(entries));
                }
                return changes;
            });
        } catch (error) {
            showError(error);
            return false;
        }
        const undoUpdate = (): Promise<unknown> =>
            albums
                .updateAlbums(albumIds, ({ id }) => previousValuesById.get(id) ?? null)
                .catch(showError);
        haptics.play('success');
        showToast({ message, action: { label: 'Undo', onPress: undoUpdate } });
        return true;
    };
};
