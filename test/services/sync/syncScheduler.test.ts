import { createSyncScheduler, EDIT_DELAY_MS } from '../../../src/services/sync/syncScheduler';
import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '../../../src/utils/delay';
import { ApiError } from '../../../src/utils/errors';

const createScheduler = (error?: Error) => {
    const startTimes: number[] = [];
    const canSync = jest.fn(() => true);
    const runSync = jest.fn(async (_signal: AbortSignal) => {
        startTimes.push(Date.now());
        if (error) {
            throw error;
        }
    });
    return { startTimes, runSync, canSync, scheduler: createSyncScheduler({ runSync, canSync }) };
};

beforeEach(() => {
    jest.useFakeTimers({ now: 0 });
    jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

it('joins a series of edits into one sync', async () => {
    const { scheduler, startTimes } = createScheduler();

    scheduler.scheduleSync();
    await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS - 1);
    scheduler.scheduleSync();
    await jest.runAllTimersAsync();

    expect(startTimes).toEqual([EDIT_DELAY_MS]);
});

it('serves all requests that arrive during a sync with one more', async () => {
    const { scheduler, runSync } = createScheduler();
    runSync.mockImplementationOnce(async () => {
        void scheduler.requestSync();
        void scheduler.requestSync();
    });

    await scheduler.requestSync();
    await jest.runAllTimersAsync();

    expect(runSync).toHaveBeenCalledTimes(2);
});

it('doubles the delay after each failure, up to the maximum', async () => {
    const { scheduler, startTimes } = createScheduler(new Error('Failed'));

    await scheduler.requestSync();
    await jest.advanceTimersByTimeAsync(4 * MAX_RETRY_DELAY_MS);

    const delaySeconds = startTimes
        .slice(1)
        .map((time, index) => (time - startTimes[index]) / 1000);
    expect(delaySeconds).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
});

it('waits as long as Retry-After says, even after an edit', async () => {
    const refusal = { status: 429, code: 'rate_limited', retryAfterSeconds: 45 };
    const { scheduler, startTimes } = createScheduler(new ApiError('refused', 'Wait', refusal));

    await scheduler.requestSync();
    scheduler.scheduleSync();
    await jest.advanceTimersByTimeAsync(45_000);

    expect(startTimes).toEqual([0, 45_000]);
});

it('drops a retry that is due while the network is unavailable', async () => {
    const { scheduler, canSync, startTimes } = createScheduler(new Error('Failed'));
    await scheduler.requestSync();

    canSync.mockReturnValue(false);
    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

    expect(startTimes).toEqual([0]);
});

it('aborts a cancelled sync and does not retry it', async () => {
    const { scheduler, runSync } = createScheduler();
    runSync.mockImplementationOnce(async (signal) => {
        scheduler.cancelSync();
        signal.throwIfAborted();
    });

    expect(await scheduler.requestSync()).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
});
