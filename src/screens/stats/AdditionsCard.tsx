import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components';
import { useMonthlyAdditions } from '../../hooks/useStats';
import { buildMonthBars, formatMonthRange } from '../../utils/statsCharts';
import { ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';

export const AdditionsCard = (): ReactElement | null => {
    const [pageIndex, setPageIndex] = useState(0);
    const additions = useMonthlyAdditions(pageIndex);
    if (!additions) {
        return null;
    }
    const { months, hasEarlierAdditions } = additions;
    const pageButtons = (
        <>
            <IconButton
                icon="chevron-back"
                label="Earlier months"
                isDisabled={!hasEarlierAdditions}
                onPress={() => setPageIndex(pageIndex + 1)}
            />
            <IconButton
                icon="chevron-forward"
                label="Later months"
                isDisabled={pageIndex === 0}
                onPress={() => setPageIndex(pageIndex - 1)}
            />
        </>
    );
    return (
        <ChartCard
            title="Added per month"
            subtitle={formatMonthRange(months)}
            actions={(hasEarlierAdditions || pageIndex > 0) && pageButtons}
        >
            <ColumnChart bars={buildMonthBars(months)} />
        </ChartCard>
    );
};
