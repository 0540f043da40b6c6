import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { AlbumDraft } from '../../src/types/album';
import type { Credentials } from '../../src/types/session';
import {
    createServerAccount,
    requestJson,
    type TestAccount,
} from '../../test/support/serverAccounts';
import { API_URL } from './addresses';
import { getButton, getField, getText } from './app';

/** Signs up through the API, by default with an unused email. */
export const createAccount = (email?: string) => createServerAccount(API_URL, email);

/** Goes from a tab screen to the sign-in form and submits it. */
export const submitSignIn = async (page: Page, { email, password }: Credentials) => {
    await getButton(page, 'Account').click();
    await getButton(page, 'Sign In').click();
    await getField(page, 'Email').fill(email);
    await getField(page, 'Password').fill(password);
    await getField(page, 'Password').press('Enter');
};

export const waitForBackup = (page: Page) =>
    expect(getText(page, 'Everything is backed up')).toBeVisible();

/** Signs in from a tab screen, and ends on the Account screen after the first sync. */
export const signIn = async (page: Page, credentials: Credentials) => {
    await submitSignIn(page, credentials);
    await waitForBackup(page);
};

/** Writes a version of the album `id` as another device would that had seen no earlier version. */
export const pushUnrelatedVersion = ({ token }: TestAccount, id: string, draft: AlbumDraft) => {
    const album = {
        ...draft,
        id,
        updatedAt: new Date().toISOString(),
        revisionIds: [randomUUID()],
        tracks: draft.tracks.map((track) => ({ id: randomUUID(), ...track })),
    };
    return requestJson(`${API_URL}/sync/push`, { token, body: { albums: [album] } });
};

export const confirmDialog = (page: Page, name: string) =>
    page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
