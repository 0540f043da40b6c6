import { millisecondsInHour } from 'date-fns/constants';

import { discardCopy, listConflicts, restoreCopy } from '../../../src/services/sync/conflicts';
import { buildDrafts } from '../../support/factories';
import type { Device } from '../../support/sync/device';
import { setUpSyncServer } from '../../support/sync/syncServer';

type Change = (device: Device, albumId: string) => Promise<unknown>;

const server = setUpSyncServer();

const editNotes =
    (notes: string): Change =>
    (device, albumId) =>
        device.editAlbum(albumId, { notes });
const deleteAlbum: Change = (device, albumId) => device.deleteAlbum(albumId);

/** The phone makes the earlier change and the tablet the later one; then both sync. */
const syncConcurrentChanges = async (earlier: Change, later: Change, firstPush = 'earlier') => {
    const pair = await server.createSyncedPair();
    const { phone, tablet, albumId } = pair;
    tablet.shiftClock(millisecondsInHour);
    await earlier(phone, albumId);
    await later(tablet, albumId);
    const devices = firstPush === 'earlier' ? [phone, tablet, phone] : [tablet, phone, tablet];
    for (const device of devices) {
        await device.runSync();
    }
    return pair;
};

const keepOtherVersion = async (device: Device, albumId: string) => {
    const { album, copies } = await device.readConflict(albumId);
    await device.runtime.albums.runWrite((writer) => restoreCopy(writer, album, copies[0]));
};

const keepCurrentVersion = async (device: Device, albumId: string) => {
    const { copies } = await device.readConflict(albumId);
    await device.runtime.albums.runWrite((writer) => discardCopy(writer, copies[0]));
};

describe.each(['earlier', 'later'])('when the %s change is pushed first', (firstPush) => {
    it.each([
        {
            name: 'the later of two edits wins and the other becomes a copy',
            changes: [editNotes('Earlier'), editNotes('Later')],
            expectedRows: [
                { notes: 'Later', syncState: 'conflict' },
                { notes: 'Earlier', deleted: false },
            ],
        },
        {
            name: 'a later deletion wins and the edit becomes a copy',
            changes: [editNotes('Earlier'), deleteAlbum],
            expectedRows: [
                { deleted: true, syncState: 'conflict' },
                { notes: 'Earlier', deleted: false },
            ],
        },
        {
            name: 'a later edit wins over a deletion without a conflict',
            changes: [deleteAlbum, editNotes('Later')],
            expectedRows: [
                { notes: 'Later', deleted: false, syncState: 'synced' },
                { deleted: true },
            ],
        },
        {
            name: 'two deletions raise no conflict',
            changes: [deleteAlbum, deleteAlbum],
            expectedRows: [{ deleted: true, syncState: 'synced' }],
        },
        {
            name: 'two edits with equal content raise no conflict',
            changes: [editNotes('Same'), editNotes('Same')],
            expectedRows: [{ notes: 'Same', syncState: 'synced' }],
        },
    ])('$name', async ({ changes: [earlier, later], expectedRows }) => {
        const { phone, tablet } = await syncConcurrentChanges(earlier, later, firstPush);

        expect(await phone.listRows()).toMatchObject(expectedRows);
        expect(await tablet.listRows()).toEqual(await phone.listRows());
    });
});

it('keeps an edit that arrived while the form was open as a copy', async () => {
    const { phone, tablet, albumId } = await server.createSyncedPair();
    const openedAlbum = await phone.getAlbum(albumId);
    await tablet.editAlbum(albumId, { notes: 'Tablet' });
    await tablet.runSync();
    await phone.runSync();

    await phone.runtime.albums.editAlbum(openedAlbum, { notes: 'Phone' });
    await phone.runSync();

    expect(await phone.readConflict(albumId)).toMatchObject({
        album: { notes: 'Phone' },
        copies: [{ notes: 'Tablet' }],
    });
});

it('lists the conflict of a purged album by the title of its copy', async () => {
    const { account, albumId } = await syncConcurrentChanges(editNotes('Earlier'), deleteAlbum);
    await server.purgeAfterDays(35);

    const { runtime } = await server.createSignedInDevice(account);

    expect(await listConflicts(runtime.database.executor)).toMatchObject([
        { id: albumId, title: 'Kind of Blue' },
    ]);
});

describe('resolution', () => {
    it.each([
        { version: 'current', keepVersion: keepCurrentVersion, notes: 'Later' },
        { version: 'other', keepVersion: keepOtherVersion, notes: 'Earlier' },
    ])(
        'keeping the $version version ends the conflict everywhere',
        async ({ keepVersion, notes }) => {
            const { phone, tablet, albumId } = await syncConcurrentChanges(
                editNotes('Earlier'),
                editNotes('Later'),
            );

            await keepVersion(phone, albumId);
            await phone.runSync();
            await tablet.runSync();

            expect(await tablet.getAlbum(albumId)).toMatchObject({ notes, syncState: 'synced' });
        },
    );

    it('ends the conflict before the next sync', async () => {
        const { phone, albumId } = await syncConcurrentChanges(editNotes('A'), editNotes('B'));

        await keepCurrentVersion(phone, albumId);

        expect(await phone.getAlbum(albumId)).toMatchObject({ syncState: 'synced' });
    });

    it('restores a deleted album with the edit that lost', async () => {
        const { phone, albumId } = await syncConcurrentChanges(editNotes('Earlier'), deleteAlbum);

        await keepOtherVersion(phone, albumId);

        expect(await phone.getAlbum(albumId)).toMatchObject({ notes: 'Earlier', deleted: false });
    });

    it('keeps the copy if the album limit prevents the restore', async () => {
        const { phone, albumId } = await syncConcurrentChanges(editNotes('Earlier'), deleteAlbum);
        await phone.runtime.albums.addAlbums(buildDrafts(100));

        await expect(keepOtherVersion(phone, albumId)).rejects.toThrow('album limit');

        expect(await phone.readConflict(albumId)).toMatchObject({ copies: [{ notes: 'Earlier' }] });
    });
});
