import { MAX_CANDIDATE_COUNT } from '../../../src/services/albums/albumListQueries';
import { buildDraft, buildDrafts } from '../../support/factories';
import { startRuntime } from '../../support/startRuntime';
import { insertAlbums } from '../../support/sync/insertAlbums';

const createCatalog = async () => {
    const runtime = await startRuntime();
    const { albums, albumListReader } = runtime;
    await albums.addAlbums([
        buildDraft({ artist: 'Queen', format: 'cd' }),
        buildDraft({ artist: 'Queensrÿche', format: 'vinyl' }),
        buildDraft({ artist: 'Quicksand', format: 'cd' }),
    ]);
    const searchArtists = async (searchText, { filter = {}, offset = 0, limit = 10 } = {}) => {
        const query = { filter, searchText, sortKey: 'artist', sortDirection: 'ascending' };
        const items = await albumListReader.readItems(query, { offset, limit });
        await albumListReader.countMatches(query);
        return items.map(({ artist }) => artist);
    };
    const writeWithoutEvent = (drafts) => insertAlbums(runtime, drafts);
    return { albums, albumListReader, searchArtists, writeWithoutEvent };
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

    it('examines only the previous matches', async () => {
        const { searchArtists, writeWithoutEvent } = await createCatalog();
        await searchArtists('qu');
        await writeWithoutEvent([buildDraft({ artist: 'Quasi' })]);

        expect(await searchArtists('qua')).toEqual([]);
    });

    it('ignores a count that was in progress when the cache was cleared', async () => {
        const { albumListReader, searchArtists, writeWithoutEvent } = await createCatalog();
        const count = albumListReader.countMatches({ filter: {}, searchText: 'qu' });
        albumListReader.clearCache();
        await count;
        await writeWithoutEvent([buildDraft({ artist: 'Quasi' })]);

        expect(await searchArtists('qua')).toEqual(['Quasi']);
    });

    it('counts the matches in the other list', async () => {
        const { albums, albumListReader, searchArtists } = await createCatalog();
        await albums.addAlbums([buildDraft({ artist: 'Queen Latifah', list: 'wishlist' })]);
        const filter = { list: 'collection' };
        await searchArtists('qu', { filter });

        const counts = await albumListReader.countMatches({ filter, searchText: 'queen' });

        expect(counts).toEqual({ collection: 2, wishlist: 1 });
    });

    it('finds every match after a search with too many matches to cache', async () => {
        const { searchArtists, writeWithoutEvent } = await createCatalog();
        const drafts = [
            ...buildDrafts(MAX_CANDIDATE_COUNT, { artist: 'Quiet Riot' }),
            buildDraft({ artist: 'Quasi' }),
        ];
        await writeWithoutEvent(drafts);
        await searchArtists('qu');

        expect(await searchArtists('qua')).toEqual(['Quasi']);
    });
});
