import { expect, type Page } from '@playwright/test';

import { getButton, getField } from './app';

/** Barcodes of the dev catalog. */
export const BARCODES = {
    kindOfBlue: '074646493526',
    okComputer: '4988006729254',
    okComputerEurope: '724385522925',
    nevermindTwoPressings: '720642442517',
    longTitleCompilation: '050087310851',
    japanese: '4580163640061',
    unknown: '4006381333931',
};

export const getRadio = (page: Page, name: string | RegExp) =>
    page.getByRole('radio', { name, exact: true }).filter({ visible: true });

export const openScanner = async (page: Page) => {
    await getButton(page, 'Add Album').click();
    await getButton(page, /^Scan Barcode,/).click();
};

export const openSearch = async (page: Page) => {
    await getButton(page, 'Add Album').click();
    await getButton(page, /^Search,/).click();
};

export const typeBarcode = async (page: Page, barcode: string) => {
    await getButton(page, /Type the barcode/i).click();
    await getField(page, 'Barcode').fill(barcode);
    await getField(page, 'Barcode').press('Enter');
    await expect(page.getByLabel('Barcode', { exact: true })).toHaveCount(0);
};
