import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { SPACING } from '../../theme';
import type { CurrencyTotal } from '../../types/stats';
import { formatCount, joinDetails } from '../../utils/labels';
import { formatPrice } from '../../utils/price';
import { ChartCard } from './ChartCard';

export const SpendingCard = ({ spending }: { spending: CurrencyTotal[] }): ReactElement => (
    <ChartCard title="Amount spent">
        {spending.map(({ currency, amount, albumCount }) => (
            <View key={currency} accessible style={styles.row}>
                <AppText variant="secondary" color="textMuted">
                    {joinDetails([currency, formatCount(albumCount, 'album')])}
                </AppText>
                <AppText variant="bodyStrong" isTabular>
                    {formatPrice(amount, currency)}
                </AppText>
            </View>
        ))}
    </ChartCard>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
    },
});
