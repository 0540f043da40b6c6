import type { Billing } from '../types/billing';

export const PRICE_TIMEOUT_MS = 15_000;

/** Returns the store's price, and rejects if the store does not answer. `signal` stops the timer. */
export const loadPrice = (
    billing: Pick<Billing, 'getPrice'>,
    signal: AbortSignal,
): Promise<string> =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(
            () => reject(new Error(`No price within ${PRICE_TIMEOUT_MS} ms`)),
            PRICE_TIMEOUT_MS,
        );
        const clearTimer = (): void => clearTimeout(timer);
        signal.addEventListener('abort', clearTimer);
        billing.getPrice().then(resolve, reject).finally(clearTimer);
    });
