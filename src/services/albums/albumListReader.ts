import type { AlbumCounts } from '../../types/album';
import type {
    AlbumCriteria,
    AlbumListItem,
    AlbumListQuery,
    RangeBounds,
} from '../../types/albumList';
import { getSearchTerms } from '../../utils/albumSearch';
import type { SqlExecutor } from '../database/database';
import { readAlbumListItems, summarizeMatches } from './albumListQueries';

export interface AlbumListReader {
    readItems(query: AlbumListQuery, bounds: RangeBounds): Promise<AlbumListItem[]>;
    /** Counts the matches in each list, regardless of `criteria.filter.list`. */
    countMatches(criteria: AlbumCriteria): Promise<AlbumCounts>;
    /** Must be called after each album write. */
    clearCache(): void;
}

/** All rows that match `criteria`. */
interface CachedMatches {
    criteria: AlbumCriteria;
    rowIds: number[];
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

/** Caches the matches that a count finds, so that a search that refines it needs no table scan. */
export const createAlbumListReader = (executor: SqlExecutor): AlbumListReader => {
    /** Each entry refines the one before it. Earlier entries serve deletions from the text. */
    let cache: CachedMatches[] = [];
    let cacheVersion = 0;

    const listBroaderMatches = (criteria: AlbumCriteria): CachedMatches[] =>
        cache.filter((entry) => isRefinement(criteria, entry.criteria));

    const readFromCandidates = async <Result>(
        criteria: AlbumCriteria,
        readResult: (candidateRowIds?: number[]) => Promise<Result>,
    ): Promise<Result> => {
        const startVersion = cacheVersion;
        const candidateRowIds = listBroaderMatches(criteria).at(-1)?.rowIds;
        const result = await readResult(candidateRowIds);
        // A concurrent write can add matches that `candidateRowIds` lacks.
        return candidateRowIds && cacheVersion !== startVersion ? readResult() : result;
    };

    return {
        readItems: (query, bounds) =>
            readFromCandidates(query, (candidateRowIds) =>
                readAlbumListItems(executor, query, bounds, candidateRowIds),
            ),
        async countMatches(criteria) {
            const startVersion = cacheVersion;
            const { counts, rowIds } = await readFromCandidates(criteria, (candidateRowIds) =>
                summarizeMatches(executor, criteria, candidateRowIds),
            );
            if (rowIds && cacheVersion === startVersion) {
                cache = [...listBroaderMatches(criteria), { criteria, rowIds }];
            }
            return counts;
        },
        clearCache() {
            cache = [];
            cacheVersion += 1;
        },
    };
};
