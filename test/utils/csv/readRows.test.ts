import { readCsvRows } from '../../../src/utils/csv/readRows';
import {
    MAX_CSV_BYTES,
    MAX_CSV_COLUMN_COUNT,
    MAX_IMPORT_ROW_COUNT,
} from '../../../src/utils/transferFile';
import { buildCsv, encodeText, parseCsv } from '../../support/csvFixtures';

const CLEAN_CSV = 'Artist,Title,Year\nBjörk,"Post, Live",1995\nLow,Trust,2002\n';

describe('file layouts', () => {
    it.each([
        ['a byte order mark', `\ufeff${CLEAN_CSV}`],
        ['CRLF line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
        ['CR line ends', CLEAN_CSV.replaceAll('\n', '\r')],
        ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
        ['decomposed accents', CLEAN_CSV.normalize('NFD')],
        ['a NUL after a value', CLEAN_CSV.replace('Low', 'Low\0')],
        ['empty rows', `\n${CLEAN_CSV.replace('\nLow', '\n,,\n  \nLow')},,\n`],
        ['title rows', `My records\nExported,today\n\n${CLEAN_CSV}`],
        ['semicolons', 'sep=;\nArtist;Title;Year\nBjörk;Post, Live;1995\nLow;Trust;2002'],
        ['tabs', 'Artist\tTitle\tYear\nBjörk\tPost, Live\t1995\nLow\tTrust\t2002'],
        ['spaces after commas', 'Artist, Title, Year\nBjörk, "Post, Live", 1995\nLow,Trust, 2002'],
        ['header aliases', CLEAN_CSV.replace('Artist,Title,Year', ' BAND ,album_name,Jahr')],
        ['no header', CLEAN_CSV.replace('Artist,Title,Year\n', '')],
    ])('reads a file with %s like the clean one', (_, text) => {
        expect(parseCsv(text)).toEqual(parseCsv(CLEAN_CSV));
    });

    it('numbers rows as a spreadsheet does', () => {
        const rows = readCsvRows(encodeText('Artist,Title\n\n"Two\nlines",A\nLow,B'));

        expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 3, 4]);
    });
});

describe('unreadable files', () => {
    it.each([
        ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1')],
        ['UTF-16', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
        ['UTF-16 without a byte order mark', Buffer.from('Artist,Title\nКино,45', 'utf16le')],
    ])('says how to save a %s file', (_, bytes) => {
        expect(() => readCsvRows(bytes)).toThrow('CSV UTF-8');
    });

    it('reports an empty file', () => {
        expect(() => parseCsv(' \n,,\n')).toThrow('This file is empty');
    });

    it('names the row of an unclosed quotation mark', () => {
        expect(() => parseCsv('Artist,Title\nA,B\nC,"D\nE,F')).toThrow('Row 3 has a quotation');
    });
});

describe('limits', () => {
    const buildPaddedFile = (byteCount) => encodeText('Artist,Title\nLow,Trust'.padEnd(byteCount));
    const buildWideRow = (columnCount) => encodeText(Array(columnCount).fill('x').join(','));

    it('reads a file of exactly 50 MB', () => {
        expect(readCsvRows(buildPaddedFile(MAX_CSV_BYTES))).toHaveLength(2);
    });

    it('refuses one more byte', () => {
        expect(() => readCsvRows(buildPaddedFile(MAX_CSV_BYTES + 1))).toThrow('50 MB');
    });

    it('reads exactly 100,000 rows', () => {
        const rows = readCsvRows(encodeText(buildCsv(MAX_IMPORT_ROW_COUNT)));

        expect(rows).toHaveLength(MAX_IMPORT_ROW_COUNT + 1);
    });

    it('refuses one more row', () => {
        expect(() => parseCsv(buildCsv(MAX_IMPORT_ROW_COUNT + 1))).toThrow('100,000 rows');
    });

    it('reads exactly 200 columns', () => {
        expect(readCsvRows(buildWideRow(MAX_CSV_COLUMN_COUNT))[0].cells).toHaveLength(200);
    });

    it('refuses one more column', () => {
        expect(() => readCsvRows(buildWideRow(MAX_CSV_COLUMN_COUNT + 1))).toThrow('200 columns');
    });
});
