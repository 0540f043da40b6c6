import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '../../types/services';

export const createDocumentService = (): DocumentService => ({
    async pickDocument() {
        // No type filter: Android file providers report CSV files under many MIME types.
        const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) {
            return null;
        }
        const file = new File(asset.uri);
        return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    },
    async shareDocument({ name, mimeType, bytes }) {
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        await file.write(bytes);
        await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
});
