import { prependRecentSearch, type SearchTerms } from '../../utils/searchTerms';
import type { Database, SqlExecutor } from '../database/database';
import { defineStoredValue } from '../database/storedValue';

const storedSearches = defineStoredValue<SearchTerms[]>('recentSearches');

/** Returns the recent searches, newest first. */
export const readRecentSearches = async (executor: SqlExecutor): Promise<SearchTerms[]> =>
    (await storedSearches.read(executor)) ?? [];

export const saveRecentSearch = (database: Database, terms: SearchTerms): Promise<void> =>
    database.runTransaction(async (transaction) => {
        const searches = prependRecentSearch(await readRecentSearches(transaction), terms);
        await storedSearches.write(transaction, searches);
    });

export const clearRecentSearches = (executor: SqlExecutor): Promise<void> =>
    storedSearches.write(executor, null);
