import type { UseQueryResult } from '@tanstack/react-query';

import type { SqlExecutor } from '../../services/database/database';
import {
    discardCopy,
    listConflicts,
    readConflict,
    restoreCopy,
} from '../../services/sync/conflicts';
import {
    dismissDuplicates,
    listDuplicates,
    readDuplicatePair,
} from '../../services/sync/duplicateCandidates';
import { listRejectedAlbums } from '../../services/sync/syncSummary';
import { SYNC_QUERY_KEY } from '../../store/runtime/accountRuntime';
import type { Album } from '../../types/album';
import type { AlbumSummary, Conflict, DuplicatePair, RejectedAlbum } from '../../types/sync';
import { useAlbumQuery } from '../useAlbumQuery';
import { useRuntime } from '../useRuntime';

interface ReviewActions {
    discardCopy(copy: Album): Promise<void>;
    restoreCopy(album: Album, copy: Album): Promise<void>;
    dismissDuplicates(phoneAlbumIds: string[]): Promise<void>;
}

const useSyncQuery = <Data>(
    key: string[],
    readData: (executor: SqlExecutor) => Promise<Data>,
): UseQueryResult<Data> =>
    useAlbumQuery([SYNC_QUERY_KEY, ...key], ({ database }) => readData(database.executor));

export const useConflicts = (): UseQueryResult<AlbumSummary[]> =>
    useSyncQuery(['conflicts'], listConflicts);

export const useConflict = (albumId: string): UseQueryResult<Conflict | null> =>
    useSyncQuery(['conflict', albumId], (executor) => readConflict(executor, albumId));

export const useDuplicates = (): UseQueryResult<AlbumSummary[]> =>
    useSyncQuery(['duplicates'], listDuplicates);

export const useDuplicatePair = (albumId: string): UseQueryResult<DuplicatePair | null> =>
    useSyncQuery(['duplicate', albumId], (executor) => readDuplicatePair(executor, albumId));

export const useRejectedAlbums = (): UseQueryResult<RejectedAlbum[]> =>
    useSyncQuery(['rejected'], listRejectedAlbums);

export const useReviewActions = (): ReviewActions => {
    const { albums, database } = useRuntime();
    return {
        discardCopy: (copy) => albums.runWrite((writer) => discardCopy(writer, copy)),
        restoreCopy: (album, copy) => albums.runWrite((writer) => restoreCopy(writer, album, copy)),
        async dismissDuplicates(phoneAlbumIds) {
            await dismissDuplicates(database.executor, phoneAlbumIds);
            albums.emitChange({ origin: 'sync', albums: [] });
        },
    };
};
