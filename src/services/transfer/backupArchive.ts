import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Bytes, Services } from '../../types/services';
import {
    BACKUP_FORMAT,
    BACKUP_VERSION,
    backupHeaderSchema,
    type BackupManifest,
    backupManifestSchema,
} from '../../utils/backupSchema';
import {
    assertFileSize,
    formatMegabytes,
    MAX_BACKUP_BYTES,
    SAVE_AS_CSV_ADVICE,
    TransferFileError,
} from '../../utils/transferFile';

export const ALBUM_DIRECTORY = 'albums/';
export const COVER_DIRECTORY = 'covers/';
const MANIFEST_PATH = 'gatefold.json';
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

type HashBytes = Services['hashBytes'];

export interface ArchiveWriter {
    addEntry(path: string, bytes: Bytes): Promise<void>;
    /** Adds the manifest and returns the archive. */
    finishArchive(createdAt: string): Bytes;
}

export interface ArchiveContent {
    createdAt: string;
    entries: Map<string, Bytes>;
}

export const encodeJson = (value: unknown): Bytes => strToU8(JSON.stringify(value));
export const decodeJson = (bytes: Bytes): unknown => JSON.parse(strFromU8(bytes));

export const isZipArchive = (bytes: Bytes): boolean =>
    ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);

export const createArchiveWriter = (hashBytes: HashBytes): ArchiveWriter => {
    const checksums: BackupManifest['checksums'] = {};
    const chunks: { offset: number; bytes: Uint8Array }[] = [];
    let archiveByteCount = 0;
    let unpackedByteCount = 0;
    const zip = new Zip((error, bytes) => {
        if (error) {
            throw error;
        }
        chunks.push({ offset: archiveByteCount, bytes });
        archiveByteCount += bytes.length;
    });

    /** A backup that `readArchive` would refuse must not be written. */
    const assertRestorableSize = (): void => {
        if (Math.max(archiveByteCount, unpackedByteCount) > MAX_BACKUP_BYTES) {
            throw new TransferFileError(
                `Your albums and photos are more than the ${formatMegabytes(MAX_BACKUP_BYTES)} that a backup file holds. A free account backs them up online.`,
            );
        }
    };

    const writeEntry = (path: string, bytes: Bytes): void => {
        unpackedByteCount += bytes.length;
        assertRestorableSize();
        // Photos are compressed already.
        const entry = path.startsWith(COVER_DIRECTORY)
            ? new ZipPassThrough(path)
            : new ZipDeflate(path, { level: 1 });
        zip.add(entry);
        entry.push(bytes, true);
    };

    return {
        async addEntry(path, bytes) {
            checksums[path] = await hashBytes(bytes);
            writeEntry(path, bytes);
        },
        finishArchive(createdAt) {
            const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION };
            writeEntry(MANIFEST_PATH, encodeJson({ ...header, createdAt, checksums }));
            zip.end();
            assertRestorableSize();
            const archive = new Uint8Array(archiveByteCount);
            chunks.forEach(({ offset, bytes }) => archive.set(bytes, offset));
            return archive;
        },
    };
};

/** Checks the declared sizes before inflating, because a small archive can expand a thousandfold. */
const unzipEntries = (
    archive: Bytes,
    isSelected: (path: string) => boolean,
): Record<string, Bytes> => {
    let unpackedByteCount = 0;
    return unzipSync(archive, {
        filter({ name, size, originalSize, compression }) {
            unpackedByteCount += compression === 0 ? size : originalSize;
            assertFileSize(unpackedByteCount, MAX_BACKUP_BYTES);
            return isSelected(name);
        },
    });
};

const readManifest = (archive: Bytes): BackupManifest => {
    const bytes = unzipEntries(archive, (path) => path === MANIFEST_PATH)[MANIFEST_PATH];
    if (!bytes) {
        throw new TransferFileError(
            `This isn't a CSV file or a Gatefold backup. If it's a ZIP file, unzip it first. An Excel or Numbers file? ${SAVE_AS_CSV_ADVICE}`,
        );
    }
    const manifest = decodeJson(bytes);
    if (backupHeaderSchema.parse(manifest).version > BACKUP_VERSION) {
        throw new TransferFileError(
            'This backup was made by a newer version of Gatefold. Update the app and try again.',
        );
    }
    return backupManifestSchema.parse(manifest);
};

/** Returns the entries that the manifest lists. fflate checks no CRC, so each is hashed. */
export const readArchive = async (
    archive: Bytes,
    hashBytes: HashBytes,
): Promise<ArchiveContent> => {
    const { createdAt, checksums } = readManifest(archive);
    const files = unzipEntries(archive, (path) => Object.hasOwn(checksums, path));
    const entries = new Map<string, Bytes>();
    for (const [path, checksum] of Object.entries(checksums)) {
        const bytes = files[path];
        if (!bytes || (await hashBytes(bytes)) !== checksum) {
            throw new Error(`Backup entry ${path} is missing or does not match its checksum`);
        }
        entries.set(path, bytes);
    }
    return { createdAt, entries };
};
