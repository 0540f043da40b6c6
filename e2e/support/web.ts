import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { AlbumDraft } from '../../src/types/album';
import { API_URL } from './addresses';

/** The password of the dev seed's collector and agent, and of the owners created here. */
export const PASSWORD = 'gatefold-dev';

export interface ListOwner {
    email: string;
    shareUrl: string;
    /** Sends an API request with the owner's bearer token. */
    sendRequest: (method: string, path: string, body?: object) => Promise<Response>;
}

const sendApiRequest = async (method: string, path: string, body?: object, token?: string) => {
    const response = await fetch(API_URL + path, {
        method,
        headers: {
            'Content-Type': 'application/json',
            ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
    });
    expect(response.ok, `${method} ${path} returned status ${response.status}`).toBe(true);
    return response;
};

const startSharing = async (authPath: string, email: string): Promise<ListOwner> => {
    const authResponse = await sendApiRequest('POST', authPath, { email, password: PASSWORD });
    const { token } = (await authResponse.json()) as { token: string };
    const sendRequest: ListOwner['sendRequest'] = (method, path, body) =>
        sendApiRequest(method, path, body, token);
    const { url } = (await (await sendRequest('POST', '/share')).json()) as { url: string };
    return { email, shareUrl: url, sendRequest };
};

export const shareSampleList = () => startSharing('/auth/login', 'collector@example.com');

/** Creates an account that shares `drafts`. The id of each album is its index. */
export const createListOwner = async (drafts: AlbumDraft[] = []) => {
    const owner = await startSharing(
        '/auth/signup',
        `user.${randomUUID().slice(0, 8)}@example.com`,
    );
    const timestamp = new Date().toISOString();
    const albums = drafts.map((draft, albumIndex) => ({
        ...draft,
        id: String(albumIndex),
        tracks: draft.tracks.map((track, trackIndex) => ({ ...track, id: String(trackIndex) })),
        addedAt: timestamp,
        updatedAt: timestamp,
    }));
    await owner.sendRequest('POST', '/sync/push', { albums });
    return owner;
};

export const sendSupportMessage = (owner: ListOwner, body: string) =>
    owner.sendRequest('POST', '/support/messages', {
        id: randomUUID(),
        body,
        diagnostics: { 'App version': '1.0.0', System: 'iOS 19.1', 'Pending changes': '3' },
    });

export const submitSignIn = async (page: Page, email: string, password = PASSWORD) => {
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password').fill(password);
    await page.getByRole('button', { name: 'Sign In' }).click();
};

export const openSignedInPage = async (page: Page, path: string, email: string) => {
    await page.goto(API_URL + path);
    await submitSignIn(page, email);
    await page.waitForURL(API_URL + path);
};

export const openInbox = (page: Page) => openSignedInPage(page, '/inbox', 'agent@example.com');

/** Opens the inbox conversation whose author or last message contains `text`. */
export const openConversation = async (page: Page, text: string) => {
    await page.getByRole('link', { name: text }).click();
    await page.waitForURL(/\/inbox\/\d+/);
};

export const sendReply = async (page: Page, body: string) => {
    await page.getByRole('textbox', { name: 'Reply' }).fill(body);
    await page.getByRole('button', { name: 'Send reply' }).click();
    await expect(page.getByRole('log')).toContainText(body);
};
