import type { AlbumDraft } from '../../types/album';
import type { CsvOptions, CsvRow, CsvTable, ParsedAlbums } from '../../types/csvImport';
import { type AlbumDefaults, EMPTY_ALBUM_CONTENT } from '../albumDraft';
import { joinDetails } from '../labels';
import { MAX_NOTES_LENGTH, MAX_TEXT_LENGTH } from '../limits';
import { exceedsLength, truncateText } from '../textLength';
import { type ColumnReader, createColumnReaders } from './columnReaders';

type RequiredField = keyof AlbumDefaults | 'artist' | 'title';

/** An album whose required fields are null until the row or the options set them. */
type RowFields = Omit<AlbumDraft, RequiredField> & {
    [Field in RequiredField]: AlbumDraft[Field] | null;
};

interface ParsedRow {
    fields: RowFields;
    skipReason: string | undefined;
}

const SUMMARY_CELL_COUNT = 3;

/** It has every key already: adding keys one at a time puts an object into a slow representation. */
const EMPTY_ROW_FIELDS: RowFields = {
    ...EMPTY_ALBUM_CONTENT,
    artist: null,
    title: null,
    list: null,
    format: null,
    currency: null,
    addedAt: undefined,
};

const parseRow = (row: CsvRow, readers: ColumnReader[], defaultCurrency: string): ParsedRow => {
    const fields: RowFields & Record<string, unknown> = { ...EMPTY_ROW_FIELDS };
    const noteLines: string[] = [];
    let skipReason: string | undefined;
    for (const readColumn of readers) {
        const cell = readColumn(row, fields.currency ?? defaultCurrency);
        // An album has one currency, so a price in a second one is kept as a note only.
        const hasOtherCurrency =
            fields.currency && cell.fields.currency && fields.currency !== cell.fields.currency;
        let needsNote = cell.needsNote || hasOtherCurrency;
        for (const [field, value] of hasOtherCurrency ? [] : Object.entries(cell.fields)) {
            fields[field] ??= value;
            needsNote ||= fields[field] !== value;
        }
        if (needsNote) {
            noteLines.push(cell.noteLine);
        }
        skipReason ??= cell.skipReason;
    }
    fields.notes = noteLines.join('\n');
    return { fields, skipReason };
};

const findContentError = ({ artist, title, notes }: RowFields): string | undefined => {
    if (!artist) {
        return title ? 'No artist' : 'No artist or title';
    }
    if (!title) {
        return 'No title';
    }
    return exceedsLength(notes, MAX_NOTES_LENGTH)
        ? `The notes would be longer than ${MAX_NOTES_LENGTH.toLocaleString()} characters`
        : undefined;
};

const findLayoutError = (row: CsvRow, headers: string[], rowWidth: number): string | undefined => {
    if (headers.every((header, index) => header === (row.cells[index] ?? ''))) {
        return 'Repeats the column names';
    }
    // An unquoted delimiter inside a value shifts every later value into the wrong field.
    return row.cells.slice(rowWidth).some(Boolean)
        ? 'More values than columns. Put quotation marks around a value that has a comma'
        : undefined;
};

/** Converts each data row of `table` into an album within the field limits, or a skipped row. */
export const parseAlbums = (table: CsvTable, options: CsvOptions): ParsedAlbums => {
    const readers = createColumnReaders(table, options);
    const headers = table.headerRow?.cells;
    const rowWidth = Math.max(
        headers?.length ?? 0,
        table.dataRows.reduce((width, row) => Math.min(width, row.cells.length), Infinity),
        ...table.columns.map((column) => (column.target === 'addedAt' ? column.index + 1 : 0)),
    );

    const result: ParsedAlbums = {
        albums: [],
        skippedRows: [],
        defaultCounts: { list: 0, format: 0 },
    };
    for (const row of table.dataRows) {
        const { fields, skipReason } = parseRow(row, readers, options.currency);
        const reason =
            (headers && findLayoutError(row, headers, rowWidth)) ??
            findContentError(fields) ??
            skipReason;
        if (reason) {
            const summary =
                joinDetails([fields.artist, fields.title]) ||
                joinDetails(row.cells.filter(Boolean).slice(0, SUMMARY_CELL_COUNT));
            result.skippedRows.push({
                rowNumber: row.rowNumber,
                summary: truncateText(summary, MAX_TEXT_LENGTH),
                reason,
            });
        } else {
            result.defaultCounts.list += Number(!fields.list);
            result.defaultCounts.format += Number(!fields.format);
            fields.list ??= options.list;
            fields.format ??= options.format;
            fields.currency ??= options.currency;
            result.albums.push(fields as AlbumDraft);
        }
    }
    return result;
};
