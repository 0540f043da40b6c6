import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { enrichBatch } from '../services/transfer/enrichmentBatch';
import {
    readEnrichmentProgress,
    readQueuedAlbumIds,
    rotateQueue,
    storedPauseFlag,
} from '../services/transfer/enrichmentQueue';
import type { EnrichmentProgress } from '../types/transfer';
import { getRetryDelay, waitForDelay } from '../utils/delay';
import { logError, logUnexpectedError } from '../utils/errors';
import { combineUnsubscribes } from '../utils/subscriptions';
import { canUseNetwork } from './connectivityStore';
import type { Startable } from './runtime/baseRuntime';
import type { CoreRuntime } from './runtime/coreRuntime';

/** Each batch is one write, and each write refreshes the list and schedules a sync. */
const BATCH_SIZE = 10;

export interface EnrichmentState extends EnrichmentProgress {
    /** True from a failed batch until its next attempt. */
    isWaitingToRetry: boolean;
}

/** Looks up covers and tracks for imported albums while the app is online and in the foreground. */
export interface EnrichmentJob extends Startable {
    store: StoreApi<EnrichmentState>;
    /** Reads the queue again, after an import or an undo has changed it. */
    refreshProgress(): Promise<void>;
    setPaused(isPaused: boolean): Promise<void>;
}

export const loadEnrichmentJob = async ({
    services,
    database,
    albums,
    connectivityStore,
}: CoreRuntime): Promise<EnrichmentJob> => {
    const initialProgress = await readEnrichmentProgress(database.executor);
    const store = createStore<EnrichmentState>(() => ({
        ...initialProgress,
        isWaitingToRetry: false,
    }));
    // An aborted run saves its partial batch before the next run reads the queue.
    const runMutex = new Mutex();
    let runController: AbortController | null = null;

    const refreshProgress = async (): Promise<void> =>
        store.setState(await database.runTransaction(readEnrichmentProgress));

    /** Runs until `signal` aborts, which `updateRun` does once the queue is empty. */
    const processQueue = async (signal: AbortSignal): Promise<void> => {
        let failureCount = 0;
        while (!signal.aborted) {
            try {
                const albumIds = await readQueuedAlbumIds(database.executor, BATCH_SIZE);
                await enrichBatch(albumIds, { lookup: services.lookup, albums, signal }).finally(
                    refreshProgress,
                );
                failureCount = 0;
            } catch (error) {
                logUnexpectedError(error);
                failureCount += 1;
                // The album that failed is first. It must not block the others if it always fails.
                await rotateQueue(database.executor).catch(logError);
                store.setState({ isWaitingToRetry: true });
                await waitForDelay(getRetryDelay(error, failureCount), signal);
                store.setState({ isWaitingToRetry: false });
            }
        }
    };

    const abortRun = (): void => {
        runController?.abort();
        runController = null;
    };

    const updateRun = (): void => {
        const { completedCount, totalCount, isPaused } = store.getState();
        const isRunnable = !isPaused && canUseNetwork(connectivityStore.getState());
        if (!isRunnable || completedCount === totalCount) {
            abortRun();
        } else if (!runController) {
            runController = new AbortController();
            const { signal } = runController;
            runMutex.runExclusive(() => processQueue(signal)).catch(logError);
        }
    };

    return {
        store,
        refreshProgress,
        async setPaused(isPaused) {
            await storedPauseFlag.write(database.executor, isPaused);
            store.setState({ isPaused });
        },
        start() {
            updateRun();
            return combineUnsubscribes([
                store.subscribe(updateRun),
                connectivityStore.subscribe(updateRun),
                abortRun,
            ]);
        },
    };
};
