import type { Page } from '@playwright/test';

import { buildDraft, buildDrafts } from '../../test/support/factories';
import { requestJson } from '../../test/support/serverAccounts';
import {
    confirmDialog,
    createAccount,
    pushUnrelatedVersion,
    signIn,
    submitSignIn,
} from '../support/account';
import { API_URL } from '../support/addresses';
import { getButton, getField, getText, openApp } from '../support/app';
import { fetchSampleAlbum } from '../support/sampleAlbums';
import { saveScreenshot, test } from '../support/screenshots';

const LONG_TITLE = 'When the Pawn Hits the Conflicts He Thinks Like a King '
    .repeat(4)
    .slice(0, 200);

const captureScreen = async (page: Page, buttonName: string | RegExp, name: string) => {
    await getButton(page, buttonName).click();
    await saveScreenshot(page, `account-${name}`);
};

const goBack = (page: Page) => getButton(page, 'Back').click();

test('signed out', async ({ page }) => {
    await openApp(page);
    await captureScreen(page, 'Account', 'signed-out');
    await captureScreen(page, 'Create Account', 'sign-up');
    await getField(page, 'Email').fill('collector@example');
    await getField(page, 'Password').fill('short');
    await captureScreen(page, 'Create Account', 'sign-up-errors');

    await getField(page, 'Email').fill('collector@example.com');
    await getButton(page, 'Sign In').click();
    await getButton(page, 'Forgot Password?').waitFor();
    await getField(page, 'Password').fill('forgotten');
    await getButton(page, 'Sign In').click();
    await getText(page, 'The email or password is incorrect.').waitFor();
    await saveScreenshot(page, 'account-sign-in-refused');

    await captureScreen(page, 'Forgot Password?', 'forgot-password');
    await getButton(page, 'Send Code').click();
    await getField(page, '6-digit code').fill('482913');
    await saveScreenshot(page, 'account-reset-password');
});

test('signed in', async ({ page }) => {
    await openApp(page);
    await signIn(page, { email: 'collector@example.com', password: 'gatefold-dev' });
    await saveScreenshot(page, 'account-synced');
    await captureScreen(page, /^Desktop Sync/, 'desktop-sync');
    await goBack(page);
    await captureScreen(page, 'Change Password', 'change-password');
    await goBack(page);
    await captureScreen(page, 'Delete Account', 'delete');
    await goBack(page);

    await getButton(page, 'Sign Out').click();
    await confirmDialog(page, 'Sign Out');
    await goBack(page);
    await submitSignIn(page, await createAccount());
    await getText(page, 'This is a different account').waitFor();
    await getText(page, 'Signed out').waitFor({ state: 'hidden' });
    await saveScreenshot(page, 'account-different-account');
});

test('sync states', async ({ page, context }) => {
    const account = await createAccount();
    await page.route(`${API_URL}/sync/push`, async (route) => {
        if (route.request().postDataJSON().albums.length === 500) {
            await route.continue();
        }
    });
    await openApp(page, buildDrafts(740));
    await submitSignIn(page, account);
    await getText(page, '500 of 740').waitFor();
    await saveScreenshot(page, 'account-syncing');

    await page.route(`${API_URL}/sync/push`, (route) => route.abort());
    await getText(page, 'Sync failed').waitFor();
    await saveScreenshot(page, 'account-failed');

    await context.setOffline(true);
    await getText(page, "You're offline").waitFor();
    await saveScreenshot(page, 'account-offline');

    const { token, password } = account;
    const body = { currentPassword: password, newPassword: password };
    await requestJson(`${API_URL}/account/password`, { token, body });
    await context.setOffline(false);
    await getButton(page, 'Sign In Again').waitFor();
    await saveScreenshot(page, 'account-expired');
    await captureScreen(page, 'Sign Out', 'sign-out-unsent');
});

test('review', async ({ page }) => {
    const account = await createAccount();
    const kindOfBlue = await fetchSampleAlbum({ catalogNumber: 'CL 1355' });
    const okComputer = await fetchSampleAlbum({ barcode: '724385522925' });
    const japaneseAlbum = buildDraft({ artist: '安東ウメ子', title: 'ウポポ サンケ' });
    const versions = [
        [
            'edited',
            { ...kindOfBlue, rating: 4, notes: 'Light crackle on side B', mediaGrade: 'VG' },
        ],
        [
            'edited',
            {
                ...kindOfBlue,
                rating: 5,
                notes: 'Six-eye label. Cleaned in March and plays quietly now.',
                mediaGrade: 'VG+',
                purchasePrice: '85.00',
                tracks: kindOfBlue.tracks.slice(0, -1),
            },
        ],
        ['deleted', { ...japaneseAlbum, storageLocation: 'Shelf 3' }],
        ['deleted', { ...japaneseAlbum, deleted: true }],
        ['duplicate', okComputer],
    ] as const;
    for (const [id, draft] of versions) {
        await pushUnrelatedVersion(account, id, draft);
    }
    await openApp(page, [
        { ...okComputer, coverUrl: null, purchaseStore: 'Corner Records' },
        buildDraft({ artist: 'Fiona Apple', title: LONG_TITLE, releaseYear: 199 }),
    ]);
    await submitSignIn(page, account);
    await getButton(page, /^1 possible duplicate/).waitFor();
    await getText(page, "Some items aren't backed up").waitFor();
    await saveScreenshot(page, 'account-review');

    await captureScreen(page, /^2 conflicts/, 'conflicts');
    await captureScreen(page, /Kind of Blue/, 'conflict');
    await goBack(page);
    await captureScreen(page, /ウポポ/, 'conflict-deleted');
    await goBack(page);
    await goBack(page);

    await captureScreen(page, /^1 album not backed up/, 'rejected');
    await goBack(page);

    await captureScreen(page, /^1 possible duplicate/, 'duplicates');
    await captureScreen(page, /OK Computer/, 'duplicate');
    await captureScreen(page, 'Keep Both', 'duplicates-done');

    await getButton(page, 'Done').click();
    await goBack(page);
    await saveScreenshot(page, 'list-sync-problems');
    await getButton(page, /^Kind of Blue/).click();
    await saveScreenshot(page, 'detail-conflict');
});
