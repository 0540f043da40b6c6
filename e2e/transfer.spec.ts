import { expect, test } from '@playwright/test';

import { DISCOGS_CSV } from '../test/support/csvFixtures';
import { getButton, getText, openApp, restartApp } from './support/app';
import { fetchSampleAlbum } from './support/sampleAlbums';
import { chooseFile, downloadExport, openFromSettings } from './support/transfer';

test('imports a Discogs export through the picker and finds its tracks', async ({ page }) => {
    await openApp(page);
    await getButton(page, /^Import a/).click();
    await chooseFile(page, 'collection.csv', DISCOGS_CSV);
    await getButton(page, 'Import 4 Albums').click();
    await expect(getText(page, /^Found details for/)).toBeVisible();

    await getButton(page, 'View Collection').click();
    await expect(getText(page, /4 \/ 100/)).toBeVisible();
    await getText(page, 'OK Computer').click();
    await expect(getText(page, 'Airbag')).toBeVisible();

    await restartApp(page);
    await openFromSettings(page, 'Import');
    await chooseFile(page, 'collection.csv', DISCOGS_CSV);
    await expect(page.getByLabel('4 already here')).toBeVisible();
});

test('restores a backup on another device', async ({ page, browser }) => {
    await openApp(page, [await fetchSampleAlbum({ title: 'Mezzanine' })]);
    await openFromSettings(page, 'Export');
    const backup = await downloadExport(page, 'Export Backup');

    const otherPage = await browser.newPage();
    await openApp(otherPage);
    await openFromSettings(otherPage, 'Import');
    await chooseFile(otherPage, backup.name, backup.content);
    await getButton(otherPage, 'Restore 1 Album').click();
    await getButton(otherPage, 'View Collection').click();
    await getText(otherPage, 'Mezzanine').click();

    await expect(getText(otherPage, 'Teardrop')).toBeVisible();
    await otherPage.close();
});
