import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import type { AlbumDraft } from '../../src/types/album';
import { buildDraft } from '../../test/support/factories';
import { getText, openApp, openTab } from '../support/app';
import { fetchSampleAlbum } from '../support/sampleAlbums';
import { saveScreenshot, test } from '../support/screenshots';

const SAMPLE_TITLES = [
    'The Wall',
    'Rumours',
    'OK Computer',
    'Abbey Road',
    'Hounds of Love',
    'Kind of Blue',
    'Homogenic',
    'Bitches Brew',
    'Thriller',
    'Mezzanine',
    'Three Cheers for Sweet Revenge',
    'Random Access Memories',
    'Charm',
];
const ALBUM_COUNT = 412;

const openStats = async (page: Page, albums: AlbumDraft[]) => {
    await openApp(page, albums);
    await openTab(page, 'Stats');
};

const scrollToHeading = (page: Page, heading: string) =>
    getText(page, heading).evaluate((element) => element.scrollIntoView({ block: 'center' }));

test('stats of a large collection', async ({ page }) => {
    const samples = await Promise.all(SAMPLE_TITLES.map((title) => fetchSampleAlbum({ title })));
    const albums = Array.from({ length: ALBUM_COUNT }, (_, index) => {
        const skewedFraction = (index / ALBUM_COUNT) ** 1.3;
        return {
            ...samples[Math.floor(skewedFraction * samples.length)],
            purchasePrice: `${8 + (index % 12)}.99`,
            addedAt: subDays(Date.now(), skewedFraction * 600).toISOString(),
        };
    });
    await openStats(page, albums);
    await getText(page, 'By decade').waitFor();
    await saveScreenshot(page, 'stats-top');
    await scrollToHeading(page, 'Top artists');
    await saveScreenshot(page, 'stats-rankings');
    await scrollToHeading(page, 'Amount spent');
    await saveScreenshot(page, 'stats-bottom');
});

test('stats with long names and several currencies', async ({ page }) => {
    const longName = 'An Orchestra, Its Choir'.padEnd(200, ' and Their Guests');
    await openStats(page, [
        buildDraft({
            artist: longName,
            title: longName,
            label: longName,
            releaseYear: 1927,
            purchasePrice: '12.50',
        }),
        buildDraft({
            artist: 'はっぴいえんど',
            title: '風街ろまん',
            releaseYear: 2021,
            purchasePrice: '1280000.00',
            currency: 'JPY',
        }),
    ]);
    await getText(page, 'By decade').waitFor();
    await saveScreenshot(page, 'stats-edge-cases');
    await scrollToHeading(page, 'Amount spent');
    await saveScreenshot(page, 'stats-currencies');
});

test('empty stats', async ({ page }) => {
    await openStats(page, []);
    await getText(page, 'No stats yet').waitFor();
    await saveScreenshot(page, 'stats-empty');
});
