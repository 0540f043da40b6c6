import type { Album, AlbumChanges } from '../types/album';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useUndoableUpdate } from './useUndoableUpdate';

interface AlbumEditing {
    /** Resolves with whether the changes were saved. */
    saveAlbum(openedAlbum: Album, changes: AlbumChanges): Promise<boolean>;
    moveToWishList(albumId: string): Promise<boolean>;
}

export const useAlbumEditing = (): AlbumEditing => {
    const { albums } = useRuntime();
    const { showToast, showError } = useFeedback();
    const updateAlbums = useUndoableUpdate();

    return {
        async saveAlbum(openedAlbum, changes) {
            try {
                await albums.editAlbum(openedAlbum, changes);
                showToast({ message: 'Changes saved' });
                return true;
            } catch (error) {
                showError(error);
                return false;
            }
        },
        moveToWishList: (albumId) =>
            updateAlbums([albumId], () => ({ list: 'wishlist' }), 'Moved to Wish List'),
    };
};
