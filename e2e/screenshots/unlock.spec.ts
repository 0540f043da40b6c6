import { expect, type Page } from '@playwright/test';

import { buildDrafts } from '../../test/support/factories';
import { getButton, getText, openApp } from '../support/app';
import { fetchSampleAlbum } from '../support/sampleAlbums';
import { saveScreenshot, test } from '../support/screenshots';
import { BUY_LABEL, openUnlock, setBillingOutcome } from '../support/unlock';

const VERIFY_URL = '**/entitlement/verify';

const saveState = async (page: Page, name: string, expectedText: string | RegExp) => {
    await expect(getText(page, expectedText)).toBeVisible();
    await saveScreenshot(page, `unlock-${name}`);
};

const reopenUnlock = async (page: Page) => {
    await getButton(page, 'Close').click();
    await getButton(page, /^Unlock/).click();
};

test('unlock purchase', async ({ page }) => {
    const titles = ['Hounds of Love', 'Mezzanine', 'Homogenic'];
    const albums = await Promise.all(titles.map((title) => fetchSampleAlbum({ title })));
    await openApp(page, [...buildDrafts(97), ...albums]);
    await openUnlock(page);
    await saveState(page, 'ready', BUY_LABEL);
    await getButton(page, 'Restore Purchase').click();
    await saveState(page, 'nothing-to-restore', 'No purchase to restore');

    for (const [outcome, expectedText] of [
        ['cancel', /^Purchase cancelled/],
        ['failure', /didn't go through/],
        ['pending', 'Waiting for approval'],
    ] as const) {
        await setBillingOutcome(page, outcome);
        await getButton(page, BUY_LABEL).click();
        await saveState(page, outcome, expectedText);
    }

    await setBillingOutcome(page, 'success');
    await page.route(VERIFY_URL, (route) => route.abort());
    await getButton(page, BUY_LABEL).click();
    await saveState(page, 'unverified', 'Paid, but not confirmed yet');
    await page.route(VERIFY_URL, (route) =>
        route.continue({ postData: { store: 'apple', receipt: 'invalid' } }),
    );
    await saveState(page, 'rejected', "Couldn't confirm your purchase");
    await page.unroute(VERIFY_URL);
    await getButton(page, 'Restore Purchase').click();
    await saveState(page, 'unlocked', 'Gatefold is unlocked');
});

test('unlock declined at the limit', async ({ page }) => {
    await openApp(page, buildDrafts(100));
    await getButton(page, 'Add Album').click();
    await getButton(page, 'Close').click();
    await saveState(page, 'declined', /^You can still check/);
});

test('unlock store states', async ({ page }) => {
    await openApp(page);
    await openUnlock(page);
    await expect(getButton(page, BUY_LABEL)).toBeVisible();
    await setBillingOutcome(page, 'no-response');
    await getButton(page, BUY_LABEL).click();
    await saveState(page, 'purchasing', 'Purchasing…');
    await reopenUnlock(page);
    await saveState(page, 'loading', 'Loading Price…');
    await setBillingOutcome(page, 'unavailable');
    await reopenUnlock(page);
    await saveState(page, 'unavailable', "Couldn't reach the store");
});
