import { expect, test } from '@playwright/test';

import { buildDraft } from '../test/support/factories';
import { getAlbumCell, hoverLetter, startSelection } from './support/albumList';
import { getButton, getText, openApp, restartApp } from './support/app';

/** Twenty albums per letter, titled "A1" to "Z20". */
const ALBUMS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) =>
    Array.from({ length: 20 }, (_, index) =>
        buildDraft({
            artist: `${letter} Band`,
            title: `${letter}${index + 1}`,
            releaseYear: 1980 + index,
        }),
    ),
);

const scrollToEnd = async (page) => {
    await getAlbumCell(page, 'A1').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 100_000);
        await expect(getAlbumCell(page, 'Z20')).toBeInViewport({ ratio: 1, timeout: 1_000 });
    }).toPass();
};

test('acceptance 1: a fresh install shows the empty message and 0 / 100', async ({ page }) => {
    await openApp(page);

    await expect(
        getText(page, 'No albums yet – scan a barcode or search to add one.'),
    ).toBeVisible();
    await expect(getText(page, '0 / 100')).toBeVisible();
});

for (const role of ['heading', 'tab'] as const) {
    test(`acceptance 12: a tap on the ${role} scrolls a long list to the top`, async ({ page }) => {
        await openApp(page, ALBUMS);
        await scrollToEnd(page);

        await page.getByRole(role, { name: 'Collection' }).click();

        await expect(getAlbumCell(page, 'A1')).toBeInViewport({ ratio: 1 });
    });
}

test('the last album scrolls clear of the tab bar', async ({ page }) => {
    await openApp(page, ALBUMS);
    await scrollToEnd(page);
    const tabBarBox = await page.getByRole('tablist').boundingBox();

    await expect
        .poll(() =>
            getAlbumCell(page, 'Z20').evaluate((cell) => cell.getBoundingClientRect().bottom),
        )
        .toBeLessThan(tabBarBox.y);
});

for (const layout of ['list', 'grid']) {
    test(`a drag along the alphabet index scrolls the ${layout} to that letter`, async ({
        page,
    }) => {
        await openApp(page, ALBUMS);
        if (layout === 'grid') {
            await getButton(page, 'Show as grid').click();
        }

        await hoverLetter(page, 'C');
        await page.mouse.down();
        await hoverLetter(page, 'T');
        await page.mouse.up();

        await expect(getAlbumCell(page, 'T1')).toBeInViewport({ ratio: 0.9 });
        await expect(getAlbumCell(page, 'S20')).not.toBeInViewport({ ratio: 0.1 });
    });
}

test('a search from the end of the list starts at its first match', async ({ page }) => {
    await openApp(page, ALBUMS);
    await scrollToEnd(page);

    await page.getByRole('searchbox').fill('20');

    await expect(getAlbumCell(page, 'A20')).toBeInViewport({ ratio: 1 });
});

test('Show All Albums returns to the top of a list that was scrolled', async ({ page }) => {
    await openApp(page, ALBUMS);
    await scrollToEnd(page);
    await page.getByRole('radio', { name: 'Vinyl' }).click();

    await getButton(page, 'Show All Albums').click();

    await expect(getAlbumCell(page, 'A1')).toBeInViewport({ ratio: 1 });
});

test('a search also replaces the rows below the screen', async ({ page }) => {
    await openApp(page, ALBUMS);
    await expect(getAlbumCell(page, 'A12')).toBeAttached();

    await page.getByRole('searchbox').fill('20');

    await expect(getAlbumCell(page, 'L20')).toBeAttached();
    await expect(getAlbumCell(page, 'A12')).not.toBeAttached();
});

test('a sheet closes when it is dragged down', async ({ page }) => {
    await openApp(page, ALBUMS.slice(0, 3));
    await getButton(page, /^Sort/).click();

    await page.getByRole('heading', { name: 'Sort By' }).hover();
    await page.mouse.down();
    await page.mouse.move(195, 800, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByRole('dialog')).toBeHidden();
});

test('Recently Deleted restores an album after a restart', async ({ page }) => {
    await openApp(page, ALBUMS.slice(0, 3));
    await startSelection(getAlbumCell(page, 'A1'));
    await getAlbumCell(page, 'A2').click();
    await getButton(page, 'Delete').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(getText(page, '1 / 100')).toBeVisible();
    await restartApp(page);

    await getButton(page, 'Settings').click();
    await getButton(page, /^Recently Deleted/).click();
    await getButton(page, 'Restore A2').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();

    await expect(getAlbumCell(page, 'A2')).toBeVisible();
    await expect(getText(page, '2 / 100')).toBeVisible();
});
