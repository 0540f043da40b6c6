import type { AlbumFields } from '../../types/album';
import { getDuplicateKey } from '../duplicateKey';
import {
    getPressingKeys,
    hasCompatibleYear,
    hasSharedCatalogKey,
    type PressingKeys,
} from '../pressingIdentifiers';

interface Entry<Fields extends AlbumFields = AlbumFields> {
    album: Fields;
    nameKey: string;
    pressing: PressingKeys;
}

/** Pairs a row with a stored album that has the same non-null key and satisfies `isMatch`. */
interface MatchRule {
    getKey: (entry: Entry) => string | null;
    isMatch?: (row: Entry, stored: Entry) => boolean;
}

/** Enrichment may have filled these in since the row was imported. */
const RELEASE_FIELDS = [
    'barcode',
    'catalogNumber',
    'releaseYear',
    'label',
    'country',
    'edition',
    'genre',
] as const;

/** These tell two copies of one pressing apart. */
const COPY_FIELDS = [
    'notes',
    'rating',
    'mediaGrade',
    'sleeveGrade',
    'storageLocation',
    'purchaseDate',
    'purchasePrice',
    'purchaseStore',
] as const;

const createEntry = <Fields extends AlbumFields>(album: Fields): Entry<Fields> => ({
    album,
    pressing: getPressingKeys(album),
    nameKey: getDuplicateKey(album),
});

const createKeyGetter =
    (fields: readonly (keyof AlbumFields)[]) =>
    ({ album, nameKey }: Entry): string =>
        [nameKey, ...fields.map((field) => album[field])].join('\0');

const countReleaseValues = (album: AlbumFields): number =>
    RELEASE_FIELDS.reduce((count, field) => count + Number(album[field] !== null), 0);

/** Compares the most specific identifier that both albums have. */
const canBeSamePressing = ({ pressing: row }: Entry, { pressing: stored }: Entry): boolean => {
    if (row.barcode && stored.barcode) {
        return row.barcode === stored.barcode;
    }
    return row.catalogKeys.length > 0 && stored.catalogKeys.length > 0
        ? hasSharedCatalogKey(row, stored)
        : hasCompatibleYear(row, stored);
};

/** Strictest first, so that each stored album is paired with the row that it came from. */
const MATCH_RULES: MatchRule[] = [
    { getKey: createKeyGetter([...COPY_FIELDS, ...RELEASE_FIELDS]) },
    {
        getKey: createKeyGetter(COPY_FIELDS),
        isMatch: ({ album: row }, { album: stored }) =>
            RELEASE_FIELDS.every((field) => row[field] === null || row[field] === stored[field]),
    },
    { getKey: ({ album, pressing }) => pressing.barcode && `${album.list}${pressing.barcode}` },
    {
        getKey: ({ album, nameKey }) => (album.catalogNumber ? nameKey : null),
        isMatch: canBeSamePressing,
    },
    { getKey: ({ nameKey }) => nameKey, isMatch: canBeSamePressing },
];

/** Removes the pairs that `rule` finds from `rows` and `storedEntries`. */
const removeMatches = (rows: Set<Entry>, storedEntries: Set<Entry>, rule: MatchRule): void => {
    const entriesByKey = new Map<string | null, Entry[]>();
    for (const entry of storedEntries) {
        const key = rule.getKey(entry);
        const entries = entriesByKey.get(key) ?? [];
        entries.push(entry);
        entriesByKey.set(key, entries);
    }
    entriesByKey.delete(null);

    for (const row of rows) {
        const candidates = entriesByKey.get(rule.getKey(row)) ?? [];
        const index = candidates.findLastIndex(
            (candidate) => rule.isMatch?.(row, candidate) ?? true,
        );
        const match = candidates[index];
        if (match) {
            candidates.splice(index, 1);
            storedEntries.delete(match);
            rows.delete(row);
        }
    }
};

/**
 * Returns the `rows` that are not among `storedAlbums`, in their original order. A stored album
 * accounts for one row at most, so a second copy in the file is new.
 */
export const findNewAlbums = <Row extends AlbumFields>(
    rows: Row[],
    storedAlbums: AlbumFields[],
): Row[] => {
    if (storedAlbums.length === 0) {
        return rows;
    }
    const entries = rows.map(createEntry);
    const storedEntries = new Set(storedAlbums.map(createEntry));
    // A row with few values fits many albums, so the more specific rows are matched first.
    const unmatchedRows = new Set(
        [...entries].sort(
            (first, second) => countReleaseValues(second.album) - countReleaseValues(first.album),
        ),
    );
    for (const rule of MATCH_RULES) {
        removeMatches(unmatchedRows, storedEntries, rule);
    }
    return entries.filter((entry) => unmatchedRows.has(entry)).map((entry) => entry.album);
};
