import { expect, test } from '@playwright/test';

import { openInbox, openNewConversation, sendSupportMessage } from './support/web';

test.beforeEach(({ page }) => openInbox(page));

test('messages arrive in the inbox live and keep the draft reply', async ({ page }) => {
    const author = await openNewConversation(page, 'First question');
    await page.getByRole('textbox', { name: 'Reply' }).fill('A draft');

    await sendSupportMessage(author, 'A <b>second</b> question');

    await expect(page.getByRole('log')).toContainText('A <b>second</b> question');
    await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('A draft');
});

test('leaving a conversation with a draft reply asks first', async ({ page }) => {
    await openNewConversation(page, 'A question');
    await page.getByRole('textbox', { name: 'Reply' }).fill('A draft');
    const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

    await page.getByRole('button', { name: 'Close' }).click({ noWaitAfter: true });
    await dismissal;

    await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('A draft');
});

test('the inbox reports paused updates until it reconnects', async ({ page, context }) => {
    await context.setOffline(true);
    await expect(page.getByText('Live updates are paused')).toBeVisible();

    await context.setOffline(false);
    await expect(page.getByText('Live updates are paused')).toBeHidden();
});
