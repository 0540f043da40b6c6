import { act, screen } from '@testing-library/react-native';

import {
    createFakeBilling,
    FAKE_OUTCOME_KEY,
    type FakeBillingOutcome,
} from '../../dev/fakeBilling';
import { buildDrafts } from '../support/factories';
import { createMemoryStorage } from '../support/fakePlatform';
import {
    createJsonResponse,
    createRecordingNetwork,
    failRequest,
    refuseRequest,
} from '../support/recordingNetwork';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const BUY_LABEL = 'Buy for $9.99';
const VERIFY_ROUTE = 'POST /entitlement/verify';

const openUnlock = async (initialOutcome: FakeBillingOutcome = 'success') => {
    const storage = createMemoryStorage();
    const setOutcome = (outcome: FakeBillingOutcome) => storage.setItem(FAKE_OUTCOME_KEY, outcome);
    await setOutcome(initialOutcome);
    const network = createRecordingNetwork(async () => createJsonResponse({ unlocked: true }));
    const services = createTestServices({
        billing: createFakeBilling(storage),
        fetch: network.fetch,
    });
    await renderApp({
        services,
        albums: [...buildDrafts(2), ...buildDrafts(1, { list: 'wishlist' })],
    });
    await pressButton('Settings');
    await pressButton(/^Unlock/);
    return { services, network, setOutcome };
};

it('counts both lists against the limit', async () => {
    await openUnlock();

    expect(await screen.findByText(/holds 100 albums, and you have 3\./)).toBeVisible();
});

it('shows the unlock in Settings after a purchase', async () => {
    await openUnlock();

    await pressButton(BUY_LABEL);
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Unlocked, No album limit' })).toBeVisible();
});

it('offers no purchase while the price loads', async () => {
    await openUnlock('no-response');

    expect(await screen.findByRole('button', { name: 'Loading Price…' })).toBeDisabled();
});

it('loads the price again after the store was unavailable', async () => {
    const { setOutcome } = await openUnlock('unavailable');
    await screen.findByText("Couldn't reach the store");
    await setOutcome('success');

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

it('disables both buttons during a purchase', async () => {
    const { setOutcome } = await openUnlock();
    await screen.findByText(BUY_LABEL);
    await setOutcome('no-response');

    await pressButton(BUY_LABEL);

    expect(await screen.findByRole('button', { name: 'Purchasing…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore Purchase' })).toBeDisabled();
});

it.each([
    ['cancel', BUY_LABEL, /^Purchase cancelled/],
    ['failure', BUY_LABEL, "The purchase didn't go through"],
    ['failure', 'Restore Purchase', "Couldn't restore your purchase"],
    ['success', 'Restore Purchase', 'No purchase to restore'],
] as const)(
    'stays locked with a message after the outcome %s of %s',
    async (outcome, label, message) => {
        await openUnlock(outcome);

        await pressButton(label);

        expect(await screen.findByText(message)).toBeVisible();
        expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
    },
);

it('unlocks by itself when a pending purchase is approved', async () => {
    const { services, setOutcome } = await openUnlock('pending');
    await pressButton(BUY_LABEL);
    await screen.findByText('Waiting for approval');

    await act(() => services.foreground.setValue(false));
    await setOutcome('success');
    await act(() => services.foreground.setValue(true));

    expect(await screen.findByText('Gatefold is unlocked')).toBeVisible();
});

it('offers a retry, and no second purchase, while the receipt is unverified', async () => {
    const { network } = await openUnlock();
    network.handlers[VERIFY_ROUTE] = failRequest;
    await pressButton(BUY_LABEL);
    await screen.findByText('Paid, but not confirmed yet');
    expect(screen.queryByText(BUY_LABEL)).toBeNull();

    network.handlers = {};
    await pressButton('Retry');

    expect(await screen.findByText('Gatefold is unlocked')).toBeVisible();
});

it('explains a refused receipt', async () => {
    const { network } = await openUnlock();
    network.handlers[VERIFY_ROUTE] = refuseRequest(422, 'invalid_receipt');

    await pressButton(BUY_LABEL);

    expect(await screen.findByText("Couldn't confirm your purchase")).toBeVisible();
});
