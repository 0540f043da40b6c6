import { z } from 'zod';

import type { Bytes, PickedDocument, Services } from '../../types/services';
import type { BackupContent, ImportFile } from '../../types/transfer';
import { backupAlbumSchema } from '../../utils/backupSchema';
import { readCsvRows } from '../../utils/csv/readRows';
import { joinDetails } from '../../utils/labels';
import { MAX_TEXT_LENGTH } from '../../utils/limits';
import { truncateText } from '../../utils/textLength';
import {
    assertFileSize,
    MAX_BACKUP_BYTES,
    MAX_CSV_BYTES,
    TransferFileError,
} from '../../utils/transferFile';
import {
    ALBUM_DIRECTORY,
    type ArchiveContent,
    COVER_DIRECTORY,
    decodeJson,
    isZipArchive,
    readArchive,
} from './backupArchive';

const albumNameSchema = z
    .object({ artist: z.string().catch(''), title: z.string().catch('') })
    .catch({ artist: '', title: '' });

/** An invalid album is skipped alone, so that it does not cost the user the whole backup. */
const parseBackup = (fileName: string, { createdAt, entries }: ArchiveContent): BackupContent => {
    const records = [...entries]
        .filter(([path]) => path.startsWith(ALBUM_DIRECTORY))
        .flatMap(([, bytes]) => z.array(z.unknown()).parse(decodeJson(bytes)));

    const backup: BackupContent = {
        kind: 'backup',
        fileName,
        createdAt,
        albums: [],
        skippedRows: [],
        covers: new Map<string, Bytes>(),
    };
    for (const [index, record] of records.entries()) {
        const { data: album, error } = backupAlbumSchema.safeParse(record);
        if (error) {
            const { artist, title } = albumNameSchema.parse(record);
            backup.skippedRows.push({
                rowNumber: index + 1,
                summary: truncateText(joinDetails([artist, title]), MAX_TEXT_LENGTH),
                reason: `“${String(error.issues[0]?.path[0] ?? 'album')}” is not valid`,
            });
            continue;
        }
        backup.albums.push(album);
        const cover = entries.get(`${COVER_DIRECTORY}${album.customCoverKey}`);
        if (album.customCoverKey && cover) {
            backup.covers.set(album.customCoverKey, cover);
        }
    }
    return backup;
};

/** Reads a CSV file or a backup. Rejects with a `TransferFileError` that names the cause. */
export const readImportFile = async (
    { name, byteCount, readBytes }: PickedDocument,
    hashBytes: Services['hashBytes'],
): Promise<ImportFile> => {
    assertFileSize(byteCount, /\.zip$/i.test(name) ? MAX_BACKUP_BYTES : MAX_CSV_BYTES);
    const bytes = await readBytes();
    if (!isZipArchive(bytes)) {
        return { kind: 'csv', fileName: name, rows: readCsvRows(bytes) };
    }
    try {
        return parseBackup(name, await readArchive(bytes, hashBytes));
    } catch (cause) {
        throw cause instanceof TransferFileError
            ? cause
            : new TransferFileError(
                  'This file is damaged or incomplete. Copy it to this phone again, or export a new one.',
                  { cause },
              );
    }
};
