import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '../../../components';
import { useConflict, useReviewActions } from '../../../hooks/account/useSyncReview';
import { useEnsureAlbumSlot } from '../../../hooks/useAlbumLimit';
import { useFeedback } from '../../../hooks/useFeedback';
import type { Album } from '../../../types/album';
import type { RootScreenProps } from '../../../types/navigation';
import type { Conflict } from '../../../types/sync';
import { ReviewScreen } from './ReviewScreen';
import { VersionComparison } from './VersionComparison';

const describeConflict = ({ album, copies }: Conflict): string => {
    const cause = album.deleted
        ? 'Deleted on one device and edited on another.'
        : 'Edited on two devices.';
    return copies.length > 1
        ? `${cause} There are ${copies.length} other versions; compare them one at a time.`
        : `${cause} Choose the version to keep.`;
};

const ConflictComparison = ({ conflict }: { conflict: Conflict }): ReactElement => {
    const { album, copies } = conflict;
    const [copy] = copies;
    const navigation = useNavigation();
    const { discardCopy, restoreCopy } = useReviewActions();
    const { showToast, showError } = useFeedback();
    const ensureAlbumSlot = useEnsureAlbumSlot();

    const resolution = useMutation({
        async mutationFn(keptVersion: Album) {
            const keepsCopy = keptVersion.id !== album.id;
            if (keepsCopy && album.deleted && !(await ensureAlbumSlot())) {
                return;
            }
            await (keepsCopy ? restoreCopy(album, keptVersion) : discardCopy(copy));
            showToast({ message: 'Version kept' });
            if (copies.length === 1) {
                navigation.goBack();
            }
        },
        onError: showError,
    });

    const currentAction = album.deleted ? 'Leave It Deleted' : 'Keep Current Version';
    return (
        <VersionComparison
            key={copy.id}
            message={describeConflict(conflict)}
            albums={[album, copy]}
            labels={['Current', 'Other']}
            renderActions={(selectedAlbum) => (
                <Button
                    label={selectedAlbum === album ? currentAction : 'Keep Other Version'}
                    isLoading={resolution.isPending}
                    onPress={() => resolution.mutate(selectedAlbum)}
                />
            )}
        />
    );
};

export const ConflictScreen = ({ route }: RootScreenProps<'Conflict'>): ReactElement => (
    <ReviewScreen
        title="Compare"
        query={useConflict(route.params.albumId)}
        emptyMessage="This album has no conflicting versions."
    >
        {(conflict) => <ConflictComparison conflict={conflict} />}
    </ReviewScreen>
);
