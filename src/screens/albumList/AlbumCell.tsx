import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { SkeletonRow } from '../../components';
import type { AlbumCriteria, AlbumListItem } from '../../types/albumList';
import { AlbumListRow } from './AlbumListRow';
import { AlbumTile, SkeletonTile } from './AlbumTile';
import { type AlbumViewProps, getAnnotations } from './albumViewProps';

interface AlbumCellProps extends Pick<AlbumViewProps, 'frame' | 'onOpen' | 'onToggle'> {
    /** Null stands for an album that is not loaded. */
    item: AlbumListItem | null;
    criteria: AlbumCriteria;
    isGrid: boolean;
    selectedIds: ReadonlySet<string>;
}

export const AlbumCell = ({
    item,
    criteria,
    isGrid,
    selectedIds,
    frame,
    onOpen,
    onToggle,
}: AlbumCellProps): ReactElement => {
    const annotations = useMemo(
        () => (item ? getAnnotations(item, criteria.searchText, !criteria.filter.list) : []),
        [item, criteria],
    );
    if (!item) {
        return (
            <View style={frame}>
                {isGrid ? <SkeletonTile width={frame.width} /> : <SkeletonRow />}
            </View>
        );
    }
    const AlbumView = isGrid ? AlbumTile : AlbumListRow;
    return (
        <AlbumView
            item={item}
            frame={frame}
            annotations={annotations}
            isSelected={selectedIds.size > 0 ? selectedIds.has(item.id) : undefined}
            onOpen={onOpen}
            onToggle={onToggle}
        />
    );
};
