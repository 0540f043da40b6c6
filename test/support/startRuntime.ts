import { createRuntime } from '../../src/store/runtime/runtime';
import type { Services } from '../../src/types/services';
import { createFakeFlag } from './fakePlatform';
import { openNodeSqlite } from './nodeSqlite';
import { createTestServices } from './testServices';

const stopFunctions = new Map<Services, () => void>();

afterEach(() => {
    stopFunctions.forEach((stopRuntime) => stopRuntime());
    stopFunctions.clear();
});

/** Starts the app without its screens. A runtime that already runs on `services` is stopped first. */
export const startRuntime = async (services: Services = createTestServices()) => {
    stopFunctions.get(services)?.();
    const runtime = await createRuntime(services);
    stopFunctions.set(services, runtime.start());
    return runtime;
};

/** Starts an app that runs no background lookups or downloads. */
export const startOfflineRuntime = (connection = openNodeSqlite()) =>
    startRuntime(
        createTestServices({ online: createFakeFlag(false), openDatabase: async () => connection }),
    );
