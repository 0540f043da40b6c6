import { and, isNotNull, ne, notInArray } from 'drizzle-orm';

import { splitIntoChunks } from '../../utils/array';
import { ApiError } from '../../utils/errors';
import { isAnyOf, upsertRows } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';
import { syncedCovers } from '../database/schema/sync';
import type { SyncRun } from './syncRun';

const MAX_CONCURRENT_DOWNLOADS = 3;
/** Too large or over the quota, an unsupported type, and not an image. */
const FINAL_UPLOAD_STATUSES = [413, 415, 422];

const hasStatus = (error: unknown, statuses: number[]): error is ApiError =>
    error instanceof ApiError && error.refusal !== null && statuses.includes(error.refusal.status);

/** Queues the covers `keys`: one that has a file is uploaded, and any other is downloaded. */
export const markCoversUnsynced = async (executor: SqlExecutor, keys: string[]): Promise<void> => {
    await executor.delete(syncedCovers).where(isAnyOf(syncedCovers.key, keys));
};

export const requeueRejectedCovers = async (executor: SqlExecutor): Promise<void> => {
    await executor.delete(syncedCovers).where(isNotNull(syncedCovers.error));
};

const listUnsyncedKeys = async (executor: SqlExecutor): Promise<string[]> => {
    const syncedKeys = executor.select({ key: syncedCovers.key }).from(syncedCovers);
    const rows = await executor
        .selectDistinct({ key: albums.customCoverKey })
        .from(albums)
        .where(
            and(
                isNotNull(albums.customCoverKey),
                ne(albums.syncState, 'local'),
                notInArray(albums.customCoverKey, syncedKeys),
            ),
        );
    return rows.flatMap(({ key }) => key ?? []);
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
        if (!hasStatus(error, FINAL_UPLOAD_STATUSES)) {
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
        if (!hasStatus(error, [404])) {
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
