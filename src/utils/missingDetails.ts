import type { Album, AlbumChanges, TrackDraft } from '../types/album';
import type { LookupResult } from '../types/lookup';
import { formatBarcode } from './barcode';
import { formatCount } from './labels';
import { createReleaseDraft } from './releaseDraft';
import { normalizeText } from './text';

export interface DetailDescription {
    name: string;
    value: string;
}

const FILLED_FIELDS = [
    'coverUrl',
    'releaseYear',
    'label',
    'genre',
    'catalogNumber',
    'country',
    'edition',
    'barcode',
    'sourceId',
] as const;

/** Returns null when `releaseTracks` add nothing. Entered tracks only gain missing lengths. */
const fillTracks = (tracks: TrackDraft[], releaseTracks: TrackDraft[]): TrackDraft[] | null => {
    if (tracks.length === 0) {
        return releaseTracks.length > 0 ? releaseTracks : null;
    }
    const lengthsByTitle = new Map<string, number | null>();
    for (const { title, lengthSec } of releaseTracks) {
        const titleKey = normalizeText(title);
        // A repeated title, such as "Allegro", does not identify a track.
        lengthsByTitle.set(titleKey, lengthsByTitle.has(titleKey) ? null : lengthSec);
    }
    const filledTracks = tracks.map((track) => {
        const lengthSec = track.lengthSec ?? lengthsByTitle.get(normalizeText(track.title)) ?? null;
        return lengthSec === track.lengthSec ? track : { ...track, lengthSec };
    });
    return filledTracks.some((track, index) => track !== tracks[index]) ? filledTracks : null;
};

/** Returns the values of `release` for the empty fields of `album`. */
export const selectMissingDetails = (album: Album, release: LookupResult): AlbumChanges => {
    const source = createReleaseDraft(release, album);
    const fields = FILLED_FIELDS.filter((field) => !album[field] && source[field]);
    const tracks = fillTracks(album.tracks, source.tracks);
    return {
        ...Object.fromEntries(fields.map((field) => [field, source[field]])),
        ...(tracks && { tracks }),
    };
};

/** Lists the visible effects of applying `changes`, from `selectMissingDetails`, to `album`. */
export const describeMissingDetails = (
    album: Album,
    changes: AlbumChanges,
): DetailDescription[] => {
    const { coverUrl, tracks, barcode } = changes;
    const values = {
        Cover: coverUrl && !album.customCoverKey && 'Front cover',
        Tracks:
            tracks &&
            (album.tracks.length > 0 ? 'Missing lengths' : formatCount(tracks.length, 'track')),
        Year: changes.releaseYear,
        Label: changes.label,
        Genre: changes.genre,
        'Catalog number': changes.catalogNumber,
        Country: changes.country,
        Edition: changes.edition,
        Barcode: barcode && formatBarcode(barcode),
    };
    return Object.entries(values).flatMap(([name, value]) =>
        value ? [{ name, value: String(value) }] : [],
    );
};
