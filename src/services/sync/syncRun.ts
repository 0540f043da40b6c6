import type { SyncCursor, SyncProgress } from '../../types/sync';
import { ApiError } from '../../utils/errors';
import type { AlbumService } from '../albums/albumService';
import type { ApiClient, Operation } from '../api/apiClient';
import type { CoverService } from '../covers/coverService';
import type { Database, SqlExecutor } from '../database/database';
import { storedCursor } from './syncCursor';

export interface SyncDependencies {
    api: ApiClient;
    database: Database;
    albums: AlbumService;
    covers: CoverService;
}

export interface SyncRequest {
    token: string;
    signal: AbortSignal;
    onProgress(progress: SyncProgress): void;
}

/** What the steps of one sync share. */
export interface SyncRun extends Pick<SyncDependencies, 'albums' | 'covers'> {
    /** For reads. Writes go through `commitChanges`. */
    executor: SqlExecutor;
    readCursor(): Promise<SyncCursor>;
    sendRequest<Data>(operation: Operation<Data>): Promise<Data>;
    /** Runs `callback` in a transaction, unless the user has signed out since the run began. */
    commitChanges<Result>(
        callback: (transaction: SqlExecutor, cursor: SyncCursor) => Promise<Result>,
    ): Promise<Result>;
    reportProgress(progress: SyncProgress): void;
}

class SyncCancelledError extends Error {
    constructor() {
        super('The session ended or the app stopped during the sync');
    }
}

export class EpochChangedError extends Error {
    readonly syncEpoch: string;

    constructor(syncEpoch: string) {
        super(`syncEpoch changed to ${syncEpoch}`);
        this.syncEpoch = syncEpoch;
    }
}

/** Throws unless a response with `syncEpoch` continues the history that `cursor` belongs to. */
export const verifyEpoch = (cursor: SyncCursor, syncEpoch: string | undefined): void => {
    if (!syncEpoch) {
        throw new ApiError('unreachable', 'Response without syncEpoch is not from the API');
    }
    if (cursor.syncEpoch !== null && cursor.syncEpoch !== syncEpoch) {
        throw new EpochChangedError(syncEpoch);
    }
};

/** Like `Promise.all`, but a failed `request` does not end the sync before `databaseWork` ends. */
export const runConcurrently = <Data, Result>(
    request: Promise<Data>,
    databaseWork: Promise<Result>,
): Promise<[Data, Result]> => Promise.all([request, databaseWork]).finally(() => databaseWork);

export const startSyncRun = async (
    { api, database, albums, covers }: SyncDependencies,
    { token, signal, onProgress }: SyncRequest,
): Promise<SyncRun> => {
    const initialCursor = await storedCursor.read(database.executor);

    const readCursor = async (executor: SqlExecutor): Promise<SyncCursor> => {
        const cursor = await storedCursor.read(executor);
        if (signal.aborted || !cursor || cursor.deviceId !== initialCursor?.deviceId) {
            throw new SyncCancelledError();
        }
        return cursor;
    };

    return {
        albums,
        covers,
        executor: database.executor,
        readCursor: () => readCursor(database.executor),
        async sendRequest(operation) {
            if (signal.aborted) {
                throw new SyncCancelledError();
            }
            return api.send({ token, signal }, operation);
        },
        commitChanges: (callback) =>
            database.runTransaction(async (transaction) =>
                callback(transaction, await readCursor(transaction)),
            ),
        reportProgress: onProgress,
    };
};
