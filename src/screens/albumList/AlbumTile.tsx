import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumCover, AppPressable, AppText, getCoverRadius, Skeleton } from '../../components';
import { SPACING } from '../../theme';
import { FORMAT_LABELS, joinDetails } from '../../utils/labels';
import { type AlbumViewProps, areViewPropsEqual, getPressableProps } from './albumViewProps';
import { Annotations } from './Annotations';
import { SelectionMark } from './SelectionMark';

export const AlbumTile = memo(function AlbumTile(props: AlbumViewProps): ReactElement {
    const { item, annotations, frame, isSelected } = props;
    return (
        <AppPressable {...getPressableProps(props)} style={[styles.tile, frame]}>
            <AlbumCover album={item} size={frame.width} />
            {isSelected !== undefined && (
                <SelectionMark isSelected={isSelected} style={styles.mark} />
            )}
            <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
                {item.title}
            </AppText>
            <AppText variant="secondary" color="textMuted" numberOfLines={1}>
                {item.artist}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {joinDetails([FORMAT_LABELS[item.format], item.releaseYear])}
            </AppText>
            <Annotations annotations={annotations} />
        </AppPressable>
    );
}, areViewPropsEqual);

export const SkeletonTile = ({ width }: { width: number }): ReactElement => (
    <View style={styles.tile}>
        <Skeleton height={width} radius={getCoverRadius(width)} />
        <View style={styles.skeletonLines}>
            <Skeleton width="75%" height={13} />
            <Skeleton width="50%" height={11} />
        </View>
    </View>
);

const styles = StyleSheet.create({
    tile: { paddingVertical: SPACING.sm },
    mark: { position: 'absolute', top: SPACING.lg, right: SPACING.sm },
    title: { marginTop: 6 },
    // As high as the three lines of text, so that the list does not shift when a page loads.
    skeletonLines: { height: 60, gap: SPACING.sm, paddingTop: 10 },
});
