import * as fc from 'fast-check';
import Papa from 'papaparse';

import { createCsvExport } from '../../../src/utils/csv/exportCsv';
import { csvFieldsArbitrary } from '../../support/albumArbitrary';
import { parseCsv } from '../../support/csvFixtures';
import { buildDraft } from '../../support/factories';

const PROPERTY_OPTIONS = { seed: 4501, numRuns: 300 };
const albumsArbitrary = fc.array(csvFieldsArbitrary, { minLength: 1, maxLength: 4 });

const readCells = (albums) =>
    Papa.parse<string[]>(new TextDecoder().decode(createCsvExport(albums)), { delimiter: ',' })
        .data;

it('imports back to the same values', () => {
    fc.assert(
        fc.property(albumsArbitrary, (albums) => {
            expect(parseCsv(createCsvExport(albums)).albums).toEqual(albums.map(buildDraft));
        }),
        PROPERTY_OPTIONS,
    );
});

it('writes no cell that a spreadsheet would run as a formula', () => {
    fc.assert(
        fc.property(albumsArbitrary, (albums) => {
            const cells = readCells(albums).flat();

            expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
        }),
        PROPERTY_OPTIONS,
    );
});

it('marks barcodes and zero-padded numbers as text, but not prices and years', () => {
    const album = buildDraft({
        barcode: '4988006729254',
        catalogNumber: '0012',
        purchasePrice: '0.50',
        releaseYear: 1997,
    });

    expect(readCells([album])[1]).toEqual(
        expect.arrayContaining(["'4988006729254", "'0012", '0.50', '1997']),
    );
});

it('starts with a UTF-8 byte order mark', () => {
    expect([...createCsvExport([]).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});
