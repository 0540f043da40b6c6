import type { ReactElement } from 'react';

import { useConflicts } from '../../../hooks/account/useSyncReview';
import type { RootScreenProps } from '../../../types/navigation';
import { ReviewList } from './ReviewList';
import { ReviewScreen } from './ReviewScreen';

export const ConflictsScreen = ({ navigation }: RootScreenProps<'Conflicts'>): ReactElement => (
    <ReviewScreen
        title="Conflicts"
        query={useConflicts()}
        emptyMessage="No album has conflicting versions."
    >
        {(albums) => (
            <ReviewList
                message="These albums were changed on two devices. Both versions are safe until you choose one."
                albums={albums}
                onAlbumPress={(albumId) => navigation.navigate('Conflict', { albumId })}
            />
        )}
    </ReviewScreen>
);
