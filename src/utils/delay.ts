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
