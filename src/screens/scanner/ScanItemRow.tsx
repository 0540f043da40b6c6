import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumRow, AppPressable, AppText, IconButton, IconTile } from '../../components';
import { useBarcodeMatches, useReleaseMatches } from '../../hooks/add/useAlbumMatches';
import { useCreateDraft } from '../../hooks/add/useCreateDraft';
import { usePendingStatus, useScanQueueStore } from '../../hooks/add/useScanQueue';
import { useScanQueueEditing } from '../../hooks/add/useScanQueueEditing';
import { SPACING } from '../../theme';
import type { Album } from '../../types/album';
import type { LookupResult } from '../../types/lookup';
import type { ScanItem } from '../../types/scanQueue';
import { formatBarcode } from '../../utils/barcode';
import { FORMAT_LABELS, joinDetails, LIST_LABELS } from '../../utils/labels';
import { getOwnership } from '../../utils/ownership';
import { formatCopyDetails, getOtherCopiesTitle, LISTED_TITLES } from '../../utils/ownershipLabels';
import { getSelectedPressing, getSharedList } from '../../utils/scanQueue';
import { LIST_MARKS } from '../lookup/listMarks';
import { SCAN_STATUSES } from './scanStatuses';

const COVER_SIZE = 48;

interface ScanItemRowProps {
    item: ScanItem;
    onOpen: (itemId: string) => void;
}

const ListedNote = ({ album }: { album: Album }): ReactElement => (
    <AppText variant="caption" color={LIST_MARKS[album.list].tone} numberOfLines={1}>
        {joinDetails([LISTED_TITLES[album.list], formatCopyDetails(album)])}
    </AppText>
);

const ResolvedItem = ({
    item,
    pressing,
    onOpen,
}: ScanItemRowProps & { pressing: LookupResult }): ReactElement => {
    const draft = useCreateDraft()(pressing, item);
    const hasMixedLists = useScanQueueStore(({ items }) => !getSharedList(items));
    const { ownedCopy, otherCopies, wish } = getOwnership(draft, useReleaseMatches(draft) ?? []);
    const listedAlbum = ownedCopy ?? wish;
    const pressingCount = item.pressings?.length ?? 0;
    return (
        <AlbumRow
            album={draft}
            format={draft.format}
            coverSize={COVER_SIZE}
            lines={[
                joinDetails([draft.artist, FORMAT_LABELS[draft.format]]),
                joinDetails([
                    hasMixedLists && `For ${LIST_LABELS[item.list]}`,
                    ...(pressingCount > 1
                        ? [`${pressingCount} pressings`, draft.releaseYear, draft.country]
                        : []),
                ]),
            ]}
            onPress={() => onOpen(item.id)}
        >
            {listedAlbum && <ListedNote album={listedAlbum} />}
            {!ownedCopy && otherCopies.length > 0 && (
                <AppText variant="caption" color="success" numberOfLines={1}>
                    {getOtherCopiesTitle(draft.format, otherCopies)}
                </AppText>
            )}
        </AlbumRow>
    );
};

const UnresolvedItem = ({ item, onOpen }: ScanItemRowProps): ReactElement => {
    const pendingStatus = usePendingStatus();
    const listedAlbum = useBarcodeMatches(item.barcode)?.[0];
    const { icon, label } = SCAN_STATUSES[item.pressings ? 'unmatched' : pendingStatus];
    return (
        <AppPressable onPress={() => onOpen(item.id)} style={styles.unresolvedItem}>
            <IconTile icon={icon} size={COVER_SIZE} tone={item.pressings ? 'danger' : 'accent'} />
            <View style={styles.expanded}>
                <AppText variant="rowTitle" isTabular numberOfLines={1}>
                    {listedAlbum?.title ?? formatBarcode(item.barcode)}
                </AppText>
                <AppText variant="secondary" color="textMuted">
                    {label}
                </AppText>
                {listedAlbum && <ListedNote album={listedAlbum} />}
            </View>
        </AppPressable>
    );
};

export const ScanItemRow = ({ item, onOpen }: ScanItemRowProps): ReactElement => {
    const { removeItems } = useScanQueueEditing();
    const pressing = getSelectedPressing(item);
    return (
        <View style={styles.row}>
            <View style={styles.expanded}>
                {pressing ? (
                    <ResolvedItem item={item} pressing={pressing} onOpen={onOpen} />
                ) : (
                    <UnresolvedItem item={item} onOpen={onOpen} />
                )}
            </View>
            <IconButton
                variant="plain"
                icon="close"
                label={`Remove ${pressing?.title ?? formatBarcode(item.barcode)}`}
                onPress={() => removeItems([item])}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
    expanded: { flex: 1 },
    // The gap includes the width of the disc beside a cover, so that all titles align.
    unresolvedItem: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xl,
        paddingVertical: SPACING.sm,
    },
});
