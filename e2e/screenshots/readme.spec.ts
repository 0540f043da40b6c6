import { mergeTests } from '@playwright/test';

import { signIn } from '../support/account';
import { getRadio, openScanner } from '../support/addFlow';
import { getButton, openApp } from '../support/app';
import { test as cameraTest } from '../support/camera';
import { saveWhenVisible, test as screenshotTest } from '../support/screenshots';
import { SAMPLE_COLLECTOR } from '../support/web';

const test = mergeTests(cameraTest, screenshotTest);

const SCANNED_BARCODES = ['724382898429', '077774644020', '888837168625'];

test('the images of the README', async ({ page, camera }) => {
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

    await page.getByRole('tab', { name: 'Stats' }).click();
    await saveWhenVisible(page, 'By decade', 'readme-stats');

    await openScanner(page);
    await getRadio(page, 'Batch').click();
    await getButton(page, 'Close').click();
    await camera.showBarcodes(SCANNED_BARCODES);
    await openScanner(page);
    await saveWhenVisible(page, 'Add 3 to Collection', 'readme-scanner');
});
