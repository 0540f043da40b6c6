import {
    dismissDuplicates,
    listDuplicates,
    readDuplicatePair,
} from '../../../src/services/sync/duplicateCandidates';
import type { AlbumChanges } from '../../../src/types/album';
import { createUniqueEmail, requestJson, TEST_PASSWORD } from '../../support/serverAccounts';
import { setUpSyncServer } from '../../support/sync/syncServer';

const server = setUpSyncServer();

it('stays signed in after a restart', async () => {
    const phone = await server.createDevice();
    const email = createUniqueEmail();
    await phone.runtime.account.signUp({ email, password: TEST_PASSWORD });

    await phone.restartApp();

    expect(phone.getSession()).toMatchObject({ token: expect.any(String), account: { email } });
});

it('signs in with a mailed reset code', async () => {
    const { email } = await server.createAccount();
    const phone = await server.createDevice();
    await phone.runtime.account.requestResetCode(email);
    const { body } = await requestJson(`${server.getUrl()}/dev/mail?email=${email}`);
    const [code] = /\b\d{6}\b/.exec(body);

    await phone.runtime.account.resetPassword({ email, code, password: 'a new password' });

    expect(phone.getSession()).toMatchObject({ token: expect.any(String), account: { email } });
});

it('refreshes the account with each sync', async () => {
    const { account, phone } = await server.createSyncedPair();
    await requestJson(`${server.getUrl()}/share`, { token: account.token, body: {} });

    await phone.runSync();

    expect(phone.getSession().account).toMatchObject({ shareEnabled: true });
});

describe('after a 401', () => {
    const expireSignIn = async () => {
        const pair = await server.createSyncedPair();
        const cursor = await pair.phone.readCursor();
        await pair.phone.editAlbum(pair.albumId, { notes: 'Unsent' });
        await server.revokeDeviceTokens(pair.account);
        await pair.phone.attemptSync();
        await pair.phone.restartApp();
        return { ...pair, cursor };
    };

    it('only the token is dropped', async () => {
        const { phone, account, albumId, cursor } = await expireSignIn();

        expect(phone.getSession()).toMatchObject({ token: null, account: account.account });
        expect(await phone.readCursor()).toEqual(cursor);
        expect(await phone.getAlbum(albumId)).toMatchObject({
            ownerId: account.account.userId,
            syncState: 'pending',
        });
    });

    it('the same account resumes and sends the pending edit', async () => {
        const { phone, account } = await expireSignIn();

        await phone.signIn(account);

        expect(await server.pullAlbums(account)).toMatchObject([{ notes: 'Unsent' }]);
    });

    it('a deletion is pushed', async () => {
        const { phone, account, albumId } = await expireSignIn();
        await phone.deleteAlbum(albumId);

        await phone.signIn(account);

        expect(await server.pullAlbums(account)).toMatchObject([{ deleted: true }]);
    });

    it('another account needs the choice about the albums', async () => {
        const { phone, account } = await expireSignIn();

        await phone.signIn(await server.createAccount(), async () => 'cancel');

        expect(phone.getSession()).toMatchObject({ token: null, account: account.account });
    });
});

describe('a first sign-in', () => {
    const BARCODE = '0074646493526';

    const mergeAlbums = async (accountFields: AlbumChanges, phoneFields: AlbumChanges) => {
        const account = await server.createAccount();
        const tablet = await server.createDevice();
        const accountAlbum = await tablet.addAlbum(accountFields);
        await tablet.signIn(account);
        const phone = await server.createDevice();
        const phoneAlbum = await phone.addAlbum(phoneFields);
        await phone.signIn(account);
        return { account, phone, accountAlbum, phoneAlbum, ...phone.runtime.database };
    };

    it('keeps the albums of both devices', async () => {
        const { account, phone } = await mergeAlbums({}, {});

        expect(await phone.runtime.albums.countAlbums()).toEqual({ collection: 2, wishlist: 0 });
        expect(await server.pullAlbums(account)).toHaveLength(2);
    });

    it.each([
        ['artist, title and format', {}, { artist: 'MILES DAVIS' }],
        ['barcode', { barcode: BARCODE }, { barcode: BARCODE.slice(1), title: 'Blue' }],
    ])(
        'offers albums with the same %s as duplicates',
        async (_name, accountFields, phoneFields) => {
            const { executor, accountAlbum, phoneAlbum } = await mergeAlbums(
                accountFields,
                phoneFields,
            );

            expect(await readDuplicatePair(executor, phoneAlbum.id)).toMatchObject({
                phoneAlbum: { id: phoneAlbum.id },
                accountAlbum: { id: accountAlbum.id },
            });
        },
    );

    it.each([{ format: 'vinyl' }, { list: 'wishlist' }, { title: 'Milestones' }] as const)(
        'does not offer an album that differs in %j',
        async (phoneFields) => {
            const { executor } = await mergeAlbums({}, phoneFields);

            expect(await listDuplicates(executor)).toEqual([]);
        },
    );

    it('does not offer two copies that were both entered on this phone', async () => {
        const phone = await server.createDevice();
        await phone.addAlbum();
        await phone.addAlbum();

        await phone.signIn(await server.createAccount());

        expect(await phone.readSummary()).toMatchObject({ duplicateCount: 0 });
    });

    it('stops offering a pair once one of its albums is deleted', async () => {
        const { executor, phone, accountAlbum } = await mergeAlbums({}, {});

        await phone.deleteAlbum(accountAlbum.id);

        expect(await listDuplicates(executor)).toEqual([]);
    });

    it('does not offer a dismissed pair at the next sign-in', async () => {
        const { executor, account, phone, phoneAlbum } = await mergeAlbums({}, {});
        await dismissDuplicates(executor, [phoneAlbum.id]);

        await phone.runtime.account.signOut();
        await phone.signIn(account);

        expect(await listDuplicates(executor)).toEqual([]);
    });
});
