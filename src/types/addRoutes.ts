import type { AlbumList } from './album';
import type { LookupResult } from './lookup';

/** Where an album goes, and the scan that it comes from, if any. */
export interface AddTarget {
    list: AlbumList;
    /** The scanned barcode. The album keeps it, whichever release is picked. */
    barcode?: string;
    /** The scan queue item that adding the album removes. */
    scanItemId?: string;
}

export type AddRoutes = {
    Scanner: { list: AlbumList };
    ScanQueue: undefined;
    /** Looks `barcode` up, then shows the same content as LookupResult. */
    BarcodeLookup: { list: AlbumList; barcode: string };
    Search: AddTarget;
    LookupResult: { target: AddTarget; release: LookupResult };
    FindDetails: { albumId: string };
};
