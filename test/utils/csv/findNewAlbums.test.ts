import { findNewAlbums } from '../../../src/utils/csv/findNewAlbums';
import { buildDraft } from '../../support/factories';

const BARCODE = '0074646493526';

it.each([
    ['another spelling', { artist: 'MILES DAVIS', title: 'Kind Of Blue' }, {}],
    [
        'fields that enrichment filled in',
        {},
        { barcode: BARCODE, releaseYear: 1997, genre: 'Jazz' },
    ],
    ['notes that the user edited', { notes: 'Old' }, { notes: 'New' }],
    ['another name and the same barcode', { title: 'KoB', barcode: BARCODE }, { barcode: BARCODE }],
    ['one of its catalog numbers', { catalogNumber: 'X 1, CK-2' }, { catalogNumber: 'ck 2' }],
])('recognizes a stored album with %s', (_, row, stored) => {
    expect(findNewAlbums([buildDraft(row)], [buildDraft(stored)])).toEqual([]);
});

it.each([
    ['format', { format: 'vinyl' }, {}],
    ['list', { list: 'wishlist' }, {}],
    ['barcode', { barcode: BARCODE }, { barcode: '0724385522925' }],
    ['catalog number', { catalogNumber: 'CK 1' }, { catalogNumber: 'CK 2' }],
    ['year', { releaseYear: 1986 }, { releaseYear: 1997 }],
])('treats a row with another %s as new', (_, row, stored) => {
    expect(findNewAlbums([buildDraft(row)], [buildDraft(stored)])).toHaveLength(1);
});

it('returns the copy that is not stored yet', () => {
    const copies = ['Shelf A', 'Shelf B'].map((storageLocation) => buildDraft({ storageLocation }));

    expect(findNewAlbums(copies, [{ ...copies[1], genre: 'Jazz' }])).toEqual([copies[0]]);
});

it('does not let a row without identifiers take the match of a specific row', () => {
    const rows = [buildDraft(), buildDraft({ catalogNumber: 'CK 1' })];
    const storedAlbums = ['CK 2', 'CK 1'].map((catalogNumber) =>
        buildDraft({ catalogNumber, genre: 'Jazz' }),
    );

    expect(findNewAlbums(rows, storedAlbums)).toEqual([]);
});
