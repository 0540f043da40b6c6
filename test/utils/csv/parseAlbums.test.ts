import { parseAlbums } from '../../../src/utils/csv/parseAlbums';
import { detectDateOrder, setColumnTarget } from '../../../src/utils/csv/table';
import { CSV_OPTIONS, parseCsv, readTable } from '../../support/csvFixtures';

describe('skipped rows', () => {
    it.each([
        ['Low,,1999', 'No title'],
        [',Trust,1999', 'No artist'],
        ['Artist,Title,Year', 'Repeats the column names'],
        ['Crosby, Stills & Nash,CSN,1977', 'More values than columns'],
    ])('lists "%s" with its reason', (row, reason) => {
        const { skippedRows } = parseCsv(`Artist,Title,Year\nLow,Trust,2002\n${row}`);

        expect(skippedRows).toMatchObject([
            { rowNumber: 3, reason: expect.stringContaining(reason) },
        ]);
    });
});

describe('columns', () => {
    it('infers fields from the values of a file without a header', () => {
        const { columns } = readTable('1997,Low,Songs,LP,NM,gift\n1999,Low,Christmas,Tape,VG,');

        expect(columns.map(({ target }) => target)).toEqual([
            'releaseYear',
            'artist',
            'title',
            'format',
            'mediaGrade',
            'notes',
        ]);
    });

    it('does not import a header with one known name as an album', () => {
        expect(readTable('Artist,Disc\nLow,Trust').dataRows).toHaveLength(1);
    });

    it('recognizes a format column under an unknown header', () => {
        const { albums } = parseCsv('Artist,Title,Kind\nLow,Trust,LP\nLow,Demo,Cassette');

        expect(albums).toMatchObject([{ title: 'Trust', format: 'vinyl' }]);
    });

    it("follows the user's mapping", () => {
        const table = setColumnTarget(readTable('Artist,Title,Crate\nA,B,7'), 2, 'storageLocation');

        expect(parseAlbums(table, CSV_OPTIONS).albums).toMatchObject([
            { storageLocation: '7', notes: '' },
        ]);
    });

    it('keeps a second value for one field in the notes', () => {
        const { albums } = parseCsv('Artist,Title,Style,Genre\nLow,Trust,Slowcore,Rock');

        expect(albums).toMatchObject([{ genre: 'Rock', notes: 'Genre: Slowcore' }]);
    });

    it('keeps a price in a second currency in the notes only', () => {
        const { albums } = parseCsv('Artist,Title,Price,Currency\nLow,Trust,£5,EUR');

        expect(albums).toMatchObject([{ purchasePrice: null, notes: 'Purchase Price: £5' }]);
    });
});

describe('day and month', () => {
    const AMBIGUOUS_CSV = 'Artist,Title,Bought\nLow,Trust,02/03/2024';

    it('reports an ambiguous date', () => {
        expect(detectDateOrder(readTable(AMBIGUOUS_CSV)).ambiguousDate).toBe('02/03/2024');
    });

    it.each([
        ['dayFirst', '2024-03-02'],
        ['monthFirst', '2024-02-03'],
    ])('applies the answer %s', (dateOrder, expectedDate) => {
        expect(parseCsv(AMBIGUOUS_CSV, { dateOrder }).albums[0].purchaseDate).toBe(expectedDate);
    });

    it('takes the order from another row', () => {
        const { albums } = parseCsv(`${AMBIGUOUS_CSV}\nLow,Drums,01/31/2024`);

        expect(albums[0].purchaseDate).toBe('2024-02-03');
    });

    it('reports an ambiguous date when other rows disagree', () => {
        const table = readTable(`${AMBIGUOUS_CSV}\nA,B,01/31/2024\nC,D,31/01/2024`);

        expect(detectDateOrder(table).ambiguousDate).toBe('02/03/2024');
    });
});

describe('text limits', () => {
    it('keeps a title of 200 code points', () => {
        const title = '🎷'.repeat(200);

        expect(parseCsv(`Artist,Title\nLow,${title}`).albums).toMatchObject([{ title, notes: '' }]);
    });

    it('shortens a longer title between code points and keeps all of it in the notes', () => {
        const title = '🎷'.repeat(201);

        expect(parseCsv(`Artist,Title\nLow,${title}`).albums).toMatchObject([
            { title: `${'🎷'.repeat(199)}…`, notes: `Title: ${title}` },
        ]);
    });

    it('keeps notes of 10,000 characters', () => {
        const notes = 'n'.repeat(10_000);

        expect(parseCsv(`Artist,Title,Notes\nA,B,${notes}`).albums).toMatchObject([{ notes }]);
    });

    it('skips a row with longer notes instead of cutting them', () => {
        const { skippedRows } = parseCsv(`Artist,Title,Notes\nA,B,${'n'.repeat(10_001)}`);

        expect(skippedRows[0].reason).toContain('10,000 characters');
    });
});
