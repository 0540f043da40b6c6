import type { Browser, Page } from '@playwright/test';

import { getButton, getField } from './app';
import { openConversation, openInbox } from './web';

export const writeMessage = async (page: Page, body: string) => {
    await getField(page, 'Message').fill(body);
    await getButton(page, 'Send').click();
};

/** Returns an agent's page with the conversation whose last message is `lastMessage`. */
export const openAgentPage = async (browser: Browser, lastMessage: string) => {
    const agentPage = await browser.newPage();
    await openInbox(agentPage);
    await openConversation(agentPage, lastMessage);
    return agentPage;
};
