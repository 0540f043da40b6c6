import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService } from '../../src/types/services';

/** Picks through the browser's file chooser, and downloads in place of the share sheet. */
export const createBrowserDocuments = (): DocumentService => ({
    async pickDocument() {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        if (!file) {
            return null;
        }
        return {
            name: file.name,
            byteCount: file.size,
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        };
    },
    async shareDocument({ name, mimeType, bytes }) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
        link.download = name;
        link.click();
    },
});
