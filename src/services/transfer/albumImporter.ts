import type { AlbumDraft } from '../../types/album';
import type { Services } from '../../types/services';
import type {
    BackupContent,
    ImportContent,
    ImportPlan,
    ImportResult,
    LastImport,
    TransferProgressListener,
} from '../../types/transfer';
import { createAlbum, type RevisionContext } from '../../utils/albumRevision';
import { planRestore, type RestorePlan } from '../../utils/backupRestore';
import { findNewAlbums } from '../../utils/csv/findNewAlbums';
import { readAlbums } from '../albums/albumRows';
import type { AlbumService } from '../albums/albumService';
import type { CoverService } from '../covers/coverService';
import type { Database, SqlExecutor } from '../database/database';
import { enqueueAlbums } from './enrichmentQueue';
import {
    buildReplacedAlbum,
    readUndoableImport,
    storedImportRecord,
    summarizeImport,
    undoImport,
    type ImportRecord,
} from './importRecord';
import { readLiveAlbumFields, readSampleAlbums } from './liveAlbums';

export interface ImportOptions {
    onProgress?: TransferProgressListener;
    /** True when this adds the rest of the last import's file. One undo then reverts both. */
    isContinuation?: boolean;
}

export interface AlbumImporter {
    planImport(content: ImportContent): Promise<ImportPlan>;
    /** Adds the albums that are new and fit the album limit, in one transaction. */
    importAlbums(content: ImportContent, options?: ImportOptions): Promise<ImportResult>;
    getLastImport(): Promise<LastImport | null>;
    undoLastImport(): Promise<void>;
}

interface AlbumImporterOptions {
    services: Pick<Services, 'createId' | 'getCurrentTime'>;
    database: Database;
    albums: AlbumService;
    covers: CoverService;
    getOwnerId(): string | null;
    /** Called after a commit that changed the enrichment queue. */
    onQueueChange(): Promise<void>;
}

export const createAlbumImporter = ({
    services,
    database,
    albums,
    covers,
    getOwnerId,
    onQueueChange,
}: AlbumImporterOptions): AlbumImporter => {
    const createContext = (): RevisionContext => ({
        currentTime: services.getCurrentTime(),
        ownerId: getOwnerId(),
        createId: services.createId,
    });

    const planBackup = async (
        executor: SqlExecutor,
        backup: BackupContent,
    ): Promise<RestorePlan> => {
        const albumIds = backup.albums.map(({ id }) => id);
        return planRestore(backup.albums, await readAlbums(executor, albumIds), createContext());
    };

    const findNewDrafts = async (
        executor: SqlExecutor,
        drafts: AlbumDraft[],
    ): Promise<AlbumDraft[]> => findNewAlbums(drafts, await readLiveAlbumFields(executor));

    const planWrites = async (
        executor: SqlExecutor,
        content: ImportContent,
    ): Promise<RestorePlan> => {
        if (content.kind === 'backup') {
            return planBackup(executor, content);
        }
        const context = createContext();
        const drafts = await findNewDrafts(executor, content.albums);
        return { additions: drafts.map((draft) => createAlbum(draft, context)), replacements: [] };
    };

    /** Runs before the transaction. If that fails, maintenance deletes the unused files. */
    const restoreCovers = async (backup: BackupContent): Promise<void> => {
        for (const [key, bytes] of backup.covers) {
            if (!covers.hasCustomCover(key)) {
                await covers.writeCustomCover(key, bytes);
            }
        }
    };

    return {
        async planImport(content) {
            const { additions, replacements } =
                content.kind === 'backup'
                    ? await planBackup(database.executor, content)
                    : {
                          additions: await findNewDrafts(database.executor, content.albums),
                          replacements: [],
                      };
            return {
                newAlbums: additions,
                updatedCount: replacements.length,
                presentCount: content.albums.length - additions.length,
                fittingCount: Math.min(additions.length, await albums.countAvailableSlots()),
            };
        },

        async importAlbums(content, { onProgress, isContinuation } = {}) {
            if (content.kind === 'backup') {
                await restoreCovers(content);
            }
            const slotCount = await albums.countAvailableSlots();

            const result = await albums.runWrite(async (writer) => {
                const { transaction, insertWithinLimit, storeAlbums } = writer;
                // The plan is made again here, because sync may have written since the preview.
                const { additions, replacements } = await planWrites(transaction, content);
                const totalCount = Math.min(additions.length, slotCount);
                const addedAlbums = await insertWithinLimit(additions, (completedCount) =>
                    onProgress?.({ completedCount, totalCount }),
                );
                const addedIds = addedAlbums.map(({ id }) => id);
                await storeAlbums([
                    ...replacements.flatMap(({ conflictCopy }) => conflictCopy ?? []),
                    ...replacements.map(({ restoredAlbum }) => restoredAlbum),
                ]);
                if (content.kind === 'csv') {
                    await enqueueAlbums(transaction, addedIds);
                }

                const earlierPart = isContinuation
                    ? await storedImportRecord.read(transaction)
                    : null;
                const record: ImportRecord = {
                    kind: content.kind,
                    ownerId: getOwnerId(),
                    fileName: content.fileName,
                    importedAt: new Date(services.getCurrentTime()).toISOString(),
                    addedIds: addedIds.concat(earlierPart?.addedIds ?? []),
                    replacedAlbums: replacements
                        .map(buildReplacedAlbum)
                        .concat(earlierPart?.replacedAlbums ?? []),
                };
                if (addedIds.length + replacements.length > 0) {
                    await storedImportRecord.write(transaction, record);
                }
                const remainingCount = additions.length - addedIds.length;
                return { ...summarizeImport(record), remainingCount };
            });

            await onQueueChange();
            return result;
        },

        async getLastImport() {
            const record = await readUndoableImport(database.executor, getOwnerId());
            return (
                record && {
                    ...summarizeImport(record),
                    sampleAlbums: await readSampleAlbums(database.executor, record.addedIds),
                }
            );
        },

        async undoLastImport() {
            await albums.runWrite(async (writer) => {
                const record = await readUndoableImport(writer.transaction, getOwnerId());
                if (record) {
                    await undoImport(writer, record);
                }
            });
            // The record is gone even if its albums had all been deleted before.
            albums.emitChange({ origin: 'local', albums: [] });
            await onQueueChange();
        },
    };
};
