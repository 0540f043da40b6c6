import type { AlbumFormat, ReleaseFields, TrackFields } from './album';

export interface LookupResult extends Omit<ReleaseFields, 'format' | 'sourceId'> {
    sourceId: string;
    format: AlbumFormat | null;
    tracks: TrackFields[];
}

export interface LookupQuery {
    barcode?: string;
    artist?: string;
    title?: string;
    catalogNumber?: string;
    format?: AlbumFormat;
    offset?: number;
}

export interface LookupPage {
    results: LookupResult[];
    nextOffset: number | null;
}
