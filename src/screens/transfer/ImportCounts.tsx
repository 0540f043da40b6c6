import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Card } from '../../components';
import { type ColorRole, SPACING } from '../../theme';

const MIN_TILE_WIDTH = 84;

interface ImportCountsProps {
    newCount: number;
    presentCount: number;
    skippedCount: number;
}

export const ImportCounts = ({
    newCount,
    presentCount,
    skippedCount,
}: ImportCountsProps): ReactElement => {
    const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
    const tiles: { label: string; count: number; color: ColorRole }[] = [
        { label: 'new', count: newCount, color: 'accent' },
        { label: 'already here', count: presentCount, color: 'text' },
        { label: 'skipped', count: skippedCount, color: 'text' },
    ];
    return (
        <View style={styles.row}>
            {tiles.map(({ label, count, color }) => (
                <Card
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${count.toLocaleString()} ${label}`}
                    isPadded={false}
                    style={[styles.tile, { flexBasis }]}
                >
                    <AppText
                        variant="heading"
                        color={count > 0 ? color : 'textMuted'}
                        isTabular
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {count.toLocaleString()}
                    </AppText>
                    <AppText variant="secondary" color="textMuted">
                        {label}
                    </AppText>
                </Card>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tile: {
        flexGrow: 1,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
        paddingVertical: SPACING.md,
    },
});
