import { mergeTests, type Page, type Route } from '@playwright/test';

import { buildDraft } from '../../test/support/factories';
import { BARCODES, getRadio, openScanner, openSearch, typeBarcode } from '../support/addFlow';
import { getButton, getField, openApp, openTab, restartApp } from '../support/app';
import { test as cameraTest, denyCameraAccess } from '../support/camera';
import { fetchSampleAlbum } from '../support/sampleAlbums';
import { saveScreenshot, saveWhenVisible, test as screenshotTest } from '../support/screenshots';

const test = mergeTests(cameraTest, screenshotTest);

const LOOKUP_URL = /\/lookup\?/;

const rejectAsRateLimited = (route: Route) =>
    route.fulfill({
        status: 429,
        json: { error: { code: 'rate_limited', message: 'Too many requests.' } },
    });

const openAppWithAlbums = async (page: Page) =>
    openApp(page, [
        await fetchSampleAlbum(
            { barcode: BARCODES.kindOfBlue },
            { mediaGrade: 'VG+', sleeveGrade: 'VG', storageLocation: 'Shelf A' },
        ),
        await fetchSampleAlbum({ barcode: BARCODES.okComputerEurope }),
        await fetchSampleAlbum(
            { barcode: BARCODES.nevermindTwoPressings },
            { list: 'wishlist', maxPrice: '30.00' },
        ),
        buildDraft({
            artist: 'Pink Floyd',
            title: 'Dark Side of the Moon',
            barcode: '5099902895529',
            purchaseStore: 'Corner Records',
        }),
    ]);

test('single scan', async ({ page }) => {
    await openAppWithAlbums(page);
    await getButton(page, 'Add Album').click();
    await saveScreenshot(page, 'add-sheet');
    await getButton(page, /^Scan Barcode,/).click();
    await saveWhenVisible(page, 'Hold a barcode in the frame', 'scanner-single');

    await getButton(page, /Type the barcode/).click();
    await getField(page, 'Barcode').fill('074646493527');
    await getButton(page, 'Look Up').click();
    await saveScreenshot(page, 'scanner-typed-error');
    await getField(page, 'Barcode').fill(BARCODES.kindOfBlue);
    await getButton(page, 'Look Up').click();
    await saveWhenVisible(page, 'Add Anyway', 'lookup-duplicate');
    await getButton(page, 'Back').click();

    for (const [name, barcode] of Object.entries({
        'long-title': BARCODES.longTitleCompilation,
        japanese: BARCODES.japanese,
    })) {
        await typeBarcode(page, barcode);
        await saveWhenVisible(page, 'Add', `lookup-${name}`);
        await getButton(page, 'Back').click();
    }

    await typeBarcode(page, BARCODES.nevermindTwoPressings);
    await saveWhenVisible(page, 'Add', 'lookup-wish');
    await getButton(page, /pressings share/).click();
    await saveScreenshot(page, 'lookup-pressings');
    await getRadio(page, /US/).click();
    await getButton(page, 'Add').click();
    await saveScreenshot(page, 'lookup-wish-offer');
    await getButton(page, 'Move to Collection').click();
    await saveWhenVisible(page, 'Moved to Collection', 'scanner-added');
});

test('camera failure', async ({ page }) => {
    await openApp(page);
    await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () =>
            Promise.reject(new DOMException('In use', 'NotReadableError'));
    });
    await openScanner(page);
    await saveWhenVisible(page, "The camera didn't start", 'scanner-failed');
});

test('camera permission prompt', async ({ page, context }) => {
    await context.clearPermissions();
    await openApp(page);
    await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
    });
    await openScanner(page);
    await saveWhenVisible(page, 'Allow camera access', 'scanner-undetermined');
});

test('lookup without a release', async ({ page, context }) => {
    await denyCameraAccess(page);
    await openAppWithAlbums(page);
    await openScanner(page);
    await saveWhenVisible(page, 'Camera access is off', 'scanner-denied');

    await typeBarcode(page, BARCODES.unknown);
    await saveWhenVisible(page, 'No match found', 'lookup-no-match');
    await getButton(page, 'Back').click();

    const pendingRoute = new Promise<Route>((resolve) => page.route(LOOKUP_URL, resolve));
    await typeBarcode(page, BARCODES.nevermindTwoPressings);
    await saveWhenVisible(page, 'On your Wish List', 'lookup-loading');
    await (await pendingRoute).abort();
    await saveWhenVisible(page, 'Retry', 'lookup-error');
    await page.route(LOOKUP_URL, rejectAsRateLimited);
    await getButton(page, 'Retry').click();
    await saveWhenVisible(page, /too many requests/, 'lookup-rate-limited');
    await getButton(page, 'Back').click();

    await context.setOffline(true);
    await typeBarcode(page, BARCODES.kindOfBlue);
    await saveWhenVisible(page, 'In your Collection', 'lookup-offline');
});

test('batch scan', async ({ page, camera, context }) => {
    await openAppWithAlbums(page);
    await openScanner(page);
    await getRadio(page, 'Batch').click();
    await saveScreenshot(page, 'scanner-batch-empty');

    const { kindOfBlue, okComputerEurope, ...otherBarcodes } = BARCODES;
    for (const barcode of Object.values(otherBarcodes)) {
        await typeBarcode(page, barcode);
    }
    await getButton(page, 'Close').click();
    await camera.showBarcodes([kindOfBlue]);
    await getButton(page, 'Add Album').click();
    await saveScreenshot(page, 'add-sheet-queue');
    await getButton(page, /^Scan Barcode,/).click();
    await saveWhenVisible(page, 'Add 5 to Collection', 'scanner-batch');

    await context.setOffline(true);
    await typeBarcode(page, okComputerEurope);
    await getButton(page, 'Review All').click();
    await saveScreenshot(page, 'queue-list');
    await getButton(page, 'Add 5 to Collection').click();
    await saveScreenshot(page, 'queue-duplicates');
    await getButton(page, 'Dismiss').click({ position: { x: 5, y: 5 } });
    await getButton(page, /No match found/).click();
    await saveScreenshot(page, 'queue-unmatched');
    await getButton(page, 'Dismiss').click({ position: { x: 5, y: 5 } });
    await getButton(page, /2 pressings/).click();
    await saveScreenshot(page, 'queue-pressings');
    await getButton(page, 'Done').click();
    await getButton(page, 'Remove All').click();
    await saveScreenshot(page, 'queue-empty');
});

test('batch scan with unfinished lookups', async ({ page }) => {
    await openApp(page);
    await openScanner(page);
    await getRadio(page, 'Batch').click();
    const pendingRoute = new Promise<Route>((resolve) => page.route(LOOKUP_URL, resolve));
    await typeBarcode(page, BARCODES.okComputer);
    await saveWhenVisible(page, 'Looking up…', 'queue-loading');

    await page.route(LOOKUP_URL, (route) => route.abort());
    await (await pendingRoute).abort();
    await saveWhenVisible(page, "Couldn't reach the music database", 'queue-failed');
    await getButton(page, /Couldn't reach/).click();
    await saveScreenshot(page, 'queue-failed-options');
});

test('search', async ({ page, context }) => {
    await openAppWithAlbums(page);
    await openSearch(page);
    await saveScreenshot(page, 'search-start');
    await getField(page, 'Artist').fill('miles davis');
    await saveWhenVisible(page, 'Owned', 'search-results');
    await getButton(page, /CL 1355/).click();
    await saveWhenVisible(page, 'You own this on CD', 'lookup-other-format');
    await getButton(page, 'Back').click();

    await getField(page, 'Artist').fill('nirvana');
    await getField(page, 'Title').fill('nevermind');
    await getField(page, 'Title').press('Enter');
    await saveWhenVisible(page, 'Wish List', 'search-wish');
    await getButton(page, 'Catalog number').click();
    await saveWhenVisible(page, 'Recent searches', 'search-recent');
    await getField(page, 'Catalog number').fill('ZZ 0000');
    await saveWhenVisible(page, 'No match found', 'search-no-match');

    const pendingRoute = new Promise<Route>((resolve) => page.route(LOOKUP_URL, resolve));
    await getField(page, 'Catalog number').fill('CL 1355');
    await saveScreenshot(page, 'search-loading');
    await (await pendingRoute).abort();
    await saveWhenVisible(page, 'Retry', 'search-error');
    await context.setOffline(true);
    await saveWhenVisible(page, 'Needs internet to fetch details', 'search-offline');
});

test('find details and move to collection', async ({ page }) => {
    await openAppWithAlbums(page);
    await getButton(page, /Dark Side of the Moon/).click();
    await getButton(page, /^Find Details/).click();
    await saveWhenVisible(page, 'Matches your barcode', 'find-details');
    await getButton(page, /Matches your barcode/)
        .first()
        .click();
    await saveScreenshot(page, 'find-details-preview');
    await getButton(page, 'Fill In Details').click();
    await saveWhenVisible(page, 'Details filled in', 'find-details-filled');

    await restartApp(page);
    await openTab(page, 'Wish List');
    await getButton(page, /Nevermind/).click();
    await getButton(page, 'Move to Collection').click();
    await saveScreenshot(page, 'move-to-collection');
});
