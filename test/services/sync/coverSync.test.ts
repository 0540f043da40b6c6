import { dropRequest } from '../../support/sync/interceptors';
import { attachPhoto } from '../../support/sync/photos';
import { setUpSyncServer } from '../../support/sync/syncServer';

const INVALID_PHOTO_BYTES = new TextEncoder().encode('Not an image');

const server = setUpSyncServer();

const createPairWithPhoto = async () => {
    const pair = await server.createSyncedPair();
    const key = await attachPhoto(pair.phone, pair.albumId);
    await pair.phone.runSync();
    await pair.tablet.runSync();
    return { ...pair, key };
};

it('stores the photo as a file on the other device', async () => {
    const { tablet, key } = await createPairWithPhoto();

    expect(tablet.runtime.covers.hasCustomCover(key)).toBe(true);
});

it('uploads the photo before its album is pushed', async () => {
    const { phone } = await createPairWithPhoto();

    const paths = phone.listRequestPaths().filter((path) => /^\/(media|sync)/.test(path));
    expect(paths.slice(-3)).toEqual(['/media', '/sync/push', '/sync/pull']);
});

it('does not transfer the photo again after an edit', async () => {
    const { tablet, albumId, key } = await createPairWithPhoto();

    await tablet.editAlbum(albumId, { notes: 'Mono' });
    await tablet.runSync();

    const paths = tablet.listRequestPaths().filter((path) => path.startsWith('/media'));
    expect(paths).toEqual([`/media/${key}`]);
});

it('syncs an album whose photo exists nowhere', async () => {
    const { phone, tablet, albumId } = await server.createSyncedPair();
    const customCoverKey = 'a'.repeat(64);
    await phone.editAlbum(albumId, { customCoverKey });

    await phone.runSync();
    await tablet.runSync();

    expect(await tablet.getAlbum(albumId)).toMatchObject({ customCoverKey });
});

it('reports a photo that the server refuses', async () => {
    const { phone, albumId } = await server.createSyncedPair();
    await attachPhoto(phone, albumId, INVALID_PHOTO_BYTES);

    await phone.runSync();

    expect(await phone.readSummary()).toMatchObject({
        pendingCount: 0,
        coverErrors: [expect.stringContaining('JPEG')],
    });
});

it('stops reporting a refused photo once it is removed', async () => {
    const { phone, albumId } = await server.createSyncedPair();
    await attachPhoto(phone, albumId, INVALID_PHOTO_BYTES);
    await phone.runSync();

    await phone.editAlbum(albumId, { customCoverKey: null });

    expect(await phone.readSummary()).toMatchObject({ coverErrors: [] });
});

describe('after an interrupted upload', () => {
    const interruptUpload = async () => {
        const pair = await server.createSyncedPair();
        const key = await attachPhoto(pair.phone, pair.albumId);
        pair.phone.interceptRequests('/media', dropRequest);
        const hasSucceeded = await pair.phone.attemptSync();
        await pair.tablet.runSync();
        return { ...pair, key, hasSucceeded };
    };

    it('the album syncs, but the sync counts as failed', async () => {
        const { tablet, albumId, key, hasSucceeded } = await interruptUpload();

        expect(await tablet.getAlbum(albumId)).toMatchObject({ customCoverKey: key });
        expect(hasSucceeded).toBe(false);
    });

    it('the photo follows with the next sync', async () => {
        const { phone, tablet, key } = await interruptUpload();

        await phone.runSync();
        await tablet.runSync();

        expect(tablet.runtime.covers.hasCustomCover(key)).toBe(true);
    });
});

describe('a downloaded photo is uploaded under its key', () => {
    it('after the server was restored', async () => {
        await server.backUpAlbums();
        const { account, tablet, key } = await createPairWithPhoto();
        await server.restoreBackup();

        await tablet.runSync();

        const { runtime } = await server.createSignedInDevice(account);
        expect(runtime.covers.hasCustomCover(key)).toBe(true);
    });

    it('when the albums of a deleted account join another one', async () => {
        const { account, tablet, key } = await createPairWithPhoto();
        const otherAccount = await server.createAccount();
        await tablet.runtime.account.deleteAccount(account.password);

        await tablet.signIn(otherAccount, async () => 'add');

        const { runtime } = await server.createSignedInDevice(otherAccount);
        expect(runtime.covers.hasCustomCover(key)).toBe(true);
    });

    it('when it is used again after the server purged it', async () => {
        const { account, phone, tablet, albumId, key } = await createPairWithPhoto();
        await phone.editAlbum(albumId, { customCoverKey: null });
        await phone.runSync();
        await server.purgeAfterDays(35);

        await tablet.editAlbum(albumId, { notes: 'Edited while offline' });
        await tablet.runSync();

        const { runtime } = await server.createSignedInDevice(account);
        expect(runtime.covers.hasCustomCover(key)).toBe(true);
    });
});
