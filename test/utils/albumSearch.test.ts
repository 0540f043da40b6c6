import { findSearchMatch } from '../../src/utils/albumSearch';

const ITEM = {
    artist: 'Miles Davis',
    title: 'Kind of Blue',
    searchDetails: {
        label: 'Columbia',
        catalogNumber: 'CK 64935',
        barcode: null,
        storageLocation: 'Shelf B2',
        notes: '',
        tracks: ['Evergreen', 'Green Haze', 'Blue in Green'].map((title) => ({ title })),
    },
};

it.each([
    ['green', { field: 'tracks', text: 'Green Haze' }],
    ['blue green', { field: 'tracks', text: 'Blue in Green' }],
    ['blue columbia', { field: 'label', text: 'Columbia' }],
    ['ck64935', { field: 'catalogNumber', text: 'CK 64935' }],
    ['b2', { field: 'storageLocation', text: 'Shelf B2' }],
])('explains the match of "%s"', (searchText, expectedMatch) => {
    expect(findSearchMatch(ITEM, searchText)).toEqual(expectedMatch);
});

it('returns null when the artist and title contain every term', () => {
    expect(findSearchMatch(ITEM, 'avis blue')).toBeNull();
});
