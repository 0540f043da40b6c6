import { expect, type Page } from '@playwright/test';

import type { AlbumDraft } from '../../src/types/album';
import { API_URL } from './addresses';

export const getButton = (page: Page, name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).filter({ visible: true });

export const getField = (page: Page, label: string | RegExp) =>
    page.getByRole('textbox', { name: label, exact: true }).filter({ visible: true });

/** Screens below the top one stay in the document, so only visible text counts. */
export const getText = (page: Page, text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

const waitForHome = (page: Page) => expect(getButton(page, 'Settings')).toBeVisible();

/** Opens the preview as a new device. Each browser context is one device. */
export const openApp = async (page: Page, initialAlbums?: AlbumDraft[]) => {
    await page.addInitScript((options) => Object.assign(window, { gatefoldPreview: options }), {
        apiUrl: API_URL,
        initialAlbums,
    });
    await page.goto('/');
    await waitForHome(page);
};

export const restartApp = async (page: Page) => {
    await page.reload();
    await waitForHome(page);
};
