import { expect, test, type Page } from '@playwright/test';

import { buildDraft } from '../test/support/factories';
import { createAccount, signIn } from './support/account';
import { getButton, getText, openApp } from './support/app';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const getShareSwitch = (page: Page) => page.getByRole('switch', { name: 'Share List' });

const copyLink = async (page: Page) => {
    await getButton(page, 'Copy link').click();
    await expect(getText(page, 'Link copied')).toBeVisible();
    return page.evaluate(() => navigator.clipboard.readText());
};

test.beforeEach(async ({ page }) => {
    await openApp(page, [buildDraft()]);
    await signIn(page, await createAccount());
    await getShareSwitch(page).click();
});

test('acceptance 10: the link shows the list until sharing is turned off', async ({
    page,
    browser,
}) => {
    const viewerPage = await browser.newPage();
    await viewerPage.goto(await copyLink(page));
    await expect(viewerPage.getByRole('link', { name: /Kind of Blue/ })).toBeVisible();
    await expect(viewerPage.locator('form[method=post]')).toHaveCount(0);

    await getShareSwitch(page).click();
    await getButton(page, 'Stop Sharing').click();
    await expect(getShareSwitch(page)).not.toBeChecked();

    await viewerPage.reload();
    await expect(viewerPage.getByRole('heading', { name: /not available/ })).toBeVisible();
    await viewerPage.close();
});

test('New Link replaces the link', async ({ page, request }) => {
    const oldLink = await copyLink(page);

    await getButton(page, 'New Link').click();
    await getButton(page, 'Create New Link').click();
    await expect(getText(page, 'New link created')).toBeVisible();

    expect((await request.get(oldLink)).status()).toBe(404);
    expect((await request.get(await copyLink(page))).status()).toBe(200);
});
