import { expect } from '@playwright/test';

import { buildDraft, buildTrack } from '../../test/support/factories';
import { getButton, getField, getText, openApp, openTab } from '../support/app';
import { fetchSampleAlbum } from '../support/sampleAlbums';
import { saveScreenshot, saveWhenVisible, test } from '../support/screenshots';

const fetchOwnedAlbum = () =>
    fetchSampleAlbum(
        { catalogNumber: 'CL 1355' },
        {
            rating: 4,
            mediaGrade: 'VG+',
            sleeveGrade: 'VG',
            storageLocation: 'Shelf B2',
            notes: 'Six-eye label. Light crackle on side B.',
            purchasePrice: '12.50',
            purchaseStore: 'Corner Records',
            purchaseDate: '2026-03-04',
        },
    );

test('album detail', async ({ page }) => {
    await openApp(page, [await fetchOwnedAlbum()]);
    await getText(page, 'Kind of Blue').click();
    await expect(getText(page, 'So What')).toBeVisible();
    await saveScreenshot(page, 'detail-vinyl');
    await getButton(page, 'View cover').click();
    await saveScreenshot(page, 'detail-cover');
    await getButton(page, 'Close').click();
    await getText(page, 'Added').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'detail-bottom');
    await getButton(page, 'More actions').click();
    await saveScreenshot(page, 'detail-menu');
    await getButton(page, 'Delete').click();
    await saveScreenshot(page, 'detail-delete');
});

test('album detail with unusual content', async ({ page }) => {
    const longTitle = '風街ろまん Complete Sessions and Rehearsals '.repeat(6).slice(0, 200);
    await openApp(page, [
        buildDraft({ artist: 'はっぴいえんど', title: longTitle }),
        await fetchSampleAlbum(
            { barcode: '050087310851' },
            { list: 'wishlist', maxPrice: '25.00' },
        ),
    ]);
    await getText(page, /^風街ろまん/).click();
    await saveScreenshot(page, 'detail-long-title');
    await getButton(page, 'Back').click();
    await openTab(page, 'Wish List');
    await getText(page, /^Guardians/).click();
    await saveScreenshot(page, 'detail-wish');
    await getButton(page, 'Edit').click();
    await getField(page, 'Store').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'edit-wish');
});

test('box set of 1,000 tracks', async ({ page }) => {
    const tracks = Array.from({ length: 1000 }, (_, index) =>
        buildTrack({
            disc: Math.floor(index / 20) + 1,
            position: (index % 20) + 1,
            title: `Cantata BWV ${Math.floor(index / 5) + 1}, Movement ${(index % 5) + 1}`,
            lengthSec: index === 1 ? null : 120 + ((index * 37) % 200),
        }),
    );
    const title = 'The Complete Cantatas';
    await openApp(page, [buildDraft({ artist: 'Johann Sebastian Bach', title, tracks })]);
    await getText(page, title).click();
    await saveWhenVisible(page, 'Disc 1', 'detail-box-set');
    await page.mouse.wheel(0, 30_000);
    await saveWhenVisible(page, /^Disc \d\d$/, 'detail-box-set-scrolled');
    await getButton(page, 'Edit').click();
    await getField(page, 'Title').hover();
    await page.mouse.wheel(0, 30_000);
    await saveWhenVisible(page, /^Disc \d\d$/, 'edit-box-set');
});

test('manual entry', async ({ page }) => {
    await openApp(page);
    await getButton(page, 'Add Album').click();
    await getButton(page, 'Enter Manually').click();
    await saveWhenVisible(page, 'New Album', 'manual-empty');
    await getButton(page, 'Save').click();
    await saveScreenshot(page, 'manual-errors');
    await getButton(page, 'Add Track').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'manual-bottom');
    await getButton(page, 'Add Track').click();
    await saveScreenshot(page, 'manual-track');
});

test('album form', async ({ page }) => {
    await openApp(page, [
        await fetchOwnedAlbum(),
        buildDraft({ title: 'Milestones', storageLocation: 'Shelf A1' }),
    ]);
    await getText(page, 'Kind of Blue').click();
    await getButton(page, 'Edit').click();
    await getField(page, 'Year').fill('1859');
    await getButton(page, 'Save').click();
    await saveScreenshot(page, 'edit-error');
    await getField(page, 'Location').fill('Sh');
    await getField(page, 'Notes').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'edit-suggestions');
    await getButton(page, /^Media grade/).click();
    await saveScreenshot(page, 'edit-grade');
    await getText(page, 'Near Mint (NM)').click();
    await getButton(page, 'Add Track').scrollIntoViewIfNeeded();
    await getText(page, 'Reorder').click();
    await saveScreenshot(page, 'edit-reorder');
    await getText(page, 'Reorder').click();
    await getButton(page, 'Edit So What').click();
    await saveScreenshot(page, 'edit-track');
    await getButton(page, 'Done').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton(page, 'Close').click();
    await saveScreenshot(page, 'edit-discard');
});

test('startup error', async ({ page }) => {
    await page.route('**/wa-sqlite*.wasm', (route) => route.abort());
    await page.goto('/');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await saveScreenshot(page, 'startup-error');
});
