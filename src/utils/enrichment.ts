import type { Album, AlbumChanges, ReleaseFields } from '../types/album';
import type { LookupQuery, LookupResult } from '../types/lookup';
import {
    getPressingKeys,
    hasCompatibleYear,
    hasSharedCatalogKey,
    splitCatalogNumbers,
} from './pressingIdentifiers';
import { getNameKey } from './text';

type ReleasePredicate = (album: ReleaseFields, release: LookupResult) => boolean;

/** The fields that differ between pressings of one album. */
const PRESSING_FIELDS = [
    'barcode',
    'catalogNumber',
    'label',
    'country',
    'releaseYear',
    'edition',
    'sourceId',
] as const;

/** Discogs writes a name and its translation as "Кино = Kino". */
const splitNames = (name: string): string[] => name.split(' = ');

const getNameKeys = (name: string): string[] =>
    [name, ...splitNames(name)].map((part) =>
        getNameKey(part).replace(/^various artists$/, 'various'),
    );

const isSameName = (importedName: string, releaseName: string): boolean =>
    getNameKeys(importedName).includes(getNameKeys(releaseName)[0] ?? '');

const hasSameArtist: ReleasePredicate = (album, release) =>
    isSameName(album.artist, release.artist);

const hasSameTitle: ReleasePredicate = (album, release) => isSameName(album.title, release.title);

const hasSameYear: ReleasePredicate = (album, release) =>
    album.releaseYear !== null && album.releaseYear === release.releaseYear;

/** A reissue often keeps the catalog number, so another barcode or year rules a pressing out. */
const isSamePressing: ReleasePredicate = (album, release) => {
    const [albumKeys, releaseKeys] = [getPressingKeys(album), getPressingKeys(release)];
    return albumKeys.barcode && releaseKeys.barcode
        ? albumKeys.barcode === releaseKeys.barcode
        : hasSharedCatalogKey(albumKeys, releaseKeys) && hasCompatibleYear(albumKeys, releaseKeys);
};

/** The server also returns approximate matches, so each result is checked against `query`. */
const isExactMatch = (album: ReleaseFields, query: LookupQuery, release: LookupResult): boolean => {
    if (!query.barcode && !query.catalogNumber) {
        return (
            release.format === album.format &&
            hasSameArtist(album, release) &&
            hasSameTitle(album, release)
        );
    }
    return (
        (release.format ?? album.format) === album.format &&
        (query.barcode !== undefined || hasSameArtist(album, release))
    );
};

/** Each one narrows the candidates, unless none of them satisfies it. */
const PREFERENCES: ReleasePredicate[] = [
    hasSameTitle,
    hasSameArtist,
    isSamePressing,
    (album, release) => hasSharedCatalogKey(getPressingKeys(album), getPressingKeys(release)),
    hasSameYear,
    (album, release) => album.country !== null && album.country === release.country,
];

/** Returns the lookups to try for `album`, most specific first. */
export const buildEnrichmentQueries = (album: ReleaseFields): LookupQuery[] => {
    const [artist] = splitNames(album.artist);
    const [title] = splitNames(album.title);
    const [catalogNumber] = splitCatalogNumbers(album.catalogNumber);
    return [
        ...(album.barcode ? [{ barcode: album.barcode }] : []),
        ...(catalogNumber ? [{ catalogNumber, artist }] : []),
        { artist, title, format: album.format },
    ];
};

/** Returns the `results` of `query` that fit `album` equally well. */
export const selectMatchingReleases = (
    album: ReleaseFields,
    query: LookupQuery,
    results: LookupResult[],
): LookupResult[] =>
    PREFERENCES.reduce(
        (releases, isPreferred) => {
            const preferredReleases = releases.filter((release) => isPreferred(album, release));
            return preferredReleases.length > 0 ? preferredReleases : releases;
        },
        results.filter((release) => isExactMatch(album, query, release)),
    );

/**
 * Returns values from `releases` for the empty fields of `album`, or null if there are none.
 * A pressing's field is taken only if all releases that can be this pressing agree on it.
 */
export const buildEnrichmentChanges = (
    album: Album,
    releases: LookupResult[],
): AlbumChanges | null => {
    const pressings = releases.filter((release) => isSamePressing(album, release));
    const agreedFields = PRESSING_FIELDS.filter(
        (field) => new Set(pressings.map((pressing) => pressing[field])).size === 1,
    );
    const values = [
        ...agreedFields.map((field) => [field, pressings[0]?.[field]] as const),
        ...(['coverUrl', 'genre'] as const).map(
            (field) => [field, releases.find((release) => release[field])?.[field]] as const,
        ),
    ];
    const changes: AlbumChanges = Object.fromEntries(
        values.filter(([field, value]) => value && !album[field]),
    );
    const tracks = releases.find((release) => release.tracks.length > 0)?.tracks;
    if (tracks && album.tracks.length === 0) {
        changes.tracks = tracks;
    }
    return Object.keys(changes).length > 0 ? changes : null;
};
