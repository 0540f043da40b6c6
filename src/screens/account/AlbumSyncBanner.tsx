import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components';
import { useConflict } from '../../hooks/account/useSyncReview';
import type { Album } from '../../types/album';

/** Tells that the server rejected `album`, or that it has a conflict. */
export const AlbumSyncBanner = ({ album }: { album: Album }): ReactElement | null => {
    const navigation = useNavigation();
    // An album that is pending or local can have a live copy too.
    const { data: conflict } = useConflict(album.id);

    if (album.syncError !== null) {
        return (
            <Banner
                tone="danger"
                icon="cloud-offline-outline"
                title="Not backed up"
                message={album.syncError}
                onPress={() => navigation.navigate('EditAlbum', { albumId: album.id })}
            />
        );
    }
    if (album.syncState === 'conflict' || conflict) {
        return (
            <Banner
                tone="accent"
                icon="git-compare-outline"
                title="Edited on two devices"
                message="Compare the versions and keep one"
                onPress={() => navigation.navigate('Conflict', { albumId: album.id })}
            />
        );
    }
    return null;
};
