import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components';
import { useAlbumDeletion } from '../../hooks/useAlbumDeletion';
import { useAlbumEditing } from '../../hooks/useAlbumEditing';
import type { Album } from '../../types/album';

interface AlbumMenuProps {
    album: Album;
    isOpen: boolean;
    onClose: () => void;
    onMoveToCollection: () => void;
}

export const AlbumMenu = ({
    album,
    isOpen,
    onClose,
    onMoveToCollection,
}: AlbumMenuProps): ReactElement => {
    const navigation = useNavigation();
    const { moveToWishList } = useAlbumEditing();
    const { deleteAlbums } = useAlbumDeletion();

    const deleteAlbum = async (): Promise<void> => {
        if (await deleteAlbums([album.id], album.title)) {
            navigation.goBack();
        }
    };

    const actions: SheetAction[] = [
        album.list === 'wishlist'
            ? { label: 'Move to Collection', icon: 'albums-outline', onPress: onMoveToCollection }
            : {
                  label: 'Move to Wish List',
                  icon: 'heart-outline',
                  onPress: () => moveToWishList(album.id),
              },
        {
            label: 'Find Details',
            description: 'Fill in the cover, tracks and empty fields',
            icon: 'sparkles-outline',
            onPress: () => navigation.navigate('FindDetails', { albumId: album.id }),
        },
        { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteAlbum },
    ];

    return <ActionSheet isOpen={isOpen} title={album.title} actions={actions} onClose={onClose} />;
};
