import { buildDraft } from '../../test/support/factories';
import { getButton, openApp, openTab } from '../support/app';
import { saveScreenshot, test } from '../support/screenshots';

/** Each runs in the page, where SQLite receives its statements as worker messages. */
const DATABASE_FAULTS = {
    loading: () => {
        Worker.prototype.postMessage = () => {};
    },
    error: () => {
        Worker.prototype.postMessage = () => {
            throw new Error('disk I/O error');
        };
    },
};

for (const [state, injectFault] of Object.entries(DATABASE_FAULTS)) {
    test(`${state} state of the screens that read the local database`, async ({ page }) => {
        await openApp(page, [buildDraft()]);
        const albumRow = getButton(page, /^Kind of Blue/);
        await albumRow.waitFor();
        await page.evaluate(injectFault);

        await albumRow.click();
        await saveScreenshot(page, `detail-${state}`);
        await getButton(page, 'Back').click();
        await openTab(page, 'Wish List');
        await saveScreenshot(page, `list-${state}`);
        await openTab(page, 'Stats');
        await saveScreenshot(page, `stats-${state}`);
    });
}
