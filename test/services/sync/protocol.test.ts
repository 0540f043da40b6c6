import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { purgeDeletedAlbums } from '../../../src/services/albums/deletedAlbums';
import { buildDrafts, buildTrack, buildTracks } from '../../support/factories';
import {
    dropRequest,
    dropResponse,
    passRequest,
    runBeforeResponse,
    syncWithTimeout,
} from '../../support/sync/interceptors';
import { setUpSyncServer } from '../../support/sync/syncServer';

const server = setUpSyncServer();

describe('push', () => {
    it('delivers every field to the other device', async () => {
        const { phone, tablet, albumId } = await server.createSyncedPair();
        await phone.editAlbum(albumId, {
            title: '風街ろまん 🎸',
            barcode: '0074646493526',
            releaseYear: 1971,
            notes: 'Signed "copy"\nwith obi',
            rating: 0,
            purchaseDate: '2026-02-28',
            purchasePrice: '12.50',
            mediaGrade: 'VG+',
            tracks: [
                buildTrack({ printedNumber: 'A1', artist: 'はっぴいえんど', lengthSec: null }),
            ],
        });

        await phone.runSync();
        await tablet.runSync();

        expect(await tablet.getAlbum(albumId)).toEqual(await phone.getAlbum(albumId));
    });

    it('marks an accepted album as synced and owned by the account', async () => {
        const { phone, account, albumId } = await server.createSyncedPair();

        expect(await phone.getAlbum(albumId)).toMatchObject({
            syncState: 'synced',
            ownerId: account.account.userId,
        });
    });

    it('keeps an album pending that was edited while its push was on the way', async () => {
        const { phone, albumId } = await server.createSyncedPair();
        await phone.editAlbum(albumId, { notes: 'First' });
        phone.interceptRequests(
            '/sync/push',
            runBeforeResponse(() => phone.editAlbum(albumId, { notes: 'Second' })),
        );

        await phone.runSync();

        expect(await phone.getAlbum(albumId)).toMatchObject({
            notes: 'Second',
            syncState: 'pending',
        });
    });

    it('repeats a push whose response was lost without a conflict', async () => {
        const { phone, albumId } = await server.createSyncedPair();
        await phone.editAlbum(albumId, { notes: 'Mono' });
        phone.interceptRequests('/sync/push', dropResponse);
        await phone.attemptSync();

        await phone.runSync();

        expect(await phone.listRows()).toMatchObject([{ notes: 'Mono', syncState: 'synced' }]);
    });

    it('sends at most 500 albums in a request', async () => {
        const account = await server.createAccount();

        const phone = await server.createSignedInDevice(account, { drafts: buildDrafts(501) });

        expect(await phone.listPushSizes()).toEqual([500, 1]);
    });

    it('splits albums that together exceed 10 MB', async () => {
        const tracks = buildTracks(2000).map((track) => ({ ...track, title: '音'.repeat(500) }));
        const drafts = buildDrafts(4, { tracks });

        const phone = await server.createSignedInDevice(await server.createAccount(), { drafts });

        expect(await phone.listPushSizes()).toEqual([2, 2]);
    });

    it('halves the batch after a timeout', async () => {
        const phone = await server.createDevice({ drafts: buildDrafts(8) });
        await phone.runtime.account.signIn(await server.createAccount());

        await syncWithTimeout(phone, '/sync/push');
        await phone.runSync();

        expect(await phone.listPushSizes()).toEqual([8, 4, 4]);
    });

    it('runs one sync at a time', async () => {
        const phone = await server.createDevice({ drafts: buildDrafts(1) });
        await phone.runtime.account.signIn(await server.createAccount());
        let secondSync;
        phone.interceptRequests('/sync/push', (forwardRequest) => {
            secondSync = phone.runSync();
            return forwardRequest();
        });

        await phone.runSync();
        await secondSync;

        expect(phone.listRequestPaths().filter((path) => /^\/(account|sync)/.test(path))).toEqual([
            '/account',
            '/sync/push',
            '/sync/pull',
            '/account',
            '/sync/pull',
        ]);
    });
});

describe('a rejected album', () => {
    const createRejection = async () => {
        const account = await server.createAccount();
        const phone = await server.createDevice();
        const { id: albumId } = await phone.addAlbum({ releaseYear: 1800 });
        await phone.addAlbum({ title: 'Valid' });
        await phone.signIn(account);
        return { account, phone, albumId };
    };

    it('does not hold back the others', async () => {
        const { account } = await createRejection();

        expect(await server.pullAlbums(account)).toMatchObject([{ title: 'Valid' }]);
    });

    it('stays pending with an error that names the field', async () => {
        const { phone, albumId } = await createRejection();

        expect(await phone.getAlbum(albumId)).toMatchObject({
            syncState: 'pending',
            syncError: expect.stringMatching(/^Year: .*1900/),
        });
    });

    it('is not sent again while it is unchanged', async () => {
        const { phone } = await createRejection();

        await phone.runSync();

        expect(await phone.listPushSizes()).toEqual([2]);
    });

    it('is sent again after the next edit', async () => {
        const { phone, albumId } = await createRejection();

        await phone.editAlbum(albumId, { releaseYear: 1959 });
        await phone.runSync();

        expect(await phone.getAlbum(albumId)).toMatchObject({
            syncState: 'synced',
            syncError: null,
        });
    });
});

describe('pull', () => {
    it('receives an edit that is pushed late by a device with a slow clock', async () => {
        const { phone, tablet, albumId } = await server.createSyncedPair();
        phone.shiftClock(-millisecondsInHour);
        const lateAlbum = await phone.addAlbum({ title: 'Late' });
        await tablet.editAlbum(albumId, { notes: 'Newer' });
        await tablet.runSync();

        await phone.runSync();
        await tablet.runSync();

        expect(await tablet.getAlbum(lateAlbum.id)).toMatchObject({ title: 'Late' });
    });

    it('does not download the albums that it has just pushed', async () => {
        const phone = await server.createDevice({ drafts: buildDrafts(3) });
        let page;
        phone.interceptRequests('/sync/pull', async (forwardRequest) => {
            page = await (await forwardRequest()).json();
            return Response.json(page);
        });

        await phone.signIn(await server.createAccount());

        expect(page).toMatchObject({ albums: [] });
    });

    it('skips an album that was edited while the page was on the way', async () => {
        const { phone, tablet, albumId } = await server.createSyncedPair();
        await tablet.editAlbum(albumId, { notes: 'Tablet' });
        await tablet.runSync();
        phone.interceptRequests(
            '/sync/pull',
            runBeforeResponse(() => phone.editAlbum(albumId, { notes: 'Phone' })),
        );

        await phone.runSync();

        expect(await phone.getAlbum(albumId)).toMatchObject({ notes: 'Phone' });
    });

    it('resumes after the last saved page', async () => {
        const account = await server.createAccount();
        await server.createSignedInDevice(account, { drafts: buildDrafts(501) });
        const tablet = await server.createDevice();
        await tablet.runtime.account.signIn(account);
        tablet.interceptRequests('/sync/pull', passRequest, dropRequest);
        await tablet.attemptSync();

        await tablet.runSync();

        const [, droppedRequest, resumedRequest] = tablet.listRequests('/sync/pull');
        expect(resumedRequest.url).toBe(droppedRequest.url);
        expect(await tablet.runtime.albums.countAlbums()).toEqual({ collection: 501, wishlist: 0 });
    });

    it('halves the page after a timeout', async () => {
        const { phone } = await server.createSyncedPair();

        await syncWithTimeout(phone, '/sync/pull');
        await phone.runSync();

        expect(phone.listRequests('/sync/pull').at(-1).url).toContain('limit=250');
    });
});

describe('a deletion', () => {
    it('removes the album from the lists of the other device', async () => {
        const { phone, tablet, albumId } = await server.createSyncedPair();

        await phone.deleteAlbum(albumId);
        await phone.runSync();
        await tablet.runSync();

        expect(await tablet.runtime.albums.countAlbums()).toEqual({ collection: 0, wishlist: 0 });
    });

    it('is accepted after the device has purged its content', async () => {
        const { phone, account, albumId } = await server.createSyncedPair();
        await phone.deleteAlbum(albumId);
        await purgeDeletedAlbums(
            phone.runtime.database.executor,
            Date.now() + 35 * millisecondsInDay,
        );

        await phone.runSync();

        expect(await server.pullAlbums(account)).toMatchObject([{ deleted: true }]);
    });

    it('is not undone by a device that pushes the album after the purge', async () => {
        const { phone, tablet, albumId } = await server.createSyncedPair();
        await phone.deleteAlbum(albumId);
        await phone.runSync();
        await server.purgeAfterDays(35);

        await server.rotateEpoch();
        await tablet.runSync();

        expect(await tablet.listRows()).toMatchObject([{ id: albumId, deleted: true, title: '' }]);
    });
});
