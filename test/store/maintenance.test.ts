import { syncedCovers } from '../../src/services/database/schema/sync';
import { MAINTENANCE_DELAY_MS } from '../../src/store/runtime/maintenance';
import { buildDraft } from '../support/factories';
import { startRuntime } from '../support/startRuntime';
import { createTestServices } from '../support/testServices';

const COVER_URL = 'https://covers.example/1.jpg';
const IMAGE_BYTES = new Uint8Array([1, 2, 3]);

const createServices = (contentType = 'image/jpeg') =>
    createTestServices({
        fetch: async () => new Response(IMAGE_BYTES, { headers: { 'Content-Type': contentType } }),
    });

const runMaintenance = () => jest.advanceTimersByTimeAsync(MAINTENANCE_DELAY_MS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves the cover of an added album as a file', async () => {
    const { albums, covers } = await startRuntime(createServices());

    const [album] = await albums.addAlbums([buildDraft({ coverUrl: COVER_URL })]);
    await jest.advanceTimersByTimeAsync(1);

    expect(covers.getCoverUri(album)).toMatch(/^file:/);
});

it('saves the cover of an album added offline after reconnecting', async () => {
    const services = createServices();
    services.online.setValue(false);
    const { albums, covers } = await startRuntime(services);
    const [album] = await albums.addAlbums([buildDraft({ coverUrl: COVER_URL })]);
    await runMaintenance();

    services.online.setValue(true);
    await runMaintenance();

    expect(covers.getCoverUri(album)).toMatch(/^file:/);
});

it("does not save a captive portal's page as a cover", async () => {
    const { albums, covers } = await startRuntime(createServices('text/html'));

    const [album] = await albums.addAlbums([buildDraft({ coverUrl: COVER_URL })]);
    await runMaintenance();

    expect(covers.getCoverUri(album)).toBe(COVER_URL);
});

it('keeps a photo whose form is still open', async () => {
    const { covers } = await startRuntime(createServices());
    const key = await covers.addCustomCover(IMAGE_BYTES);

    await runMaintenance();

    expect(covers.hasCustomCover(key)).toBe(true);
});

it('deletes an unused photo at the next launch', async () => {
    const services = createServices();
    const key = await (await startRuntime(services)).covers.addCustomCover(IMAGE_BYTES);

    const { covers } = await startRuntime(services);
    await runMaintenance();

    expect(covers.hasCustomCover(key)).toBe(false);
});

it('keeps the photo of an album that can still be restored', async () => {
    const services = createServices();
    const { albums, covers } = await startRuntime(services);
    const customCoverKey = await covers.addCustomCover(IMAGE_BYTES);
    const [album] = await albums.addAlbums([buildDraft({ customCoverKey })]);
    await albums.deleteAlbums([album.id]);

    await startRuntime(services);
    await runMaintenance();

    expect(covers.hasCustomCover(customCoverKey)).toBe(true);
});

it('queues a synced photo for download when its file is missing', async () => {
    const { albums, covers, database } = await startRuntime(createServices());
    const presentKey = await covers.addCustomCover(IMAGE_BYTES);
    const keys = [presentKey, 'a'.repeat(64)];
    await albums.addAlbums(keys.map((customCoverKey) => buildDraft({ customCoverKey })));
    await database.executor.insert(syncedCovers).values(keys.map((key) => ({ key })));

    await runMaintenance();

    expect(await database.executor.select().from(syncedCovers)).toMatchObject([
        { key: presentKey },
    ]);
});
