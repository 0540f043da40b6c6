import type { AlbumDraft, AlbumFormat, AlbumList } from './album';

/** The album fields that a CSV file can hold, in the column order of an export. */
export const CSV_FIELDS = [
    'artist',
    'title',
    'format',
    'list',
    'releaseYear',
    'genre',
    'label',
    'catalogNumber',
    'barcode',
    'country',
    'edition',
    'rating',
    'mediaGrade',
    'sleeveGrade',
    'purchaseDate',
    'purchasePrice',
    'maxPrice',
    'currency',
    'purchaseStore',
    'storageLocation',
    'addedAt',
    'notes',
] as const satisfies (keyof AlbumDraft)[];
export type CsvField = (typeof CSV_FIELDS)[number];

export type ColumnTarget = CsvField | 'ignored';

export type CsvSource =
    'discogsCollection' | 'discogsWantlist' | 'clz' | 'gatefold' | 'spreadsheet';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface CsvRow {
    /** The number that a spreadsheet shows for this row. Empty rows are counted. */
    rowNumber: number;
    cells: string[];
}

export interface CsvColumn {
    index: number;
    /** Empty when the file does not name the column. */
    header: string;
    /** The first non-empty value. */
    sampleValue: string;
    target: ColumnTarget;
}

export interface CsvTable {
    source: CsvSource;
    headerRow: CsvRow | null;
    dataRows: CsvRow[];
    /** The columns that have at least one value. */
    columns: CsvColumn[];
}

/** `list`, `format` and `currency` apply to the rows that state none. */
export interface CsvOptions {
    list: AlbumList;
    format: AlbumFormat;
    currency: string;
    /** Applies when the file's own dates do not determine the order. */
    dateOrder: DateOrder | null;
}

export interface SkippedRow {
    rowNumber: number;
    /** The values by which the user recognizes the row. */
    summary: string;
    reason: string;
}

export interface ParsedAlbums {
    albums: AlbumDraft[];
    skippedRows: SkippedRow[];
    /** How many of `albums` took their list, and their format, from `CsvOptions`. */
    defaultCounts: { list: number; format: number };
}
