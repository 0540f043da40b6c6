import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { getButton, getText, openApp } from './support/app';
import { openAgentPage, writeMessage } from './support/help';
import { sendReply } from './support/web';

test('a message written offline is sent on reconnect, and replies arrive live', async ({
    page,
    context,
    browser,
}) => {
    const question = `Where is order ${randomUUID()}?`;
    await openApp(page);
    await getButton(page, 'Help').click();
    await context.setOffline(true);
    await getButton(page, 'Attach diagnostic info').click();
    await getButton(page, 'Attach').click();
    await writeMessage(page, question);
    await expect(getText(page, 'Queued')).toBeVisible();

    await context.setOffline(false);
    await expect(getText(page, /^(Queued|Sending…)$/)).toBeHidden();
    const agentPage = await openAgentPage(browser, question);
    await expect(agentPage.getByRole('log')).toContainText('App version');
    await sendReply(agentPage, 'It ships <b>today</b>.');
    await expect(getText(page, 'It ships <b>today</b>.')).toBeVisible();

    await getButton(page, 'Back').click();
    await sendReply(agentPage, 'It has shipped.');
    await getButton(page, 'Help, 1 unread reply').click();
    await expect(getText(page, 'It has shipped.')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Help')).toBeVisible();
    await agentPage.close();
});
