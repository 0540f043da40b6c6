import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { findLetterOffset } from '../services/albums/albumListQueries';
import type { AlbumListReader } from '../services/albums/albumListReader';
import type { AlbumCounts } from '../types/album';
import type { AlbumListItem, AlbumListQuery, RangeBounds } from '../types/albumList';
import { buildAlbumQueryOptions, useAlbumQuery } from './useAlbumQuery';
import { useRuntime } from './useRuntime';

/** The albums from index `offset` onward that are held in memory. */
export interface AlbumRange {
    query: AlbumListQuery;
    offset: number;
    items: AlbumListItem[];
    isLast: boolean;
}

export interface SearchCounts extends AlbumCounts {
    searchText: string;
}

export interface AlbumWindow {
    /** Undefined until the first read ends. It keeps the previous result during later reads. */
    range: AlbumRange | undefined;
    isLoading: boolean;
    error: Error | null;
    itemCount: number;
    /** During a search, the matches in each list. */
    searchCounts: SearchCounts | undefined;
    setVisibleIndex(index: number): void;
    findLetterIndex(query: AlbumListQuery, letter: string): Promise<number>;
    retry(): void;
}

const getItemCount = (
    { query, offset, items, isLast }: AlbumRange,
    counts: AlbumCounts = { collection: 0, wishlist: 0 },
): number => {
    const { list } = query.filter;
    const matchCount = list ? counts[list] : counts.collection + counts.wishlist;
    const endIndex = offset + items.length;
    if (items.length === 0) {
        return Math.min(matchCount, offset);
    }
    return isLast ? endIndex : Math.max(matchCount, endIndex);
};

/** `pageIndex` is null while the first row is visible. One page then suffices. */
export const getRangeBounds = (pageIndex: number | null, pageSize: number): RangeBounds => {
    if (pageIndex === null) {
        return { offset: 0, limit: pageSize };
    }
    const offset = Math.max(pageIndex - 1, 0) * pageSize;
    return { offset, limit: (pageIndex + 2) * pageSize - offset };
};

export const buildRangeQueryOptions = (
    reader: AlbumListReader,
    query: AlbumListQuery,
    { offset, limit }: RangeBounds,
): UseQueryOptions<AlbumRange> => ({
    ...buildAlbumQueryOptions(['listRange', query, offset, limit], async () => {
        const items = await reader.readItems(query, { offset, limit });
        return { query, offset, items, isLast: items.length < limit };
    }),
    gcTime: 0,
});

/**
 * Reads the page of albums at the visible index and one page on either side, so that memory use
 * does not depend on the size of the list. `query` must be memoized: a new one starts at index 0.
 */
export const useAlbumWindow = (query: AlbumListQuery, pageSize: number): AlbumWindow => {
    const { albumListReader, database } = useRuntime();
    const { executor } = database;
    const [pageIndex, setPageIndex] = useState<number | null>(null);
    const [previous, setPrevious] = useState({ query, pageSize });
    if (previous.query !== query || previous.pageSize !== pageSize) {
        setPrevious({ query, pageSize });
        setPageIndex(null);
    }
    const bounds = getRangeBounds(pageIndex, pageSize);

    const rangeResult = useQuery({
        ...buildRangeQueryOptions(albumListReader, query, bounds),
        subscribed: useIsFocused(),
        placeholderData: keepPreviousData,
    });
    const range = rangeResult.data;
    const isLoading = rangeResult.isPending || rangeResult.isPlaceholderData;

    // Counting visits every match, so it waits until the rows are on screen.
    const { data: counts } = useAlbumQuery(
        ['listCounts', query.filter, query.searchText],
        async () => ({
            ...(await albumListReader.countMatches(query)),
            searchText: query.searchText,
        }),
        {
            enabled: !isLoading,
            placeholderData: keepPreviousData,
        },
    );

    const itemCount = range ? getItemCount(range, counts) : 0;
    // After a bulk deletion the window can lie past the end of the list.
    if (!isLoading && bounds.offset > 0 && bounds.offset >= itemCount) {
        setPageIndex(Math.floor(itemCount / pageSize));
    }

    const setVisibleIndex = useCallback(
        (index: number) => setPageIndex(index > 0 ? Math.round(index / pageSize) : null),
        [pageSize],
    );
    const findLetterIndex = useCallback(
        (shownQuery: AlbumListQuery, letter: string) =>
            findLetterOffset(executor, shownQuery, letter),
        [executor],
    );

    return {
        range,
        isLoading,
        error: rangeResult.error,
        itemCount,
        searchCounts: range?.query.searchText && counts?.searchText ? counts : undefined,
        setVisibleIndex,
        findLetterIndex,
        retry: () => rangeResult.refetch(),
    };
};
