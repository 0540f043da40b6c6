import { getButton, getText, openApp } from '../support/app';
import { saveScreenshot, test } from '../support/screenshots';

test('settings', async ({ page }) => {
    await openApp(page);
    await getButton(page, 'Settings').click();
    await saveScreenshot(page, 'settings-top');
    await getText(page, /^Gatefold \d/).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'settings-bottom');
    await getButton(page, /^Default format/).click();
    await saveScreenshot(page, 'settings-default-format');
});
