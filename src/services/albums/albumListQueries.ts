import { and, eq, gte, lt, type SQL, sql } from 'drizzle-orm';

import type { AlbumCounts, AlbumList } from '../../types/album';
import type {
    AlbumCriteria,
    AlbumListItem,
    AlbumListQuery,
    RangeBounds,
} from '../../types/albumList';
import type { SqlExecutor } from '../database/database';
import { albumListings as listings } from '../database/schema/albumListings';
import { albums } from '../database/schema/albums';
import { buildCondition, buildResultOrder, ROW_ID } from './albumListClauses';
import { selectRangeRowIds } from './albumListRange';

/** Looking up more rows than this by id is no faster than scanning 10,000. */
export const MAX_CANDIDATE_COUNT = 2_000;

const HAS_CONFLICT_COPY = sql`EXISTS (
    SELECT 1 FROM ${albums} AS copies
    WHERE copies.original_album_id = ${listings.id} AND NOT copies.deleted)`;

const SEARCH_DETAIL_COLUMNS = {
    label: albums.label,
    catalogNumber: albums.catalogNumber,
    barcode: albums.barcode,
    storageLocation: albums.storageLocation,
    notes: albums.notes,
    tracks: albums.tracks,
};

/** Returns a range of the sorted albums. `candidateRowIds` limits the rows that are examined. */
export const readAlbumListItems = (
    executor: SqlExecutor,
    query: AlbumListQuery,
    bounds: RangeBounds,
    candidateRowIds?: number[],
): Promise<AlbumListItem[]> =>
    executor
        .select({
            id: albums.id,
            list: albums.list,
            format: albums.format,
            artist: albums.artist,
            title: albums.title,
            releaseYear: albums.releaseYear,
            coverUrl: albums.coverUrl,
            customCoverKey: albums.customCoverKey,
            maxPrice: albums.maxPrice,
            currency: albums.currency,
            hasConflict: HAS_CONFLICT_COPY.mapWith(Boolean),
            ...(query.searchText !== '' && { searchDetails: SEARCH_DETAIL_COLUMNS }),
        })
        .from(listings)
        .innerJoin(albums, eq(albums.id, listings.id))
        // The range is selected before the join, so that skipped rows cost an index entry only.
        .where(sql`${ROW_ID} IN (${selectRangeRowIds(query, bounds, candidateRowIds)})`)
        .orderBy(...buildResultOrder(query));

export interface MatchSummary {
    counts: AlbumCounts;
    /** Null if there are more than MAX_CANDIDATE_COUNT matches. */
    rowIds: number[] | null;
}

/** Finds the matches in both lists, regardless of `criteria.filter.list`. */
export const summarizeMatches = async (
    executor: SqlExecutor,
    { filter, searchText }: AlbumCriteria,
    candidateRowIds?: number[],
): Promise<MatchSummary> => {
    const countList = (list: AlbumList): SQL =>
        sql`count(*) FILTER (WHERE ${listings.list} = ${list})`;
    const condition = buildCondition(
        { filter: { ...filter, list: undefined }, searchText },
        candidateRowIds,
    );
    const [collection, wishlist, rowIdsJson] = await executor.get<[number, number, string]>(sql`
        SELECT ${countList('collection')}, ${countList('wishlist')},
            iif(count(*) <= ${MAX_CANDIDATE_COUNT}, json_group_array(${ROW_ID}), 'null')
        FROM ${listings} WHERE ${condition}`);
    return { counts: { collection, wishlist }, rowIds: JSON.parse(rowIdsJson) };
};

export const readMatchingAlbumIds = async (
    executor: SqlExecutor,
    criteria: AlbumCriteria,
): Promise<string[]> => {
    const rows = await executor
        .select({ id: listings.id })
        .from(listings)
        .where(buildCondition(criteria));
    return rows.map(({ id }) => id);
};

/**
 * Returns the index at which `letter` starts under the artist or title sort. For a letter without
 * albums, that is where the next one starts. "#" stands for digits and symbols, which precede "A".
 */
export const findLetterOffset = async (
    executor: SqlExecutor,
    query: AlbumListQuery,
    letter: string,
): Promise<number> => {
    const column = query.sortKey === 'title' ? listings.titleKey : listings.artistKey;
    const startKey = letter === '#' ? '' : letter.toLowerCase();
    const endKey = letter === '#' ? 'a' : String.fromCharCode(startKey.charCodeAt(0) + 1);
    const precedesLetter =
        query.sortDirection === 'ascending' ? lt(column, startKey) : gte(column, endKey);
    return executor.$count(listings, and(buildCondition(query), precedesLetter));
};
