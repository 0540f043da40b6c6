import type { Locator, Page } from '@playwright/test';

export const getAlbumCell = (page: Page, title: string) =>
    page
        .getByTestId('album-cell')
        .filter({ has: page.getByText(title, { exact: true }), visible: true });

export const getAlphabetIndex = (page: Page) =>
    page.getByRole('slider', { name: 'Jump to letter' });

/** Presses `cell` until selection mode starts. */
export const startSelection = async (cell: Locator) => {
    const page = cell.page();
    await cell.hover();
    await page.mouse.down();
    await page.getByText('1 selected').waitFor();
    await page.mouse.up();
};

export const hoverLetter = async (page: Page, letter: string) => {
    const box = (await getAlphabetIndex(page).getByText(letter).boundingBox())!;
    await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 5 });
};
