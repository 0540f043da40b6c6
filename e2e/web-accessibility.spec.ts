import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { DESKTOP_VIEWPORT, WEB_STATE_VISITORS } from './support/webStates';

const DISPLAYS = [
    { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
    { colorScheme: 'light', viewport: DESKTOP_VIEWPORT },
] as const;

for (const { colorScheme, viewport } of DISPLAYS) {
    test.describe(`${colorScheme} theme at width ${viewport.width}`, () => {
        test.use({ colorScheme, viewport });

        for (const [section, visitStates] of Object.entries(WEB_STATE_VISITORS)) {
            test(`the ${section} pages pass axe and fit the width`, ({ page }) =>
                visitStates(page, async (state) => {
                    await page.waitForLoadState();
                    // The pages have no frames, and this mode opens no second page per check.
                    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
                    const width = await page.locator('html').evaluate((root) => root.scrollWidth);

                    expect.soft(violations, state).toEqual([]);
                    expect.soft(width, state).toBe(viewport.width);
                }));
        }
    });
}
