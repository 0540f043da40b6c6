import type { AlbumDraft } from '../../types/album';
import type { ImportContent, ImportSummary } from '../../types/transfer';
import { getAlbumContent } from '../../utils/albumContent';
import type { Replacement } from '../../utils/backupRestore';
import type { AlbumWriter } from '../albums/albumWriter';
import type { SqlExecutor } from '../database/database';
import { defineStoredValue } from '../database/storedValue';
import { dequeueAlbums, resetFinishedRun } from './enrichmentQueue';

interface ReplacedAlbum {
    id: string;
    restoredUpdatedAt: string;
    previousContent: AlbumDraft;
    conflictCopyId: string | null;
}

/** What an undo needs. It commits together with the imported albums. */
export interface ImportRecord extends Pick<ImportSummary, 'fileName' | 'importedAt'> {
    kind: ImportContent['kind'];
    /** The account that was signed in during the import. */
    ownerId: string | null;
    addedIds: string[];
    replacedAlbums: ReplacedAlbum[];
}

export const storedImportRecord = defineStoredValue<ImportRecord>('lastImport');

export const buildReplacedAlbum = ({
    storedAlbum,
    restoredAlbum,
    conflictCopy,
}: Replacement): ReplacedAlbum => ({
    id: storedAlbum.id,
    restoredUpdatedAt: restoredAlbum.updatedAt,
    previousContent: getAlbumContent(storedAlbum),
    conflictCopyId: conflictCopy?.id ?? null,
});

export const summarizeImport = (record: ImportRecord): ImportSummary => ({
    fileName: record.fileName,
    importedAt: record.importedAt,
    addedCount: record.addedIds.length,
    updatedCount: record.replacedAlbums.length,
});

/**
 * Returns null for a restore that preceded the sign-in of `ownerId`. A backup keeps its album ids,
 * so that undo would delete albums that the account had all along.
 */
export const readUndoableImport = async (
    executor: SqlExecutor,
    ownerId: string | null,
): Promise<ImportRecord | null> => {
    const record = await storedImportRecord.read(executor);
    return record?.kind === 'backup' && record.ownerId !== ownerId ? null : record;
};

export const undoImport = async (
    { transaction, deleteAlbums, updateAlbums }: AlbumWriter,
    { addedIds, replacedAlbums }: ImportRecord,
): Promise<void> => {
    const replacedAlbumsById = new Map(replacedAlbums.map((album) => [album.id, album]));
    const revertedAlbums = await updateAlbums([...replacedAlbumsById.keys()], (album) => {
        const replaced = replacedAlbumsById.get(album.id);
        // An album that was edited after the restore keeps that edit.
        return replaced?.restoredUpdatedAt === album.updatedAt ? replaced.previousContent : null;
    });
    const conflictCopyIds = revertedAlbums.flatMap(
        ({ id }) => replacedAlbumsById.get(id)?.conflictCopyId ?? [],
    );
    await deleteAlbums([...addedIds, ...conflictCopyIds]);
    await dequeueAlbums(transaction, addedIds);
    await resetFinishedRun(transaction);
    await storedImportRecord.write(transaction, null);
};
