import { nanoid } from 'nanoid';
import { createHash } from 'node:crypto';

import { createFakeBilling } from '../../dev/fakeBilling';
import type { Services } from '../../src/types/services';
import { createFakeLookup, type FakeLookup } from './fakeLookup';
import {
    createFakeDocuments,
    createFakeFlag,
    createFakeLiveUpdates,
    createMemoryCoverFiles,
    createMemoryStorage,
    type FakeDocuments,
    type FakeFlag,
    type FakeLiveUpdates,
} from './fakePlatform';
import { openNodeSqlite } from './nodeSqlite';

export interface TestServices extends Services {
    lookup: FakeLookup;
    documents: FakeDocuments;
    liveUpdates: FakeLiveUpdates;
    online: FakeFlag;
    foreground: FakeFlag;
}

/**
 * Creates one device with an in-memory database and no network. Its data lasts as long as the
 * returned object, so a second runtime on the same services is a restart.
 */
export const createTestServices = (overrides: Partial<TestServices> = {}): TestServices => {
    const connection = openNodeSqlite();
    return {
        apiUrl: 'https://api.example',
        fetch: () => Promise.reject(new TypeError('Test services have no network')),
        openDatabase: async () => ({ ...connection, close: async () => undefined }),
        settingsStorage: createMemoryStorage(),
        secretStorage: createMemoryStorage(),
        coverFiles: createMemoryCoverFiles(),
        documents: createFakeDocuments(),
        photos: { pickPhoto: async () => ({ status: 'cancelled' }) },
        links: { copyLink: async () => undefined, shareLink: async () => undefined },
        haptics: { play: () => undefined },
        lookup: createFakeLookup(),
        liveUpdates: createFakeLiveUpdates(),
        billing: createFakeBilling(createMemoryStorage()),
        online: createFakeFlag(true),
        foreground: createFakeFlag(true),
        locale: { languageTag: 'en-US', decimalSeparator: '.', currency: 'USD' },
        setNativeAppearance: () => undefined,
        getCurrentTime: () => Date.now(),
        createId: () => nanoid(),
        hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
        ...overrides,
    };
};
