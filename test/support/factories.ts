import type { AlbumChanges, AlbumDraft, TrackFields } from '../../src/types/album';
import type { LookupResult } from '../../src/types/lookup';
import { createAlbumDraft } from '../../src/utils/albumDraft';

export const buildTrack = (changes: Partial<TrackFields> = {}): TrackFields => ({
    disc: 1,
    position: 1,
    title: 'So What',
    lengthSec: 562,
    printedNumber: null,
    artist: null,
    ...changes,
});

export const buildTracks = (trackCount: number): TrackFields[] =>
    Array.from({ length: trackCount }, (_, index) =>
        buildTrack({ position: index + 1, title: `Track ${index + 1}` }),
    );

export const buildDraft = (changes: AlbumChanges = {}): AlbumDraft =>
    createAlbumDraft({
        list: 'collection',
        format: 'cd',
        currency: 'USD',
        artist: 'Miles Davis',
        title: 'Kind of Blue',
        ...changes,
    });

export const buildDrafts = (albumCount: number, changes: AlbumChanges = {}): AlbumDraft[] =>
    Array.from({ length: albumCount }, (_, index) =>
        buildDraft({ artist: `Artist ${index + 1}`, title: `Album ${index + 1}`, ...changes }),
    );

export const buildLookupResult = (changes: Partial<LookupResult> = {}): LookupResult => ({
    sourceId: 'kind-of-blue-cd',
    artist: 'Miles Davis',
    title: 'Kind of Blue',
    format: 'cd',
    barcode: '0074646493526',
    label: 'Columbia',
    releaseYear: 1997,
    genre: 'Jazz',
    coverUrl: 'https://covers.example/kind-of-blue.jpg',
    catalogNumber: 'CK 64935',
    country: 'US',
    edition: null,
    tracks: [
        buildTrack(),
        buildTrack({ position: 2, title: 'Freddie Freeloader', lengthSec: 586 }),
    ],
    ...changes,
});
