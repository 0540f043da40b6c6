import { createStore, del, entries, get, set } from 'idb-keyval';

import type { CoverFileService } from '../../src/types/services';

export interface BrowserCoverFiles extends CoverFileService {
    /** Creates the object URLs of the stored files, which `getUri` returns synchronously. */
    loadStoredFiles(): Promise<void>;
}

/** Keeps cover files in IndexedDB. */
export const createBrowserCoverFiles = (): BrowserCoverFiles => {
    const store = createStore('gatefold', 'covers');
    const objectUrls = new Map<string, string>();

    return {
        async loadStoredFiles() {
            for (const [fileName, file] of await entries<string, File>(store)) {
                objectUrls.set(fileName, URL.createObjectURL(file));
            }
        },
        getUri: (fileName) => objectUrls.get(fileName) ?? null,
        listFileNames: async () => [...objectUrls.keys()],
        openFile: async (fileName) => (await get<File>(fileName, store)) ?? null,
        async writeFile(fileName, bytes) {
            const file = new File([bytes], fileName, { type: 'image/jpeg' });
            await set(fileName, file, store);
            objectUrls.set(fileName, URL.createObjectURL(file));
        },
        async deleteFile(fileName) {
            await del(fileName, store);
            objectUrls.delete(fileName);
        },
    };
};
