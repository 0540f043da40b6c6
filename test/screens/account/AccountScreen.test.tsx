import { fireEvent, screen } from '@testing-library/react-native';

import { buildDrafts } from '../../support/factories';
import { createJsonResponse } from '../../support/recordingNetwork';
import { enterText, pressButton, renderApp } from '../../support/renderApp';
import { ACCOUNT } from '../../support/storedSession';
import { createTestServices } from '../../support/testServices';

const createFieldError = (status: number, fieldName: string, message: string) =>
    createJsonResponse(
        { error: { code: 'refused', message: 'Refused', fields: { [fieldName]: [message] } } },
        status,
    );

/** Opens Account with a server that answers only the paths in `responses`. */
const openAccount = async (responses: Record<string, Response> = {}) => {
    const fetch = async ({ url }: Request) =>
        responses[new URL(url).pathname] ?? Promise.reject(new TypeError('No response'));
    await renderApp({ services: createTestServices({ fetch }), albums: buildDrafts(2) });
    await pressButton('Account');
};

const submitField = async (label: string, text: string) => {
    await enterText(label, text);
    await fireEvent(screen.getByLabelText(label), 'submitEditing');
};

const submitCredentials = async (formName: string, password = 'long enough') => {
    await pressButton(formName);
    await enterText('Email', ACCOUNT.email);
    await submitField('Password', password);
};

const signIn = async (responses: Record<string, Response> = {}) => {
    const session = createJsonResponse({ token: 'token', account: ACCOUNT });
    await openAccount({ '/auth/login': session, ...responses });
    await submitCredentials('Sign In');
    await screen.findByText('Sync failed');
};

it('shows a validation error beside its field', async () => {
    await openAccount();

    await submitCredentials('Create Account', 'short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it("shows the server's error beside its field", async () => {
    await openAccount({ '/auth/signup': createFieldError(409, 'email', 'This email is taken.') });

    await submitCredentials('Create Account');

    expect(await screen.findByText('This email is taken.')).toBeOnTheScreen();
});

it('keeps the typed email when the server is unreachable', async () => {
    await openAccount();

    await submitCredentials('Sign In');

    await screen.findByText(/Couldn't reach Gatefold/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(ACCOUNT.email);
});

it('counts the waiting changes after a failed sync', async () => {
    await signIn();

    expect(await screen.findByText(/2 changes waiting to sync/)).toBeOnTheScreen();
});

it('confirms Sign Out with the number of unsent changes', async () => {
    await signIn();

    await pressButton('Sign Out');

    expect(await screen.findByText('Sign out with 2 unsent changes?')).toBeOnTheScreen();
});

it('confirms a changed password', async () => {
    await signIn({ '/account/password': new Response(null, { status: 204 }) });
    await pressButton('Change Password');

    await enterText('Current password', 'long enough');
    await submitField('New password', 'even longer now');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

it('warns before deleting an account that the phone could not sync with', async () => {
    await signIn();
    await pressButton('Delete Account');

    await submitField('Password', 'long enough');

    expect(await screen.findByText(/may not have all of your account's albums/)).toBeOnTheScreen();
});
