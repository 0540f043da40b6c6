import { parseCsv } from '../../support/csvFixtures';

const parseColumn = (header, value, options = {}) =>
    parseCsv(`Artist,Title,${header}\nLow,Trust,"${value.replaceAll('"', '""')}"`, options);

describe('values that fit their field', () => {
    it.each([
        ['Year', '1997.0', { releaseYear: 1997 }],
        ['Year', '1,997', { releaseYear: 1997 }],
        ['Year', '１９９７', { releaseYear: 1997 }],
        ['Year', 'Sept. 1997', { releaseYear: 1997 }],
        ['Year', '1997-05-00', { releaseYear: 1997 }],
        ['Year', '05/06/1997', { releaseYear: 1997 }],
        ['Year', 'n/a', { releaseYear: null }],
        ['Barcode', '7 24385-52292 5', { barcode: '0724385522925' }],
        ['Barcode', '42100005264', { barcode: '0042100005264' }],
        ['Barcode', '="042100005264"', { barcode: '0042100005264' }],
        ['Barcode', '7.24385522925E+11', { barcode: '0724385522925' }],
        ['Rating', '0', { rating: 0 }],
        ['Rating', '★★★★☆', { rating: 4 }],
        ['Rating', '8/10', { rating: 4 }],
        ['Rating', '3 stars', { rating: 3 }],
        ['Condition', 'very good plus', { mediaGrade: 'VG+' }],
        ['Condition', 'M-', { mediaGrade: 'NM' }],
        ['Condition', 'NM / vg +', { mediaGrade: 'NM', sleeveGrade: 'VG+' }],
        ['Price', '5', { purchasePrice: '5.00', currency: 'USD' }],
        ['Price', '1.250E+01', { purchasePrice: '12.50' }],
        ['Price', '£1,250.5', { purchasePrice: '1250.50', currency: 'GBP' }],
        ['Price', '1 250,50 €', { purchasePrice: '1250.50', currency: 'EUR' }],
        ['Price', '¥2,800', { purchasePrice: '2800.00', currency: 'JPY' }],
        ['Price', 'Fr. 15.-', { purchasePrice: '15.00', currency: 'CHF' }],
        ['Price', '$12 CAD', { purchasePrice: '12.00', currency: 'CAD' }],
        ['Price (€)', '9,99', { purchasePrice: '9.99', currency: 'EUR' }],
        ['Bought', '2024/4/5', { purchaseDate: '2024-04-05' }],
        ['Bought', '25.04.24', { purchaseDate: '2024-04-25' }],
        ['Bought', '4/25/98', { purchaseDate: '1998-04-25' }],
        ['Bought', '5-Apr-24', { purchaseDate: '2024-04-05' }],
        ['Bought', 'Sunday, May 5th, 2024', { purchaseDate: '2024-05-05' }],
        ['Bought', '5. März 2024', { purchaseDate: '2024-03-05' }],
        ['Bought', '45387', { purchaseDate: '2024-04-05' }],
        ['Bought', '0000-00-00', { purchaseDate: null }],
        ['Added', '2024-04-05T10:00:00+02:00', { addedAt: '2024-04-05T08:00:00.000Z' }],
        ['Added', '4/25/2024 1:05 PM', { addedAt: new Date(2024, 3, 25, 13, 5).toISOString() }],
        ['List', 'WANTED', { list: 'wishlist' }],
        ['Format', 'L.P.', { format: 'vinyl', edition: null }],
        ['Format', '2xLP', { format: 'vinyl', edition: '2xLP' }],
        ['Format', '12", EP + CD', { format: 'vinyl' }],
        ['Format', 'Box Set', { format: 'cd', edition: 'Box Set' }],
    ])('reads %s "%s"', (header, value, expectedFields) => {
        expect(parseColumn(header, value).albums).toMatchObject([{ ...expectedFields, notes: '' }]);
    });

    it.each(['Compact Disc', 'Blu-spec CD', 'DVD + 2CD', 'SACD, Hybrid'])(
        'reads "%s" as a CD',
        (value) => {
            expect(parseColumn('Format', value, { format: 'vinyl' }).albums[0].format).toBe('cd');
        },
    );

    it("reads a dollar sign as the user's own dollar", () => {
        expect(parseColumn('Price', '$5', { currency: 'AUD' }).albums[0].currency).toBe('AUD');
    });
});

describe('values that go to the notes', () => {
    it.each([
        ['Year', '1970s', { releaseYear: null }],
        ['Year', '1899', { releaseYear: null }],
        ['Year', '20011', { releaseYear: null }],
        ['Barcode', '724385522920', { barcode: null }],
        ['Barcode', '7.24386E+11', { barcode: null }],
        ['Rating', '9', { rating: null }],
        ['Rating', '3.5', { rating: 4 }],
        ['Media Grade', 'EX', { mediaGrade: null }],
        ['Purchase Price', 'gift', { purchasePrice: null }],
        ['Purchase Price', '-5', { purchasePrice: null }],
        ['Purchase Price', '3 LPs', { purchasePrice: null }],
        ['Purchase Price', '1.250', { purchasePrice: '1250.00' }],
        ['Purchase Date', '2023-02-30', { purchaseDate: null }],
        ['List', 'For Sale', { list: 'collection' }],
    ])('keeps %s "%s"', (header, value, expectedFields) => {
        expect(parseColumn(header, value).albums).toMatchObject([
            { ...expectedFields, notes: `${header}: ${value}` },
        ]);
    });
});

describe('other media', () => {
    it.each([
        'Cassette',
        'Cass, S/Sided, C45',
        '2xCass, Album',
        'Shellac, 10"',
        '12" Laserdisc',
        'File, MP3',
        'カセット',
    ])('skips "%s" even when the default format is vinyl', (value) => {
        expect(parseColumn('Format', value, { format: 'vinyl' })).toMatchObject({
            albums: [],
            skippedRows: [{ reason: `“${value}” is not a CD or vinyl format` }],
        });
    });
});
