import { albums } from '../../../src/services/database/schema/albums';
import { readConflict } from '../../../src/services/sync/conflicts';
import { storedCursor } from '../../../src/services/sync/syncCursor';
import { readSyncSummary } from '../../../src/services/sync/syncSummary';
import { createRuntime, type Runtime } from '../../../src/store/runtime/runtime';
import type { AlbumChanges, AlbumDraft } from '../../../src/types/album';
import type { Services, SqliteConnection } from '../../../src/types/services';
import type { AccountSwitchPrompt, Credentials } from '../../../src/types/session';
import { buildDraft } from '../factories';
import { createFakeFlag } from '../fakePlatform';
import { createTestServices } from '../testServices';
import { insertAlbums } from './insertAlbums';

/** Replaces one request. `forwardRequest` sends it to the server. */
export type Interceptor = (
    forwardRequest: () => Promise<Response>,
    request: Request,
) => Promise<Response>;

export interface DeviceOptions {
    /** In the background, the default, a device syncs only when the test tells it to. */
    isForeground?: boolean;
    /** Albums that the device starts with, regardless of the album limit. */
    drafts?: AlbumDraft[];
    services?: Partial<Services>;
}

const waitForever = () => new Promise<never>(() => undefined);

/** Starts the whole app, without its screens, against the server at `apiUrl`. */
export const launchDevice = async (apiUrl: string, options: DeviceOptions = {}) => {
    const interceptors = new Map<string, Interceptor[]>();
    const requests: Request[] = [];
    const foreground = createFakeFlag(options.isForeground ?? false);
    const services = createTestServices({ apiUrl, foreground });
    const connection = await services.openDatabase();
    let clockOffset = 0;
    let onStatement: ((statement: string) => void | Promise<void>) | null = null;
    let runtime: Runtime;
    let closeApp: () => Promise<void>;

    const sendRequest = (request: Request) => {
        requests.push(request.clone());
        const interceptor = interceptors.get(new URL(request.url).pathname)?.shift();
        return interceptor ? interceptor(() => fetch(request), request) : fetch(request);
    };

    const openApp = async () => {
        // As when a process is killed, no I/O of a closed app starts or completes.
        let isClosed = false;
        const runWhileOpen = async <Result>(operation: () => Promise<Result>) =>
            isClosed ? waitForever() : operation().finally(() => isClosed && waitForever());
        const execute: SqliteConnection['execute'] = (statement, parameters) =>
            runWhileOpen(async () => {
                await onStatement?.(statement);
                return connection.execute(statement, parameters);
            });
        runtime = await createRuntime({
            ...services,
            getCurrentTime: () => Date.now() + clockOffset,
            fetch: (request) => runWhileOpen(() => sendRequest(request)),
            openDatabase: async () => ({ ...connection, execute }),
            ...options.services,
        });
        const stopRuntime = runtime.start();
        closeApp = async () => {
            isClosed = true;
            stopRuntime();
            // The savepoint opens a transaction if none is open, so that the rollback is valid.
            await connection.execute('SAVEPOINT closing');
            await connection.execute('ROLLBACK');
        };
    };
    await openApp();
    await insertAlbums(runtime!, options.drafts ?? []);

    const restartApp = () => closeApp().then(openApp);
    const getAlbum = async (albumId: string) => (await runtime.albums.getAlbum(albumId))!;
    const getSyncError = () => runtime.account.syncStore.getState().error;
    const attemptSync = () => runtime.account.syncNow();
    const runSync = async () => {
        if (!(await attemptSync())) {
            throw getSyncError() ?? new Error('The sync was cancelled');
        }
    };
    const listRequests = (path: string) =>
        requests.filter(({ url }) => new URL(url).pathname === path);

    return {
        services,
        get runtime() {
            return runtime;
        },
        getAlbum,
        getSyncError,
        attemptSync,
        runSync,
        listRequests,
        closeApp: () => closeApp(),
        restartApp,
        listRequestPaths: () => requests.map(({ url }) => new URL(url).pathname),
        /** Syncs, and restarts the app before the first SQL statement that `isFatal` selects. */
        async syncUntilKilled(isFatal: (statement: string) => boolean) {
            await new Promise((resolve) => {
                onStatement = (statement) => {
                    if (isFatal(statement)) {
                        resolve(false);
                        return waitForever();
                    }
                };
                attemptSync().then(resolve);
            });
            onStatement = null;
            await restartApp();
        },
        /** Signs in and completes the first sync. */
        async signIn({ email, password }: Credentials, promptSwitch?: AccountSwitchPrompt) {
            await runtime.account.signIn({ email, password }, promptSwitch);
            await runSync();
        },
        addAlbum: async (changes?: AlbumChanges) =>
            (await runtime.albums.addAlbums([buildDraft(changes)]))[0]!,
        editAlbum: async (albumId: string, changes: AlbumChanges) =>
            runtime.albums.editAlbum(await getAlbum(albumId), changes),
        deleteAlbum: (albumId: string) => runtime.albums.deleteAlbums([albumId]),
        /** Includes deletions and conflict copies. */
        listRows: () => runtime.database.executor.select().from(albums).orderBy(albums.id),
        getSession: () => runtime.sessionStore.getState(),
        readCursor: () => storedCursor.read(runtime.database.executor),
        readSummary: () => readSyncSummary(runtime.database.executor),
        readConflict: (albumId: string) => readConflict(runtime.database.executor, albumId),
        shiftClock(milliseconds: number) {
            clockOffset += milliseconds;
        },
        /** Applies each of `queue` to one of the next requests to `path`. */
        interceptRequests(path: string, ...queue: Interceptor[]) {
            interceptors.set(path, queue);
        },
        /** Calls `listener` before each SQL statement. If it throws, the statement fails. */
        observeStatements(listener: typeof onStatement) {
            onStatement = listener;
        },
        /** Returns the number of albums in each push so far. */
        listPushSizes: () =>
            Promise.all(
                listRequests('/sync/push').map(
                    async (request) => (await request.clone().json()).albums.length,
                ),
            ),
    };
};

export type Device = Awaited<ReturnType<typeof launchDevice>>;
