import { setUpSyncServer } from '../../support/sync/syncServer';
import { exportFile, importFile } from '../../support/transferDevice';

const server = setUpSyncServer();

it('imports values past every limit as albums that the server accepts', async () => {
    const longText = '🎷'.repeat(201);
    const phone = await server.createDevice();
    await importFile(
        phone.runtime,
        [
            'Artist,Title,Label,Format,Year,Barcode,Rating,Price,Currency,Bought,Added,Notes',
            `${longText},${longText},${longText},LP ${longText},9999,1,6,1e99,€€,0001-01-01,9999-12-31,`,
            `Low\0,Trust\u001b,,,1900,96385074,5,999999999.99,kwd,1900-01-01,1900-01-01,${'n'.repeat(10_000)}`,
        ].join('\n'),
    );

    await phone.signIn(await server.createAccount());

    expect((await phone.listRows()).map(({ syncState }) => syncState)).toEqual([
        'synced',
        'synced',
    ]);
});

describe('signing in after a restore', () => {
    const restoreOutdatedBackup = async () => {
        const { account, phone, albumId } = await server.createSyncedPair();
        const backup = await exportFile(phone.runtime, 'backup');
        await phone.editAlbum(albumId, { notes: 'After the backup' });
        await phone.runSync();
        const newPhone = await server.createDevice();
        await importFile(newPhone.runtime, backup);
        return { account, newPhone, albumId, backup };
    };

    it('adds no duplicate or conflict copy, and receives later edits', async () => {
        const { account, newPhone, albumId } = await restoreOutdatedBackup();

        await newPhone.signIn(account);

        expect(await newPhone.listRows()).toMatchObject([
            { id: albumId, notes: 'After the backup', syncState: 'synced' },
        ]);
    });

    it("does not delete the account's albums when the restore was undone", async () => {
        const { account, newPhone, albumId } = await restoreOutdatedBackup();
        await newPhone.runtime.transfer.importer.undoLastImport();

        await newPhone.signIn(account);

        expect(await newPhone.listRows()).toMatchObject([{ id: albumId, deleted: false }]);
    });

    it("does not offer an undo that would delete the account's albums", async () => {
        const { account, newPhone } = await restoreOutdatedBackup();

        await newPhone.signIn(account);

        expect(await newPhone.runtime.transfer.importer.getLastImport()).toBeNull();
    });

    it("keeps the account's later edit when the restore was undone and repeated", async () => {
        const { account, newPhone, backup } = await restoreOutdatedBackup();
        await newPhone.runtime.transfer.importer.undoLastImport();
        await importFile(newPhone.runtime, backup);

        await newPhone.signIn(account);

        expect(await newPhone.listRows()).toMatchObject([{ notes: 'After the backup' }]);
    });
});

it('keeps one conflict copy of a synced edit that a restore replaced', async () => {
    const { account, phone, tablet, albumId } = await server.createSyncedPair();
    await phone.editAlbum(albumId, { notes: 'Phone' });
    await phone.runSync();
    await tablet.editAlbum(albumId, { notes: 'Tablet' });

    await importFile(phone.runtime, await exportFile(tablet.runtime, 'backup'));
    await phone.runSync();

    const serverNotes = (await server.pullAlbums(account)).map(({ notes }) => notes);
    expect(serverNotes.sort()).toEqual(['Phone', 'Tablet']);
    expect(await phone.readSummary()).toMatchObject({ pendingCount: 0, conflictCount: 1 });
});
