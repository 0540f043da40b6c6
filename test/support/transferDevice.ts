import { readAlbums } from '../../src/services/albums/albumRows';
import type { ImportOptions } from '../../src/services/transfer/albumImporter';
import { readLiveAlbumIds } from '../../src/services/transfer/liveAlbums';
import { readImportFile } from '../../src/services/transfer/readImportFile';
import type { Runtime } from '../../src/store/runtime/runtime';
import type { Bytes } from '../../src/types/services';
import type { ExportKind, ImportContent } from '../../src/types/transfer';
import { findHeaderRow } from '../../src/utils/csv/headerAliases';
import { parseAlbums } from '../../src/utils/csv/parseAlbums';
import { createCsvTable } from '../../src/utils/csv/table';
import { CSV_OPTIONS, encodeText } from './csvFixtures';
import type { TestServices } from './testServices';

/** A string is the text of a CSV file. */
type TestFile = string | { name: string; bytes: Bytes };

export const readContent = async (runtime: Runtime, file: TestFile): Promise<ImportContent> => {
    const { name, bytes } =
        typeof file === 'string' ? { name: 'albums.csv', bytes: encodeText(file) } : file;
    const importFile = await readImportFile(
        { name, byteCount: bytes.length, readBytes: async () => bytes },
        runtime.services.hashBytes,
    );
    if (importFile.kind === 'backup') {
        return importFile;
    }
    const table = createCsvTable(importFile.rows, findHeaderRow(importFile.rows));
    return { ...importFile, ...parseAlbums(table, CSV_OPTIONS) };
};

export const importFile = async (runtime: Runtime, file: TestFile, options?: ImportOptions) =>
    runtime.transfer.importer.importAlbums(await readContent(runtime, file), options);

export const exportFile = async (runtime: Runtime, kind: ExportKind) => {
    await runtime.transfer.exporter.exportAlbums(kind);
    return (runtime.services as TestServices).documents.sharedDocuments.pop()!;
};

export const listAlbums = async ({ database: { executor } }: Runtime) =>
    (await readAlbums(executor, await readLiveAlbumIds(executor))).sort(
        (first, second) =>
            first.title.localeCompare(second.title) || (first.id < second.id ? -1 : 1),
    );

export const unlockRuntime = (runtime: Runtime) =>
    runtime.unlock.entitlementStore.setState({ isUnlocked: true });
