import { and, not, type SQL, sql } from 'drizzle-orm';

import type { AlbumListQuery, RangeBounds } from '../../types/albumList';
import { albumListings as listings, SORT_INDEX_NAMES } from '../database/schema/albumListings';
import {
    buildCondition,
    buildFilterCondition,
    buildNameMatch,
    buildResultOrder,
    buildSortOrder,
    buildTextMatch,
    ROW_ID,
} from './albumListClauses';

/** A search of at most this many characters usually matches a large share of the albums. */
const MAX_BROAD_SEARCH_LENGTH = 3;

const joinOrderTerms = (terms: SQL[]): SQL => sql.join(terms, sql`, `);

/**
 * Reads the name matches and then the other matches in index order, so that each scan stops as
 * soon as the range is full. The artist index contains the names.
 */
const selectBroadSearchRowIds = (
    query: AlbumListQuery,
    { offset, limit }: RangeBounds,
    nameMatch: SQL,
): SQL => {
    const selectGroup = (indexName: string, match: SQL | undefined): SQL => sql`
        SELECT ${ROW_ID} FROM ${listings} INDEXED BY ${sql.identifier(indexName)}
        WHERE ${and(buildFilterCondition(query.filter), match)}
        ORDER BY ${joinOrderTerms(buildSortOrder(query))} LIMIT ${offset + limit}`;
    const otherMatch = and(not(nameMatch), buildTextMatch(query.searchText));

    return sql`
        SELECT * FROM (${selectGroup(SORT_INDEX_NAMES.artist, nameMatch)})
        UNION ALL
        SELECT * FROM (${selectGroup(SORT_INDEX_NAMES[query.sortKey], otherMatch)})
        LIMIT ${limit} OFFSET ${offset}`;
};

/** Builds the query for the row ids of one range of the sorted albums. */
export const selectRangeRowIds = (
    query: AlbumListQuery,
    bounds: RangeBounds,
    candidateRowIds?: number[],
): SQL => {
    const nameMatch = buildNameMatch(query.searchText);
    if (nameMatch && !candidateRowIds && query.searchText.length <= MAX_BROAD_SEARCH_LENGTH) {
        return selectBroadSearchRowIds(query, bounds, nameMatch);
    }
    return sql`
        SELECT ${ROW_ID} FROM ${listings} WHERE ${buildCondition(query, candidateRowIds)}
        ORDER BY ${joinOrderTerms(buildResultOrder(query))}
        LIMIT ${bounds.limit} OFFSET ${bounds.offset}`;
};
