import type { AlbumDraft, AlbumList } from './album';
import type { LookupResult } from './lookup';

export interface ScanItem {
    id: string;
    /** Normalized to 13 digits, and unique in the queue. */
    barcode: string;
    list: AlbumList;
    /** Null until the lookup has answered. Empty when nothing matches `barcode`. */
    pressings: LookupResult[] | null;
    /** The element of `pressings` to add. */
    pressingIndex: number;
}

export type ScanItemChanges = Partial<Omit<ScanItem, 'id' | 'barcode'>>;

export type LookupFailure = 'unreachable' | 'rateLimited';

export interface Addition {
    draft: AlbumDraft;
    /** The wish to move to the collection instead of inserting an album. */
    wishId?: string;
    /** The scan queue item to remove once `draft` is saved. */
    scanItemId?: string;
}
