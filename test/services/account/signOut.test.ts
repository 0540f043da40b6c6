import { dropRequest, passRequest, runBeforeResponse } from '../../support/sync/interceptors';
import { attachPhoto } from '../../support/sync/photos';
import { setUpSyncServer } from '../../support/sync/syncServer';

const server = setUpSyncServer();

const createSignedOutPair = async () => {
    const pair = await server.createSyncedPair();
    await pair.phone.runtime.account.signOut();
    return pair;
};

describe('Sign Out', () => {
    it('keeps the albums and detaches them', async () => {
        const { phone } = await createSignedOutPair();

        await phone.restartApp();

        expect(phone.getSession()).toMatchObject({ token: null, account: null });
        expect(await phone.readCursor()).toBeNull();
        expect(await phone.listRows()).toMatchObject([{ ownerId: null, syncState: 'local' }]);
    });

    it('counts a photo that was never uploaded as an unsent change', async () => {
        const { phone, albumId } = await server.createSyncedPair();
        await attachPhoto(phone, albumId);
        phone.interceptRequests('/media', dropRequest);

        await phone.attemptSync();

        expect(await phone.runtime.account.countUnsentChanges()).toBe(1);
    });

    it('revokes the token', async () => {
        const { phone, account } = await server.createSyncedPair();
        const { token } = phone.getSession();
        const revocation = new Promise<void>((resolve) =>
            phone.interceptRequests(
                '/auth/logout',
                runBeforeResponse(async () => resolve()),
            ),
        );

        await phone.runtime.account.signOut();
        await revocation;

        await expect(server.pullAlbums({ ...account, token })).rejects.toThrow('status 401');
    });

    it.each(['/sync/push', '/sync/pull'])('discards a later response of %s', async (path) => {
        const { phone, tablet, albumId } = await server.createSyncedPair();
        await tablet.addAlbum();
        await tablet.runSync();
        await phone.editAlbum(albumId, { notes: 'Mono' });
        phone.interceptRequests(path, runBeforeResponse(phone.runtime.account.signOut));

        await phone.attemptSync();

        expect(await phone.readCursor()).toBeNull();
        expect(await phone.listRows()).toMatchObject([{ ownerId: null, syncState: 'local' }]);
    });
});

describe('signing in to the same account', () => {
    it('pushes an edit that was unsent at Sign Out', async () => {
        const { phone, account, albumId } = await server.createSyncedPair();
        await phone.editAlbum(albumId, { notes: 'Unsent' });
        await phone.runtime.account.signOut();

        await phone.signIn(account);

        expect(await server.pullAlbums(account)).toMatchObject([{ notes: 'Unsent' }]);
    });

    it("takes the account's newer version without a conflict", async () => {
        const { phone, tablet, account, albumId } = await createSignedOutPair();
        await tablet.editAlbum(albumId, { notes: 'Newer' });
        await tablet.runSync();

        await phone.signIn(account);

        expect(await phone.listRows()).toMatchObject([{ notes: 'Newer', syncState: 'synced' }]);
    });

    it('restores an album that was deleted after Sign Out', async () => {
        const { phone, account, albumId } = await createSignedOutPair();
        await phone.deleteAlbum(albumId);

        await phone.signIn(account);

        expect(await phone.listRows()).toMatchObject([{ deleted: false, syncState: 'synced' }]);
    });
});

describe('signing in to a different account', () => {
    it('tells how many albums there are, and how many can be removed', async () => {
        const { phone, account } = await createSignedOutPair();
        await phone.addAlbum();
        const otherAccount = await server.createAccount();
        const promptSwitch = jest.fn().mockResolvedValue('cancel');

        await phone.signIn(otherAccount, promptSwitch);

        expect(promptSwitch).toHaveBeenCalledWith({
            previousEmail: account.email,
            albumCount: 2,
            removableCount: 1,
        });
    });

    it('changes nothing if the user cancels', async () => {
        const { phone } = await createSignedOutPair();
        const rows = await phone.listRows();

        await phone.signIn(await server.createAccount(), async () => 'cancel');

        expect(phone.getSession().account).toBeNull();
        expect(await phone.listRows()).toEqual(rows);
    });

    it('adds the live albums, and no deleted ones, if the user confirms', async () => {
        const { phone, albumId } = await createSignedOutPair();
        await phone.deleteAlbum((await phone.addAlbum()).id);
        const otherAccount = await server.createAccount();

        await phone.signIn(otherAccount, async () => 'add');
        await server.rotateEpoch();
        await phone.runSync();

        expect(await server.pullAlbums(otherAccount)).toMatchObject([{ id: albumId }]);
    });

    it('does not add the conflict copy of a deleted album', async () => {
        const { phone, tablet, albumId } = await server.createSyncedPair();
        await tablet.editAlbum(albumId, { notes: 'Private' });
        await tablet.runSync();
        await phone.deleteAlbum(albumId);
        await phone.runSync();
        await phone.runtime.account.signOut();
        const otherAccount = await server.createAccount();

        await phone.signIn(otherAccount);

        expect(await server.pullAlbums(otherAccount)).toEqual([]);
    });

    it.each([
        ['removes an album whose photo was uploaded', passRequest, 0],
        ['does not remove an album whose photo was never uploaded', dropRequest, 1],
    ])('%s', async (_name, interceptUpload, expectedRowCount) => {
        const { phone, albumId } = await server.createSyncedPair();
        await attachPhoto(phone, albumId);
        phone.interceptRequests('/media', interceptUpload);
        await phone.attemptSync();
        await phone.runtime.account.signOut();

        await phone.signIn(await server.createAccount(), async () => 'remove');

        expect(await phone.listRows()).toHaveLength(expectedRowCount);
    });

    it('removes unchanged albums from the phone only', async () => {
        const { phone, account } = await createSignedOutPair();

        await phone.signIn(await server.createAccount(), async () => 'remove');

        expect(await phone.listRows()).toEqual([]);
        expect(await phone.runtime.albums.countAlbums()).toEqual({ collection: 0, wishlist: 0 });
        expect(await server.pullAlbums(account)).toMatchObject([{ deleted: false }]);
    });

    it.each([
        ['was edited', ({ phone, albumId }) => phone.editAlbum(albumId, { rating: 5 })],
        [
            'synced to an account that another device has deleted',
            ({ tablet, account }) => tablet.runtime.account.deleteAccount(account.password),
        ],
        ['synced to a server that has been restored', () => server.rotateEpoch()],
    ])('does not remove an album that %s', async (_name, endangerAlbum) => {
        const pair = await createSignedOutPair();
        await endangerAlbum(pair);

        await pair.phone.signIn(await server.createAccount(), async () => 'remove');

        expect(await pair.phone.listRows()).toMatchObject([{ id: pair.albumId, deleted: false }]);
    });
});

describe('Delete Account', () => {
    it('signs out and keeps the albums', async () => {
        const { phone, account } = await server.createSyncedPair();

        await phone.runtime.account.deleteAccount(account.password);

        expect(phone.getSession()).toMatchObject({ token: null, account: null });
        expect(await phone.listRows()).toMatchObject([{ deleted: false, syncState: 'local' }]);
    });

    it('stays signed in after a wrong password', async () => {
        const { phone } = await server.createSyncedPair();

        await expect(phone.runtime.account.deleteAccount('wrong')).rejects.toThrow('incorrect');

        expect(phone.getSession().token).not.toBeNull();
    });
});
