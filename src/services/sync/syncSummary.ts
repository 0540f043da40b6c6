import { and, eq, isNotNull } from 'drizzle-orm';

import type { RejectedAlbum, SyncSummary } from '../../types/sync';
import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';
import { syncedCovers } from '../database/schema/sync';
import { ALBUM_SUMMARY_COLUMNS } from './albumSummary';
import { listConflicts } from './conflicts';
import { listDuplicates } from './duplicateCandidates';
import { storedCursor } from './syncCursor';
import { IS_PENDING } from './syncStates';

const IS_REJECTED = and(IS_PENDING, isNotNull(albums.syncError));

export const listRejectedAlbums = (executor: SqlExecutor): Promise<RejectedAlbum[]> =>
    executor
        .select({ ...ALBUM_SUMMARY_COLUMNS, syncError: albums.syncError })
        .from(albums)
        .where(IS_REJECTED)
        .orderBy(albums.artist, albums.title);

export const readSyncSummary = async (executor: SqlExecutor): Promise<SyncSummary> => {
    const rejectedCovers = await executor
        .selectDistinct({ key: syncedCovers.key, error: syncedCovers.error })
        .from(syncedCovers)
        .innerJoin(albums, eq(albums.customCoverKey, syncedCovers.key))
        .where(isNotNull(syncedCovers.error));
    return {
        lastSyncedTime: (await storedCursor.read(executor))?.lastSyncedTime ?? null,
        pendingCount: await executor.$count(albums, IS_PENDING),
        rejectedCount: await executor.$count(albums, IS_REJECTED),
        conflictCount: (await listConflicts(executor)).length,
        duplicateCount: (await listDuplicates(executor)).length,
        coverErrors: rejectedCovers.flatMap(({ error }) => error ?? []),
    };
};
