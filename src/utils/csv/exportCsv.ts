import Papa from 'papaparse';

import type { Album } from '../../types/album';
import { CSV_FIELDS, type CsvField } from '../../types/csvImport';
import type { Bytes } from '../../types/services';
import { formatBarcode } from '../barcode';
import { FORMAT_LABELS, LIST_LABELS } from '../labels';
import { FIELD_LABELS } from './headerAliases';
import { ESCAPED_TEXT_PATTERN } from './textEscaping';

type ExportedAlbum = Pick<Album, CsvField>;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const getCellValue = (album: ExportedAlbum, field: CsvField): string | number | null => {
    switch (field) {
        case 'format':
            return FORMAT_LABELS[album.format];
        case 'list':
            return LIST_LABELS[album.list];
        case 'barcode':
            return album.barcode && formatBarcode(album.barcode);
        default:
            return album[field];
    }
};

export const createCsvExport = (albums: ExportedAlbum[]): Bytes => {
    const text = Papa.unparse(
        [
            CSV_FIELDS.map((field) => FIELD_LABELS[field]),
            ...albums.map((album) => CSV_FIELDS.map((field) => getCellValue(album, field))),
        ],
        {
            escapeFormulae: ESCAPED_TEXT_PATTERN,
            // Where the list separator is a semicolon, "a;=b" would otherwise start a new cell.
            quotes: (value: unknown) => /[;\t]/.test(String(value)),
        },
    );
    return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
};
