import type { LookupResult } from '../../types/lookup';
import type { LookupFailure, ScanItem } from '../../types/scanQueue';
import type { LookupService } from '../../types/services';
import { getRetryDelay } from '../../utils/delay';
import { logError, logUnexpectedError } from '../../utils/errors';
import { getLookupFailure } from '../../utils/lookupFailure';
import { findPressings } from './findPressings';

export interface ScanResolver {
    /** Looks up the pending items, unless a lookup or a retry delay is in progress. */
    resolveItems(): void;
    /** Like `resolveItems`, but ends a retry delay that the server did not ask for. */
    retryNow(): void;
    /** Cancels the lookup or retry delay in progress. */
    cancelWork(): void;
}

interface ScanResolverOptions {
    lookup: LookupService;
    /** Returns the items to look up now: none while offline. */
    getPendingItems(): ScanItem[];
    savePressings(itemId: string, pressings: LookupResult[]): Promise<void>;
    onFailureChange(failure: LookupFailure | null): void;
}

/** Looks up queued barcodes one at a time, with exponential backoff after a failure. */
export const createScanResolver = ({
    lookup,
    getPendingItems,
    savePressings,
    onFailureChange,
}: ScanResolverOptions): ScanResolver => {
    let activeRequest: AbortController | null = null;
    let retry: { timer: ReturnType<typeof setTimeout>; failure: LookupFailure } | null = null;
    let failureCount = 0;

    const clearRetry = (): void => {
        clearTimeout(retry?.timer);
        retry = null;
    };

    const endRetryDelay = (): void => {
        clearRetry();
        resolveItems();
    };

    const scheduleRetry = (error: unknown): void => {
        logUnexpectedError(error);
        failureCount += 1;
        const delayMs = getRetryDelay(error, failureCount);
        retry = { timer: setTimeout(endRetryDelay, delayMs), failure: getLookupFailure(error) };
        onFailureChange(retry.failure);
    };

    const resolveItem = async (item: ScanItem, { signal }: AbortController): Promise<void> => {
        try {
            await savePressings(item.id, await findPressings(lookup, item.barcode, signal));
            failureCount = 0;
        } catch (error) {
            if (!signal.aborted) {
                scheduleRetry(error);
            }
        }
        if (!signal.aborted) {
            activeRequest = null;
            resolveItems();
        }
    };

    const resolveItems = (): void => {
        const pendingItems = getPendingItems();
        // Each failure advances to the next item, so one that always fails blocks no other.
        const item = pendingItems[failureCount % pendingItems.length];
        if (item && !activeRequest && !retry) {
            activeRequest = new AbortController();
            onFailureChange(null);
            resolveItem(item, activeRequest).catch(logError);
        }
    };

    return {
        resolveItems,
        retryNow() {
            if (retry?.failure !== 'rateLimited') {
                endRetryDelay();
            }
        },
        cancelWork() {
            clearRetry();
            activeRequest?.abort();
            activeRequest = null;
        },
    };
};
