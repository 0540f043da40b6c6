import {
    keepPreviousData,
    useInfiniteQuery,
    useQuery,
    type UseInfiniteQueryResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { findPressings } from '../../services/add/findPressings';
import type { AlbumFormat } from '../../types/album';
import type { LookupPage, LookupResult } from '../../types/lookup';
import type { SearchTerms } from '../../utils/searchTerms';
import { useIsOnline } from '../useConnectivity';
import { useRuntime } from '../useRuntime';

const SEARCH_DEBOUNCE_MS = 150;
const LOOKUP_STALE_TIME_MS = 60_000;

/** Looks `barcode` up as soon as the app is online. Null has no pressings. */
export const useBarcodeLookup = (barcode: string | null): UseQueryResult<LookupResult[]> => {
    const { lookup } = useRuntime().services;
    return useQuery({
        queryKey: ['pressings', barcode],
        queryFn: ({ signal }) => (barcode ? findPressings(lookup, barcode, signal) : []),
        enabled: useIsOnline(),
        staleTime: LOOKUP_STALE_TIME_MS,
    });
};

const useDebouncedTerms = ({ artist, title, catalogNumber }: SearchTerms): SearchTerms => {
    const [terms, setTerms] = useState({ artist, title, catalogNumber });
    useEffect(() => {
        const timer = setTimeout(
            () => setTerms({ artist, title, catalogNumber }),
            SEARCH_DEBOUNCE_MS,
        );
        return () => clearTimeout(timer);
    }, [artist, title, catalogNumber]);
    return terms;
};

const joinPages = ({ pages }: { pages: LookupPage[] }): LookupResult[] =>
    pages.flatMap(({ results }) => results);

export interface ReleaseSearch {
    query: UseInfiniteQueryResult<LookupResult[]>;
    /** True while `query` still holds the outcome of earlier terms, or none. */
    isOutdated: boolean;
}

/** Searches while the user types. A new search aborts the request of the previous one. */
export const useReleaseSearch = (
    typedTerms: SearchTerms,
    format: AlbumFormat | undefined,
): ReleaseSearch => {
    const { lookup } = useRuntime().services;
    const terms = useDebouncedTerms(typedTerms);
    const query = useInfiniteQuery({
        queryKey: ['releaseSearch', terms, format],
        queryFn: ({ pageParam, signal }) =>
            lookup.findReleases({ ...terms, format, offset: pageParam }, signal),
        initialPageParam: 0,
        getNextPageParam: (page) => page.nextOffset,
        select: joinPages,
        placeholderData: keepPreviousData,
        enabled: useIsOnline(),
        staleTime: LOOKUP_STALE_TIME_MS,
    });
    return {
        query,
        isOutdated: !shallow(terms, typedTerms) || query.isPending || query.isPlaceholderData,
    };
};
