import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { AlbumDraft } from '../../src/types/album';
import {
    createServerAccount,
    requestJson,
    type TestAccount,
} from '../../test/support/serverAccounts';
import { API_URL } from './addresses';

interface Credentials {
    email: string;
    password: string;
}

export const SAMPLE_COLLECTOR = { email: 'collector@example.com', password: 'gatefold-dev' };
const SAMPLE_AGENT = { email: 'agent@example.com', password: 'gatefold-dev' };

const startSharing = async (token: string) =>
    (await requestJson<{ url: string }>(`${API_URL}/share`, { token, body: {} })).url;

/** Returns the share link of the dev seed's collection. */
export const shareSampleList = async () => {
    const { token } = await requestJson<{ token: string }>(`${API_URL}/auth/login`, {
        body: SAMPLE_COLLECTOR,
    });
    return startSharing(token);
};

/** Creates an account that shares `drafts`. The id of each album is its index. */
export const createListOwner = async (drafts: AlbumDraft[]) => {
    const owner = await createServerAccount(API_URL);
    const timestamp = new Date().toISOString();
    const albums = drafts.map((draft, albumIndex) => ({
        ...draft,
        id: String(albumIndex),
        tracks: draft.tracks.map((track, trackIndex) => ({ ...track, id: String(trackIndex) })),
        addedAt: timestamp,
        updatedAt: timestamp,
    }));
    await requestJson(`${API_URL}/sync/push`, { token: owner.token, body: { albums } });
    return { ...owner, shareUrl: await startSharing(owner.token) };
};

export const sendSupportMessage = ({ token }: TestAccount, body: string) => {
    const diagnostics = { 'App version': '1.0.0', System: 'iOS 19.1', 'Pending changes': '3' };
    return requestJson(`${API_URL}/support/messages`, {
        token,
        body: { id: randomUUID(), body, diagnostics },
    });
};

export const submitSignIn = async (page: Page, { email, password }: Credentials) => {
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password').fill(password);
    await page.getByRole('button', { name: 'Sign In' }).click();
};

export const openSignedInPage = async (page: Page, path: string, credentials: Credentials) => {
    await page.goto(API_URL + path);
    await submitSignIn(page, credentials);
    await page.waitForURL(API_URL + path);
};

export const openInbox = (page: Page) => openSignedInPage(page, '/inbox', SAMPLE_AGENT);

/** Opens the inbox conversation whose author or last message contains `text`. */
export const openConversation = async (page: Page, text: string) => {
    await page.getByRole('link', { name: text }).click();
    await page.waitForURL(/\/inbox\/\d+/);
};

/** Sends `body` from a new account, opens it once it reaches the inbox, and returns the account. */
export const openNewConversation = async (page: Page, body: string) => {
    const author = await createServerAccount(API_URL);
    await sendSupportMessage(author, body);
    await openConversation(page, author.email);
    return author;
};

export const sendReply = async (page: Page, body: string) => {
    await page.getByRole('textbox', { name: 'Reply' }).fill(body);
    await page.getByRole('button', { name: 'Send reply' }).click();
    await expect(page.getByRole('log')).toContainText(body);
};
