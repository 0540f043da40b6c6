import { mergeTests } from '@playwright/test';

import { signIn } from '../support/account';
import { BARCODES, getRadio, openScanner, typeBarcode } from '../support/addFlow';
import { getButton, openApp, openTab } from '../support/app';
import { test as cameraTest } from '../support/camera';
import { fetchSampleAlbum } from '../support/sampleAlbums';
import { saveWhenVisible, test as screenshotTest } from '../support/screenshots';
import { SAMPLE_COLLECTOR } from '../support/web';

const test = mergeTests(cameraTest, screenshotTest);

const NEW_ALBUM_BARCODES = ['724382898429', '077774644020'];

test('README images of the sample collection', async ({ page }) => {
    await openApp(page);
    await signIn(page, SAMPLE_COLLECTOR);
    await getButton(page, 'Back').click();
    await saveWhenVisible(page, 'Moon Safari', 'readme-list');

    await page.getByRole('searchbox').fill('kind of blue');
    await getButton(page, /^Kind of Blue/)
        .first()
        .click();
    await saveWhenVisible(page, 'So What', 'readme-detail');
    await getButton(page, 'Back').click();

    await openTab(page, 'Stats');
    await saveWhenVisible(page, 'By decade', 'readme-stats');
});

test('README image of the scanner', async ({ page, camera }) => {
    const ownedAlbum = await fetchSampleAlbum(
        { barcode: BARCODES.kindOfBlue },
        { mediaGrade: 'NM', sleeveGrade: 'VG+', storageLocation: 'Shelf B' },
    );
    await openApp(page, [ownedAlbum]);
    await openScanner(page);
    await getRadio(page, 'Batch').click();
    for (const barcode of NEW_ALBUM_BARCODES) {
        await typeBarcode(page, barcode);
    }
    await getButton(page, 'Close').click();
    await camera.showBarcodes([BARCODES.kindOfBlue]);
    await openScanner(page);
    await saveWhenVisible(page, 'Add 3 to Collection', 'readme-scanner');
});
