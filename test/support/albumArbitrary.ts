import * as fc from 'fast-check';

import { ALBUM_FORMATS, ALBUM_LISTS, GRADES } from '../../src/types/album';
import { normalizeBarcode } from '../../src/utils/barcode';

/** Text that CSV parsers and spreadsheets treat specially. */
const SPECIAL_FRAGMENTS = [
    ...'=+-@\'",;|\t\n \u00a0',
    ...[', "', '007', '1e5', '4:44', 'none', ' (2)', 'n/a', 'Кино', '🎷', 'Artist'],
];

const optional = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { freq: 3 });

/** Text as the album form stores it. */
const text = fc
    .array(fc.oneof(fc.constantFrom(...SPECIAL_FRAGMENTS), fc.string({ unit: 'grapheme' })), {
        minLength: 1,
        maxLength: 5,
    })
    .map((fragments) => fragments.join('').normalize('NFC').trim())
    .filter(Boolean);

const timestamp = fc
    .date({ min: new Date('1950-01-01'), max: new Date('2025-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString());

const price = fc.stringMatching(/^(0|[1-9]\d{0,8})\.\d\d[1-9]?$/);

const barcode = fc
    .stringMatching(/^0{0,5}\d{12}$/)
    .map((digits) => [...'0123456789'].map((check) => digits.slice(0, 12) + check))
    .map((candidates) => candidates.find(normalizeBarcode)!);

/** The fields that a CSV export holds. */
export const csvFieldsArbitrary = fc.record(
    {
        artist: text,
        title: text,
        format: fc.constantFrom(...ALBUM_FORMATS),
        list: fc.constantFrom(...ALBUM_LISTS),
        releaseYear: optional(fc.integer({ min: 1900, max: 2026 })),
        genre: optional(text),
        label: optional(text),
        catalogNumber: optional(text),
        barcode: optional(barcode),
        country: optional(text),
        edition: optional(text),
        rating: optional(fc.nat(5)),
        mediaGrade: optional(fc.constantFrom(...GRADES)),
        sleeveGrade: optional(fc.constantFrom(...GRADES)),
        purchaseDate: optional(timestamp.map((value) => value.slice(0, 10))),
        purchasePrice: optional(price),
        maxPrice: optional(price),
        currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
        purchaseStore: optional(text),
        storageLocation: optional(text),
        addedAt: timestamp,
        notes: fc.oneof(fc.constant(''), text),
    },
    { noNullPrototype: true },
);

export const trackArbitrary = fc.record({
    disc: fc.integer({ min: 1, max: 9 }),
    position: fc.integer({ min: 1, max: 99 }),
    title: text,
    lengthSec: optional(fc.nat(359_999)),
    printedNumber: optional(fc.constantFrom('A1', 'B2')),
    artist: optional(text),
});
