import type { AlbumList } from '../types/album';
import type { LookupResult } from '../types/lookup';
import type { LookupFailure, ScanItem } from '../types/scanQueue';
import { joinDetails } from './labels';

export type PendingStatus = 'loading' | 'offline' | LookupFailure;

/** Returns undefined while `item` is pending, and when it has no match. */
export const getSelectedPressing = (item: ScanItem): LookupResult | undefined =>
    item.pressings?.[item.pressingIndex];

/** Returns the list that all `items` go to, or undefined when they differ. */
export const getSharedList = (items: ScanItem[]): AlbumList | undefined =>
    items.every(({ list }) => list === items[0]?.list) ? items[0]?.list : undefined;

/** Returns "2 ready · 1 to look up · 1 not found". */
export const summarizeScanQueue = (items: ScanItem[]): string => {
    const readyCount = items.filter(getSelectedPressing).length;
    const pendingCount = items.filter(({ pressings }) => pressings === null).length;
    const unmatchedCount = items.length - readyCount - pendingCount;
    return joinDetails([
        readyCount > 0 && `${readyCount} ready`,
        pendingCount > 0 && `${pendingCount} to look up`,
        unmatchedCount > 0 && `${unmatchedCount} not found`,
    ]);
};
