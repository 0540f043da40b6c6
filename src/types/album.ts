export const ALBUM_LISTS = ['collection', 'wishlist'] as const;
export type AlbumList = (typeof ALBUM_LISTS)[number];

export const ALBUM_FORMATS = ['cd', 'vinyl'] as const;
export type AlbumFormat = (typeof ALBUM_FORMATS)[number];

/** The Goldmine grading scale, best first. */
export const GRADES = ['M', 'NM', 'VG+', 'VG', 'G+', 'G', 'F', 'P'] as const;
export type Grade = (typeof GRADES)[number];

export const SYNC_STATES = ['local', 'pending', 'synced', 'conflict'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

export interface TrackFields {
    disc: number;
    position: number;
    title: string;
    lengthSec: number | null;
    /** The number on the sleeve, such as "A1". */
    printedNumber: string | null;
    /** Set only when it differs from the album's artist. */
    artist: string | null;
}

/** A track to save. One without an `id` is assigned a new one. */
export interface TrackDraft extends TrackFields {
    id?: string;
}

export interface Track extends TrackFields {
    id: string;
    albumId: string;
}

/** The fields that describe a pressing. */
export interface ReleaseFields {
    format: AlbumFormat;
    barcode: string | null;
    artist: string;
    title: string;
    label: string | null;
    releaseYear: number | null;
    genre: string | null;
    coverUrl: string | null;
    sourceId: string | null;
    catalogNumber: string | null;
    country: string | null;
    edition: string | null;
}

/** The fields that describe the user's own copy. Prices are decimal strings in `currency`. */
export interface PersonalFields {
    notes: string;
    rating: number | null;
    /** A calendar date, `yyyy-MM-dd`. */
    purchaseDate: string | null;
    purchasePrice: string | null;
    currency: string;
    purchaseStore: string | null;
    mediaGrade: Grade | null;
    sleeveGrade: Grade | null;
    storageLocation: string | null;
    maxPrice: string | null;
}

export interface AlbumFields extends ReleaseFields, PersonalFields {
    list: AlbumList;
    /** The SHA-256 of the user's photo, in hexadecimal. */
    customCoverKey: string | null;
}

/** An album to add. `addedAt` defaults to the current time. */
export interface AlbumDraft extends AlbumFields {
    tracks: TrackDraft[];
    addedAt?: string;
}

export type AlbumChanges = Partial<AlbumDraft>;

/** A stored album. Timestamps are ISO 8601 in UTC with milliseconds. */
export interface Album extends AlbumFields {
    id: string;
    ownerId: string | null;
    tracks: Track[];
    addedAt: string;
    updatedAt: string;
    deleted: boolean;
    /** The id of this version, then those of the versions that it was edited from. */
    revisionIds: string[];
    /** Set on a conflict copy: the album whose losing version this row holds. */
    originalAlbumId: string | null;
    syncState: SyncState;
    /** The reason that the server rejected this version. */
    syncError: string | null;
    /** The latest revision that the server is known to hold. */
    syncedRevisionId: string | null;
}

/** What is needed to draw a cover or its fallback pattern. */
export interface CoverSource {
    artist: string;
    title: string;
    coverUrl: string | null;
    customCoverKey?: string | null;
}

export type AlbumCounts = Record<AlbumList, number>;

export interface DeletedAlbum extends Pick<Album, 'id' | 'list' | 'format'>, CoverSource {
    deletedAt: string;
}

/** The fields for which a form suggests the values already in use. */
export type SuggestedField = 'genre' | 'purchaseStore' | 'storageLocation';
