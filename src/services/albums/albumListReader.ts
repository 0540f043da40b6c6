import type {
    AlbumCriteria,
    AlbumListItem,
    AlbumListQuery,
    RangeBounds,
} from '../../types/albumList';
import { getSearchTerms } from '../../utils/albumSearch';
import type { SqlExecutor } from '../database/database';
import { readAlbumListItems } from './albumListQueries';

export interface AlbumListReader {
    readItems(query: AlbumListQuery, bounds: RangeBounds): Promise<AlbumListItem[]>;
    /** Must be called after each album write. */
    clearCache(): void;
}

/** The ids of all albums that match `criteria`. */
interface CompleteResult {
    criteria: AlbumCriteria;
    albumIds: string[];
}

/** Returns true if `criteria` is a search whose matches all match `previous` too. */
const isRefinement = (criteria: AlbumCriteria, previous: AlbumCriteria): boolean => {
    const terms = getSearchTerms(criteria.searchText);
    return (
        terms.length > 0 &&
        JSON.stringify(criteria.filter) === JSON.stringify(previous.filter) &&
        getSearchTerms(previous.searchText).every((previousTerm) =>
            terms.some((term) => term.includes(previousTerm)),
        )
    );
};

/** Caches the last complete result, so that a search that refines it needs no table scan. */
export const createAlbumListReader = (executor: SqlExecutor): AlbumListReader => {
    let cachedResult: CompleteResult | undefined;
    let cacheVersion = 0;

    return {
        async readItems(query, bounds) {
            const startVersion = cacheVersion;
            const candidateIds =
                cachedResult && isRefinement(query, cachedResult.criteria)
                    ? cachedResult.albumIds
                    : undefined;
            const items = await readAlbumListItems(executor, query, bounds, candidateIds);
            if (cacheVersion !== startVersion) {
                // A concurrent write can add matches that `candidateIds` lacks.
                return candidateIds ? readAlbumListItems(executor, query, bounds) : items;
            }
            if (!candidateIds && bounds.offset === 0 && items.length < bounds.limit) {
                cachedResult = { criteria: query, albumIds: items.map(({ id }) => id) };
            }
            return items;
        },
        clearCache() {
            cachedResult = undefined;
            cacheVersion += 1;
        },
    };
};
