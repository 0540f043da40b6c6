import {
    createFakeBilling,
    FAKE_OUTCOME_KEY,
    type FakeBillingOutcome,
} from '../../dev/fakeBilling';
import { AUTOMATIC_REFUND_DELAY_MS } from '../../src/services/entitlementService';
import type { Runtime } from '../../src/store/runtime/runtime';
import type { Receipt } from '../../src/types/billing';
import { createMemoryStorage } from '../support/fakePlatform';
import {
    createJsonResponse,
    createRecordingNetwork,
    failRequest,
    refuseRequest,
} from '../support/recordingNetwork';
import { createServerAccount, requestJson, type TestAccount } from '../support/serverAccounts';
import { startServer, type ServerProcess } from '../support/serverProcess';
import { startRuntime } from '../support/startRuntime';
import { createTestServices } from '../support/testServices';
import { waitForState } from '../support/waitForState';

const VERIFY_ROUTE = 'POST /entitlement/verify';

let server: ServerProcess;
beforeAll(async () => {
    server = await startServer();
});
afterAll(() => server.stop());

/** Devices that share `storeAccount` own the same purchases. */
const createDevice = async (storeAccount = createMemoryStorage()) => {
    const network = createRecordingNetwork(fetch);
    const billing = createFakeBilling(storeAccount);
    const finishPurchase = jest.spyOn(billing, 'finishPurchase');
    const subscribe = jest.spyOn(billing, 'subscribe');
    const services = createTestServices({ apiUrl: server.url, fetch: network.fetch, billing });
    const runtime = await startRuntime(services);
    return {
        runtime,
        services,
        network,
        finishPurchase,
        emitReceipt: (receipt: Receipt) => subscribe.mock.lastCall![0](receipt),
        setOutcome: (outcome: FakeBillingOutcome) =>
            storeAccount.setItem(FAKE_OUTCOME_KEY, outcome),
    };
};

const createUnverifiedDevice = async () => {
    const device = await createDevice();
    device.network.handlers[VERIFY_ROUTE] = failRequest;
    await device.runtime.unlock.buyUnlock();
    device.network.handlers = {};
    return device;
};

const createUnlockedAccount = async () => {
    const account = await createServerAccount(server.url);
    const { runtime } = await createDevice();
    await runtime.account.signIn(account);
    await runtime.unlock.buyUnlock();
    return account;
};

const getEntitlement = (runtime: Runtime) => runtime.unlock.entitlementStore.getState();

const waitForUnlock = (runtime: Runtime) =>
    waitForState(runtime.unlock.entitlementStore, (state) => state.isUnlocked);

const isAccountUnlocked = async ({ token }: TestAccount) =>
    (await requestJson<{ unlocked: boolean }>(`${server.url}/account`, { token })).unlocked;

const revokeToken = (runtime: Runtime) =>
    requestJson(`${server.url}/auth/logout`, {
        token: runtime.sessionStore.getState().token!,
        body: {},
    });

describe('purchase', () => {
    it('removes the album limit without an account', async () => {
        const { runtime } = await createDevice();

        await runtime.unlock.buyUnlock();

        expect(await runtime.albums.countAvailableSlots()).toBe(Infinity);
    });

    it.each([
        ['cancel', 'cancelled'],
        ['failure', 'failed'],
        ['pending', 'pending'],
    ] as const)('stays locked after the outcome %s', async (outcome, expectedStatus) => {
        const { runtime, network, setOutcome } = await createDevice();
        await setOutcome(outcome);

        expect(await runtime.unlock.buyUnlock()).toBe(expectedStatus);
        expect(getEntitlement(runtime).isUnlocked).toBe(false);
        expect(network.listRequests()).toEqual([]);
    });

    it('holds after a restart without a network or a store', async () => {
        const { runtime, services, network } = await createDevice();
        await runtime.unlock.buyUnlock();
        network.handlers[VERIFY_ROUTE] = failRequest;
        services.billing = createFakeBilling(createMemoryStorage());

        const restartedRuntime = await startRuntime(services);
        await restartedRuntime.unlock.verifyPurchase();

        expect(getEntitlement(restartedRuntime)).toMatchObject({
            isUnlocked: true,
            source: 'store',
        });
    });

    it('unlocks at the next launch when a pending purchase was approved', async () => {
        const { runtime, services, setOutcome } = await createDevice();
        await setOutcome('pending');
        await runtime.unlock.buyUnlock();
        await setOutcome('success');

        const restartedRuntime = await startRuntime(services);
        await waitForUnlock(restartedRuntime);

        expect(getEntitlement(restartedRuntime).source).toBe('store');
    });

    it('unlocks when the store reports a purchase outside the Unlock screen', async () => {
        const { runtime, emitReceipt } = await createDevice();

        await emitReceipt({ transactionId: 'late', store: 'google', receipt: 'fake-receipt:late' });

        expect(getEntitlement(runtime).isUnlocked).toBe(true);
    });

    it('is restored on another device of the same store account', async () => {
        const storeAccount = createMemoryStorage();
        const [first, second] = [
            await createDevice(storeAccount),
            await createDevice(storeAccount),
        ];
        await first.runtime.unlock.buyUnlock();

        expect(await second.runtime.unlock.restorePurchase()).toBe('purchased');
        expect(getEntitlement(second.runtime).isUnlocked).toBe(true);
    });

    it('unlocks even if the receipt cannot be written', async () => {
        const { runtime, services } = await createDevice();
        jest.spyOn(console, 'warn').mockImplementation();
        await (await services.openDatabase()).execute('PRAGMA query_only = ON');

        await runtime.unlock.buyUnlock();

        expect(getEntitlement(runtime).isUnlocked).toBe(true);
    });
});

describe('verification', () => {
    it.each([
        ['no response', failRequest],
        ['a server without store settings', refuseRequest(503, 'store_not_configured')],
        ['a captive portal', async () => new Response('<html>Wi-Fi sign-in</html>')],
    ])('neither unlocks nor finishes the transaction after %s', async (_name, handler) => {
        const { runtime, network, finishPurchase } = await createDevice();
        network.handlers[VERIFY_ROUTE] = handler;

        await runtime.unlock.buyUnlock();

        expect(getEntitlement(runtime)).toMatchObject({
            isUnlocked: false,
            receiptStatus: 'unverified',
        });
        expect(finishPurchase).not.toHaveBeenCalled();
    });

    it('neither unlocks nor finishes the transaction for a forged receipt', async () => {
        const { runtime, emitReceipt, finishPurchase } = await createDevice();

        await emitReceipt({ transactionId: 'forged', store: 'apple', receipt: 'forged' });

        expect(getEntitlement(runtime)).toMatchObject({
            isUnlocked: false,
            receiptStatus: 'rejected',
        });
        expect(finishPurchase).not.toHaveBeenCalled();
    });

    it('is retried on reconnect', async () => {
        const { runtime, services } = await createUnverifiedDevice();

        services.online.setValue(false);
        services.online.setValue(true);
        await waitForUnlock(runtime);

        expect(getEntitlement(runtime).receiptStatus).toBe('verified');
    });

    it('is retried at launch from the saved receipt while the store is unavailable', async () => {
        const { services } = await createUnverifiedDevice();
        services.billing.findPurchase = async () => ({ status: 'failed' });

        const restartedRuntime = await startRuntime(services);
        await waitForUnlock(restartedRuntime);

        expect(getEntitlement(restartedRuntime).receiptStatus).toBe('verified');
    });

    it('is retried at launch after a refusal', async () => {
        const { runtime, services, network } = await createDevice();
        network.handlers[VERIFY_ROUTE] = refuseRequest(422, 'invalid_receipt');
        await runtime.unlock.buyUnlock();
        network.handlers = {};

        const restartedRuntime = await startRuntime(services);
        await waitForUnlock(restartedRuntime);

        expect(getEntitlement(restartedRuntime).receiptStatus).toBe('verified');
    });

    it('drops an unverified receipt that the store has refunded', async () => {
        const { services } = await createUnverifiedDevice();
        services.billing.findPurchase = async () => ({ status: 'notOwned' });
        services.getCurrentTime = () => Date.now() + AUTOMATIC_REFUND_DELAY_MS + 1;

        const restartedRuntime = await startRuntime(services);
        await restartedRuntime.unlock.verifyPurchase();

        expect(getEntitlement(restartedRuntime)).toMatchObject({
            isUnlocked: false,
            receiptStatus: 'none',
        });
    });

    it('finishes the transaction again after finishing failed', async () => {
        const { runtime, finishPurchase } = await createDevice();
        jest.spyOn(console, 'warn').mockImplementation();
        finishPurchase.mockRejectedValueOnce(new Error('Billing service disconnected'));
        await runtime.unlock.buyUnlock();

        await runtime.unlock.verifyPurchase();

        expect(finishPurchase).toHaveBeenCalledTimes(2);
    });

    it('keeps the unlock when a later receipt is refused', async () => {
        const { runtime, services, emitReceipt } = await createDevice();
        await runtime.unlock.buyUnlock();
        services.billing.findPurchase = async () => ({ status: 'failed' });

        await emitReceipt({ transactionId: 'forged', store: 'apple', receipt: 'forged' });

        expect(getEntitlement(runtime).isUnlocked).toBe(true);
    });
});

describe('account', () => {
    it('is unlocked by a purchase made while signed in', async () => {
        expect(await isAccountUnlocked(await createUnlockedAccount())).toBe(true);
    });

    it('receives an earlier purchase at sign-in, and a second account does not', async () => {
        const accounts = [
            await createServerAccount(server.url),
            await createServerAccount(server.url),
        ];
        const { runtime } = await createDevice();
        await runtime.unlock.buyUnlock();

        for (const account of accounts) {
            await runtime.account.signIn(account);
            await runtime.unlock.verifyPurchase();
            await runtime.account.signOut();
        }

        expect(await Promise.all(accounts.map(isAccountUnlocked))).toEqual([true, false]);
        expect(getEntitlement(runtime).isUnlocked).toBe(true);
    });

    it('receives the purchase again at launch if the server has lost the binding', async () => {
        const account = await createServerAccount(server.url);
        const { runtime, services, network } = await createDevice();
        await runtime.account.signIn(account);
        network.handlers[VERIFY_ROUTE] = async () => createJsonResponse({ unlocked: true });
        await runtime.unlock.buyUnlock();
        network.handlers = {};

        const restartedRuntime = await startRuntime(services);
        await restartedRuntime.unlock.verifyPurchase();

        expect(await isAccountUnlocked(account)).toBe(true);
    });

    it('does not take a purchase when it is already unlocked', async () => {
        const { runtime, network } = await createDevice();
        await runtime.unlock.buyUnlock();

        await runtime.account.signIn(await createUnlockedAccount());
        await runtime.unlock.verifyPurchase();

        expect(network.listRequests(VERIFY_ROUTE)).toHaveLength(1);
    });

    it('unlocks another device', async () => {
        const { runtime } = await createDevice();

        await runtime.account.signIn(await createUnlockedAccount());

        expect(getEntitlement(runtime)).toMatchObject({ isUnlocked: true, source: 'account' });
    });

    it('stops unlocking another device at Sign Out', async () => {
        const { runtime } = await createDevice();
        await runtime.account.signIn(await createUnlockedAccount());

        await runtime.account.signOut();

        expect(getEntitlement(runtime).isUnlocked).toBe(false);
    });

    it('keeps the device unlocked through a 401 and a restart', async () => {
        const { runtime, services } = await createDevice();
        await runtime.account.signIn(await createUnlockedAccount());
        await revokeToken(runtime);
        await runtime.account.syncNow();

        const restartedRuntime = await startRuntime(services);

        expect(restartedRuntime.sessionStore.getState().token).toBeNull();
        expect(getEntitlement(restartedRuntime).isUnlocked).toBe(true);
    });

    it('does not block a purchase when its token was revoked', async () => {
        const { runtime } = await createDevice();
        await runtime.account.signIn(await createServerAccount(server.url));
        await revokeToken(runtime);

        await runtime.unlock.buyUnlock();
        await waitForUnlock(runtime);

        expect(getEntitlement(runtime).source).toBe('store');
    });
});
