import type { Page } from '@playwright/test';

import { getButton } from './app';

export const openFromSettings = async (page: Page, screenName: 'Import' | 'Export') => {
    await getButton(page, 'Settings').click();
    await getButton(page, new RegExp(`^${screenName}(,|$)`)).click();
};

export const chooseFile = async (page: Page, name: string, content: string | Buffer) => {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, /^(Choose|Change)( Another)? File$/)
        .last()
        .click();
    await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
};

export const downloadExport = async (page: Page, buttonName: string) => {
    const downloadEvent = page.waitForEvent('download');
    await getButton(page, buttonName).click();
    const download = await downloadEvent;
    const chunks = await (await download.createReadStream()).toArray();
    return { name: download.suggestedFilename(), content: Buffer.concat(chunks) };
};
