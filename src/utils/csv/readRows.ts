import Papa from 'papaparse';

import type { CsvRow } from '../../types/csvImport';
import {
    assertFileSize,
    assertRowCount,
    MAX_CSV_BYTES,
    MAX_CSV_COLUMN_COUNT,
    removeControlCharacters,
    SAVE_AS_CSV_ADVICE,
    TransferFileError,
} from '../transferFile';
import { countHeaderFields, findHeaderRow, HEADER_SEARCH_ROW_COUNT } from './headerAliases';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
/** A spreadsheet can write up to this many rows, the unused ones as bare delimiters. */
const MAX_SHEET_ROW_COUNT = 2 ** 20 + 1;
/** UTF-16 text without a byte order mark is often valid UTF-8, with NUL as every other byte. */
const ALTERNATING_NULS = /\0[^\0]\0/;

const ENCODING_MESSAGE = `This file isn't saved as UTF-8 text. ${SAVE_AS_CSV_ADVICE}`;

const decodeText = (bytes: Uint8Array): string => {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch (error) {
        throw new TransferFileError(ENCODING_MESSAGE, { cause: error });
    }
};

/** Prefers the delimiter that yields a header: title rows mislead papaparse's own guess. */
const detectDelimiter = (text: string): string => {
    const sample = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH);
    const config = { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true };
    const fieldCounts = DELIMITERS.map((delimiter) => {
        const { data } = Papa.parse<string[]>(sample, { ...config, delimiter });
        return Math.max(
            ...data.map((cells, index) => countHeaderFields({ cells, rowNumber: index + 1 })),
        );
    });
    return (
        DELIMITERS[fieldCounts.indexOf(Math.max(1, ...fieldCounts))] ??
        Papa.parse(sample, { ...config, delimitersToGuess: DELIMITERS }).meta.delimiter
    );
};

/** papaparse reads a quotation mark after a space as text, which would split `a, "b, c"` in three. */
const removeSpacesBeforeQuotes = (text: string, delimiter: string): string =>
    text.includes(`${delimiter} `)
        ? text.replace(new RegExp(`(^|[${delimiter}\n]) *((?:"[^"]*")+)`, 'g'), '$1$2')
        : text;

const hasText = (cell: string): boolean => cell.trim() !== '';

/** Returns the non-empty rows of a CSV file, with trimmed cells. Throws `TransferFileError`. */
export const readCsvRows = (bytes: Uint8Array): CsvRow[] => {
    assertFileSize(bytes.length, MAX_CSV_BYTES);
    const rawText = decodeText(bytes);
    if (ALTERNATING_NULS.test(rawText)) {
        throw new TransferFileError(ENCODING_MESSAGE);
    }
    const text = removeControlCharacters(rawText).replace(/\r\n?/g, '\n').normalize('NFC');
    const delimiter = detectDelimiter(text);

    const rows: CsvRow[] = [];
    let rowNumber = 0;
    Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
        delimiter,
        newline: '\n',
        // Fast mode splits the whole text before the first step, which delays the row limit.
        fastMode: false,
        step: ({ data, errors }) => {
            rowNumber += 1;
            if (errors.length > 0) {
                throw new TransferFileError(
                    `Row ${rowNumber} has a quotation mark (") that is misplaced or never closed. Correct that row, or save the file again from your spreadsheet app.`,
                );
            }
            if (data.slice(MAX_CSV_COLUMN_COUNT).some(hasText)) {
                throw new TransferFileError(
                    `Row ${rowNumber} has more than ${MAX_CSV_COLUMN_COUNT} columns. Remove the ones you don't need.`,
                );
            }
            if (data.some(hasText)) {
                const cells = data.slice(0, MAX_CSV_COLUMN_COUNT).map((cell) => cell.trim());
                rows.push({ rowNumber, cells });
            }
            assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
            assertRowCount(rowNumber, MAX_SHEET_ROW_COUNT);
        },
    });
    if (rows.length === 0) {
        throw new TransferFileError('This file is empty. Export it again and choose the new file.');
    }
    const headerRow = findHeaderRow(rows);
    assertRowCount(rows.length - (headerRow ? rows.indexOf(headerRow) + 1 : 0));
    return rows;
};
