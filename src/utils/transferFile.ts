import { getErrorMessage } from './errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_CSV_BYTES = 50 * BYTES_PER_MEGABYTE;
/** A backup also holds photos. It is built and read in memory. */
export const MAX_BACKUP_BYTES = 500 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MAX_CSV_COLUMN_COUNT = 200;

export const SAVE_AS_CSV_ADVICE =
    'Open it in your spreadsheet app, choose Save As or Export, and pick “CSV UTF-8”.';

/** A file that cannot be imported or exported. `message` tells the user the cause and the remedy. */
export class TransferFileError extends Error {
    override name = 'TransferFileError';
}

export const getTransferErrorMessage = (error: unknown): string =>
    error instanceof TransferFileError ? error.message : getErrorMessage(error);

export const formatMegabytes = (byteCount: number): string =>
    `${byteCount / BYTES_PER_MEGABYTE} MB`;

export const assertFileSize = (byteCount: number, maxByteCount: number): void => {
    if (byteCount > maxByteCount) {
        throw new TransferFileError(
            `This file is larger than ${formatMegabytes(maxByteCount)}, the most that Gatefold can import at once.`,
        );
    }
};

export const assertRowCount = (rowCount: number, maxRowCount = MAX_IMPORT_ROW_COUNT): void => {
    if (rowCount > maxRowCount) {
        throw new TransferFileError(
            `This file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString()} rows. Split it and import one part at a time.`,
        );
    }
};

/** Removes control characters other than tab and line feed. The server rejects NUL. */
export const removeControlCharacters = (text: string): string =>
    text.replace(/[\v\f]/g, '\n').replace(/[\0-\x08\x0e-\x1f\x7f-\x9f]/g, '');
