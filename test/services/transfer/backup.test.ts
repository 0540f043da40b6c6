import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { purgeDeletedAlbums } from '../../../src/services/albums/deletedAlbums';
import { readConflict } from '../../../src/services/sync/conflicts';
import { createArchiveWriter, encodeJson } from '../../../src/services/transfer/backupArchive';
import { readImportFile } from '../../../src/services/transfer/readImportFile';
import { MAX_BACKUP_BYTES, MAX_CSV_BYTES } from '../../../src/utils/transferFile';
import { csvFieldsArbitrary, trackArbitrary } from '../../support/albumArbitrary';
import { buildDraft, buildDrafts } from '../../support/factories';
import { startOfflineRuntime } from '../../support/startRuntime';
import { createTestServices } from '../../support/testServices';
import {
    exportFile,
    importFile,
    listAlbums,
    readContent,
    unlockRuntime,
} from '../../support/transferDevice';

const createBackedUpDevice = async () => {
    const device = await startOfflineRuntime();
    const [album] = await device.albums.addAlbums([buildDraft({ notes: 'Backed up' })]);
    return { device, album, backup: await exportFile(device, 'backup') };
};

const setNotes = (device, album, notes) =>
    device.albums.updateAlbums([album.id], () => ({ notes }));

const readCover = async (device, key) =>
    new Uint8Array(await (await device.covers.openCustomCover(key)).arrayBuffer());

afterEach(() => jest.restoreAllMocks());

it('restores the same albums, tracks and photos on another device', async () => {
    const entryArbitrary = fc.record({
        fields: csvFieldsArbitrary,
        tracks: fc.array(trackArbitrary, { maxLength: 4 }),
        coverUrl: fc.option(fc.webUrl()),
        photo: fc.option(fc.uint8Array({ minLength: 1 })),
    });
    await fc.assert(
        fc.asyncProperty(fc.array(entryArbitrary, { maxLength: 4 }), async (entries) => {
            const [source, target] = [await startOfflineRuntime(), await startOfflineRuntime()];
            for (const { fields, photo, ...details } of entries) {
                const customCoverKey = photo && (await source.covers.addCustomCover(photo));
                await source.albums.addAlbums([
                    buildDraft({ ...fields, ...details, customCoverKey }),
                ]);
            }

            await importFile(target, await exportFile(source, 'backup'));

            const albums = await listAlbums(source);
            expect(await listAlbums(target)).toEqual(albums);
            for (const key of albums.map((album) => album.customCoverKey).filter(Boolean)) {
                expect(await readCover(target, key)).toEqual(await readCover(source, key));
            }
        }),
        { seed: 4502, numRuns: 25 },
    );
});

it('exports every live album across archive entries, and no deleted one', async () => {
    const device = await startOfflineRuntime();
    unlockRuntime(device);
    const [firstAlbum] = await device.albums.addAlbums(buildDrafts(450));
    await device.albums.deleteAlbums([firstAlbum.id]);

    const content = await readContent(device, await exportFile(device, 'backup'));

    expect(content.albums).toHaveLength(449);
});

describe('an album that the device already has', () => {
    it('keeps a later local edit', async () => {
        const { device, album, backup } = await createBackedUpDevice();
        const editedAlbums = await setNotes(device, album, 'Edited');

        await importFile(device, backup);

        expect(await listAlbums(device)).toEqual(editedAlbums);
    });

    it('returns from deletion with its latest content and a later revision', async () => {
        const { device, album, backup } = await createBackedUpDevice();
        await setNotes(device, album, 'Edited');
        const [deletion] = await device.albums.deleteAlbums([album.id]);

        await importFile(device, backup);

        const [restoredAlbum] = await listAlbums(device);
        expect(restoredAlbum.notes).toBe('Edited');
        expect(restoredAlbum.revisionIds.slice(1)).toEqual(deletion.revisionIds);
    });

    it("returns with the backup's content once its own was purged", async () => {
        const { device, album, backup } = await createBackedUpDevice();
        await device.albums.deleteAlbums([album.id]);
        await purgeDeletedAlbums(device.database.executor, Date.parse('2999-01-01'));

        await importFile(device, backup);

        expect(await listAlbums(device)).toMatchObject([{ id: album.id, notes: 'Backed up' }]);
    });
});

describe('a later backup of a restored album', () => {
    const restoreFirstBackup = async () => {
        const { device, album, backup } = await createBackedUpDevice();
        const target = await startOfflineRuntime();
        await importFile(target, backup);
        const exportLaterBackup = async () => {
            // Each write adds at least 1 ms, so two of them outdate one edit on `target`.
            await setNotes(device, album, 'Draft');
            await setNotes(device, album, 'Later');
            return exportFile(device, 'backup');
        };
        const readTargetConflict = () => readConflict(target.database.executor, album.id);
        return { device, target, album, exportLaterBackup, readTargetConflict };
    };

    it('replaces the album', async () => {
        const { device, target, exportLaterBackup } = await restoreFirstBackup();

        await importFile(target, await exportLaterBackup());

        expect(await listAlbums(target)).toEqual(await listAlbums(device));
    });

    it('is reverted by undo', async () => {
        const { target, album, exportLaterBackup } = await restoreFirstBackup();
        await importFile(target, await exportLaterBackup());

        await target.transfer.importer.undoLastImport();

        expect(await listAlbums(target)).toMatchObject([{ id: album.id, notes: 'Backed up' }]);
    });

    it('restores its own content after the first restore was undone', async () => {
        const { target, exportLaterBackup } = await restoreFirstBackup();
        const laterBackup = await exportLaterBackup();
        jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
        await target.transfer.importer.undoLastImport();

        await importFile(target, laterBackup);

        expect(await listAlbums(target)).toMatchObject([{ notes: 'Later' }]);
    });

    it('raises no conflict for an album that was not edited on this device', async () => {
        const { target, exportLaterBackup, readTargetConflict } = await restoreFirstBackup();

        await importFile(target, await exportLaterBackup());

        expect(await readTargetConflict()).toBeNull();
    });

    it('keeps an edit that it lacks as a conflict copy', async () => {
        const { target, album, exportLaterBackup, readTargetConflict } = await restoreFirstBackup();
        await setNotes(target, album, 'Only here');

        await importFile(target, await exportLaterBackup());

        expect(await readTargetConflict()).toMatchObject({
            album: { notes: 'Later' },
            copies: [{ notes: 'Only here' }],
        });
    });

    it('leaves no conflict after undo', async () => {
        const { target, album, exportLaterBackup, readTargetConflict } = await restoreFirstBackup();
        await setNotes(target, album, 'Only here');
        await importFile(target, await exportLaterBackup());

        await target.transfer.importer.undoLastImport();

        expect(await readTargetConflict()).toBeNull();
    });
});

describe('validation', () => {
    const readAlbumRecords = async (buildRecords) => {
        const { device, album } = await createBackedUpDevice();
        const archive = createArchiveWriter(device.services.hashBytes);
        await archive.addEntry('albums/1.json', encodeJson(buildRecords(album)));
        return readContent(device, { name: 'b.zip', bytes: archive.finishArchive(album.addedAt) });
    };

    it('skips an invalid album and keeps the others', async () => {
        const content = await readAlbumRecords((album) => [
            { ...album, customCoverKey: '../settings' },
            album,
        ]);

        expect(content.albums).toHaveLength(1);
        expect(content.skippedRows[0].reason).toBe('“customCoverKey” is not valid');
    });

    it('removes characters that the server cannot store', async () => {
        const content = await readAlbumRecords((album) => [{ ...album, notes: 'a\0\ud800b🎷' }]);

        expect(content.albums[0].notes).toBe('ab🎷');
    });

    it.each([
        ['truncated', (bytes) => bytes.slice(0, -40), 'damaged or incomplete'],
        [
            'altered',
            (bytes) => zipSync({ ...unzipSync(bytes), 'albums/1.json': encodeJson([]) }),
            'damaged or incomplete',
        ],
        [
            'from a newer app',
            () =>
                zipSync({ 'gatefold.json': encodeJson({ format: 'gatefold-backup', version: 2 }) }),
            'Update the app',
        ],
        ['a workbook', () => zipSync({ 'xl/workbook.xml': new Uint8Array(1) }), 'CSV UTF-8'],
    ])('explains an archive that is %s', async (_, changeBytes, expectedMessage) => {
        const { device, backup } = await createBackedUpDevice();

        await expect(
            readContent(device, { ...backup, bytes: changeBytes(backup.bytes) }),
        ).rejects.toThrow(expectedMessage);
    });
});

describe('size limits', () => {
    const { hashBytes } = createTestServices();

    it('reads a backup that reports exactly 500 MB', async () => {
        const { backup } = await createBackedUpDevice();
        const readBytes = async () => backup.bytes;

        await expect(
            readImportFile({ ...backup, byteCount: MAX_BACKUP_BYTES, readBytes }, hashBytes),
        ).resolves.toMatchObject({ kind: 'backup' });
    });

    it.each([
        ['backup.zip', MAX_BACKUP_BYTES + 1, '500 MB'],
        ['albums.csv', MAX_CSV_BYTES + 1, '50 MB'],
    ])('refuses an oversized %s without reading it', async (name, byteCount, expectedMessage) => {
        const readBytes = jest.fn();

        await expect(readImportFile({ name, byteCount, readBytes }, hashBytes)).rejects.toThrow(
            expectedMessage,
        );
        expect(readBytes).not.toHaveBeenCalled();
    });

    it('refuses to write a backup that it could not restore', async () => {
        const archive = createArchiveWriter(async () => '');
        const photo = new Uint8Array(MAX_BACKUP_BYTES + 1);

        await expect(archive.addEntry('covers/key', photo)).rejects.toThrow('500 MB');
    });
});
