import type { Album, AlbumFields, Track } from '../types/album';
import { formatTrackLength } from './duration';
import {
    FORMAT_LABELS,
    formatCount,
    formatDate,
    GRADE_LABELS,
    joinDetails,
    LIST_LABELS,
} from './labels';
import { formatPrice } from './price';

/** Every field of an album, in the order of a comparison. */
export const FIELD_LABELS: Record<keyof AlbumFields, string> = {
    list: 'List',
    artist: 'Artist',
    title: 'Title',
    format: 'Format',
    rating: 'Rating',
    notes: 'Notes',
    mediaGrade: 'Media grade',
    sleeveGrade: 'Sleeve grade',
    purchasePrice: 'Price',
    maxPrice: 'Maximum price',
    currency: 'Currency',
    purchaseDate: 'Purchase date',
    purchaseStore: 'Store',
    storageLocation: 'Location',
    releaseYear: 'Year',
    label: 'Label',
    genre: 'Genre',
    catalogNumber: 'Catalog number',
    country: 'Country',
    edition: 'Edition',
    barcode: 'Barcode',
    customCoverKey: 'Cover photo',
    coverUrl: 'Cover',
    sourceId: 'Music database entry',
};

/** A field or track that differs. `values` has the text of each version, or null if it has none. */
export interface Difference {
    field: keyof AlbumFields | 'tracks';
    label: string;
    values: (string | null)[];
}

const formatField = (album: Album, field: keyof AlbumFields): string | null => {
    switch (field) {
        case 'list':
            return album.deleted ? 'Deleted' : LIST_LABELS[album.list];
        case 'format':
            return FORMAT_LABELS[album.format];
        case 'rating':
            return album.rating === null ? null : formatCount(album.rating, 'star');
        case 'mediaGrade':
        case 'sleeveGrade':
            return album[field] && GRADE_LABELS[album[field]];
        case 'purchasePrice':
        case 'maxPrice':
            return album[field] && formatPrice(album[field], album.currency);
        case 'purchaseDate':
            return album.purchaseDate && formatDate(album.purchaseDate);
        default:
            return String(album[field] ?? '') || null;
    }
};

const formatTrack = (track: Track | undefined): string | null =>
    track
        ? joinDetails([
              track.disc > 1 && `Disc ${track.disc}`,
              `${track.printedNumber ?? track.position}. ${track.title}`,
              track.artist,
              track.lengthSec !== null && formatTrackLength(track.lengthSec),
          ])
        : null;

/** Returns the fields, then the tracks, that differ between `first` and `second`. */
export const listDifferences = (first: Album, second: Album): Difference[] => {
    const versions = [first, second];
    const fieldRows = (Object.keys(FIELD_LABELS) as (keyof AlbumFields)[]).map((field) => ({
        field,
        label: FIELD_LABELS[field],
        values: versions.map((album) => formatField(album, field)),
    }));
    const trackCount = Math.max(first.tracks.length, second.tracks.length);
    const trackRows = Array.from({ length: trackCount }, (_, index) => ({
        field: 'tracks' as const,
        label: `Track ${index + 1}`,
        values: versions.map(({ tracks }) => formatTrack(tracks[index])),
    }));
    return [...fieldRows, ...trackRows].filter(({ values }) => values[0] !== values[1]);
};
