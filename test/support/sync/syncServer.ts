import type { PullResponse } from '../../../src/services/sync/wireAlbums';
import { createServerAccount, requestJson, type TestAccount } from '../serverAccounts';
import { startServer, type ServerProcess } from '../serverProcess';
import { launchDevice, type Device, type DeviceOptions } from './device';
import { createServerStorage, type ServerStorage } from './serverStorage';

/** Runs one real server for the calling test file, and closes the devices of each test. */
export const setUpSyncServer = () => {
    const devices: Device[] = [];
    let storage: ServerStorage;
    let server: ServerProcess;

    beforeAll(async () => {
        storage = await createServerStorage();
        server = await startServer({ storage: storage.settings });
    });

    const closeDevices = () => Promise.all(devices.splice(0).map((device) => device.closeApp()));
    afterEach(closeDevices);

    afterAll(async () => {
        await server?.stop();
        await storage?.deleteStorage();
    });

    const createAccount = () => createServerAccount(server.url);

    const createDevice = async (options?: DeviceOptions) => {
        const device = await launchDevice(server.url, options);
        devices.push(device);
        return device;
    };

    const createSignedInDevice = async (account: TestAccount, options?: DeviceOptions) => {
        const device = await createDevice(options);
        await device.signIn(account);
        return device;
    };

    const rotateEpoch = () => requestJson(`${server.url}/dev/rotate-epoch`, { body: {} });

    return {
        getUrl: () => server.url,
        createAccount,
        createDevice,
        createSignedInDevice,
        closeDevices,
        rotateEpoch,
        /** Returns two devices of a new account that have both synced one album. */
        async createSyncedPair(options?: DeviceOptions) {
            const account = await createAccount();
            const phone = await createDevice(options);
            const { id: albumId } = await phone.addAlbum();
            await phone.signIn(account);
            return {
                account,
                albumId,
                phone,
                tablet: await createSignedInDevice(account, options),
            };
        },
        pullAlbums: async ({ token }: TestAccount) =>
            (await requestJson<PullResponse>(`${server.url}/sync/pull`, { token })).albums,
        purgeAfterDays: (days: number) =>
            requestJson(`${server.url}/dev/purge`, { body: { days } }),
        /** Revokes every token of the account except the one that created it. */
        revokeDeviceTokens: ({ token, password }: TestAccount) =>
            requestJson(`${server.url}/account/password`, {
                token,
                body: { currentPassword: password, newPassword: password },
            }),
        backUpAlbums: () =>
            storage.executeSql(
                'DROP TABLE IF EXISTS backup; CREATE TEMPORARY TABLE backup AS TABLE albums',
            ),
        /** Returns the albums to the last backup, loses every cover, and changes the epoch. */
        async restoreBackup() {
            await storage.executeSql(
                'DELETE FROM covers; DELETE FROM albums; INSERT INTO albums TABLE backup',
            );
            await rotateEpoch();
        },
        killProcess: () => server.stop('SIGKILL'),
        async restartProcess() {
            server = await startServer({
                storage: storage.settings,
                port: Number(new URL(server.url).port),
            });
        },
    };
};

export type SyncServer = ReturnType<typeof setUpSyncServer>;
