import { format } from 'date-fns/format';

import type { AlbumFilter } from '../types/albumFilter';
import type { DecadeCount, MonthCount, NameCount } from '../types/stats';

export interface ChartBar {
    label: string;
    /** Replaces `label` below a column. */
    shortLabel?: string;
    albumCount: number;
    /** Selects the counted albums within the Collection. */
    filter: AlbumFilter;
}

export type RankedField = 'genre' | 'artist' | 'label';

/** Returns the album count that a full-length bar stands for. */
export const getMaxCount = (bars: ChartBar[]): number =>
    Math.max(1, ...bars.map((bar) => bar.albumCount));

/** Returns a bar for each decade from the first to the last of `decades`, empty ones included. */
export const buildDecadeBars = (decades: DecadeCount[]): ChartBar[] => {
    const albumCounts = new Map(decades.map(({ decade, albumCount }) => [decade, albumCount]));
    const lastDecade = Math.max(...albumCounts.keys());
    const bars: ChartBar[] = [];
    for (let decade = Math.min(...albumCounts.keys()); decade <= lastDecade; decade += 10) {
        const label = `${decade}s`;
        bars.push({
            label,
            shortLabel: label.slice(2),
            albumCount: albumCounts.get(decade) ?? 0,
            filter: { decade },
        });
    }
    return bars;
};

export const buildRankingBars = (field: RankedField, ranking: NameCount[]): ChartBar[] =>
    ranking.map(({ name, albumCount }) => ({ label: name, albumCount, filter: { [field]: name } }));

export const buildMonthBars = (months: MonthCount[]): ChartBar[] =>
    months.map(({ start, end, albumCount }) => ({
        label: format(start, 'MMMM yyyy'),
        shortLabel: format(start, 'MMM'),
        albumCount,
        filter: { addedBetween: { start, end } },
    }));

/** Returns "Aug 2026 – Jan 2027". */
export const formatMonthRange = (months: MonthCount[]): string =>
    [...months.slice(0, 1), ...months.slice(-1)]
        .map(({ start }) => format(start, 'MMM yyyy'))
        .join(' – ');

/** Returns "45 min", "2.5 h" or "301 h". */
export const formatPlayingTime = (seconds: number): string => {
    const minutes = Math.round(seconds / 60);
    if (minutes < 60) {
        return `${minutes} min`;
    }
    const hours = minutes / 60;
    return `${hours.toLocaleString(undefined, { maximumFractionDigits: hours < 10 ? 1 : 0 })} h`;
};

/** Formats `amount` in whole units of `currency`: "$5,840". */
export const formatRoundedPrice = (amount: string, currency: string): string =>
    Number(amount).toLocaleString(undefined, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
    });
