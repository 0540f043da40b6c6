import { expect, type Page } from '@playwright/test';

import { buildCsv, DISCOGS_CSV } from '../../test/support/csvFixtures';
import { getButton, getText, openApp } from '../support/app';
import { saveScreenshot, test } from '../support/screenshots';
import { chooseFile, downloadExport, openFromSettings } from '../support/transfer';

const HOME_MADE_CSV = `Band;Album;Bought;Price
安東ウメ子;ウポポ サンケ;02/03/2024;24,90 €
Fiona Apple;${'When the Pawn Hits the Conflicts '.repeat(6)};04/05/2024;12
Nina Simone;;;`;

const saveState = async (page: Page, name: string, visibleText: string | RegExp) => {
    await expect(getText(page, visibleText).first()).toBeVisible();
    await saveScreenshot(page, name);
};

test('import and export', async ({ page }) => {
    await openApp(page);
    await openFromSettings(page, 'Export');
    await saveState(page, 'export-empty', 'Nothing to export yet');

    await getButton(page, 'Import a File').click();
    await saveState(page, 'import-start', 'Works with');
    await chooseFile(page, 'collector-collection.csv', DISCOGS_CSV);
    await saveState(page, 'import-preview', 'Import 4 Albums');
    await getText(page, 'Skipped').evaluate((element) => element.scrollIntoView());
    await saveState(page, 'import-columns', 'Columns');
    await getButton(page, /^Artist,/).click();
    await saveState(page, 'import-column-sheet', 'What is in “Artist”?');
    await page.getByRole('radio', { name: 'Artist' }).click();

    await getButton(page, 'Import 4 Albums').click();
    await saveState(page, 'import-done', /^Found details/);
    await getButton(page, 'Back').click();
    await saveState(page, 'export-options', 'Your 4 albums');

    const backup = await downloadExport(page, 'Export Backup');
    await getButton(page, 'Back').click();
    await getButton(page, /^Import(,|$)/).click();
    await getButton(page, 'Undo Import').click();
    await saveState(page, 'import-undo', 'Undo this import?');
    await getButton(page, 'Cancel').click();
    await chooseFile(page, backup.name, backup.content);
    await saveState(page, 'import-backup-present', /^Backup of/);
});

test('files that need attention', async ({ page, context }) => {
    await openApp(page);
    await openFromSettings(page, 'Import');
    await chooseFile(page, 'records.csv', Buffer.from('Björk,Post', 'latin1'));
    await saveState(page, 'import-unreadable', "Can't read this file");
    await chooseFile(page, 'titles.csv', 'Title,Year\nBlue,1971');
    await saveState(page, 'import-missing-column', 'Which column has the artist?');
    await chooseFile(page, 'My records (final version, copied from the laptop).csv', HOME_MADE_CSV);
    await saveState(page, 'import-date-question', /^Which date is/);

    await chooseFile(page, 'shelves.csv', buildCsv(2_500));
    await saveState(page, 'import-limit', /^Room for 100/);
    await getButton(page, 'Import 100 Albums').click();
    await saveState(page, 'import-done-limit', /^[1-9]0 of 100 checked/);
    await getButton(page, 'View Collection').click();
    await saveState(page, 'import-list-banner', 'Finding covers and tracks');
    await getButton(page, /^Finding covers/).click();
    await context.setOffline(true);
    await saveState(page, 'import-offline', 'Covers need internet');
});

test('work in progress and failure', async ({ page }) => {
    await openApp(page);
    await openFromSettings(page, 'Import');
    await chooseFile(page, 'shelves.csv', buildCsv(3));
    await getButton(page, 'Import 3 Albums').click();
    await getButton(page, 'View Collection').click();
    await openFromSettings(page, 'Export');

    // Each state lasts a moment, so the browser call that would end it is made to fail or hang.
    await page.evaluate(() => {
        crypto.subtle.digest = () => Promise.reject(new Error('No space left on device'));
    });
    await getButton(page, 'Export Backup').click();
    await saveState(page, 'export-error', "Couldn't export");
    await page.evaluate(() => {
        crypto.subtle.digest = () => new Promise(() => undefined);
    });
    await getButton(page, 'Export Backup').click();
    await saveState(page, 'export-progress', 'Full backup');

    await getButton(page, 'Back').click();
    await getButton(page, /^Import(,|$)/).click();
    await chooseFile(page, 'collection.csv', DISCOGS_CSV);
    await expect(getButton(page, 'Import 4 Albums')).toBeVisible();
    await page.evaluate(() => {
        Worker.prototype.postMessage = () => undefined;
    });
    await getButton(page, 'Import 4 Albums').click();
    await saveState(page, 'import-progress', 'Adding your albums');

    await getButton(page, 'Back').click();
    await getButton(page, /^Import(,|$)/).click();
    await chooseFile(page, 'collection.csv', DISCOGS_CSV);
    await saveScreenshot(page, 'import-loading');
});
