import { expect, test } from '@playwright/test';

import { buildDraft } from '../test/support/factories';
import { API_URL } from './support/addresses';
import { getButton, getField, getText, openApp, restartApp } from './support/app';
import { fetchSampleAlbum } from './support/sampleAlbums';

test('acceptance 6: edited personal fields show after a restart', async ({ page }) => {
    await openApp(page, [buildDraft()]);
    await getText(page, 'Kind of Blue').click();
    await getButton(page, 'Edit').click();

    await page.getByRole('radio', { name: '4 stars' }).click();
    await getField(page, 'Notes').fill('Six-eye label');
    await getField(page, 'Price').fill('12.50');
    await getField(page, 'Store').fill('Corner Records');
    await getButton(page, 'Save').click();
    await expect(getText(page, 'Changes saved')).toBeVisible();
    await restartApp(page);
    await getText(page, 'Kind of Blue').click();

    await expect(page.getByRole('img', { name: 'Rated 4 out of 5' })).toBeVisible();
    await expect(getText(page, 'Six-eye label')).toBeVisible();
    await expect(getText(page, '$12.50 · Corner Records')).toBeVisible();
});

test("a saved album's cover shows without the server", async ({ page }) => {
    await openApp(page, [await fetchSampleAlbum({ barcode: '074646493526' })]);
    await expect
        .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
        .toContain('provider-');

    await page.route(`${API_URL}/**`, (route) => route.abort());
    await restartApp(page);

    await expect(page.locator('img[src^="blob:"]')).toBeVisible();
});
