import { expect, test, type Page } from '@playwright/test';

import { buildDraft, buildDrafts } from '../test/support/factories';
import { createAccount, signIn } from './support/account';
import { BARCODES, typeBarcode } from './support/addFlow';
import { getButton, getField, getText, openApp, restartApp } from './support/app';
import { denyCameraAccess } from './support/camera';
import { BUY_LABEL, completePurchase, openUnlock, setBillingOutcome } from './support/unlock';

const addAlbumManually = async (page: Page) => {
    await getButton(page, /^Enter Manually/).click();
    await getField(page, 'Artist').fill('Alice Coltrane');
    await getField(page, 'Title').fill('Journey in Satchidananda');
    await getButton(page, /^(Save|Add)$/).click();
};

test('acceptance 4: Add opens Unlock at 100 albums and creates no album', async ({ page }) => {
    await openApp(page, buildDrafts(100));
    await setBillingOutcome(page, 'cancel');

    await getButton(page, 'Add Album').click();

    await expect(getText(page, 'Room for every album')).toBeVisible();
    await getButton(page, BUY_LABEL).click();
    await expect(getText(page, /^Purchase cancelled/)).toBeVisible();
    await getButton(page, 'Close').click();
    await expect(getText(page, /100 \/ 100/)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
});

test('at 100 albums, a barcode can be checked after closing Unlock', async ({ page }) => {
    await denyCameraAccess(page);
    await openApp(page, [...buildDrafts(99), buildDraft({ barcode: BARCODES.okComputer })]);
    await getButton(page, 'Add Album').click();
    await getButton(page, 'Close').click();

    await getButton(page, 'Scan').click();
    await typeBarcode(page, BARCODES.okComputer);

    await expect(getText(page, /^Already in your Collection/)).toBeVisible();
});

test('acceptance 5: the purchase removes the limit and the add continues', async ({ page }) => {
    await openApp(page, buildDrafts(100));
    await getButton(page, 'Add Album').click();

    await completePurchase(page);
    await addAlbumManually(page);

    await expect(getText(page, '101 albums')).toBeVisible();
    await restartApp(page);
    await expect(getText(page, '101 albums')).toBeVisible();
    await expect(getText(page, /\/ 100/)).toBeHidden();
});

test('acceptance 9: a second device is unlocked by signing in', async ({ page, browser }) => {
    const account = await createAccount();
    await openApp(page);
    await signIn(page, account);
    await getButton(page, 'Back').click();
    await openUnlock(page);
    await completePurchase(page);

    const secondPage = await browser.newPage();
    await openApp(secondPage, buildDrafts(100));
    await expect(getText(secondPage, /100 \/ 100/)).toBeVisible();
    await signIn(secondPage, account);
    await getButton(secondPage, 'Back').click();
    await getButton(secondPage, 'Add Album').click();
    await addAlbumManually(secondPage);

    await expect(getText(secondPage, '101 albums')).toBeVisible();
    await secondPage.close();
});
