import { act, screen } from '@testing-library/react-native';

import type { AlbumDraft } from '../../src/types/album';
import { FREE_ALBUM_LIMIT } from '../../src/utils/limits';
import {
    CD_BARCODE,
    chooseAddMethod,
    renderAppWithReleases,
    SHARED_BARCODE,
    UNKNOWN_BARCODE,
} from '../support/addFlow';
import { buildDraft, buildDrafts } from '../support/factories';
import { scanBarcodes } from '../support/fakeCamera';
import { enterText, pressButton, pressPromptingButton, pressRadio } from '../support/renderApp';

jest.mock('expo-camera', () => jest.requireActual('../support/fakeCamera'));

const openBatchScanner = async (drafts?: AlbumDraft[]) => {
    const app = await renderAppWithReleases(drafts);
    await chooseAddMethod(/^Scan Barcode/);
    await pressRadio('Batch');
    return app;
};

const addTwoScans = async (drafts: AlbumDraft[]) => {
    const app = await openBatchScanner(drafts);
    await scanBarcodes(CD_BARCODE, SHARED_BARCODE);
    await pressPromptingButton('Add 2 to Collection');
    return app;
};

it('adds every match at once and keeps the unmatched scan', async () => {
    const { albumService } = await openBatchScanner();
    await scanBarcodes(CD_BARCODE, SHARED_BARCODE, CD_BARCODE, UNKNOWN_BARCODE);

    await pressButton('Add 2 to Collection');

    expect(await screen.findByText('2 albums added to Collection')).toBeOnTheScreen();
    expect(screen.getByText('1 scanned')).toBeOnTheScreen();
    expect(await albumService.countAlbums()).toEqual({ collection: 2, wishlist: 0 });
});

it('says offline that a scan is in the Collection', async () => {
    const { services } = await openBatchScanner([
        buildDraft({ barcode: CD_BARCODE, mediaGrade: 'NM', storageLocation: 'Shelf A' }),
    ]);
    await act(() => services.online.setValue(false));

    await scanBarcodes(CD_BARCODE);

    expect(await screen.findByText('In your Collection')).toBeOnTheScreen();
    expect(screen.getByText('NM · Shelf A')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for internet')).toBeOnTheScreen();
    expect(services.haptics.play).toHaveBeenLastCalledWith('warning');
});

it('says that another format is owned', async () => {
    await openBatchScanner([buildDraft({ format: 'vinyl' })]);

    await scanBarcodes(CD_BARCODE);

    expect(await screen.findByText('You own this on vinyl')).toBeOnTheScreen();
});

it('does not queue a removed code that is still in view', async () => {
    await openBatchScanner();
    await scanBarcodes(CD_BARCODE);
    await pressButton('Remove Kind of Blue');
    await screen.findByText('1 scan removed');

    await scanBarcodes(CD_BARCODE, SHARED_BARCODE);
    await screen.findByText('Nevermind');

    expect(screen.getByText('1 scanned')).toBeOnTheScreen();
});

it('restores a removed scan with Undo', async () => {
    await openBatchScanner();
    await scanBarcodes(CD_BARCODE);
    await pressButton('Remove Kind of Blue');

    await pressButton('Undo');

    expect(await screen.findByText('Kind of Blue')).toBeOnTheScreen();
});

it('adds an item with the pressing and list chosen for it', async () => {
    const { readAlbums } = await openBatchScanner();
    await scanBarcodes(SHARED_BARCODE);

    await pressButton(/2 pressings/);
    await pressRadio(/US/);
    await pressRadio('Wish List');
    await pressButton('Done');
    await pressButton('Add 1 to Wish List');
    await screen.findByText('Added to Wish List');

    expect(await readAlbums()).toMatchObject([{ country: 'US', list: 'wishlist' }]);
});

it('dequeues an unmatched scan once it is entered manually with its barcode', async () => {
    const { readAlbums } = await openBatchScanner();
    await scanBarcodes(UNKNOWN_BARCODE);

    await pressButton(/No match found/);
    await pressButton('Enter Manually');
    await enterText('Artist', 'Local Band');
    await enterText('Title', 'Demo');
    await pressButton('Save');

    expect(await screen.findByText('Scan a whole shelf')).toBeOnTheScreen();
    expect(await readAlbums()).toMatchObject([{ title: 'Demo', barcode: UNKNOWN_BARCODE }]);
});

it('dequeues an unmatched scan once it is found by Search', async () => {
    const { readAlbums } = await openBatchScanner();
    await scanBarcodes(UNKNOWN_BARCODE);

    await pressButton(/No match found/);
    await pressButton('Search');
    await enterText('Title', 'kind of');
    await pressButton(/CK 64935/);
    await pressButton('Add');

    expect(await screen.findByText('Scan a whole shelf')).toBeOnTheScreen();
    expect(await readAlbums()).toMatchObject([{ title: 'Kind of Blue', barcode: UNKNOWN_BARCODE }]);
});

it.each([
    ['collection', 'Add Anyway', { collection: 3, wishlist: 0 }],
    ['collection', 'Skip Duplicate', { collection: 2, wishlist: 0 }],
    ['wishlist', 'Move to Collection', { collection: 2, wishlist: 0 }],
    ['wishlist', 'Keep Both', { collection: 2, wishlist: 1 }],
] as const)(
    'empties the queue when a scan in the %s is answered with %s',
    async (list, answer, expectedCounts) => {
        const { albumService } = await addTwoScans([buildDraft({ list })]);

        await pressButton(answer);
        await screen.findByText('Scan a whole shelf');

        expect(await albumService.countAlbums()).toEqual(expectedCounts);
    },
);

describe('at the free limit', () => {
    it('keeps what does not fit in the queue', async () => {
        await addTwoScans(buildDrafts(FREE_ALBUM_LIMIT - 1));
        await screen.findByRole('button', { name: 'Restore Purchase' });

        await pressButton('Close');

        expect(await screen.findByText('1 album added, 1 still queued')).toBeOnTheScreen();
        expect(screen.getByText('Nevermind')).toBeOnTheScreen();
    });

    it('adds the rest after a purchase', async () => {
        const { albumService } = await addTwoScans(buildDrafts(FREE_ALBUM_LIMIT - 1));

        await pressButton(/^Buy/);
        await pressButton('Continue');
        await screen.findByText('2 albums added to Collection');

        expect(await albumService.countAlbums()).toEqual({
            collection: FREE_ALBUM_LIMIT + 1,
            wishlist: 0,
        });
    });
});
