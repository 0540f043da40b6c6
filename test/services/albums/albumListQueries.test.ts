import {
    summarizeMatches,
    findLetterOffset,
    readAlbumListItems,
    readMatchingAlbumIds,
} from '../../../src/services/albums/albumListQueries';
import { writeAlbums } from '../../../src/services/albums/albumRows';
import { buildDraft, buildTrack } from '../../support/factories';
import { startRuntime } from '../../support/startRuntime';

const buildQuery = (changes) => ({
    filter: { list: 'collection' },
    searchText: '',
    sortKey: 'artist',
    sortDirection: 'ascending',
    ...changes,
});

const createCatalog = async (albumChanges) => {
    const { albums, database } = await startRuntime();
    const storedAlbums = await albums.addAlbums(albumChanges.map((changes) => buildDraft(changes)));
    const { executor } = database;
    const readItems = (query, range = { offset: 0, limit: 100 }) =>
        readAlbumListItems(executor, buildQuery(query), range);
    const readField = async (field, query, range) =>
        (await readItems(query, range)).map((item) => item[field]);
    return { albums, executor, storedAlbums, readItems, readField };
};

describe('sorting', () => {
    const SORTED_ARTISTS = [
        '10cc',
        'Air',
        'The Beatles',
        'dEUS',
        'Édith Piaf',
        'Suede',
        'The The',
        'They Might Be Giants',
        'U2',
        '坂本龍一',
    ];
    const createArtistCatalog = () =>
        createCatalog([...SORTED_ARTISTS].reverse().map((artist) => ({ artist })));

    it('ignores case, accents and a leading "The" in artists', async () => {
        const { readField } = await createArtistCatalog();

        expect(await readField('artist')).toEqual(SORTED_ARTISTS);
    });

    it('reverses the artists when descending', async () => {
        const { readField } = await createArtistCatalog();

        expect(await readField('artist', { sortDirection: 'descending' })).toEqual(
            [...SORTED_ARTISTS].reverse(),
        );
    });

    it.each([
        ['artist', 'ascending', [1959, 1970, null]],
        ['artist', 'descending', [1959, 1970, null]],
        ['year', 'ascending', [1959, 1970, null]],
        ['year', 'descending', [1970, 1959, null]],
    ])('puts a missing year last in the %s sort, %s', async (sortKey, sortDirection, expected) => {
        const { readField } = await createCatalog(
            [null, 1970, 1959].map((releaseYear) => ({ releaseYear })),
        );

        expect(await readField('releaseYear', { sortKey, sortDirection })).toEqual(expected);
    });

    it('sorts by title', async () => {
        const { readField } = await createCatalog(
            ['The Wall', 'Ummagumma', 'animals'].map((title) => ({ title })),
        );

        expect(await readField('title', { sortKey: 'title' })).toEqual([
            'animals',
            'Ummagumma',
            'The Wall',
        ]);
    });

    it('sorts by date added', async () => {
        const { readField } = await createCatalog(
            ['2021', '2023', '2022'].map((year) => ({
                title: year,
                addedAt: `${year}-01-01T00:00:00.000Z`,
            })),
        );

        expect(
            await readField('title', { sortKey: 'addedAt', sortDirection: 'descending' }),
        ).toEqual(['2023', '2022', '2021']);
    });

    it.each(['artist', 'title', 'year', 'addedAt'])(
        'returns each of several equal albums once across ranges of the %s sort',
        async (sortKey) => {
            const { readField, storedAlbums } = await createCatalog(Array(7).fill({}));

            const ranges = await Promise.all(
                [0, 3, 6].map((offset) => readField('id', { sortKey }, { offset, limit: 3 })),
            );

            expect(ranges.flat().sort()).toEqual(storedAlbums.map(({ id }) => id).sort());
        },
    );

    it.each([
        ['#', 'ascending', '10cc'],
        ['B', 'ascending', 'The Beatles'],
        ['C', 'ascending', 'dEUS'],
        ['E', 'ascending', 'Édith Piaf'],
        ['T', 'ascending', 'The The'],
        ['T', 'descending', 'They Might Be Giants'],
        ['#', 'descending', '10cc'],
    ])('starts the letter %s, %s, at %s', async (letter, sortDirection, expectedArtist) => {
        const { executor, readField } = await createArtistCatalog();

        const offset = await findLetterOffset(executor, buildQuery({ sortDirection }), letter);

        expect((await readField('artist', { sortDirection }))[offset]).toBe(expectedArtist);
    });
});

describe('search', () => {
    const HOMOGENIC = {
        artist: 'Björk',
        title: 'Homogenic',
        label: 'One Little Indian',
        catalogNumber: 'TPLP 71-CD',
        barcode: '074646493526',
        storageLocation: 'Shelf B2',
        notes: 'Signed in Reykjavík',
        tracks: [buildTrack({ title: 'Jóga' })],
    };

    it.each([
        'BJORK',
        'homogenic björk',
        'homog',
        'little indian',
        'tplp71cd',
        'TPLP-71 CD',
        '074646493526',
        '0074646493526',
        'shelf b2',
        'reykjavik',
        'joga bjork',
    ])('finds an album by "%s"', async (searchText) => {
        const { readField } = await createCatalog([{}, HOMOGENIC]);

        expect(await readField('title', { searchText })).toEqual(['Homogenic']);
    });

    it.each([
        ['acdc', 'AC/DC'],
        ['rem', 'R.E.M.'],
        ['simon and garfunkel', 'Simon & Garfunkel'],
        ['!!!', '!!!'],
        ['龍一', '坂本龍一'],
    ])('matches "%s" to the artist %s', async (searchText, artist) => {
        const { readField } = await createCatalog([{}, { artist }]);

        expect(await readField('artist', { searchText })).toEqual([artist]);
    });

    it('requires every word', async () => {
        const { readItems } = await createCatalog([{}, HOMOGENIC]);

        expect(await readItems({ searchText: 'bjork blue' })).toEqual([]);
    });

    it.each(['%', '_', '*', '?', '[', "'", '\\'])(
        'treats %s as literal text',
        async (searchText) => {
            const { readItems } = await createCatalog([HOMOGENIC]);

            expect(await readItems({ searchText })).toEqual([]);
        },
    );

    it('lists artist and title matches before track matches', async () => {
        const { readField } = await createCatalog([
            { artist: 'The Beatles', tracks: [buildTrack({ title: 'Yesterday' })] },
            { artist: 'Yes' },
        ]);

        expect(await readField('artist', { searchText: 'yes' })).toEqual(['Yes', 'The Beatles']);
    });

    it('returns the track titles of an album that matched by a track', async () => {
        const { readField } = await createCatalog([HOMOGENIC]);

        expect(await readField('searchDetails', { searchText: 'joga' })).toMatchObject([
            { tracks: [{ title: 'Jóga' }] },
        ]);
    });

    it('counts the matches in both lists', async () => {
        const wish = { ...HOMOGENIC, list: 'wishlist' };
        const { executor } = await createCatalog([{}, HOMOGENIC, wish, wish]);

        const { counts } = await summarizeMatches(executor, buildQuery({ searchText: 'bjork' }));

        expect(counts).toEqual({ collection: 1, wishlist: 2 });
    });
});

describe('filters', () => {
    const MATCHING_ALBUM = {
        list: 'wishlist',
        format: 'vinyl',
        artist: 'The Beatles',
        genre: 'Pop Rock',
        label: 'Apple',
        releaseYear: 1969,
        addedAt: '2020-03-01T00:00:00.000Z',
    };
    const OTHER_ALBUM = { releaseYear: 1970, addedAt: '2020-04-01T00:00:00.000Z' };

    it.each([
        { list: 'wishlist' },
        { format: 'vinyl' },
        { artist: 'Beatles, The' },
        { genre: 'pop-rock' },
        { label: 'APPLE' },
        { decade: 1960 },
        { addedBetween: { start: MATCHING_ALBUM.addedAt, end: OTHER_ALBUM.addedAt } },
    ])('selects by %j', async (filter) => {
        const { executor, storedAlbums } = await createCatalog([MATCHING_ALBUM, OTHER_ALBUM]);

        expect(await readMatchingAlbumIds(executor, buildQuery({ filter }))).toEqual([
            storedAlbums[0].id,
        ]);
    });

    it('omits deleted albums', async () => {
        const { albums, storedAlbums, readItems } = await createCatalog([{}]);
        await albums.deleteAlbums([storedAlbums[0].id]);

        expect(await readItems()).toEqual([]);
    });
});

it.each([
    ['live', false, true],
    ['deleted', true, false],
])('derives hasConflict from a %s conflict copy', async (_, deleted, expected) => {
    const { executor, storedAlbums, readField } = await createCatalog([{}]);
    const [album] = storedAlbums;
    await writeAlbums(executor, [
        { ...album, id: `${album.id}~1`, originalAlbumId: album.id, deleted },
    ]);

    expect(await readField('hasConflict')).toEqual([expected]);
});
