import type { AlbumFormat, AlbumList } from './album';

/** Selects live albums. Every given condition must hold. Text is compared in normalized form. */
export interface AlbumFilter {
    list?: AlbumList;
    format?: AlbumFormat;
    artist?: string;
    genre?: string;
    label?: string;
    /** The first year of a decade, such as 1970. */
    decade?: number;
    /** ISO timestamps: `start` is inclusive and `end` is exclusive. */
    addedBetween?: { start: string; end: string };
}
