import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../components';
import { type ColorRole, SPACING } from '../../theme';
import { useIsCompactWindow } from './useIsCompactWindow';

export interface Figure {
    value: string;
    caption: string;
    color?: ColorRole;
}

/** A row of headline figures. It wraps when the values or the text size need more room. */
export const FigureTiles = ({ figures }: { figures: Figure[] }): ReactElement => {
    const isCompact = useIsCompactWindow();
    return (
        <View style={[styles.row, isCompact && styles.compactRow]}>
            {figures.map(({ value, caption, color }) => (
                <Card
                    key={caption}
                    accessible
                    role="group"
                    aria-label={`${value} ${caption}`}
                    isPadded={false}
                    style={[styles.tile, isCompact && styles.compactTile]}
                >
                    <AppText
                        variant={isCompact ? 'subheading' : 'heading'}
                        color={color}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {value}
                    </AppText>
                    <AppText variant="secondary" color="textMuted">
                        {caption}
                    </AppText>
                </Card>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    compactRow: { gap: SPACING.sm },
    tile: { flexGrow: 1, minWidth: 104, maxWidth: '100%', padding: 14 },
    compactTile: { minWidth: 76, padding: SPACING.md },
});
