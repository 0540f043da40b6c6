import { INITIAL_RETRY_DELAY_MS } from '../../src/utils/delay';
import { ApiError } from '../../src/utils/errors';
import { FREE_ALBUM_LIMIT } from '../../src/utils/limits';
import { buildDraft, buildDrafts, buildLookupResult } from '../support/factories';
import { createFakeLookup } from '../support/fakeLookup';
import { startRuntime } from '../support/startRuntime';
import { createTestServices } from '../support/testServices';

const KNOWN_BARCODE = '0074646493526';
const UNKNOWN_BARCODE = '4006381333931';
const RELEASE = buildLookupResult({ barcode: KNOWN_BARCODE });
const TIMEOUT_ERROR = new ApiError('timeout', 'No response');
const RATE_LIMIT_ERROR = new ApiError('refused', 'Too many requests', {
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 30,
});

const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

const startQueue = async (
    services = createTestServices({ lookup: createFakeLookup([RELEASE]) }),
) => {
    const { add, albums } = await startRuntime(services);
    const getQueue = add.scanQueueStore.getState;
    const enqueueBarcodes = async (...barcodes: string[]) => {
        await Promise.all(
            barcodes.map((barcode) => getQueue().enqueueBarcode(barcode, 'collection')),
        );
        await advanceTime();
        return getQueue().items;
    };
    await advanceTime();
    return { services, albums, getQueue, enqueueBarcodes };
};

beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => jest.useRealTimers());

describe('queue', () => {
    it('holds a barcode once', async () => {
        const { enqueueBarcodes } = await startQueue();

        expect(await enqueueBarcodes(KNOWN_BARCODE, KNOWN_BARCODE)).toHaveLength(1);
    });

    it('keeps its order, releases and choices across a restart', async () => {
        const { services, getQueue, enqueueBarcodes } = await startQueue();
        const [item] = await enqueueBarcodes(UNKNOWN_BARCODE, KNOWN_BARCODE);
        await getQueue().updateItems([item.id], { list: 'wishlist' });

        const restarted = await startQueue(services);

        expect(restarted.getQueue().items).toEqual(getQueue().items);
    });
});

describe('background lookups', () => {
    it('resolves each barcode with one lookup', async () => {
        const { services, enqueueBarcodes } = await startQueue();

        const items = await enqueueBarcodes(KNOWN_BARCODE, UNKNOWN_BARCODE);

        expect(items.map(({ pressings }) => pressings)).toEqual([[RELEASE], []]);
        expect(services.lookup.queries).toHaveLength(2);
    });

    it('collects the pressings of several pages', async () => {
        const { services, enqueueBarcodes } = await startQueue();
        services.lookup.releases = Array(30).fill(RELEASE);

        const [item] = await enqueueBarcodes(KNOWN_BARCODE);

        expect(item.pressings).toHaveLength(30);
    });

    it('resolves an offline scan on reconnect, also after a restart', async () => {
        const { services, enqueueBarcodes } = await startQueue();
        services.online.setValue(false);
        await enqueueBarcodes(KNOWN_BARCODE);
        const { getQueue } = await startQueue(services);
        expect(services.lookup.queries).toEqual([]);

        services.online.setValue(true);
        await advanceTime();

        expect(getQueue().items[0].pressings).toEqual([RELEASE]);
    });

    it('keeps an item pending, not unmatched, after a failure', async () => {
        const { services, getQueue, enqueueBarcodes } = await startQueue();
        services.lookup.error = TIMEOUT_ERROR;

        await enqueueBarcodes(KNOWN_BARCODE);

        expect(getQueue()).toMatchObject({
            lookupFailure: 'unreachable',
            items: [{ pressings: null }],
        });
    });

    it('doubles the delay between retries', async () => {
        const { services, enqueueBarcodes } = await startQueue();
        services.lookup.error = TIMEOUT_ERROR;
        await enqueueBarcodes(KNOWN_BARCODE);

        await advanceTime(INITIAL_RETRY_DELAY_MS * (1 + 2 + 4));

        expect(services.lookup.queries).toHaveLength(4);
    });

    it('waits for Retry-After despite new scans and reconnects', async () => {
        const { services, getQueue, enqueueBarcodes } = await startQueue();
        services.lookup.error = RATE_LIMIT_ERROR;
        await enqueueBarcodes(KNOWN_BARCODE);
        services.lookup.error = null;

        await enqueueBarcodes(UNKNOWN_BARCODE);
        services.online.setValue(false);
        services.online.setValue(true);
        await advanceTime(29_999);
        expect(services.lookup.queries).toHaveLength(1);

        await advanceTime(1);
        expect(getQueue()).toMatchObject({
            lookupFailure: null,
            items: [{ pressings: [RELEASE] }, { pressings: [] }],
        });
    });

    it('resolves the other items when one always fails', async () => {
        const { services, getQueue, enqueueBarcodes } = await startQueue();
        const { findReleases } = services.lookup;
        services.lookup.findReleases = (query) =>
            query.barcode === UNKNOWN_BARCODE ? Promise.reject(TIMEOUT_ERROR) : findReleases(query);
        await enqueueBarcodes(UNKNOWN_BARCODE, KNOWN_BARCODE);

        await advanceTime(INITIAL_RETRY_DELAY_MS);

        expect(getQueue().items.map(({ pressings }) => pressings)).toEqual([null, [RELEASE]]);
    });
});

describe('saveAdditions', () => {
    it('leaves what exceeds the free limit in the stored queue', async () => {
        const { services, albums, getQueue, enqueueBarcodes } = await startQueue();
        await albums.addAlbums(buildDrafts(FREE_ALBUM_LIMIT - 1));
        const items = await enqueueBarcodes(KNOWN_BARCODE, UNKNOWN_BARCODE);
        const additions = items.map(({ id, barcode }) => ({
            draft: buildDraft({ barcode }),
            scanItemId: id,
        }));

        const result = await getQueue().saveAdditions(additions);

        expect(result).toMatchObject({
            savedAlbums: [{ barcode: KNOWN_BARCODE }],
            remainingAdditions: [additions[1]],
        });
        expect((await startQueue(services)).getQueue().items).toEqual([items[1]]);
    });

    it('moves a wish at the free limit', async () => {
        const { albums, getQueue } = await startQueue();
        const [wish] = await albums.addAlbums(buildDrafts(FREE_ALBUM_LIMIT, { list: 'wishlist' }));

        await getQueue().saveAdditions([{ draft: buildDraft(), wishId: wish.id }]);

        expect(await albums.countAlbums()).toEqual({
            collection: 1,
            wishlist: FREE_ALBUM_LIMIT - 1,
        });
    });

    it('inserts the copy when its wish was deleted in the meantime', async () => {
        const { albums, getQueue } = await startQueue();
        const [wish] = await albums.addAlbums([buildDraft({ list: 'wishlist' })]);
        await albums.deleteAlbums([wish.id]);

        await getQueue().saveAdditions([{ draft: buildDraft(), wishId: wish.id }]);

        expect(await albums.countAlbums()).toEqual({ collection: 1, wishlist: 0 });
    });
});
