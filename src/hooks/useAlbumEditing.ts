import type { Album, AlbumChanges } from '../types/album';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

interface AlbumEditing {
    /** Resolves with whether the changes were saved. */
    saveAlbum(openedAlbum: Album, changes: AlbumChanges): Promise<boolean>;
    moveToWishList(albumId: string): Promise<void>;
}

export const useAlbumEditing = (): AlbumEditing => {
    const { albums } = useRuntime();
    const { showToast, showError } = useFeedback();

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
        async moveToWishList(albumId) {
            const undoMove = (): void => {
                albums.updateAlbums([albumId], () => ({ list: 'collection' })).catch(showError);
            };
            try {
                await albums.updateAlbums([albumId], () => ({ list: 'wishlist' }));
                showToast({
                    message: 'Moved to Wish List',
                    action: { label: 'Undo', onPress: undoMove },
                });
            } catch (error) {
                showError(error);
            }
        },
    };
};
