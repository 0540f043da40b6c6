import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildCsv, DISCOGS_CSV } from '../../support/csvFixtures';
import { buildDraft } from '../../support/factories';
import { openNodeSqlite } from '../../support/nodeSqlite';
import { startOfflineRuntime, startRuntime } from '../../support/startRuntime';
import {
    exportFile,
    importFile,
    listAlbums,
    readContent,
    unlockRuntime,
} from '../../support/transferDevice';

const expectNoImport = async (runtime) => {
    expect(await listAlbums(runtime)).toEqual([]);
    expect(await runtime.transfer.importer.getLastImport()).toBeNull();
    await runtime.transfer.enrichment.refreshProgress();
    expect(runtime.transfer.enrichment.store.getState().totalCount).toBe(0);
};

it('adds nothing when the same file is imported again', async () => {
    const runtime = await startOfflineRuntime();
    await importFile(runtime, DISCOGS_CSV);

    expect(await importFile(runtime, DISCOGS_CSV)).toMatchObject({ addedCount: 0 });
    expect(await listAlbums(runtime)).toHaveLength(4);
});

it('keeps two identical rows of one file as two albums', async () => {
    const result = await importFile(await startOfflineRuntime(), 'Artist,Title\nA,B\nA,B');

    expect(result.addedCount).toBe(2);
});

it('adds nothing from its own CSV export', async () => {
    const runtime = await startOfflineRuntime();
    await importFile(runtime, DISCOGS_CSV);

    const content = await readContent(runtime, await exportFile(runtime, 'csv'));

    expect(await runtime.transfer.importer.planImport(content)).toMatchObject({
        newAlbums: [],
        presentCount: 4,
    });
});

it('reports progress up to the total', async () => {
    const runtime = await startOfflineRuntime();
    unlockRuntime(runtime);
    const onProgress = jest.fn();

    await importFile(runtime, buildCsv(600), { onProgress });

    expect(onProgress.mock.calls.length).toBeGreaterThan(1);
    expect(onProgress).toHaveBeenLastCalledWith({ completedCount: 600, totalCount: 600 });
});

describe('the free limit', () => {
    it('imports the rows that fit', async () => {
        const runtime = await startOfflineRuntime();
        await runtime.albums.addAlbums([buildDraft()]);

        expect(await importFile(runtime, buildCsv(120))).toMatchObject({
            addedCount: 99,
            remainingCount: 21,
        });
    });

    it('adds the rest of the same file once unlocked', async () => {
        const runtime = await startOfflineRuntime();
        await importFile(runtime, buildCsv(120));
        unlockRuntime(runtime);

        await importFile(runtime, buildCsv(120));

        const titles = (await listAlbums(runtime)).map(({ title }) => title);
        expect([titles.length, new Set(titles).size]).toEqual([120, 120]);
    });
});

describe('undo', () => {
    it('removes only the imported albums, also after a restart', async () => {
        const firstRuntime = await startOfflineRuntime();
        const ownAlbums = await firstRuntime.albums.addAlbums([buildDraft()]);
        await importFile(firstRuntime, buildCsv(3));
        const runtime = await startRuntime(firstRuntime.services);

        await runtime.transfer.importer.undoLastImport();

        expect(await listAlbums(runtime)).toEqual(ownAlbums);
    });

    it('reverts both parts of an import that continued after a purchase', async () => {
        const runtime = await startOfflineRuntime();
        await importFile(runtime, buildCsv(120));
        unlockRuntime(runtime);
        await importFile(runtime, buildCsv(120), { isContinuation: true });

        await runtime.transfer.importer.undoLastImport();

        await expectNoImport(runtime);
    });
});

describe('an interrupted import', () => {
    it('leaves nothing behind when its last write fails', async () => {
        const connection = openNodeSqlite();
        const runtime = await startOfflineRuntime({
            ...connection,
            execute: (statement, parameters) =>
                parameters?.includes('lastImport') && statement.startsWith('insert')
                    ? Promise.reject(new Error('database or disk is full'))
                    : connection.execute(statement, parameters),
        });

        await expect(importFile(runtime, buildCsv(3))).rejects.toThrow();

        await expectNoImport(runtime);
    });

    it('leaves nothing behind when the app is closed between two chunks', async () => {
        const directory = mkdtempSync(join(tmpdir(), 'gatefold-import-'));
        const snapshotDirectory = `${directory}-snapshot`;
        try {
            const runtime = await startOfflineRuntime(openNodeSqlite(join(directory, 'app.db')));
            unlockRuntime(runtime);

            // The files as they are during the transaction are what a killed process leaves.
            await importFile(runtime, buildCsv(600), {
                onProgress: () => cpSync(directory, snapshotDirectory, { recursive: true }),
            });

            const connection = openNodeSqlite(join(snapshotDirectory, 'app.db'));
            await expectNoImport(await startOfflineRuntime(connection));
        } finally {
            rmSync(directory, { recursive: true });
            rmSync(snapshotDirectory, { recursive: true, force: true });
        }
    });
});
