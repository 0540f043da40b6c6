import { and, asc, type Column, desc, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';

import { ALBUM_LISTS } from '../../types/album';
import type { AlbumFilter } from '../../types/albumFilter';
import type { AlbumCriteria, AlbumListQuery, AlbumSort } from '../../types/albumList';
import { getSearchTerms } from '../../utils/albumSearch';
import { getNameKey, normalizeText } from '../../utils/text';
import { isAnyOf } from '../database/bulkStatements';
import { albumListings as listings } from '../database/schema/albumListings';

export const ROW_ID = sql<number>`${listings}.rowid`;

const containsText = (column: Column, text: string): SQL => sql`instr(${column}, ${text}) > 0`;

export const buildFilterCondition = (
    { list, format, artist, genre, label, decade, addedBetween }: AlbumFilter,
    listColumn = sql`${listings.list}`,
): SQL | undefined =>
    and(
        inArray(listColumn, list ? [list] : [...ALBUM_LISTS]),
        format && eq(listings.format, format),
        artist === undefined ? undefined : eq(listings.artistKey, getNameKey(artist)),
        genre === undefined ? undefined : eq(listings.genreKey, normalizeText(genre)),
        label === undefined ? undefined : eq(listings.labelKey, normalizeText(label)),
        decade === undefined
            ? undefined
            : and(gte(listings.releaseYear, decade), lt(listings.releaseYear, decade + 10)),
        addedBetween &&
            and(gte(listings.addedAt, addedBetween.start), lt(listings.addedAt, addedBetween.end)),
    );

/** Builds the condition that every term occurs in one of the searched fields. */
export const buildTextMatch = (searchText: string): SQL | undefined =>
    and(...getSearchTerms(searchText).map((term) => containsText(listings.searchText, term)));

/** Builds the condition that every term starts a word of the artist or title. */
export const buildNameMatch = (searchText: string): SQL | undefined =>
    and(...getSearchTerms(searchText).map((term) => containsText(listings.nameText, ` ${term}`)));

/** `candidateRowIds`, if given, limits the rows that are examined. */
export const buildCondition = (
    { filter, searchText }: AlbumCriteria,
    candidateRowIds?: number[],
): SQL | undefined => {
    const textMatch = buildTextMatch(searchText);
    return and(
        candidateRowIds && isAnyOf(ROW_ID, candidateRowIds),
        // The unary plus makes SQLite search in table order, which is faster than visiting the same
        // rows through an index on `list`.
        buildFilterCondition(filter, textMatch && sql`+${listings.list}`),
        textMatch,
    );
};

export const buildSortOrder = ({ sortKey, sortDirection }: AlbumSort): SQL[] => {
    const { artistKey, titleKey, releaseYear, addedAt } = listings;
    const applyDirection = sortDirection === 'ascending' ? asc : desc;
    switch (sortKey) {
        case 'artist':
            return [
                applyDirection(artistKey),
                sql`${releaseYear} NULLS LAST`,
                asc(titleKey),
                ROW_ID,
            ];
        case 'title':
            return [applyDirection(titleKey), asc(artistKey), ROW_ID];
        case 'year':
            return [sql`${applyDirection(releaseYear)} NULLS LAST`, asc(artistKey), ROW_ID];
        case 'addedAt':
            return [applyDirection(addedAt), applyDirection(ROW_ID)];
    }
};

/** In a search, artist and title matches come first. */
export const buildResultOrder = (query: AlbumListQuery): SQL[] => {
    const nameMatch = buildNameMatch(query.searchText);
    return [...(nameMatch ? [desc(nameMatch)] : []), ...buildSortOrder(query)];
};
