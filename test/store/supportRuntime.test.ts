import { randomUUID } from 'node:crypto';

import type { Runtime } from '../../src/store/runtime/runtime';
import { countUnreadReplies } from '../../src/store/supportStore';
import { createRecordingNetwork, failRequest, refuseRequest } from '../support/recordingNetwork';
import { createServerAccount, requestJson, type TestAccount } from '../support/serverAccounts';
import { startServer, type ServerProcess } from '../support/serverProcess';
import { startRuntime } from '../support/startRuntime';
import { sendAgentReply } from '../support/supportAgent';
import { createTestServices } from '../support/testServices';
import { waitForState } from '../support/waitForState';

const SEND_ROUTE = 'POST /support/messages';
const CLAIM_ROUTE = 'POST /support/claim';

let server: ServerProcess;
beforeAll(async () => {
    server = await startServer();
});
afterAll(() => server.stop());

const createDevice = async (account?: TestAccount) => {
    const network = createRecordingNetwork(fetch);
    const services = createTestServices({ apiUrl: server.url, fetch: network.fetch });
    const subscribe = jest.spyOn(services.liveUpdates, 'subscribe');
    const runtime = await startRuntime(services);
    if (account) {
        await runtime.account.signIn(account);
    }
    return { runtime, services, network, subscribe };
};

const writeMessages = async ({ support }: Runtime, ...bodies: string[]) => {
    for (const body of bodies) {
        await support.queueMessage({ body, diagnostics: null });
    }
    await support.syncThread();
};

const syncMessages = async ({ support }: Runtime) => {
    await support.syncThread();
    return support.supportStore.getState().messages.map(({ body, state }) => `${body}: ${state}`);
};

const fetchBodies = async ({ token }: TestAccount) => {
    const url = `${server.url}/support/messages`;
    const { messages } = await requestJson<{ messages: { body: string }[] }>(url, { token });
    return messages.map(({ body }) => body);
};

const getUnreadCount = ({ support }: Runtime) =>
    countUnreadReplies(support.supportStore.getState());

describe('outbox', () => {
    it('makes no request and opens no socket for a signed-out device that never wrote', async () => {
        const { runtime, network, subscribe } = await createDevice();

        await runtime.support.syncThread();

        expect(network.listRequests()).toEqual([]);
        expect(subscribe).not.toHaveBeenCalled();
    });

    it('keeps offline messages through a restart and sends them in order on reconnect', async () => {
        const account = await createServerAccount(server.url);
        const { runtime, services } = await createDevice(account);
        services.online.setValue(false);
        await writeMessages(runtime, 'First');
        services.getCurrentTime = () => 0;
        await writeMessages(runtime, 'Second');
        const restartedRuntime = await startRuntime(services);
        expect(await syncMessages(restartedRuntime)).toEqual(['First: queued', 'Second: queued']);

        services.online.setValue(true);
        await waitForState(restartedRuntime.support.supportStore, ({ messages }) =>
            messages.every(({ state }) => state === 'sent'),
        );

        expect(await fetchBodies(account)).toEqual(['First', 'Second']);
    });

    it('delivers a message once when its response is lost', async () => {
        const account = await createServerAccount(server.url);
        const { runtime, network } = await createDevice(account);
        network.handlers[SEND_ROUTE] = (request) => fetch(request).then(() => failRequest(request));
        await writeMessages(runtime, 'First', 'Second');
        network.handlers = {};

        expect(await syncMessages(runtime)).toEqual(['First: sent', 'Second: sent']);
        expect(await fetchBodies(account)).toEqual(['First', 'Second']);
    });

    it.each([429, 503])('keeps a message queued after status %i', async (status) => {
        const { runtime, network } = await createDevice();
        network.handlers[SEND_ROUTE] = refuseRequest(status, 'try_later');
        await writeMessages(runtime, 'Hello');

        expect(await syncMessages(runtime)).toEqual(['Hello: queued']);
    });

    it('records why a message was refused and sends the next one', async () => {
        const { runtime } = await createDevice();

        await writeMessages(runtime, 'x'.repeat(5_001), 'Short');

        expect(runtime.support.supportStore.getState().messages).toMatchObject([
            { state: 'refused', refusalReason: expect.stringMatching(/5,?000/) },
            { state: 'sent', body: 'Short' },
        ]);
    });

    it('replaces a device token that the server has retired', async () => {
        const { runtime, network } = await createDevice();
        network.handlers[SEND_ROUTE] = refuseRequest(410, 'device_token_retired');
        await writeMessages(runtime, 'Hello');
        network.handlers = {};

        expect(await syncMessages(runtime)).toEqual(['Hello: sent']);
        const tokens = network.listRequests().map(({ headers }) => headers.get('X-Device-Token'));
        expect(tokens.at(-1)).not.toBe(tokens[0]);
    });
});

describe('replies', () => {
    it('are fetched on a live event and stay read after a restart', async () => {
        const { runtime, services } = await createDevice();
        const question = randomUUID();
        await writeMessages(runtime, question);
        await sendAgentReply(server.url, question, 'Answer');

        services.liveUpdates.emitEvent('support_changed');
        await waitForState(
            runtime.support.supportStore,
            (state) => countUnreadReplies(state) === 1,
        );
        await runtime.support.markRepliesRead();

        const restartedRuntime = await startRuntime(services);
        expect(await syncMessages(restartedRuntime)).toEqual([`${question}: sent`, 'Answer: sent']);
        expect(getUnreadCount(restartedRuntime)).toBe(0);
    });

    it('count as read on a new device if the user has answered them', async () => {
        const account = await createServerAccount(server.url);
        const first = await createDevice(account);
        for (const question of [randomUUID(), randomUUID()]) {
            await writeMessages(first.runtime, question);
            await sendAgentReply(server.url, question, 'Answer');
        }

        const second = await createDevice(account);

        expect(await syncMessages(second.runtime)).toHaveLength(4);
        expect(getUnreadCount(second.runtime)).toBe(1);
    });

    it('are not awaited on a socket in the background', async () => {
        const { runtime, services, subscribe } = await createDevice();
        const unsubscribe = jest.fn();
        subscribe.mockReturnValue(unsubscribe);
        await writeMessages(runtime, 'Hello');

        services.foreground.setValue(false);

        expect(subscribe).toHaveBeenCalledTimes(1);
        expect(unsubscribe).toHaveBeenCalledTimes(1);
    });
});

describe('session changes', () => {
    let account: TestAccount;
    beforeEach(async () => {
        account = await createServerAccount(server.url);
    });

    const createDeviceWithPendingClaim = async () => {
        const device = await createDevice();
        await writeMessages(device.runtime, 'As guest');
        device.network.handlers[CLAIM_ROUTE] = failRequest;
        await device.runtime.account.signIn(account);
        await device.runtime.support.syncThread();
        device.network.handlers = {};
        return device;
    };

    it('joins the signed-out thread to the account at sign-in', async () => {
        const { runtime } = await createDevice();
        await writeMessages(runtime, 'As guest');

        await runtime.account.signIn(account);
        await writeMessages(runtime, 'Signed in');

        expect(await syncMessages(runtime)).toEqual(['As guest: sent', 'Signed in: sent']);
        expect(await fetchBodies(account)).toEqual(['As guest', 'Signed in']);
    });

    it('completes an interrupted claim at the next launch', async () => {
        const { services } = await createDeviceWithPendingClaim();

        await syncMessages(await startRuntime(services));

        expect(await fetchBodies(account)).toEqual(['As guest']);
    });

    it('keeps an interrupted claim from another account', async () => {
        const { runtime } = await createDeviceWithPendingClaim();
        await runtime.account.signOut();

        await runtime.account.signIn(await createServerAccount(server.url));

        expect(await syncMessages(runtime)).toEqual([]);
    });

    it('deletes the thread from the phone at sign-out', async () => {
        const { runtime, services } = await createDevice(account);
        await writeMessages(runtime, 'Private');

        await runtime.account.signOut();

        expect(await syncMessages(runtime)).toEqual([]);
        const connection = await services.openDatabase();
        expect(await connection.execute('SELECT body FROM support_messages')).toEqual([]);
    });

    it('uses a new device token after a sign-in and sign-out', async () => {
        const { runtime, network } = await createDeviceWithPendingClaim();
        await runtime.account.signOut();

        await writeMessages(runtime, 'Guest again');

        expect(await syncMessages(runtime)).toEqual(['Guest again: sent']);
        const [first, second] = network.listRequests(SEND_ROUTE);
        expect(second.headers.get('X-Device-Token')).not.toBe(first.headers.get('X-Device-Token'));
    });

    it('sends a queued message only once its author signs in again', async () => {
        const { runtime, services, network } = await createDevice(account);
        services.online.setValue(false);
        await writeMessages(runtime, 'Private');
        await runtime.account.signOut();
        services.online.setValue(true);
        expect(await syncMessages(runtime)).toEqual([]);
        await runtime.account.signIn(await createServerAccount(server.url));
        expect(await syncMessages(runtime)).toEqual([]);
        expect(network.listRequests(SEND_ROUTE)).toEqual([]);
        await runtime.account.signOut();

        await runtime.account.signIn(account);

        expect(await syncMessages(runtime)).toEqual(['Private: sent']);
    });

    it('keeps the thread and its queue while the sign-in is expired', async () => {
        const { runtime, network } = await createDevice(account);
        await writeMessages(runtime, 'Before');
        network.handlers[SEND_ROUTE] = refuseRequest(401, 'unauthorized');
        await writeMessages(runtime, 'After');
        await waitForState(runtime.sessionStore, ({ token }) => token === null);
        network.handlers = {};

        expect(await syncMessages(runtime)).toEqual(['Before: sent', 'After: queued']);
    });
});
