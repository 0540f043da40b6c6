import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';
import type { ChartBar } from '../../utils/statsCharts';
import { BarButton } from './BarButton';

const BAR_HEIGHT = 8;

interface BarRowProps {
    bar: ChartBar;
    /** The album count that fills the whole track. */
    maxCount: number;
    /** Replaces the album count. */
    value?: string;
    leading?: ReactNode;
}

export const BarRow = ({ bar, maxCount, value, leading }: BarRowProps): ReactElement => {
    const styles = useStyles();
    return (
        <BarButton bar={bar} style={styles.row}>
            {leading}
            <View style={styles.content}>
                <View style={styles.labels}>
                    <AppText variant="label" numberOfLines={1} style={styles.name}>
                        {bar.label}
                    </AppText>
                    <AppText variant="secondary" color="textMuted" isTabular>
                        {value ?? bar.albumCount.toLocaleString()}
                    </AppText>
                </View>
                <View style={styles.track}>
                    {bar.albumCount > 0 && (
                        <View
                            style={[styles.bar, { width: `${(bar.albumCount / maxCount) * 100}%` }]}
                        />
                    )}
                </View>
            </View>
        </BarButton>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        row: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            minHeight: SIZES.touchTarget,
        },
        content: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
        labels: { flexDirection: 'row', gap: SPACING.md },
        name: { flex: 1 },
        track: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.fill },
        bar: {
            minWidth: BAR_HEIGHT,
            height: BAR_HEIGHT,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.accent,
        },
    }),
);
