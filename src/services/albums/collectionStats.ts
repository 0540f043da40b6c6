import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { and, count, desc, eq, gte, inArray, isNotNull, lt, ne, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Album } from '../../types/album';
import type {
    CollectionStats,
    CurrencyTotal,
    DecadeCount,
    MonthlyAdditions,
    NameCount,
} from '../../types/stats';
import type { SqlExecutor } from '../database/database';
import { albumListings } from '../database/schema/albumListings';
import { readAlbums } from './albumRows';

export const MAX_RANKING_LENGTH = 20;
const MONTHS_PER_PAGE = 6;

const isInCollection = eq(albumListings.list, 'collection');

const readTotals = async (
    executor: SqlExecutor,
): Promise<Pick<CollectionStats, 'albumCount' | 'totalSeconds' | 'formatCounts'>> => {
    const [totals] = await executor
        .select({
            albumCount: count(),
            cdCount: sql<number>`total(${eq(albumListings.format, 'cd')})`,
            totalSeconds: sql<number>`total(${albumListings.totalSeconds})`,
        })
        .from(albumListings)
        .where(isInCollection);
    const { albumCount = 0, cdCount = 0, totalSeconds = 0 } = totals ?? {};
    return { albumCount, totalSeconds, formatCounts: { cd: cdCount, vinyl: albumCount - cdCount } };
};

const sumSpending = (executor: SqlExecutor): Promise<CurrencyTotal[]> => {
    // Prices are summed as 64-bit integer thousandths, so no rounding error accumulates.
    const thousandths = sql`sum(cast(round(${albumListings.purchasePrice} * 1000) as integer))`;
    return executor
        .select({
            currency: albumListings.currency,
            amount: sql<string>`printf('%d.%03d', ${thousandths} / 1000, ${thousandths} % 1000)`,
            albumCount: count(),
        })
        .from(albumListings)
        .where(and(isInCollection, isNotNull(albumListings.purchasePrice)))
        .groupBy(albumListings.currency)
        .orderBy(desc(count()), albumListings.currency);
};

const countDecades = (executor: SqlExecutor): Promise<DecadeCount[]> => {
    // Grouping by year first follows the index, so only the distinct years are sorted.
    const years = executor
        .select({ year: albumListings.releaseYear, albumCount: count().as('album_count') })
        .from(albumListings)
        .where(and(isInCollection, isNotNull(albumListings.releaseYear)))
        .groupBy(albumListings.releaseYear)
        .as('years');
    const decade = sql<number>`${years.year} / 10 * 10`;
    return executor
        .select({ decade, albumCount: sql<number>`sum(${years.albumCount})` })
        .from(years)
        .groupBy(decade)
        .orderBy(decade);
};

/** Ranks the values of `keyColumn`, each under its most frequent spelling in `nameColumn`. */
const rankNames = (
    executor: SqlExecutor,
    keyColumn: SQLiteColumn,
    nameColumn: SQLiteColumn,
): Promise<NameCount[]> => {
    const topKeys = executor
        .select({ key: keyColumn })
        .from(albumListings)
        .where(and(isInCollection, ne(keyColumn, '')))
        .groupBy(keyColumn)
        .orderBy(desc(count()), keyColumn)
        .limit(MAX_RANKING_LENGTH);
    const spellings = executor
        .select({
            key: sql<string>`${keyColumn}`.as('name_key'),
            name: sql<string>`${nameColumn}`.as('name'),
            albumCount: count().as('album_count'),
        })
        .from(albumListings)
        .where(and(isInCollection, inArray(keyColumn, topKeys)))
        .groupBy(keyColumn, nameColumn)
        .as('spellings');
    const albumCount = sql<number>`sum(${spellings.albumCount})`;
    return (
        executor
            .select({ name: spellings.name, albumCount })
            .from(spellings)
            .groupBy(sql`${spellings.key}`)
            // With max() in the query, SQLite reads the bare `name` column from the maximum's row.
            .having(sql`max(${spellings.albumCount}) > 0`)
            .orderBy(desc(albumCount), sql`${spellings.key}`)
    );
};

export const readCollectionStats = async (executor: SqlExecutor): Promise<CollectionStats> => {
    const [totals, spending, decades, genres, artists, labels] = await Promise.all([
        readTotals(executor),
        sumSpending(executor),
        countDecades(executor),
        rankNames(executor, albumListings.genreKey, albumListings.genre),
        rankNames(executor, albumListings.artistKey, albumListings.artist),
        rankNames(executor, albumListings.labelKey, albumListings.label),
    ]);
    return { ...totals, spending, decades, genres, artists, labels };
};

/** Counts additions by month. Page 0 ends with the month of `currentTime`; later pages go back. */
export const countMonthlyAdditions = async (
    executor: SqlExecutor,
    currentTime: number,
    pageIndex: number,
): Promise<MonthlyAdditions> => {
    const firstMonthOffset = 1 - (pageIndex + 1) * MONTHS_PER_PAGE;
    const getMonthStart = (monthIndex: number): string =>
        startOfMonth(addMonths(currentTime, firstMonthOffset + monthIndex)).toISOString();

    const months = await Promise.all(
        Array.from({ length: MONTHS_PER_PAGE }, async (_, monthIndex) => {
            const start = getMonthStart(monthIndex);
            const end = getMonthStart(monthIndex + 1);
            const albumCount = await executor.$count(
                albumListings,
                and(
                    isInCollection,
                    gte(albumListings.addedAt, start),
                    lt(albumListings.addedAt, end),
                ),
            );
            return { start, end, albumCount };
        }),
    );
    const earlierCount = await executor.$count(
        albumListings,
        and(isInCollection, lt(albumListings.addedAt, getMonthStart(0))),
    );
    return { months, hasEarlierAdditions: earlierCount > 0 };
};

/** Returns the Collection's album at `albumIndex` in order of addition, or null past the end. */
export const readCollectionAlbum = async (
    executor: SqlExecutor,
    albumIndex: number,
): Promise<Album | null> => {
    const listings = await executor
        .select({ id: albumListings.id })
        .from(albumListings)
        .where(isInCollection)
        .orderBy(albumListings.addedAt)
        .limit(1)
        .offset(albumIndex);
    const albumIds = listings.map(({ id }) => id);
    return (await readAlbums(executor, albumIds))[0] ?? null;
};
