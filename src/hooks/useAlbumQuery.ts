import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { ALBUM_QUERY_KEY } from '../store/runtime/coreRuntime';
import type { Runtime } from '../store/runtime/runtime';
import type { Album, AlbumCounts } from '../types/album';
import { useRuntime } from './useRuntime';

type AlbumQueryOptions<Data> = Pick<
    UseQueryOptions<Data>,
    'enabled' | 'placeholderData' | 'gcTime'
>;

/** Builds the options of a query that stays fresh until the next album write. */
export const buildAlbumQueryOptions = <Data>(
    key: readonly unknown[],
    queryFn: () => Promise<Data>,
): UseQueryOptions<Data> => ({ queryKey: [ALBUM_QUERY_KEY, ...key], queryFn, staleTime: Infinity });

/** Reads from the database, and reads again after each album write while the screen is focused. */
export const useAlbumQuery = <Data>(
    key: readonly unknown[],
    readData: (runtime: Runtime) => Promise<Data>,
    options?: AlbumQueryOptions<Data>,
): UseQueryResult<Data> => {
    const runtime = useRuntime();
    return useQuery({
        ...buildAlbumQueryOptions(key, async () => readData(runtime)),
        subscribed: useIsFocused(),
        ...options,
    });
};

export const useAlbum = (albumId: string): UseQueryResult<Album | null> =>
    useAlbumQuery(['album', albumId], ({ albums }) => albums.getAlbum(albumId));

export const useAlbumCounts = (): UseQueryResult<AlbumCounts> =>
    useAlbumQuery(['counts'], ({ albums }) => albums.countAlbums());
