import { expect, test } from '@playwright/test';

import { getCoverPattern } from '../src/utils/coverPattern';
import { buildDraft, buildDrafts, buildTrack } from '../test/support/factories';
import { API_URL } from './support/addresses';
import { createListOwner, openSignedInPage } from './support/web';

test.use({ javaScriptEnabled: false });

test('a viewer searches, filters, sorts and opens an album without JavaScript', async ({
    page,
}) => {
    const { shareUrl } = await createListOwner([
        buildDraft({ format: 'vinyl', releaseYear: 1959, tracks: [buildTrack()] }),
        buildDraft({ format: 'vinyl', releaseYear: 1986, title: 'Tutu' }),
        buildDraft({ format: 'cd', title: 'Milestones' }),
        buildDraft({ format: 'vinyl', artist: 'Björk', title: 'Homogenic' }),
    ]);
    await page.goto(shareUrl);

    await page.getByRole('searchbox').fill('davis');
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByRole('link', { name: 'Vinyl', exact: true }).click();
    await page.locator('summary').click();
    await page.getByRole('link', { name: 'Newest' }).click();
    const albumLinks = page.getByRole('list', { name: 'Collection' }).getByRole('link');
    await expect(albumLinks).toHaveText([/Tutu/, /Kind of Blue/]);

    await albumLinks.last().click();
    await expect(page.getByRole('listitem')).toHaveText('1 So What 9:22');
});

test('a printed list has the albums without covers or controls', async ({ page }) => {
    const { shareUrl } = await createListOwner([buildDraft({ catalogNumber: 'CL 1355' })]);
    await page.goto(shareUrl);

    await page.emulateMedia({ media: 'print' });

    await expect(page.getByText('CL 1355')).toBeVisible();
    await expect(page.locator('.cover')).toBeHidden();
    await expect(page.getByRole('searchbox')).toBeHidden();
});

test('a missing cover has the same pattern as in the app', async ({ page }) => {
    const { shareUrl } = await createListOwner(buildDrafts(60, { artist: 'Björk 坂本 🎵' }));
    await page.goto(shareUrl);
    const titles = await page.locator('.album-title').allTextContents();

    const patterns = await page.locator('.pattern').evaluateAll((elements) =>
        elements.map((element) => ({
            backgroundColor: element.querySelector('rect')?.getAttribute('fill'),
            layers: Array.from(element.querySelectorAll('path'), (layer) => ({
                path: layer.getAttribute('d'),
                color: layer.getAttribute('fill'),
            })),
        })),
    );

    expect(patterns).toHaveLength(60);
    expect(patterns).toEqual(titles.map((title) => getCoverPattern('Björk 坂本 🎵', title)));
});

test('a cover that fails to load looks like a missing cover', async ({ page }) => {
    const { shareUrl } = await createListOwner([
        buildDraft(),
        buildDraft({ list: 'wishlist', coverUrl: `${API_URL}/missing-cover.png` }),
    ]);
    await page.goto(shareUrl);
    const expectedImage = await page.locator('.cover').screenshot();

    await page.goto(`${shareUrl}?list=wishlist`);

    expect(expectedImage.equals(await page.locator('.cover').screenshot())).toBe(true);
});

test('an owner deletes the account on the web', async ({ page }) => {
    const { email, password, shareUrl } = await createListOwner([buildDraft()]);
    await openSignedInPage(page, '/my/delete-account', { email, password });

    await page.getByLabel('Password').fill(password);
    await page.getByRole('button', { name: 'Delete Account' }).click();

    await expect(page.getByRole('status')).toContainText('deleted');
    await page.goto(shareUrl);
    await expect(page.getByRole('heading')).toContainText('not available');
});
