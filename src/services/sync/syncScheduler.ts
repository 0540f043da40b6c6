import { getRetryDelay } from '../../utils/delay';

/** Lets a series of edits travel in one push. */
export const EDIT_DELAY_MS = 500;

/** Runs one sync at a time, and repeats a failed one with exponential backoff. */
export interface SyncScheduler {
    /** Resolves with whether the first sync that starts after this call succeeded. */
    requestSync(): Promise<boolean>;
    /** Syncs shortly, or with the retry that is already scheduled. */
    scheduleSync(): void;
    /** Starts the scheduled sync, if there is one, without waiting. */
    flushSchedule(): void;
    /** Aborts the running sync, and drops the queued and the scheduled one. */
    cancelSync(): void;
}

interface SyncSchedulerOptions {
    runSync(signal: AbortSignal): Promise<void>;
    /** A scheduled sync is dropped if this is false when it is due. */
    canSync(): boolean;
}

export const createSyncScheduler = ({ runSync, canSync }: SyncSchedulerOptions): SyncScheduler => {
    let controller = new AbortController();
    let lastRun = Promise.resolve(true);
    let isRunQueued = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    const clearTimer = (): void => {
        clearTimeout(timer);
        timer = undefined;
    };

    const startTimer = (delay: number): void => {
        clearTimer();
        timer = setTimeout(() => {
            clearTimer();
            if (canSync()) {
                void requestSync();
            }
        }, delay);
    };

    const executeRun = async (signal: AbortSignal): Promise<boolean> => {
        if (signal.aborted) {
            return false;
        }
        isRunQueued = false;
        clearTimer();
        try {
            await runSync(signal);
            failureCount = 0;
            return true;
        } catch (error) {
            if (!signal.aborted) {
                failureCount += 1;
                startTimer(getRetryDelay(error, failureCount));
            }
            return false;
        }
    };

    const requestSync = (): Promise<boolean> => {
        if (!isRunQueued) {
            const { signal } = controller;
            isRunQueued = true;
            lastRun = lastRun.then(() => executeRun(signal));
        }
        return lastRun;
    };

    return {
        requestSync,
        scheduleSync() {
            if (timer === undefined) {
                startTimer(EDIT_DELAY_MS);
            }
        },
        flushSchedule() {
            if (timer !== undefined) {
                void requestSync();
            }
        },
        cancelSync() {
            controller.abort();
            controller = new AbortController();
            isRunQueued = false;
            failureCount = 0;
            clearTimer();
        },
    };
};
