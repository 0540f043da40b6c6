import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumCover, AppText, StarRating } from '../../../components';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import type { Album } from '../../../types/album';
import type { Difference } from '../../../utils/albumComparison';

const COVER_SIZE = 96;

interface ValueProps {
    field: Difference['field'];
    album: Album;
    text: string | null;
}

const DifferenceValue = ({ field, album, text }: ValueProps): ReactElement => {
    if (text === null) {
        return <AppText color="textMuted">None</AppText>;
    }
    switch (field) {
        case 'rating':
            return <StarRating value={album.rating} />;
        case 'customCoverKey':
            return <AlbumCover album={album} size={COVER_SIZE} />;
        case 'coverUrl':
            return <AlbumCover album={{ ...album, customCoverKey: null }} size={COVER_SIZE} />;
        default:
            return <AppText selectable>{text}</AppText>;
    }
};

interface DifferenceRowProps {
    difference: Difference;
    albums: Album[];
    selectedIndex: number;
}

export const DifferenceRow = ({
    difference: { field, label, values },
    albums,
    selectedIndex,
}: DifferenceRowProps): ReactElement => {
    const styles = useStyles();
    return (
        <View>
            <AppText variant="label" color="textMuted" style={styles.label}>
                {label}
            </AppText>
            <View style={styles.cells}>
                {albums.map((album, index) => (
                    <View
                        key={album.id}
                        style={[styles.cell, index === selectedIndex && styles.selected]}
                    >
                        <DifferenceValue field={field} album={album} text={values[index] ?? null} />
                    </View>
                ))}
            </View>
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        label: { paddingTop: SPACING.lg, paddingBottom: 6, paddingHorizontal: SPACING.xs },
        cells: { flexDirection: 'row', gap: SPACING.sm },
        cell: {
            flex: 1,
            padding: SPACING.md,
            borderRadius: RADIUS.field,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        selected: { borderColor: colors.accentSoft, backgroundColor: colors.accentSoft },
    }),
);
