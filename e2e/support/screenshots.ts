import { test as baseTest, type Page } from '@playwright/test';

import { getText } from './app';

/** Covers fade in and sheets settle after their elements appear. */
const SETTLE_TIME_MS = 500;

/** Gives `page` the status bar and home bar insets of a phone of its size. */
export const emulateSafeArea = async (page: Page) => {
    const isSmallPhone = page.viewportSize()!.width < 360;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: isSmallPhone ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 },
    });
};

export const test = baseTest.extend({
    page: async ({ page }, runTest) => {
        await emulateSafeArea(page);
        await runTest(page);
    },
});

/** Writes screenshots/<theme>-<width>/<name>.png. */
export const saveScreenshot = async (page: Page, name: string) => {
    const directory = baseTest.info().project.name.replace('screenshots-', 'screenshots/');
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `${directory}/${name}.png`, animations: 'disabled' });
};

export const saveWhenVisible = async (page: Page, text: string | RegExp, name: string) => {
    await getText(page, text).first().waitFor();
    await saveScreenshot(page, name);
};
