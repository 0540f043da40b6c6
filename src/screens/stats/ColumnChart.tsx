import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components';
import { createThemedStyles, SIZES, SPACING } from '../../theme';
import { type ChartBar, getMaxCount } from '../../utils/statsCharts';
import { BarButton } from './BarButton';
import { RowChart } from './RowChart';

const MIN_COLUMN_WIDTH = 38;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 96;
const CHART_MARGIN = SPACING.screen + SPACING.md;

/** Draws columns, or rows when columns would be too narrow to press or to label. */
export const ColumnChart = ({ bars }: { bars: ChartBar[] }): ReactElement => {
    const styles = useStyles();
    const { width, fontScale } = useWindowDimensions();
    const chartWidth = Math.min(width, SIZES.maxContentWidth) - 2 * CHART_MARGIN;
    if (chartWidth / bars.length < MIN_COLUMN_WIDTH * Math.max(1, fontScale)) {
        const nonEmptyBars = bars.filter((bar) => bar.albumCount > 0);
        return <RowChart bars={nonEmptyBars.length > 0 ? nonEmptyBars : bars} />;
    }

    const maxCount = getMaxCount(bars);
    const getBarHeight = ({ albumCount }: ChartBar): number =>
        Math.max(MIN_BAR_HEIGHT, (albumCount / maxCount) * MAX_BAR_HEIGHT);
    return (
        <View style={styles.chart}>
            {bars.map((bar) => (
                <BarButton key={bar.label} bar={bar} style={styles.column}>
                    {bar.albumCount > 0 && (
                        <AppText
                            variant="caption"
                            color={bar.albumCount === maxCount ? 'text' : 'textMuted'}
                            isTabular
                        >
                            {bar.albumCount.toLocaleString()}
                        </AppText>
                    )}
                    <View
                        style={[
                            styles.bar,
                            { height: getBarHeight(bar) },
                            bar.albumCount === maxCount && styles.highestBar,
                            bar.albumCount === 0 && styles.emptyBar,
                        ]}
                    />
                    <AppText variant="caption" color="textMuted">
                        {bar.shortLabel}
                    </AppText>
                </BarButton>
            ))}
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        chart: {
            flexDirection: 'row',
            minHeight: MAX_BAR_HEIGHT + 40,
            marginHorizontal: -SPACING.xs,
        },
        column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
        bar: {
            width: '80%',
            maxWidth: 56,
            borderRadius: SPACING.sm,
            backgroundColor: colors.accent,
            opacity: 0.55,
        },
        highestBar: { opacity: 1 },
        emptyBar: { height: 3, backgroundColor: colors.border, opacity: 1 },
    }),
);
