import { createSyncScheduler } from '../../services/sync/syncScheduler';
import { logUnexpectedError } from '../../utils/errors';
import { combineUnsubscribes } from '../../utils/subscriptions';
import { canUseNetwork, subscribeToResume } from '../connectivityStore';
import type { BaseRuntime, Startable } from './baseRuntime';

export interface BackgroundSync extends Startable {
    /** Resolves, and never rejects, once a run that started after this call has ended. */
    requestSync(): Promise<void>;
}

/**
 * Calls `runSync` at launch, on resume and when the session changes, and again after a failure.
 * A session change aborts the run in progress.
 */
export const createBackgroundSync = (
    { connectivityStore, sessionStore }: BaseRuntime,
    runSync: (signal: AbortSignal) => Promise<void>,
): BackgroundSync => {
    let isStopped = false;
    const scheduler = createSyncScheduler({
        runSync: (signal) =>
            runSync(signal).catch((error: unknown) => {
                logUnexpectedError(error);
                throw error;
            }),
        canSync: () => canUseNetwork(connectivityStore.getState()),
    });
    const requestSync = async (): Promise<void> => {
        if (!isStopped) {
            await scheduler.requestSync();
        }
    };

    return {
        requestSync,
        start() {
            isStopped = false;
            void requestSync();
            return combineUnsubscribes([
                subscribeToResume(connectivityStore, requestSync),
                sessionStore.subscribe(({ token, account }, previous) => {
                    if (token !== previous.token || account?.userId !== previous.account?.userId) {
                        scheduler.cancelSync();
                        void requestSync();
                    }
                }),
                () => {
                    isStopped = true;
                    scheduler.cancelSync();
                },
            ]);
        },
    };
};
