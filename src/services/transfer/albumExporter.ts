import { format } from 'date-fns/format';

import type { Bytes, Services } from '../../types/services';
import type { ExportKind, ExportSummary, TransferProgressListener } from '../../types/transfer';
import { getBackupAlbum } from '../../utils/albumContent';
import { isLiveAlbum } from '../../utils/albumRevision';
import { splitIntoChunks } from '../../utils/array';
import { createCsvExport } from '../../utils/csv/exportCsv';
import { readAlbums } from '../albums/albumRows';
import type { CoverService } from '../covers/coverService';
import type { Database } from '../database/database';
import { ALBUM_DIRECTORY, COVER_DIRECTORY, createArchiveWriter, encodeJson } from './backupArchive';
import { readLiveAlbumFields, readLiveAlbumIds, readSampleAlbums } from './liveAlbums';

/** Small enough that compressing one entry does not stall the screen. */
const ALBUMS_PER_ENTRY = 200;

export interface AlbumExporter {
    getExportSummary(): Promise<ExportSummary>;
    /** Writes both lists to a file and opens the share sheet. */
    exportAlbums(kind: ExportKind, onProgress?: TransferProgressListener): Promise<void>;
}

interface AlbumExporterOptions {
    services: Pick<Services, 'documents' | 'hashBytes' | 'getCurrentTime'>;
    database: Database;
    covers: CoverService;
}

export const createAlbumExporter = ({
    services,
    database,
    covers,
}: AlbumExporterOptions): AlbumExporter => {
    const createBackup = async (onProgress?: TransferProgressListener): Promise<Bytes> => {
        const archive = createArchiveWriter(services.hashBytes);
        const albumIds = await readLiveAlbumIds(database.executor);
        const writtenCoverKeys = new Set<string>();

        const addCover = async (key: string): Promise<void> => {
            writtenCoverKeys.add(key);
            // A photo from another device has no file until sync has downloaded it.
            const buffer = await (await covers.openCustomCover(key))?.arrayBuffer();
            if (buffer) {
                await archive.addEntry(`${COVER_DIRECTORY}${key}`, new Uint8Array(buffer));
            }
        };

        for (const [index, ids] of splitIntoChunks(albumIds, ALBUMS_PER_ENTRY).entries()) {
            onProgress?.({ completedCount: index * ALBUMS_PER_ENTRY, totalCount: albumIds.length });
            const albums = (await readAlbums(database.executor, ids)).filter(isLiveAlbum);
            const path = `${ALBUM_DIRECTORY}${index + 1}.json`;
            await archive.addEntry(path, encodeJson(albums.map(getBackupAlbum)));
            for (const { customCoverKey } of albums) {
                if (customCoverKey && !writtenCoverKeys.has(customCoverKey)) {
                    await addCover(customCoverKey);
                }
            }
        }
        return archive.finishArchive(new Date(services.getCurrentTime()).toISOString());
    };

    return {
        async getExportSummary() {
            const albumIds = await readLiveAlbumIds(database.executor);
            return {
                albumCount: albumIds.length,
                sampleAlbums: await readSampleAlbums(database.executor, albumIds),
            };
        },
        async exportAlbums(kind, onProgress) {
            const date = format(services.getCurrentTime(), 'yyyy-MM-dd');
            await services.documents.shareDocument(
                kind === 'csv'
                    ? {
                          name: `gatefold-albums-${date}.csv`,
                          mimeType: 'text/csv',
                          bytes: createCsvExport(await readLiveAlbumFields(database.executor)),
                      }
                    : {
                          name: `gatefold-backup-${date}.zip`,
                          mimeType: 'application/zip',
                          bytes: await createBackup(onProgress),
                      },
            );
        },
    };
};
