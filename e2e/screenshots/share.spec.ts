import { createAccount, signIn } from '../support/account';
import { getButton, openApp } from '../support/app';
import { saveScreenshot, test } from '../support/screenshots';

test('share card', async ({ page }) => {
    await openApp(page);
    await signIn(page, await createAccount());
    await saveScreenshot(page, 'share-off');
    await page.getByRole('switch', { name: 'Share List' }).click();
    await getButton(page, 'New Link').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'share-on');
    await getButton(page, 'New Link').click();
    await saveScreenshot(page, 'share-new-link');
});
