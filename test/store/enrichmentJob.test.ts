import { LOOKUP_INTERVAL_MS } from '../../src/services/transfer/enrichmentBatch';
import { INITIAL_RETRY_DELAY_MS } from '../../src/utils/delay';
import { ApiError } from '../../src/utils/errors';
import { buildCsv } from '../support/csvFixtures';
import { buildLookupResult } from '../support/factories';
import { createFakeLookup } from '../support/fakeLookup';
import { startRuntime } from '../support/startRuntime';
import { createTestServices } from '../support/testServices';
import { importFile, listAlbums, unlockRuntime } from '../support/transferDevice';

const RELEASE = buildLookupResult({ edition: 'Remastered' });
const NAME_CSV = 'Artist,Title\nmiles davis,KIND OF BLUE';
const CATALOG_CSV = 'Artist,Title,Cat No\nMiles Davis,Kind of Blue,ck-64935';
const EMPTY_PRESSING_FIELDS = {
    barcode: null,
    label: null,
    country: null,
    edition: null,
    sourceId: null,
};

const startImport = async (text, releases = [RELEASE]) => {
    const services = createTestServices({ lookup: createFakeLookup(releases) });
    const runtime = await startRuntime(services);
    unlockRuntime(runtime);
    await importFile(runtime, text);
    return { runtime, services, job: runtime.transfer.enrichment };
};

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

const enrichRow = async (text, releases = [RELEASE]) => {
    const { runtime } = await startImport(text, releases);
    await advanceSeconds(1);
    return (await listAlbums(runtime))[0];
};

beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => jest.useRealTimers());

describe('matching', () => {
    it('tries the barcode, then the catalog number, then the name', async () => {
        const text = 'Artist,Title,Cat No,Barcode\nLow,Trust,K 1,724385522925';
        const { services } = await startImport(text);

        await advanceSeconds(1);

        expect(services.lookup.queries).toEqual([
            { barcode: '0724385522925' },
            { catalogNumber: 'K 1', artist: 'Low' },
            { artist: 'Low', title: 'Trust', format: 'cd' },
        ]);
    });

    it('fills only the empty fields from a barcode match', async () => {
        const album = await enrichRow('Artist,Title,Label,UPC\nMiles,KoB,My label,074646493526');

        expect(album).toMatchObject({
            ...RELEASE,
            artist: 'Miles',
            title: 'KoB',
            label: 'My label',
        });
    });

    it('takes the barcode from a catalog number match', async () => {
        expect(await enrichRow(CATALOG_CSV)).toMatchObject({
            ...RELEASE,
            catalogNumber: 'ck-64935',
        });
    });

    it('takes no pressing fields from a name match', async () => {
        expect(await enrichRow(NAME_CSV)).toMatchObject({
            ...EMPTY_PRESSING_FIELDS,
            catalogNumber: null,
            releaseYear: null,
            coverUrl: RELEASE.coverUrl,
            genre: 'Jazz',
            tracks: RELEASE.tracks,
        });
    });

    it('takes no pressing fields from a reissue with the same catalog number', async () => {
        const album = await enrichRow(
            'Artist,Title,Cat No,Year\nMiles Davis,Kind of Blue,CK 64935,1986',
        );

        expect(album).toMatchObject({ ...EMPTY_PRESSING_FIELDS, coverUrl: RELEASE.coverUrl });
    });

    it('leaves a field empty when two matching pressings disagree on it', async () => {
        const album = await enrichRow(CATALOG_CSV, [RELEASE, { ...RELEASE, country: 'Canada' }]);

        expect(album).toMatchObject({ country: null, label: 'Columbia' });
    });

    it.each([{ title: 'Kind of Blue (Live)' }, { artist: 'Miles Davis Tribute' }])(
        'ignores an approximate result: %j',
        async (changes) => {
            expect((await enrichRow(NAME_CSV, [buildLookupResult(changes)])).tracks).toEqual([]);
        },
    );
});

describe('writing', () => {
    it('sets updatedAt 1 ms after the stored value', async () => {
        const { runtime } = await startImport(NAME_CSV);
        const [importedAlbum] = await listAlbums(runtime);

        await advanceSeconds(1);

        const [album] = await listAlbums(runtime);
        expect(Date.parse(album.updatedAt)).toBe(Date.parse(importedAlbum.updatedAt) + 1);
    });

    it('does not apply a match to an album that was renamed during the lookup', async () => {
        const { runtime, job } = await startImport(NAME_CSV);
        await jest.advanceTimersByTimeAsync(LOOKUP_INTERVAL_MS / 2);
        const [album] = await listAlbums(runtime);
        const editedAlbum = await runtime.albums.editAlbum(album, { title: 'Milestones' });

        await advanceSeconds(1);

        expect(await listAlbums(runtime)).toEqual([editedAlbum]);
        expect(job.store.getState()).toMatchObject({ completedCount: 1, matchedCount: 0 });
    });

    it('leaves the file recognizable as already imported', async () => {
        const { runtime } = await startImport(CATALOG_CSV);
        await advanceSeconds(1);

        expect(await importFile(runtime, CATALOG_CSV)).toMatchObject({ addedCount: 0 });
    });
});

describe('scheduling', () => {
    it('sends 300 lookups a minute', async () => {
        const { services } = await startImport(buildCsv(400));

        await advanceSeconds(60);

        expect(services.lookup.queries).toHaveLength(300);
    });

    it.each([
        [new ApiError('refused', '', { status: 429, code: 'limited', retryAfterSeconds: 50 }), 50],
        [new ApiError('timeout', ''), INITIAL_RETRY_DELAY_MS / 1000],
    ])('waits after a failure and then retries the album (%#)', async (error, delaySeconds) => {
        const { services, job } = await startImport(NAME_CSV);
        services.lookup.error = error;

        await advanceSeconds(delaySeconds);
        expect(services.lookup.queries).toHaveLength(1);

        services.lookup.error = null;
        await advanceSeconds(1);
        expect(job.store.getState().matchedCount).toBe(1);
    });

    it('finds the other albums when the lookup of one always fails', async () => {
        const { services, job } = await startImport(
            'Artist,Title\nLow,Trust\nMiles Davis,Kind of Blue',
        );
        const { findReleases } = services.lookup;
        services.lookup.findReleases = (query) =>
            query.artist === 'Low'
                ? Promise.reject(new ApiError('timeout', ''))
                : findReleases(query);

        await advanceSeconds(300);

        expect(job.store.getState().matchedCount).toBe(1);
    });

    it('moves on from a query that the server calls invalid', async () => {
        const { services, job } = await startImport(NAME_CSV);
        services.lookup.error = new ApiError('refused', '', { status: 422, code: 'invalid' });

        await advanceSeconds(1);

        expect(job.store.getState()).toMatchObject({ completedCount: 1, totalCount: 1 });
    });

    it.each(['online', 'foreground'])('runs only while the %s flag is set', async (flag) => {
        const { services, job } = await startImport(NAME_CSV);
        services[flag].setValue(false);
        await advanceSeconds(60);
        expect(services.lookup.queries).toEqual([]);

        services[flag].setValue(true);
        await advanceSeconds(1);
        expect(job.store.getState().matchedCount).toBe(1);
    });

    it('continues after a restart without repeating a saved batch', async () => {
        const { services } = await startImport(buildCsv(25));
        await jest.advanceTimersByTimeAsync(10.5 * LOOKUP_INTERVAL_MS);

        const { transfer } = await startRuntime(services);
        expect(transfer.enrichment.store.getState().completedCount).toBe(10);

        await advanceSeconds(10);
        expect(services.lookup.queries).toHaveLength(25);
    });

    it('stays paused after a restart', async () => {
        const { services, job } = await startImport(NAME_CSV);
        await job.setPaused(true);

        await startRuntime(services);
        await advanceSeconds(60);

        expect(services.lookup.queries).toEqual([]);
    });
});
