import type { ReactElement } from 'react';

import { useRejectedAlbums } from '../../../hooks/account/useSyncReview';
import type { RootScreenProps } from '../../../types/navigation';
import { ReviewList } from './ReviewList';
import { ReviewScreen } from './ReviewScreen';

export const RejectedAlbumsScreen = ({
    navigation,
}: RootScreenProps<'RejectedAlbums'>): ReactElement => (
    <ReviewScreen
        title="Not Backed Up"
        query={useRejectedAlbums()}
        emptyMessage="No album needs correcting."
    >
        {(albums) => (
            <ReviewList
                message="These albums are safe on this phone. Correct and save each one to back it up."
                albums={albums}
                onAlbumPress={(albumId) => navigation.navigate('EditAlbum', { albumId })}
            />
        )}
    </ReviewScreen>
);
