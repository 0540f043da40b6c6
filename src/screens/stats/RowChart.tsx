import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ChartBar, getMaxCount } from '../../utils/statsCharts';
import { BarRow } from './BarRow';

export const RowChart = ({ bars }: { bars: ChartBar[] }): ReactElement => {
    const maxCount = getMaxCount(bars);
    return (
        <View>
            {bars.map((bar) => (
                <BarRow key={bar.label} bar={bar} maxCount={maxCount} />
            ))}
        </View>
    );
};
