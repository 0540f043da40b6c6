import { saveScreenshot, test } from '../support/screenshots';
import { DESKTOP_VIEWPORT, WEB_STATE_VISITORS } from '../support/webStates';

for (const [section, visitStates] of Object.entries(WEB_STATE_VISITORS)) {
    test(`web ${section}`, ({ page }) =>
        visitStates(page, (state) => saveScreenshot(page, `web-${section}-${state}`)));

    test(`web ${section} at desktop width`, async ({ page, viewport }) => {
        test.skip(viewport?.width !== 390, 'One desktop set per theme is enough.');
        await page.setViewportSize(DESKTOP_VIEWPORT);
        await visitStates(page, (state) => saveScreenshot(page, `web-desktop-${section}-${state}`));
    });
}
