import { ApiError } from './errors';

export const INITIAL_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 120_000;

/** Returns the exponential backoff in milliseconds, or the `Retry-After` of `error` if longer. */
export const getRetryDelay = (error: unknown, failureCount: number): number => {
    const backoff = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    // Jitter keeps the phones from returning all at once after an outage.
    const jitteredBackoff = backoff * (1 - Math.random() / 4);
    const retryAfterSeconds = error instanceof ApiError ? error.refusal?.retryAfterSeconds : 0;
    return Math.max(jitteredBackoff, (retryAfterSeconds ?? 0) * 1000);
};

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export const waitForDelay = (delayMs: number, signal: AbortSignal): Promise<void> =>
    new Promise((resolve) => {
        const endDelay = (): void => {
            clearTimeout(timer);
            signal.removeEventListener('abort', endDelay);
            resolve();
        };
        const timer = setTimeout(endDelay, delayMs);
        signal.addEventListener('abort', endDelay);
        if (signal.aborted) {
            endDelay();
        }
    });
