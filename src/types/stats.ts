import type { AlbumFormat } from './album';

export interface NameCount {
    name: string;
    albumCount: number;
}

export interface DecadeCount {
    /** The first year of the decade, such as 1970. */
    decade: number;
    albumCount: number;
}

export interface CurrencyTotal {
    currency: string;
    /** A decimal string with three fraction digits. */
    amount: string;
    albumCount: number;
}

/** Covers the Collection only. Rankings and `spending` are ordered by descending `albumCount`. */
export interface CollectionStats {
    albumCount: number;
    totalSeconds: number;
    formatCounts: Record<AlbumFormat, number>;
    spending: CurrencyTotal[];
    decades: DecadeCount[];
    genres: NameCount[];
    artists: NameCount[];
    labels: NameCount[];
}

/** A calendar month in local time, as ISO timestamps. `end` is exclusive. */
export interface MonthCount {
    start: string;
    end: string;
    albumCount: number;
}

export interface MonthlyAdditions {
    /** Oldest first. */
    months: MonthCount[];
    hasEarlierAdditions: boolean;
}
