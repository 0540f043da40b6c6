import { buildDraft } from '../../test/support/factories';
import { getAlbumCell, getAlphabetIndex, startSelection } from '../support/albumList';
import { getButton, getText, openApp, openTab } from '../support/app';
import { fetchSampleAlbum } from '../support/sampleAlbums';
import { saveScreenshot, test } from '../support/screenshots';

const OWNED_TITLES = [
    'Moon Safari',
    'Abbey Road',
    'Homogenic',
    'Hounds of Love',
    'Mezzanine',
    'Kind of Blue',
    'Blue Train',
    'Rumours',
    'OK Computer',
    'The Wall',
    'Nevermind',
    'Thriller',
];
const WISHED_TITLES = ['Rubber Soul', 'Bitches Brew', 'Random Access Memories', 'Bewitched'];

const fetchAlbums = () =>
    Promise.all([
        ...OWNED_TITLES.map((title, index) =>
            fetchSampleAlbum(
                { title },
                {
                    format: index % 3 === 2 ? 'cd' : 'vinyl',
                    storageLocation: `Shelf B${1 + (index % 3)}`,
                },
            ),
        ),
        ...WISHED_TITLES.map((title, index) =>
            fetchSampleAlbum({ title }, { list: 'wishlist', maxPrice: `${20 + 5 * index}.00` }),
        ),
        buildDraft({ artist: '坂本龍一', title: '音楽図鑑', releaseYear: 1984 }),
        buildDraft({
            artist: 'The Cinematic Orchestra with the London Metropolitan Orchestra',
            title: 'A Very Long Title '.repeat(11).trim(),
        }),
    ]);

const openRecentlyDeleted = async (page) => {
    await getButton(page, 'Settings').click();
    await getButton(page, /^Recently Deleted/).click();
};

test('empty lists', async ({ page }) => {
    await openApp(page);
    await getText(page, 'Start your collection').waitFor();
    await saveScreenshot(page, 'list-empty');
    await openTab(page, 'Wish List');
    await saveScreenshot(page, 'list-empty-wish-list');
    await openRecentlyDeleted(page);
    await saveScreenshot(page, 'list-recently-deleted-empty');
});

test('layouts', async ({ page }) => {
    await openApp(page, await fetchAlbums());
    await getAlbumCell(page, 'Moon Safari').waitFor();
    await saveScreenshot(page, 'list-collection');
    await getAlphabetIndex(page).hover();
    await page.mouse.down();
    await saveScreenshot(page, 'list-alphabet-index');
    await page.mouse.up();
    await getButton(page, 'Show as grid').click();
    await saveScreenshot(page, 'list-grid');
    await getButton(page, /^Sort/).click();
    await saveScreenshot(page, 'list-sort');
    await page.getByRole('radio', { name: 'Date Added' }).click();
    await openTab(page, 'Wish List');
    await saveScreenshot(page, 'list-wish-list');

    await openTab(page, 'Collection');
    await page.setViewportSize({ width: 1024, height: 768 });
    await saveScreenshot(page, 'list-tablet-grid');
    await getButton(page, 'Show as list').click();
    await saveScreenshot(page, 'list-tablet');
});

test('search', async ({ page }) => {
    await openApp(page, await fetchAlbums());
    await page.getByRole('searchbox').fill('love');
    await getButton(page, 'Show').waitFor();
    await saveScreenshot(page, 'list-search');
    await page.getByRole('searchbox').fill('zappa');
    await saveScreenshot(page, 'list-search-no-results');
    await getButton(page, 'Show All Albums').click();
    await getAlbumCell(page, 'Abbey Road').click();
    await getText(page, 'The Beatles').click();
    await saveScreenshot(page, 'list-artist');
});

test('selection', async ({ page }) => {
    await openApp(page, await fetchAlbums());
    await startSelection(getAlbumCell(page, 'Moon Safari'));
    await getAlbumCell(page, 'Homogenic').click();
    await saveScreenshot(page, 'list-selection');
    await getButton(page, 'Set Location').click();
    await saveScreenshot(page, 'list-selection-location');
    await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
    await getButton(page, 'Delete').click();
    await saveScreenshot(page, 'list-selection-delete');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await getText(page, '16 / 100').waitFor();
    await saveScreenshot(page, 'list-undo');
    await openRecentlyDeleted(page);
    await saveScreenshot(page, 'list-recently-deleted');
});
