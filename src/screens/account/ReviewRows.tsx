import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '../../components';
import type { SyncSummary } from '../../types/sync';
import { formatCount } from '../../utils/labels';

/** Links to whatever a sync has left for the user to decide or correct. */
export const ReviewRows = ({ summary }: { summary: SyncSummary }): ReactElement | null => {
    const navigation = useNavigation();
    const { conflictCount, duplicateCount, rejectedCount, coverErrors } = summary;
    if (conflictCount + duplicateCount + rejectedCount + coverErrors.length === 0) {
        return null;
    }
    return (
        <RowGroup>
            {conflictCount > 0 && (
                <ListRow
                    icon="git-compare-outline"
                    title={formatCount(conflictCount, 'conflict')}
                    subtitle="Choose which version to keep"
                    onPress={() => navigation.navigate('Conflicts')}
                />
            )}
            {duplicateCount > 0 && (
                <ListRow
                    icon="copy-outline"
                    title={formatCount(duplicateCount, 'possible duplicate')}
                    subtitle="Entered on more than one device"
                    onPress={() => navigation.navigate('Duplicates')}
                />
            )}
            {rejectedCount > 0 && (
                <ListRow
                    icon="cloud-offline-outline"
                    tone="danger"
                    title={`${formatCount(rejectedCount, 'album')} not backed up`}
                    subtitle="See what needs correcting"
                    onPress={() => navigation.navigate('RejectedAlbums')}
                />
            )}
            {coverErrors.length > 0 && (
                <ListRow
                    icon="image-outline"
                    tone="danger"
                    title={`${formatCount(coverErrors.length, 'cover photo')} not backed up`}
                    subtitle={[...new Set(coverErrors)].join(' ')}
                />
            )}
        </RowGroup>
    );
};
