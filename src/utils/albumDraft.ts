import type { AlbumChanges, AlbumDraft, AlbumFields } from '../types/album';

/** The fields that have no empty value. */
export type AlbumDefaults = Pick<AlbumFields, 'list' | 'format' | 'currency'>;

export const EMPTY_ALBUM_CONTENT = {
    artist: '',
    title: '',
    barcode: null,
    label: null,
    releaseYear: null,
    genre: null,
    coverUrl: null,
    customCoverKey: null,
    sourceId: null,
    catalogNumber: null,
    country: null,
    edition: null,
    notes: '',
    rating: null,
    purchaseDate: null,
    purchasePrice: null,
    purchaseStore: null,
    mediaGrade: null,
    sleeveGrade: null,
    storageLocation: null,
    maxPrice: null,
    tracks: [],
} satisfies Omit<AlbumDraft, keyof AlbumDefaults>;

export const createAlbumDraft = (fields: AlbumDefaults & AlbumChanges): AlbumDraft => ({
    ...EMPTY_ALBUM_CONTENT,
    ...fields,
});
