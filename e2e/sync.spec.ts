import { test as baseTest, expect, type Page } from '@playwright/test';

import { buildDraft } from '../test/support/factories';
import { createUniqueEmail, requestJson, TEST_PASSWORD } from '../test/support/serverAccounts';
import {
    confirmDialog,
    createAccount,
    pushUnrelatedVersion,
    signIn,
    submitSignIn,
    waitForBackup,
} from './support/account';
import { API_URL } from './support/addresses';
import { getAlbumCell } from './support/albumList';
import { getButton, getField, getText, openApp, restartApp } from './support/app';

const test = baseTest.extend<{ secondPage: Page }>({
    // A page in its own browser context is a second device.
    secondPage: async ({ browser }, runTest) => {
        const secondPage = await browser.newPage();
        await runTest(secondPage);
        await secondPage.close();
    },
});

/** Ends with the first device in its album's form, and the second on the Account screen. */
const signInBothDevices = async (page: Page, secondPage: Page) => {
    const account = await createAccount();
    await Promise.all([openApp(page, [buildDraft()]), openApp(secondPage)]);
    await signIn(page, account);
    await signIn(secondPage, account);
    await getButton(page, 'Back').click();
    await getAlbumCell(page, 'Kind of Blue').click();
    await getButton(page, 'Edit').click();
};

const saveAndPush = (page: Page) =>
    Promise.all([page.waitForResponse(`${API_URL}/sync/push`), getButton(page, 'Save').click()]);

test('acceptance 8: Sync Now shows the edit of another device', async ({ page, secondPage }) => {
    await secondPage.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await signInBothDevices(page, secondPage);
    await getField(page, 'Title').fill('Kind of Blue (Mono)');
    await saveAndPush(page);

    await getButton(secondPage, 'Sync Now').click();
    await getButton(secondPage, 'Back').click();

    await expect(getAlbumCell(secondPage, 'Kind of Blue (Mono)')).toBeVisible();
});

test('an edit reaches the other device without Sync Now', async ({ page, secondPage }) => {
    await signInBothDevices(page, secondPage);
    await getButton(secondPage, 'Back').click();

    await getField(page, 'Title').fill('Kind of Blue (Mono)');
    await saveAndPush(page);

    await expect(getAlbumCell(secondPage, 'Kind of Blue (Mono)')).toBeVisible();
});

test('a custom cover reaches the other device and shows offline', async ({ page, secondPage }) => {
    await signInBothDevices(page, secondPage);
    await getButton(secondPage, 'Back').click();
    const cover = getAlbumCell(secondPage, 'Kind of Blue').locator('img[src^="blob:"]');

    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Choose Photo').click();
    await (await fileChooser).setFiles('assets/icon.png');
    await getButton(page, 'Remove Photo').waitFor();
    await saveAndPush(page);
    await expect(cover).toBeVisible();
    await secondPage.route(`${API_URL}/**`, (route) => route.abort());
    await restartApp(secondPage);

    await expect(cover).toBeVisible();
});

test('the other version of a conflict can be kept', async ({ page }) => {
    const account = await createAccount();
    await pushUnrelatedVersion(account, 'album', buildDraft({ notes: 'From the phone' }));
    await pushUnrelatedVersion(account, 'album', buildDraft({ notes: 'From the tablet' }));
    await openApp(page);
    await signIn(page, account);
    await getButton(page, 'Back').click();
    await getAlbumCell(page, 'Kind of Blue').click();

    await getButton(page, /^Edited on two devices/).click();
    await page.getByRole('radio', { name: /^Other/ }).click();
    await getButton(page, 'Keep Other Version').click();

    await getButton(page, 'Edit').waitFor();
    await expect(getText(page, 'From the phone')).toBeVisible();
    await expect(getButton(page, /^Edited on two devices/)).toBeHidden();
});

test("a different account can start without the previous account's albums", async ({ page }) => {
    await openApp(page, [buildDraft()]);
    await getButton(page, 'Account').click();
    await getButton(page, 'Create Account').click();
    await getField(page, 'Email').fill(createUniqueEmail());
    await getField(page, 'Password').fill(TEST_PASSWORD);
    await getField(page, 'Password').press('Enter');
    await waitForBackup(page);
    await getButton(page, 'Sign Out').click();
    await confirmDialog(page, 'Sign Out');
    await getButton(page, 'Back').click();

    await submitSignIn(page, await createAccount());
    await getButton(page, /^Remove 1 Album from This Phone/).click();
    await waitForBackup(page);
    await getButton(page, 'Back').click();

    await expect(getText(page, '0 / 100')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ page }) => {
    const { email } = await createAccount();
    await openApp(page);
    await submitSignIn(page, { email, password: 'forgotten' });
    await expect(getText(page, 'The email or password is incorrect.')).toBeVisible();

    await getButton(page, 'Forgot Password?').click();
    await getButton(page, 'Send Code').click();
    await getField(page, 'New password').fill('a new password');
    const { body } = await requestJson<{ body: string }>(`${API_URL}/dev/mail?email=${email}`);
    await getField(page, '6-digit code').fill(/\b\d{6}\b/.exec(body)![0]);
    await getButton(page, 'Set Password').click();

    await waitForBackup(page);
});
