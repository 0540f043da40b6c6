import type { ReactElement } from 'react';

import { useSettingsStore } from '../../hooks/useSettingsStore';
import type { CollectionStats } from '../../types/stats';
import { buildDecadeBars } from '../../utils/statsCharts';
import { AdditionsCard } from './AdditionsCard';
import { ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';
import { FormatCard } from './FormatCard';
import { RandomAlbumCard } from './RandomAlbumCard';
import { RankingCard } from './RankingCard';
import { SpendingCard } from './SpendingCard';
import { SummaryTiles } from './SummaryTiles';

export const StatsCards = ({ stats }: { stats: CollectionStats }): ReactElement => {
    const isPriceVisible = useSettingsStore((state) => state.visibleFields.price);
    const spending = isPriceVisible ? stats.spending : [];
    return (
        <>
            <SummaryTiles {...stats} spending={spending} />
            {stats.decades.length > 0 && (
                <ChartCard title="By decade">
                    <ColumnChart bars={buildDecadeBars(stats.decades)} />
                </ChartCard>
            )}
            <RandomAlbumCard albumCount={stats.albumCount} />
            <FormatCard stats={stats} />
            <RankingCard field="genre" ranking={stats.genres} />
            <RankingCard field="artist" ranking={stats.artists} />
            <RankingCard field="label" ranking={stats.labels} />
            <AdditionsCard />
            {spending.length > 0 && <SpendingCard spending={spending} />}
        </>
    );
};
