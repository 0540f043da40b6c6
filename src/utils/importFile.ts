const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_CSV_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MAX_CSV_COLUMN_COUNT = 200;

/** A file that cannot be imported. `message` tells the user the cause and the remedy. */
export class ImportFileError extends Error {
    override name = 'ImportFileError';
}

export const assertFileSize = (byteCount: number, maxByteCount: number): void => {
    if (byteCount > maxByteCount) {
        throw new ImportFileError(
            `This file is larger than ${maxByteCount / BYTES_PER_MEGABYTE} MB, the most that Gatefold can import at once.`,
        );
    }
};

export const assertRowCount = (rowCount: number, maxRowCount = MAX_IMPORT_ROW_COUNT): void => {
    if (rowCount > maxRowCount) {
        throw new ImportFileError(
            `This file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString()} rows. Split it and import one part at a time.`,
        );
    }
};

/** Removes control characters other than tab and line feed. The server rejects NUL. */
export const removeControlCharacters = (text: string): string =>
    text.replace(/[\v\f]/g, '\n').replace(/[\0-\x08\x0e-\x1f\x7f]/g, '');
