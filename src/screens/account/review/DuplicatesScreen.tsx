import type { ReactElement } from 'react';

import { BottomBar, Button } from '../../../components';
import { useDuplicates, useReviewActions } from '../../../hooks/account/useSyncReview';
import { useAlbumDeletion } from '../../../hooks/useAlbumDeletion';
import { useFeedback } from '../../../hooks/useFeedback';
import type { RootScreenProps } from '../../../types/navigation';
import { ReviewList } from './ReviewList';
import { ReviewScreen } from './ReviewScreen';

const BulkActions = ({ albumIds }: { albumIds: string[] }): ReactElement => {
    const { dismissDuplicates } = useReviewActions();
    const { deleteAlbums } = useAlbumDeletion();
    const { showError } = useFeedback();
    return (
        <BottomBar>
            <Button
                variant="secondary"
                label="Keep All"
                onPress={() => dismissDuplicates(albumIds).catch(showError)}
            />
            <Button
                variant="dangerText"
                label="Delete This Phone's Copies"
                onPress={() => deleteAlbums(albumIds)}
            />
        </BottomBar>
    );
};

export const DuplicatesScreen = ({ navigation }: RootScreenProps<'Duplicates'>): ReactElement => (
    <ReviewScreen
        title="Duplicates"
        query={useDuplicates()}
        emptyMessage="There are no possible duplicates left."
    >
        {(albums) => (
            <>
                <ReviewList
                    message="These albums from this phone look like ones your account already had. Nothing is deleted unless you say so."
                    albums={albums}
                    onAlbumPress={(albumId) => navigation.navigate('Duplicate', { albumId })}
                />
                <BulkActions albumIds={albums.map(({ id }) => id)} />
            </>
        )}
    </ReviewScreen>
);
