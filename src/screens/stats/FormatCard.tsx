import type { ReactElement } from 'react';

import { Disc, FORMAT_OPTIONS } from '../../components';
import type { CollectionStats } from '../../types/stats';
import { BarRow } from './BarRow';
import { ChartCard } from './ChartCard';

export const FormatCard = ({ stats }: { stats: CollectionStats }): ReactElement => {
    const { albumCount, formatCounts } = stats;
    const cdPercentage = Math.round((100 * formatCounts.cd) / albumCount);
    const percentages = { cd: cdPercentage, vinyl: 100 - cdPercentage };
    return (
        <ChartCard title="By format">
            {FORMAT_OPTIONS.map(({ value: format, label }) => (
                <BarRow
                    key={format}
                    bar={{ label, albumCount: formatCounts[format], filter: { format } }}
                    maxCount={albumCount}
                    value={`${formatCounts[format].toLocaleString()} · ${percentages[format]}%`}
                    leading={<Disc format={format} size={44} />}
                />
            ))}
        </ChartCard>
    );
};
