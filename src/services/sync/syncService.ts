import type { Services } from '../../types/services';
import { syncedCovers } from '../database/schema/sync';
import { createBatchLimit } from './batchLimit';
import { downloadCovers, uploadCovers } from './coverSync';
import { matchDuplicateCandidates } from './duplicateCandidates';
import { pullAlbums } from './pullAlbums';
import { pushAlbums } from './pushAlbums';
import { storedCursor } from './syncCursor';
import {
    EpochChangedError,
    startSyncRun,
    type SyncDependencies,
    type SyncRequest,
    type SyncRun,
} from './syncRun';
import { markAllPending } from './syncStates';

export interface SyncService {
    /** Runs one sync. The caller must not start another until the promise settles. */
    runSync(request: SyncRequest): Promise<void>;
}

/** The server was restored from a backup, so it may lack anything that this phone has sent. */
const adoptEpoch = async (run: SyncRun, syncEpoch: string): Promise<void> => {
    await run.commitChanges(async (transaction, cursor) => {
        await markAllPending(transaction);
        await transaction.delete(syncedCovers);
        await storedCursor.write(transaction, { ...cursor, syncEpoch, lastPulledAt: null });
    });
    run.albums.emitChange({ origin: 'sync', albums: [] });
};

export const createSyncService = (
    dependencies: SyncDependencies,
    { getCurrentTime }: Pick<Services, 'getCurrentTime'>,
): SyncService => {
    const pushLimit = createBatchLimit();
    const pullLimit = createBatchLimit();

    const runSteps = async (run: SyncRun): Promise<void> => {
        // A cover that fails to upload fails the sync only after the rows have synced.
        const [coverUpload] = await Promise.allSettled([uploadCovers(run)]);
        await pushAlbums(run, pushLimit);
        await pullAlbums(run, pullLimit);
        await run.commitChanges(matchDuplicateCandidates);
        await downloadCovers(run);
        if (coverUpload.status === 'rejected') {
            throw coverUpload.reason;
        }
        // The push has queued the covers that the server turned out to lack.
        await uploadCovers(run);
        await run.commitChanges((transaction, cursor) =>
            storedCursor.write(transaction, { ...cursor, lastSyncedTime: getCurrentTime() }),
        );
        pushLimit.doubleSize();
        pullLimit.doubleSize();
    };

    return {
        async runSync(request) {
            const run = await startSyncRun(dependencies, request);
            try {
                await runSteps(run);
            } catch (error) {
                if (!(error instanceof EpochChangedError)) {
                    throw error;
                }
                await adoptEpoch(run, error.syncEpoch);
                await runSteps(run);
            }
        },
    };
};
