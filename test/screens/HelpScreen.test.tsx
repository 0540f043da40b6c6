import { act, screen, waitFor } from '@testing-library/react-native';

import {
    createJsonResponse,
    createRecordingNetwork,
    failRequest,
    refuseRequest,
} from '../support/recordingNetwork';
import { enterText, pressButton, pressText, renderApp } from '../support/renderApp';
import { storeSession } from '../support/storedSession';
import { createTestServices } from '../support/testServices';

const SEND_ROUTE = 'POST /support/messages';

const openHelp = async (services = createTestServices()) => {
    const thread: object[] = [];
    const appendMessage = (fields: object) =>
        thread.push({
            userId: null,
            fromSupport: false,
            sentAt: new Date().toISOString(),
            ...fields,
        });
    const network = createRecordingNetwork(async (request) => {
        if (request.method === 'GET') {
            return createJsonResponse({ messages: thread });
        }
        appendMessage(await request.json());
        return createJsonResponse(thread.at(-1));
    });
    await renderApp({ services: { ...services, fetch: network.fetch } });
    await pressButton('Help');
    return { services, network, thread, appendMessage };
};

const writeMessage = async (body: string) => {
    await enterText('Message', body);
    await pressButton('Send');
};

const openRefusedMessage = async () => {
    const help = await openHelp();
    help.network.handlers[SEND_ROUTE] = refuseRequest(422, 'invalid', 'The text is not valid.');
    await writeMessage('Hello');
    await pressText(/^Not sent\. The text is not valid\./);
    help.network.handlers = {};
    return help;
};

it('greets a new user without a request', async () => {
    const { network } = await openHelp();

    expect(await screen.findByText(/^Hi! Ask a question/)).toBeVisible();
    expect(network.listRequests()).toEqual([]);
});

it.each([
    ['blank', ' \n '],
    ['too long', 'x'.repeat(5_001)],
])('does not send a message that is %s', async (_name, body) => {
    await openHelp();

    await enterText('Message', body);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('counts the length in code points', async () => {
    await openHelp();

    await enterText('Message', '🎷'.repeat(5_002));

    expect(screen.getByText(/Remove 2 or send it in parts/)).toBeVisible();
});

it('keeps the draft when Help is closed', async () => {
    await openHelp();
    await enterText('Message', 'Half a thought');

    await pressButton('Back');
    await pressButton('Help');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

it('shows a message as queued while offline', async () => {
    const { services } = await openHelp();
    await act(() => services.online.setValue(false));

    await writeMessage('Hello');

    expect(await screen.findByText('Queued')).toBeVisible();
    expect(screen.getByText('Offline. Your messages will send later.')).toBeVisible();
});

it('says when support is unreachable, and sends on Retry', async () => {
    const { network, thread } = await openHelp();
    network.handlers[SEND_ROUTE] = failRequest;
    await writeMessage('Hello');
    await screen.findByText(/^Couldn't reach support/);

    network.handlers = {};
    await pressButton('Retry');

    await waitFor(() => expect(thread).toMatchObject([{ body: 'Hello' }]));
});

it('asks for a sign-in when it has expired', async () => {
    const services = createTestServices();
    await storeSession(services, { isExpired: true });

    await openHelp(services);

    expect(await screen.findByText(/^Sign in again to send/)).toBeVisible();
});

it('attaches the previewed diagnostics to one message', async () => {
    const { thread } = await openHelp();
    await pressButton('Attach diagnostic info');
    await screen.findByText('Free version');
    await pressButton('Attach');

    await writeMessage('First');
    await writeMessage('Second');

    await waitFor(() =>
        expect(thread).toMatchObject([
            { diagnostics: { Account: 'Signed out', Unlock: 'Free version' } },
            { diagnostics: null },
        ]),
    );
});

it('sends a refused message again on request', async () => {
    const { thread } = await openRefusedMessage();

    await pressButton('Retry');

    await waitFor(() => expect(thread).toMatchObject([{ body: 'Hello' }]));
});

it('deletes a refused message on request', async () => {
    await openRefusedMessage();

    await pressButton('Delete Message');

    await waitFor(() => expect(screen.queryByText('Hello', { hidden: true })).toBeNull());
});

it('keeps the text when the message cannot be stored', async () => {
    const { services } = await openHelp();
    jest.spyOn(console, 'warn').mockImplementation();
    await (await services.openDatabase()).execute('PRAGMA query_only = ON');

    await writeMessage('Hello');

    await screen.findByText(/^That didn't work/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

it('badges the help button until a reply is read', async () => {
    const { services, thread, appendMessage } = await openHelp();
    await writeMessage('Hello');
    await waitFor(() => expect(thread).toHaveLength(1));
    await pressButton('Back');

    appendMessage({ id: 'reply', body: 'How can we help?', fromSupport: true });
    await act(() => services.liveUpdates.emitEvent('support_changed'));
    await pressButton('Help, 1 unread reply');
    await screen.findByText('How can we help?');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Help' })).toBeVisible();
});
