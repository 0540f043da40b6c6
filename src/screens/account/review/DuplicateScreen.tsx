import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components';
import { useDuplicatePair, useReviewActions } from '../../../hooks/account/useSyncReview';
import { useAlbumDeletion } from '../../../hooks/useAlbumDeletion';
import { useFeedback } from '../../../hooks/useFeedback';
import type { Album } from '../../../types/album';
import type { RootScreenProps } from '../../../types/navigation';
import type { DuplicatePair } from '../../../types/sync';
import { ReviewScreen } from './ReviewScreen';
import { VersionComparison } from './VersionComparison';

const DuplicateComparison = ({ accountAlbum, phoneAlbum }: DuplicatePair): ReactElement => {
    const navigation = useNavigation();
    const { dismissDuplicates } = useReviewActions();
    const { deleteAlbums } = useAlbumDeletion();
    const { showError } = useFeedback();

    const keepOnlyAlbum = async (keptAlbum: Album): Promise<void> => {
        const { id, title } = keptAlbum === accountAlbum ? phoneAlbum : accountAlbum;
        if (await deleteAlbums([id], title)) {
            navigation.goBack();
        }
    };

    return (
        <VersionComparison
            message="Entered twice. Choose the one to keep, or keep both if you own two copies."
            albums={[accountAlbum, phoneAlbum]}
            labels={['Account', 'This phone']}
            renderActions={(selectedAlbum) => (
                <>
                    <Button
                        label="Keep Selected Only"
                        onPress={() => keepOnlyAlbum(selectedAlbum)}
                    />
                    <Button
                        variant="secondary"
                        label="Keep Both"
                        onPress={() =>
                            dismissDuplicates([phoneAlbum.id]).then(navigation.goBack, showError)
                        }
                    />
                </>
            )}
        />
    );
};

export const DuplicateScreen = ({ route }: RootScreenProps<'Duplicate'>): ReactElement => (
    <ReviewScreen
        title="Compare"
        query={useDuplicatePair(route.params.albumId)}
        emptyMessage="This album has no possible duplicate."
    >
        {(pair) => <DuplicateComparison {...pair} />}
    </ReviewScreen>
);
