import type { ColumnTarget, CsvField, CsvRow } from '../../types/csvImport';
import { getCompactKey } from '../text';

/** The name of each field in an export's header and in the column mapping. */
export const FIELD_LABELS: Record<CsvField, string> = {
    artist: 'Artist',
    title: 'Title',
    format: 'Format',
    list: 'List',
    releaseYear: 'Year',
    genre: 'Genre',
    label: 'Label',
    catalogNumber: 'Catalog Number',
    barcode: 'Barcode',
    country: 'Country',
    edition: 'Edition',
    rating: 'Rating',
    mediaGrade: 'Media Grade',
    sleeveGrade: 'Sleeve Grade',
    purchaseDate: 'Purchase Date',
    purchasePrice: 'Purchase Price',
    maxPrice: 'Max Price',
    currency: 'Currency',
    purchaseStore: 'Store',
    storageLocation: 'Location',
    addedAt: 'Date Added',
    notes: 'Notes',
};

/** Comma-separated headers besides `FIELD_LABELS`. Case, accents and punctuation are ignored. */
const HEADER_ALIASES: Record<ColumnTarget, string> = {
    artist: `artists, artist name, album artist, band, band name, artist/band, group, performer,
        interpret, künstler, artiste, artista, artiest`,
    title: `album, albums, album title, album name, release, release title, record, record title,
        titel, titre, título, titolo`,
    format: 'formats, media, medium, media type, media format, formato, tonträger',
    list: 'status, collection status',
    releaseYear: `released, release year, release date, year released, date released,
        year of release, jahr, année, año, anno, jaar`,
    genre: 'genres, style, styles, género, genere',
    label: 'labels, record label, record company, publisher, sello, etichetta',
    catalogNumber: `catalog, catalogue, catalog no, catalogue no, catalogue number, cat, cat no,
        cat nr, cat num, cat number, katalognummer`,
    barcode: 'upc, ean, ean 13, gtin, upc/ean, ean/upc, upc code, code-barres',
    country: 'release country, country of release, land, pays, país',
    edition: 'pressing, version, variant, ausgabe',
    rating: 'my rating, stars, score, bewertung',
    mediaGrade: `condition, grade, grading, media condition, record condition, vinyl condition,
        disc condition, record grade, vinyl grade, collection media condition, zustand, état`,
    sleeveGrade: `sleeve, sleeve condition, cover condition, jacket condition, cover grade,
        package/sleeve condition, collection sleeve condition`,
    purchaseDate: `purchased, purchased on, date purchased, date of purchase, bought, bought on,
        date bought, acquired, date acquired, kaufdatum, date d'achat, fecha de compra`,
    purchasePrice: 'price, price paid, paid, amount paid, cost, preis, prix, precio, prezzo, prijs',
    maxPrice: 'maximum price, target price, budget',
    currency: 'währung, devise, moneda',
    purchaseStore: `purchase store, shop, seller, vendor, bought at, bought from, purchased at,
        purchased from, where bought, magasin, tienda`,
    storageLocation: 'storage, storage location, shelf, folder, collection folder, standort',
    addedAt: 'added, added on, added at, added date',
    notes: 'note, comment, comments, remarks, my notes, collection notes, notizen, notas',
    // Another program's identifiers, and values derived from other fields or from the tracks.
    ignored: `#, no, nr, id, index, release id, length, duration, total time, tracks, track count,
        nr of tracks, discs, artist sort, sort artist, title sort, sort title`,
};

/** The number of leading non-empty rows that can be the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 60;
const UNIT_SUFFIX = /\s*[([][^()[\]]*[)\]]$/;

/** Returns one key for "Price Paid", "price_paid" and "PRICE PAID (EUR)". */
export const getHeaderKey = (header: string): string =>
    getCompactKey(header.slice(0, MAX_HEADER_LENGTH).replace(UNIT_SUFFIX, ''));

const TARGETS_BY_KEY = new Map(
    [...Object.entries(FIELD_LABELS), ...Object.entries(HEADER_ALIASES)].flatMap(
        ([target, aliases]) =>
            aliases.split(',').map((alias) => [getHeaderKey(alias), target as ColumnTarget]),
    ),
);

export const findHeaderTarget = (header: string): ColumnTarget | undefined =>
    TARGETS_BY_KEY.get(getHeaderKey(header));

/**
 * Counts the fields that `row` names, or returns 0 if it is no header. One alias alone, such as
 * "Album" or "Band", can be a value; "Artist" and "Title" suffice in the first row.
 */
export const countHeaderFields = (row: CsvRow): number => {
    const cells = row.cells.filter(Boolean);
    const targets = new Set(cells.map(findHeaderTarget));
    targets.delete(undefined);
    targets.delete('ignored');
    const isHeader =
        targets.size > 1
            ? targets.has('artist') || targets.has('title')
            : row.rowNumber === 1 && cells.some((cell) => /^(?:artist|title)$/i.test(cell));
    return isHeader ? targets.size : 0;
};

/** Returns the leading row that names the most fields, or null if `rows` has no header. */
export const findHeaderRow = (rows: CsvRow[]): CsvRow | null => {
    const fieldCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countHeaderFields);
    return rows[fieldCounts.indexOf(Math.max(1, ...fieldCounts))] ?? null;
};
