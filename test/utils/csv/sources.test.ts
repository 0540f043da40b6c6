import { DISCOGS_CSV, parseCsv, readTable } from '../../support/csvFixtures';

describe('a Discogs collection', () => {
    const { albums, skippedRows } = parseCsv(DISCOGS_CSV);

    it('maps every column and merges repeated labels and catalog numbers', () => {
        expect(albums[0]).toMatchObject({
            artist: 'Miles Davis',
            label: 'Columbia',
            catalogNumber: 'CL 1355',
            format: 'vinyl',
            edition: 'LP, Album, Mono',
            rating: 5,
            releaseYear: 1959,
            storageLocation: 'Jazz shelf',
            mediaGrade: 'VG',
            addedAt: new Date(2023, 4, 14, 12).toISOString(),
        });
    });

    it('appends a non-grade and a custom column to the notes', () => {
        expect(albums[0].notes).toBe(
            'Six-eye label\nSleeve Grade: Generic\nSigned By: The trumpeter',
        );
    });

    it('removes name suffixes and placeholders', () => {
        expect(albums[1]).toMatchObject({
            artist: 'Nirvana',
            label: null,
            catalogNumber: null,
            releaseYear: null,
            storageLocation: null,
            notes: '',
        });
    });

    it('skips the cassette', () => {
        expect(skippedRows).toMatchObject([
            { rowNumber: 5, summary: 'Kate Bush · Hounds Of Love' },
        ]);
    });
});

it('reads the unnamed last value of a Discogs wantlist as the date added', () => {
    const text =
        'Catalog#,Artist,Title,Label,Format,Rating,Released,release_id,Notes\n' +
        'K 1,Low,Trust,Kranky,CD,,2002,7,,2020-10-11 12:00:00';

    expect(readTable(text).source).toBe('discogsWantlist');
    expect(parseCsv(text).albums[0].addedAt).toBe(new Date(2020, 9, 11, 12).toISOString());
});

describe('a CLZ export', () => {
    const { albums, skippedRows } = parseCsv(`Artist,Title,Genre,Length,My Rating,Collection Status
Low,Trust,Rock | Slowcore,64:00,0,In Collection
Low,Ones and Sixes,,,8,On Wish List
Low,Hey What,,,,Sold`);

    it('reads rating 0 as unrated, joins lists and leaves the length out', () => {
        expect(albums[0]).toMatchObject({ rating: null, genre: 'Rock, Slowcore', notes: '' });
    });

    it('converts ten-point ratings', () => {
        expect(albums[1].rating).toBe(4);
    });

    it('takes the list from the status and skips a sold album', () => {
        expect(albums.map(({ list }) => list)).toEqual(['collection', 'wishlist']);
        expect(skippedRows[0].reason).toBe('Marked “Sold”');
    });
});

it("applies no source's conventions to a home-made file", () => {
    const { albums } = parseCsv("Artist,Title,Rating,Cat No\nSunn (2),'=1,0,none");

    expect(albums).toMatchObject([
        { artist: 'Sunn (2)', title: "'=1", rating: 0, catalogNumber: 'none' },
    ]);
});
