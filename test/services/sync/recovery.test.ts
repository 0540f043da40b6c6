import { createLiveUpdateService } from '../../../src/services/api/liveUpdateService';
import type { LiveUpdateService } from '../../../src/types/services';
import { getErrorMessage } from '../../../src/utils/errors';
import { buildDrafts } from '../../support/factories';
import { requestJson } from '../../support/serverAccounts';
import type { Device } from '../../support/sync/device';
import { answerAsCaptivePortal, passRequest } from '../../support/sync/interceptors';
import { setUpSyncServer } from '../../support/sync/syncServer';
import { waitForState } from '../../support/waitForState';

const CURSOR_WRITE_PATTERN = /insert into "app_state"/;

const server = setUpSyncServer();

const waitForAutomaticSync = async ({ runtime }: Device) => {
    await waitForState(runtime.account.syncStore, ({ isSyncing }) => isSyncing);
    await waitForState(runtime.account.syncStore, ({ isSyncing, error }) => !isSyncing && !error);
};

/** The tablet has an edit to pull. */
const createPairWithRemoteEdit = async () => {
    const pair = await server.createSyncedPair();
    await pair.phone.editAlbum(pair.albumId, { notes: 'Mono' });
    await pair.phone.runSync();
    return pair;
};

afterEach(() => jest.restoreAllMocks());

describe('after a server restore', () => {
    it('a device sends again what the server lost', async () => {
        const { account, phone, albumId } = await server.createSyncedPair();
        await server.backUpAlbums();
        await phone.editAlbum(albumId, { notes: 'After the backup' });
        await phone.runSync();
        await server.restoreBackup();

        await phone.runSync();

        expect(await server.pullAlbums(account)).toMatchObject([{ notes: 'After the backup' }]);
    });

    it('the new epoch is also detected in a push response', async () => {
        await server.backUpAlbums();
        const { phone } = await server.createSyncedPair();
        await server.restoreBackup();
        await phone.addAlbum();

        await phone.runSync();

        expect(await phone.listPushSizes()).toEqual([1, 1, 2]);
    });
});

describe('faults', () => {
    it('finishes by itself a push that a stopped server interrupted', async () => {
        const account = await server.createAccount();
        const phone = await server.createDevice({ isForeground: true, drafts: buildDrafts(501) });
        phone.interceptRequests('/sync/push', passRequest, async (forwardRequest) => {
            const stopping = server.killProcess();
            return forwardRequest().finally(() => stopping);
        });
        await phone.runtime.account.signIn(account);
        await waitForState(phone.runtime.account.syncStore, ({ error }) => error !== null);

        await Promise.all([waitForAutomaticSync(phone), server.restartProcess()]);

        const tablet = await server.createSignedInDevice(account);
        expect(await tablet.listRows()).toHaveLength(501);
    });

    it('sends an edit after the app was closed while it saved the push response', async () => {
        const { account, phone, albumId } = await server.createSyncedPair();
        await phone.editAlbum(albumId, { notes: 'Mono' });

        await phone.syncUntilKilled((statement) => statement === 'COMMIT');
        await phone.runSync();

        expect(await phone.listRows()).toMatchObject([{ notes: 'Mono', syncState: 'synced' }]);
        expect(await server.pullAlbums(account)).toMatchObject([{ notes: 'Mono' }]);
    });

    it('pulls a page again after the app was closed while it saved that page', async () => {
        const { tablet, albumId } = await createPairWithRemoteEdit();

        await tablet.syncUntilKilled((statement) => statement === 'COMMIT');
        await tablet.runSync();

        expect(await tablet.getAlbum(albumId)).toMatchObject({ notes: 'Mono' });
    });

    describe('a full disk', () => {
        const failCursorWrite = async () => {
            jest.spyOn(console, 'warn').mockImplementation();
            const pair = await createPairWithRemoteEdit();
            pair.tablet.observeStatements((statement) => {
                if (CURSOR_WRITE_PATTERN.test(statement)) {
                    throw new Error('database or disk is full');
                }
            });
            await pair.tablet.attemptSync();
            pair.tablet.observeStatements(null);
            return pair;
        };

        it('is named as the cause', async () => {
            const { tablet } = await failCursorWrite();

            expect(getErrorMessage(tablet.getSyncError())).toContain('out of storage space');
        });

        it('rolls the page back together with its cursor', async () => {
            const { tablet, albumId } = await failCursorWrite();

            expect(await tablet.getAlbum(albumId)).toMatchObject({ notes: '' });
        });

        it('delays the page until there is space', async () => {
            const { tablet, albumId } = await failCursorWrite();

            await tablet.runSync();

            expect(await tablet.getAlbum(albumId)).toMatchObject({ notes: 'Mono' });
        });
    });

    it.each([
        ['HTML with status 200', '/account', answerAsCaptivePortal],
        ['HTML with status 200', '/sync/push', answerAsCaptivePortal],
        ['HTML with status 200', '/sync/pull', answerAsCaptivePortal],
        ['HTML with status 401', '/sync/push', async () => new Response('<p>', { status: 401 })],
        ['foreign JSON', '/sync/push', async () => Response.json({ portal: true })],
        ['foreign JSON', '/sync/pull', async () => Response.json({ portal: true })],
    ])('treats %s from %s as a connection failure', async (_name, path, interceptor) => {
        const { account, phone, albumId } = await server.createSyncedPair();
        await phone.editAlbum(albumId, { notes: 'Mono' });
        phone.interceptRequests(path, interceptor);

        await phone.attemptSync();
        const message = getErrorMessage(phone.getSyncError());
        await phone.runSync();

        expect(message).toContain("Couldn't reach Gatefold");
        expect(phone.getSession().token).not.toBeNull();
        expect(await server.pullAlbums(account)).toMatchObject([{ notes: 'Mono' }]);
    });
});

describe('a live connection', () => {
    const connectDevice = async () => {
        const { account, phone, albumId } = await server.createSyncedPair();
        const sockets = createLiveUpdateService(server.getUrl());
        let onConnect: () => void;
        const connection = new Promise<void>((resolve) => (onConnect = resolve));
        const liveUpdates: LiveUpdateService = {
            subscribe: (credentials, listener) =>
                sockets.subscribe(credentials, (event) => {
                    listener(event);
                    if (event === 'connect') {
                        onConnect();
                    }
                }),
        };
        const tablet = await server.createSignedInDevice(account, { services: { liveUpdates } });
        tablet.services.foreground.setValue(true);
        await connection;
        await tablet.runSync();
        return { account, phone, tablet, albumId };
    };

    it("delivers another device's edit", async () => {
        const { phone, tablet, albumId } = await connectDevice();
        await phone.editAlbum(albumId, { notes: 'Mono' });

        await Promise.all([waitForAutomaticSync(tablet), phone.runSync()]);

        expect(await tablet.getAlbum(albumId)).toMatchObject({ notes: 'Mono' });
    });

    it('delivers a change of the account', async () => {
        const { account, tablet } = await connectDevice();

        await Promise.all([
            waitForState(tablet.runtime.sessionStore, (session) => session.account.shareEnabled),
            requestJson(`${server.getUrl()}/share`, { token: account.token, body: {} }),
        ]);

        expect(tablet.getSession().account).toMatchObject({
            shareUrl: expect.stringContaining('/s/'),
        });
    });

    it('expires the sign-in when the token is revoked', async () => {
        jest.spyOn(console, 'warn').mockImplementation();
        const { account, tablet } = await connectDevice();

        await Promise.all([
            waitForState(tablet.runtime.sessionStore, ({ token }) => token === null),
            server.revokeDeviceTokens(account),
        ]);

        expect(tablet.getSession()).toMatchObject({ token: null, account: account.account });
    });
});
