import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components';
import { SPACING } from '../../theme';
import type { NameCount } from '../../types/stats';
import { buildRankingBars, type RankedField } from '../../utils/statsCharts';
import { ChartCard } from './ChartCard';
import { RowChart } from './RowChart';

const COLLAPSED_ROW_COUNT = 5;

interface RankingCardProps {
    field: RankedField;
    ranking: NameCount[];
}

export const RankingCard = ({ field, ranking }: RankingCardProps): ReactElement | null => {
    const [isExpanded, setIsExpanded] = useState(false);
    if (ranking.length === 0) {
        return null;
    }
    const bars = buildRankingBars(field, ranking);
    return (
        <ChartCard title={`Top ${field}s`}>
            <RowChart bars={isExpanded ? bars : bars.slice(0, COLLAPSED_ROW_COUNT)} />
            {bars.length > COLLAPSED_ROW_COUNT && (
                <Button
                    variant="text"
                    label={isExpanded ? 'Show Fewer' : 'Show More'}
                    aria-label={`Show ${isExpanded ? 'fewer' : 'more'} ${field}s`}
                    onPress={() => setIsExpanded(!isExpanded)}
                    style={styles.toggle}
                />
            )}
        </ChartCard>
    );
};

const styles = StyleSheet.create({
    toggle: { marginVertical: -SPACING.sm },
});
