import { and, eq, isNotNull, isNull, ne, notInArray, type SQL } from 'drizzle-orm';

import { splitIntoChunks } from '../../utils/array';
import { hasRefusalStatus } from '../../utils/errors';
import type { CoverService } from '../covers/coverService';
import { isAnyOf, upsertRows } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';
import { syncedCovers } from '../database/schema/sync';
import type { SyncRun } from './syncRun';

const MAX_CONCURRENT_DOWNLOADS = 3;
/** Too large or over the quota, an unsupported type, and not an image. */
const FINAL_UPLOAD_STATUSES = [413, 415, 422];

/** Queues the covers `keys`: one that has a file is uploaded, and any other is downloaded. */
export const markCoversUnsynced = async (executor: SqlExecutor, keys: string[]): Promise<void> => {
    await executor.delete(syncedCovers).where(isAnyOf(syncedCovers.key, keys));
};

export const requeueRejectedCovers = async (executor: SqlExecutor): Promise<void> => {
    await executor.delete(syncedCovers).where(isNotNull(syncedCovers.error));
};

const listCoverKeys = async (
    executor: SqlExecutor,
    condition: SQL | undefined,
): Promise<string[]> => {
    const rows = await executor
        .selectDistinct({ key: albums.customCoverKey })
        .from(albums)
        .where(and(isNotNull(albums.customCoverKey), condition));
    return rows.flatMap(({ key }) => key ?? []);
};

/** Lists the photos of undeleted rows that have a file here and that the server has not accepted. */
export const listUnsentCoverKeys = async (
    executor: SqlExecutor,
    covers: CoverService,
): Promise<string[]> => {
    const acceptedKeys = executor
        .select({ key: syncedCovers.key })
        .from(syncedCovers)
        .where(isNull(syncedCovers.error));
    const isUnsent = and(
        eq(albums.deleted, false),
        notInArray(albums.customCoverKey, acceptedKeys),
    );
    return (await listCoverKeys(executor, isUnsent)).filter(covers.hasCustomCover);
};

const listUnsyncedKeys = (executor: SqlExecutor): Promise<string[]> => {
    const syncedKeys = executor.select({ key: syncedCovers.key }).from(syncedCovers);
    return listCoverKeys(
        executor,
        and(ne(albums.syncState, 'local'), notInArray(albums.customCoverKey, syncedKeys)),
    );
};

const saveTransferResult = (run: SyncRun, key: string, error: string | null): Promise<void> =>
    run.commitChanges((transaction) => upsertRows(transaction, syncedCovers, [{ key, error }]));

const uploadCover = async (run: SyncRun, key: string): Promise<void> => {
    const file = await run.covers.openCustomCover(key);
    if (!file) {
        return;
    }
    // The server re-encodes images, so a downloaded file does not hash to its key.
    const form = new FormData();
    form.append('key', key);
    form.append('file', file);
    try {
        await run.sendRequest((client, init) =>
            client.POST('/media', { ...init, body: { key, file: '' }, bodySerializer: () => form }),
        );
        await saveTransferResult(run, key, null);
    } catch (error) {
        if (!hasRefusalStatus(error, FINAL_UPLOAD_STATUSES)) {
            throw error;
        }
        await saveTransferResult(run, key, error.message);
    }
};

const downloadCover = async (run: SyncRun, key: string): Promise<void> => {
    try {
        const buffer = await run.sendRequest((client, init) =>
            client.GET('/media/{key}', {
                ...init,
                params: { path: { key } },
                parseAs: 'arrayBuffer',
            }),
        );
        await run.covers.writeCustomCover(key, new Uint8Array(buffer));
        await saveTransferResult(run, key, null);
    } catch (error) {
        // The device that has the photo may upload it later, so the next sync tries again.
        if (!hasRefusalStatus(error, [404])) {
            throw error;
        }
    }
};

/** Uploads one cover at a time, which gives each the whole connection within its timeout. */
export const uploadCovers = async (run: SyncRun): Promise<void> => {
    const keys = (await listUnsyncedKeys(run.executor)).filter(run.covers.hasCustomCover);
    for (const [completedCount, key] of keys.entries()) {
        run.reportProgress({ phase: 'coverUpload', completedCount, totalCount: keys.length });
        await uploadCover(run, key);
    }
};

export const downloadCovers = async (run: SyncRun): Promise<void> => {
    const unsyncedKeys = await listUnsyncedKeys(run.executor);
    const keys = unsyncedKeys.filter((key) => !run.covers.hasCustomCover(key));
    for (const [index, chunk] of splitIntoChunks(keys, MAX_CONCURRENT_DOWNLOADS).entries()) {
        const completedCount = index * MAX_CONCURRENT_DOWNLOADS;
        run.reportProgress({ phase: 'coverDownload', completedCount, totalCount: keys.length });
        await Promise.all(chunk.map((key) => downloadCover(run, key)));
    }
};
