import { buildDraft } from '../../support/factories';
import { startRuntime } from '../../support/startRuntime';

const createCatalog = async () => {
    const { albums, albumListReader } = await startRuntime();
    await albums.addAlbums([
        buildDraft({ artist: 'Queen', format: 'cd' }),
        buildDraft({ artist: 'Queensrÿche', format: 'vinyl' }),
        buildDraft({ artist: 'Quicksand', format: 'cd' }),
    ]);
    const searchArtists = async (searchText, { filter = {}, offset = 0, limit = 10 } = {}) => {
        const query = { filter, searchText, sortKey: 'artist', sortDirection: 'ascending' };
        const items = await albumListReader.readItems(query, { offset, limit });
        return items.map(({ artist }) => artist);
    };
    return { albums, searchArtists };
};

describe('a search that follows another', () => {
    it('drops the albums that the longer text excludes', async () => {
        const { searchArtists } = await createCatalog();
        await searchArtists('qu');

        expect(await searchArtists('que')).toEqual(['Queen', 'Queensrÿche']);
    });

    it('adds the albums that the shorter text matches', async () => {
        const { searchArtists } = await createCatalog();
        await searchArtists('queens');

        expect(await searchArtists('queen')).toEqual(['Queen', 'Queensrÿche']);
    });

    it.each([{ filter: { format: 'cd' } }, { limit: 1 }, { offset: 1 }])(
        'finds the albums that a search with %j omitted',
        async (options) => {
            const { searchArtists } = await createCatalog();
            await searchArtists('qu', options);

            expect(await searchArtists('que')).toEqual(['Queen', 'Queensrÿche']);
        },
    );

    it('finds an album that was added in between', async () => {
        const { albums, searchArtists } = await createCatalog();
        await searchArtists('qu');
        await albums.addAlbums([buildDraft({ artist: 'Quasi' })]);

        expect(await searchArtists('qua')).toEqual(['Quasi']);
    });

    it('finds an album whose write is in progress when the search starts', async () => {
        const { albums, searchArtists } = await createCatalog();
        await searchArtists('qu');

        const [, artists] = await Promise.all([
            albums.addAlbums([buildDraft({ artist: 'Quasi' })]),
            searchArtists('qua'),
        ]);

        expect(artists).toEqual(['Quasi']);
    });
});
