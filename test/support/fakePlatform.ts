import type {
    Bytes,
    CoverFileService,
    DocumentService,
    KeyValueStorage,
    LiveEvent,
    LiveUpdateService,
    SharedDocument,
    SystemFlag,
} from '../../src/types/services';
import { createEmitter } from '../../src/utils/subscriptions';

export const createMemoryStorage = (): KeyValueStorage => {
    const values = new Map<string, string>();
    return {
        getItem: async (key) => values.get(key) ?? null,
        async setItem(key, value) {
            values.set(key, value);
        },
        async removeItem(key) {
            values.delete(key);
        },
    };
};

export const createMemoryCoverFiles = (): CoverFileService => {
    const files = new Map<string, File>();
    return {
        getUri: (fileName) => (files.has(fileName) ? `file:///covers/${fileName}` : null),
        listFileNames: async () => [...files.keys()],
        openFile: async (fileName) => files.get(fileName) ?? null,
        async writeFile(fileName, bytes) {
            files.set(fileName, new File([bytes], fileName, { type: 'image/jpeg' }));
        },
        async deleteFile(fileName) {
            files.delete(fileName);
        },
    };
};

export interface FakeFlag extends SystemFlag {
    setValue(value: boolean): void;
}

export const createFakeFlag = (initialValue: boolean): FakeFlag => {
    const { subscribe, emitEvent } = createEmitter<boolean>();
    let currentValue = initialValue;
    return {
        getValue: async () => currentValue,
        setValue(value) {
            currentValue = value;
            emitEvent(value);
        },
        subscribe,
    };
};

export interface FakeDocuments extends DocumentService {
    /** The file that the user picks next. Null cancels the picker. */
    nextDocument: { name: string; bytes: Bytes } | null;
    sharedDocuments: SharedDocument[];
}

export const createFakeDocuments = (): FakeDocuments => {
    const documents: FakeDocuments = {
        nextDocument: null,
        sharedDocuments: [],
        async pickDocument() {
            const file = documents.nextDocument;
            return (
                file && {
                    name: file.name,
                    byteCount: file.bytes.length,
                    readBytes: async () => file.bytes,
                }
            );
        },
        async shareDocument(document) {
            documents.sharedDocuments.push(document);
        },
    };
    return documents;
};

export interface FakeLiveUpdates extends LiveUpdateService {
    emitEvent(event: LiveEvent): void;
}

export const createFakeLiveUpdates = (): FakeLiveUpdates => {
    const { subscribe, emitEvent } = createEmitter<LiveEvent>();
    return { emitEvent, subscribe: (_credentials, listener) => subscribe(listener) };
};
