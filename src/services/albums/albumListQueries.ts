import { and, asc, type Column, desc, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';

import { ALBUM_LISTS, type AlbumCounts, type AlbumList } from '../../types/album';
import type { AlbumFilter } from '../../types/albumFilter';
import type {
    AlbumCriteria,
    AlbumListItem,
    AlbumListQuery,
    AlbumSort,
    RangeBounds,
} from '../../types/albumList';
import { getSearchTerms } from '../../utils/albumSearch';
import { getNameKey, normalizeText } from '../../utils/text';
import { isAnyOf } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { albumListings as listings } from '../database/schema/albumListings';
import { albums } from '../database/schema/albums';

const ROW_ID = sql`${listings}.rowid`;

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

const containsText = (column: Column, text: string): SQL => sql`instr(${column}, ${text}) > 0`;

const buildFilterCondition = ({
    format,
    artist,
    genre,
    label,
    decade,
    addedBetween,
}: AlbumFilter): SQL | undefined =>
    and(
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

const buildCondition = ({ filter, searchText }: AlbumCriteria): SQL | undefined => {
    const terms = getSearchTerms(searchText);
    // A search reads every row. The unary plus makes SQLite scan the table sequentially, which is
    // faster than visiting the same rows through an index on `list`.
    const listColumn = terms.length > 0 ? sql`+${listings.list}` : sql`${listings.list}`;
    return and(
        inArray(listColumn, filter.list ? [filter.list] : [...ALBUM_LISTS]),
        buildFilterCondition(filter),
        ...terms.map((term) => containsText(listings.searchText, term)),
    );
};

/** Builds the condition that every term starts a word of the artist or title. */
const buildNameMatch = (searchText: string): SQL | undefined =>
    and(...getSearchTerms(searchText).map((term) => containsText(listings.nameText, ` ${term}`)));

const buildSortOrder = ({ sortKey, sortDirection }: AlbumSort): SQL[] => {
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

/**
 * Returns a range of the sorted albums. In a search, artist and title matches come first.
 * `candidateIds`, if given, limits the albums that are examined.
 */
export const readAlbumListItems = (
    executor: SqlExecutor,
    query: AlbumListQuery,
    { offset, limit }: RangeBounds,
    candidateIds?: string[],
): Promise<AlbumListItem[]> => {
    const nameMatch = buildNameMatch(query.searchText);
    const order = [...(nameMatch ? [desc(nameMatch)] : []), ...buildSortOrder(query)];
    // The range is selected before the join, so that skipped rows cost an index entry only.
    const rowIds = executor
        .select({ rowId: ROW_ID })
        .from(listings)
        .where(and(candidateIds && isAnyOf(listings.id, candidateIds), buildCondition(query)))
        .orderBy(...order)
        .limit(limit)
        .offset(offset);

    return executor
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
            ...(nameMatch && { searchDetails: SEARCH_DETAIL_COLUMNS }),
        })
        .from(listings)
        .innerJoin(albums, eq(albums.id, listings.id))
        .where(inArray(ROW_ID, rowIds))
        .orderBy(...order);
};

/** Counts the matches in each list, regardless of `criteria.filter.list`. */
export const countMatchingAlbums = async (
    executor: SqlExecutor,
    { filter, searchText }: AlbumCriteria,
): Promise<AlbumCounts> => {
    const countList = (list: AlbumList): SQL<number> =>
        sql`count(*) FILTER (WHERE ${listings.list} = ${list})`;
    const [counts = { collection: 0, wishlist: 0 }] = await executor
        .select({ collection: countList('collection'), wishlist: countList('wishlist') })
        .from(listings)
        .where(buildCondition({ filter: { ...filter, list: undefined }, searchText }));
    return counts;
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
