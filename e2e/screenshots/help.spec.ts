import { randomInt } from 'node:crypto';

import { expect } from '@playwright/test';

import { getButton, getField, getText, openApp } from '../support/app';
import { openAgentPage, writeMessage } from '../support/help';
import { saveScreenshot, test } from '../support/screenshots';
import { sendReply } from '../support/web';

test.beforeEach(async ({ page }) => {
    await openApp(page);
    await getButton(page, 'Help').click();
});

test('help conversation', async ({ page, context, browser }) => {
    await saveScreenshot(page, 'help-empty');
    await getButton(page, 'Attach diagnostic info').click();
    await saveScreenshot(page, 'help-diagnostics');
    await getButton(page, 'Attach').click();
    const question = `How do I add CS ${randomInt(1_000, 99_999)}? It has no barcode.`;
    await getField(page, 'Message').fill(question);
    await saveScreenshot(page, 'help-draft');
    await getButton(page, 'Send').click();
    await getButton(page, 'Back').click();

    const agentPage = await openAgentPage(browser, question);
    await sendReply(
        agentPage,
        'Open Search and type the catalog number from the spine. That finds the exact pressing.',
    );
    await agentPage.close();
    await expect(getButton(page, 'Help, 1 unread reply')).toBeVisible();
    await saveScreenshot(page, 'help-unread');

    await getButton(page, /^Help/).click();
    await context.setOffline(true);
    await writeMessage(page, 'Found it, thank you!');
    await expect(getText(page, 'Queued')).toBeVisible();
    await saveScreenshot(page, 'help-offline');
});

test('help failures', async ({ page }) => {
    const error = { code: 'validation_failed', message: 'It contains an invalid character.' };
    await page.route('**/support/messages', (route) =>
        route.fulfill({ status: 422, json: { error } }),
    );
    await writeMessage(page, 'Can I print my wish list?');
    await expect(getText(page, /^Not sent/)).toBeVisible();
    await page.route('**/support/messages', (route) => route.abort());
    await writeMessage(page, '「風街ろまん」のカバーが表示されません。');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await saveScreenshot(page, 'help-refused');
    await getField(page, 'Message').fill('A very long report. '.repeat(260));
    await saveScreenshot(page, 'help-too-long');
    await getText(page, /^Not sent/).click();
    await saveScreenshot(page, 'help-refused-options');
});
