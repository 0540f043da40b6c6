import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Bytes, DocumentService } from '../../types/services';

const READ_CHUNK_BYTES = 4 * 1024 * 1024;

/** `File.bytes` holds the whole file on Android's Java heap, which a large backup exceeds. */
const readFileInChunks = async (file: File): Promise<Bytes> => {
    const bytes = new Uint8Array(file.size);
    const handle = file.open(FileMode.ReadOnly);
    try {
        for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
            bytes.set(await handle.readBytes(READ_CHUNK_BYTES), offset);
        }
        return bytes;
    } finally {
        handle.close();
    }
};

export const createDocumentService = (): DocumentService => ({
    async pickDocument() {
        // No type filter: Android file providers report CSV files under many MIME types.
        const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) {
            return null;
        }
        const file = new File(asset.uri);
        return { name: asset.name, byteCount: file.size, readBytes: () => readFileInChunks(file) };
    },
    async shareDocument({ name, mimeType, bytes }) {
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        await file.write(bytes);
        await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
});
