import { useQuery } from '@tanstack/react-query';

import {
    clearRecentSearches,
    readRecentSearches,
    saveRecentSearch,
} from '../../services/add/recentSearches';
import { logError } from '../../utils/errors';
import type { SearchTerms } from '../../utils/searchTerms';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';

interface RecentSearches {
    /** Undefined while loading. */
    searches: SearchTerms[] | undefined;
    saveSearch(terms: SearchTerms): void;
    clearSearches(): void;
}

export const useRecentSearches = (): RecentSearches => {
    const { database } = useRuntime();
    const { showError } = useFeedback();
    const { data, refetch } = useQuery({
        queryKey: ['recentSearches'],
        queryFn: () => readRecentSearches(database.executor),
        gcTime: Infinity,
    });
    return {
        searches: data,
        saveSearch: (terms) => saveRecentSearch(database, terms).then(() => refetch(), logError),
        clearSearches: () =>
            clearRecentSearches(database.executor).then(() => refetch(), showError),
    };
};
