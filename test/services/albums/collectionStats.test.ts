import {
    countMonthlyAdditions,
    MAX_RANKING_LENGTH,
    readCollectionAlbum,
    readCollectionStats,
} from '../../../src/services/albums/collectionStats';
import type { AlbumChanges } from '../../../src/types/album';
import { buildDraft, buildDrafts, buildTrack } from '../../support/factories';
import { startRuntime } from '../../support/startRuntime';

const storeAlbums = async (albums: AlbumChanges[]) => {
    const runtime = await startRuntime();
    await runtime.albums.addAlbums(albums.map(buildDraft));
    return runtime.database.executor;
};

const readStats = async (albums: AlbumChanges[]) => readCollectionStats(await storeAlbums(albums));

describe('readCollectionStats', () => {
    it('leaves out the wish list and deleted albums', async () => {
        const { albums, database } = await startRuntime();
        const details = {
            genre: 'Jazz',
            releaseYear: 1959,
            purchasePrice: '5.00',
            tracks: [buildTrack()],
        };
        const [album] = await albums.addAlbums([
            buildDraft(details),
            buildDraft({ ...details, list: 'wishlist' }),
        ]);
        await albums.deleteAlbums([album.id]);

        expect(await readCollectionStats(database.executor)).toEqual({
            albumCount: 0,
            totalSeconds: 0,
            formatCounts: { cd: 0, vinyl: 0 },
            spending: [],
            decades: [],
            genres: [],
            artists: [],
            labels: [],
        });
    });

    it('counts formats and sums the known track lengths', async () => {
        const tracks = [buildTrack({ lengthSec: 100 }), buildTrack({ lengthSec: null })];

        expect(await readStats([{ tracks }, { tracks }, { format: 'vinyl' }])).toMatchObject({
            albumCount: 3,
            totalSeconds: 200,
            formatCounts: { cd: 2, vinyl: 1 },
        });
    });

    it('sums prices exactly, per currency', async () => {
        const { spending } = await readStats([
            ...buildDrafts(90, { purchasePrice: '999999999.999', currency: 'KWD' }),
            { purchasePrice: '0.10' },
            { purchasePrice: '0.20' },
            { purchasePrice: '1.005' },
            { purchasePrice: null, currency: 'EUR' },
        ]);

        expect(spending).toEqual([
            { currency: 'KWD', amount: '89999999999.910', albumCount: 90 },
            { currency: 'USD', amount: '1.305', albumCount: 3 },
        ]);
    });

    it('groups known years by decade', async () => {
        const { decades } = await readStats(
            [1979, 1969, 1970, null].map((releaseYear) => ({ releaseYear })),
        );

        expect(decades).toEqual([
            { decade: 1960, albumCount: 1 },
            { decade: 1970, albumCount: 2 },
        ]);
    });

    it('ranks the spellings of a name together, under the most frequent one', async () => {
        const names = ['Air', 'BJORK', 'Björk', 'Björk', 'björk'];

        const { artists } = await readStats(names.map((artist) => ({ artist })));

        expect(artists).toEqual([
            { name: 'Björk', albumCount: 4 },
            { name: 'Air', albumCount: 1 },
        ]);
    });

    it('ranks only the albums that have the field', async () => {
        const { genres, labels } = await readStats([{ genre: 'Jazz' }, { label: 'ECM' }, {}]);

        expect(genres).toEqual([{ name: 'Jazz', albumCount: 1 }]);
        expect(labels).toEqual([{ name: 'ECM', albumCount: 1 }]);
    });

    it('limits the length of a ranking', async () => {
        const { artists } = await readStats(buildDrafts(MAX_RANKING_LENGTH + 1));

        expect(artists).toHaveLength(MAX_RANKING_LENGTH);
    });
});

describe('countMonthlyAdditions', () => {
    const currentTime = new Date(2027, 2, 31).getTime();
    const marchStart = new Date(2027, 2, 1).getTime();
    const octoberStart = new Date(2026, 9, 1).getTime();
    const albums = [marchStart, marchStart - 1, octoberStart, octoberStart - 1].map((time) => ({
        addedAt: new Date(time).toISOString(),
    }));

    it.each([
        [0, [1, 0, 0, 0, 1, 1], true],
        [1, [0, 0, 0, 0, 0, 1], false],
    ])(
        'splits page %i at local month boundaries',
        async (pageIndex, expectedCounts, hasEarlier) => {
            const additions = await countMonthlyAdditions(
                await storeAlbums(albums),
                currentTime,
                pageIndex,
            );

            expect(additions.months.map(({ albumCount }) => albumCount)).toEqual(expectedCounts);
            expect(additions.hasEarlierAdditions).toBe(hasEarlier);
        },
    );
});

describe('readCollectionAlbum', () => {
    it('never returns an album of the wish list', async () => {
        const executor = await storeAlbums([{ list: 'wishlist' }, { title: 'Owned' }]);

        expect(await readCollectionAlbum(executor, 0)).toMatchObject({ title: 'Owned' });
        expect(await readCollectionAlbum(executor, 1)).toBeNull();
    });
});
