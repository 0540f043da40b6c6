import { fireEvent, screen } from '@testing-library/react-native';

import { createJsonResponse, createRecordingNetwork } from '../support/recordingNetwork';
import { pressButton, renderApp } from '../support/renderApp';
import { storeSession } from '../support/storedSession';
import { createTestServices } from '../support/testServices';

const SHARE_URL = 'https://gatefold.example/s/first';
const SHARED_ACCOUNT = { shareEnabled: true, shareSlug: 'first', shareUrl: SHARE_URL };

const openAccount = async (session?: Parameters<typeof storeSession>[1]) => {
    const network = createRecordingNetwork();
    const links = {
        copyLink: jest.fn(async () => undefined),
        shareLink: jest.fn(async () => undefined),
    };
    const services = createTestServices({ fetch: network.fetch, links });
    await storeSession(services, session);
    await renderApp({ services });
    await pressButton(/^Account/);
    const shareSwitch = await screen.findByRole('switch', { name: /^Share List/ });
    return { network, links, shareSwitch };
};

it('shows the link once sharing is on', async () => {
    const { network, shareSwitch } = await openAccount();
    network.handlers['POST /share'] = async () =>
        createJsonResponse({ slug: 'first', url: SHARE_URL });

    await fireEvent.press(shareSwitch);

    expect(await screen.findByText('gatefold.example/s/first')).toBeVisible();
});

it.each([
    ['Copy link', 'copyLink'],
    ['Send Link', 'shareLink'],
] as const)('passes the full address on with %s', async (label, method) => {
    const { links } = await openAccount(SHARED_ACCOUNT);

    await pressButton(label);

    expect(links[method]).toHaveBeenCalledWith(SHARE_URL);
});

it('keeps the link when New Link is cancelled', async () => {
    const { network } = await openAccount(SHARED_ACCOUNT);

    await pressButton('New Link');
    await pressButton('Cancel');

    expect(network.listRequests('POST /share')).toEqual([]);
});

it('still shows sharing as on when turning it off fails', async () => {
    const { shareSwitch } = await openAccount(SHARED_ACCOUNT);

    await fireEvent.press(shareSwitch);
    await pressButton('Stop Sharing');

    expect(
        await screen.findByText(/^Your list is still shared\. Couldn't reach/),
    ).toBeOnTheScreen();
    expect(shareSwitch).toBeChecked();
});
