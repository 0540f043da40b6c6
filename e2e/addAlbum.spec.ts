import { expect } from '@playwright/test';

import { BARCODES, getRadio, openScanner, openSearch, typeBarcode } from './support/addFlow';
import { getButton, getField, getText, openApp, openTab, restartApp } from './support/app';
import { denyCameraAccess, test } from './support/camera';

test('acceptance 2: a scanned CD shows its details and is added to the Collection', async ({
    page,
    camera,
}) => {
    await camera.showBarcodes([BARCODES.kindOfBlue]);
    await openApp(page);

    await openScanner(page);

    await expect(page.getByRole('heading', { name: 'Kind of Blue' })).toBeVisible();
    await expect(getText(page, 'Miles Davis')).toBeVisible();
    await expect(getText(page, '1997 · Columbia · Jazz · CK 64935')).toBeVisible();
    await expect(getText(page, 'So What')).toBeVisible();
    await expect(getText(page, '9:22')).toBeVisible();
    const cover = page.locator('img[src*="kind-of-blue-cd-1997-us"]').last();
    await expect(cover).toBeVisible();
    await expect(cover).not.toHaveJSProperty('naturalWidth', 0);

    await getButton(page, 'Add').click();
    await expect(getText(page, 'Added to Collection')).toBeVisible();
    await restartApp(page);

    await expect(getButton(page, /Kind of Blue/)).toBeVisible();
    await expect(getText(page, /1 \/ 100/)).toBeVisible();
});

test('acceptance 3: a search result is added to the Wish List as vinyl', async ({ page }) => {
    await openApp(page);
    await openSearch(page);

    await getField(page, 'Artist').fill('miles davis');
    await getField(page, 'Title').fill('kind of blue');
    await getButton(page, /CK 64935/).click();
    await getRadio(page, 'Vinyl').click();
    await getRadio(page, 'Wish List').click();
    await getButton(page, 'Add').click();
    await expect(getText(page, 'Added to Wish List')).toBeVisible();
    await getButton(page, 'Back').click();
    await openTab(page, 'Wish List');

    await expect(getButton(page, /Kind of Blue.*Vinyl/)).toBeVisible();
});

test('acceptance 7: an offline scan offers manual entry, which keeps the barcode', async ({
    page,
    camera,
    context,
}) => {
    await camera.showBarcodes([BARCODES.unknown]);
    await openApp(page);
    // The preview downloads its barcode decoder on the first scan. A phone has it built in.
    await openScanner(page);
    await expect(getText(page, 'No match found')).toBeVisible();
    await camera.showBarcodes([BARCODES.kindOfBlue]);
    await context.setOffline(true);

    await getButton(page, 'Back').click();

    await expect(getText(page, 'Needs internet to fetch details')).toBeVisible();
    await getButton(page, 'Enter Manually').click();
    await expect(getField(page, 'Barcode')).toHaveValue(BARCODES.kindOfBlue);
    await getField(page, 'Artist').fill('Miles Davis');
    await getField(page, 'Title').fill('Kind of Blue');
    await getButton(page, 'Save').click();
    await expect(getText(page, 'Added to Collection')).toBeVisible();
});

test('acceptance 11: without camera access, the Scanner explains and accepts typed digits', async ({
    page,
}) => {
    await denyCameraAccess(page);
    await openApp(page);

    await openScanner(page);

    await expect(getText(page, 'Camera access is off')).toBeVisible();
    await expect(getText(page, /uses the camera to read the barcode/)).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await typeBarcode(page, BARCODES.okComputer);
    await expect(page.getByRole('heading', { name: 'OK Computer' })).toBeVisible();
});

test('a batch scan survives a restart, and one Add saves its matches', async ({ page, camera }) => {
    await openApp(page);
    await openScanner(page);
    await getRadio(page, 'Batch').click();
    await getButton(page, 'Close').click();
    await camera.showBarcodes([BARCODES.kindOfBlue, BARCODES.okComputer, BARCODES.unknown]);

    await openScanner(page);
    await expect(getText(page, '3 scanned')).toBeVisible();
    await restartApp(page);
    await getButton(page, 'Add Album').click();
    await getButton(page, '3 scans waiting, 2 ready · 1 not found').click();
    await getButton(page, 'Add 2 to Collection').click();

    await expect(getText(page, '1 not found')).toBeVisible();
    await getButton(page, 'View').click();
    await expect(getButton(page, /Kind of Blue/)).toBeVisible();
    await expect(getButton(page, /OK Computer/)).toBeVisible();
});
