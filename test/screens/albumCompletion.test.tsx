import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatISO } from 'date-fns/formatISO';

import { CD_BARCODE, renderAppWithReleases } from '../support/addFlow';
import { buildDraft } from '../support/factories';
import { enterText, pressButton, pressPromptingButton, pressRadio } from '../support/renderApp';

describe('Find Details', () => {
    const draft = buildDraft({ title: 'Kinda Blue', label: 'CBS', barcode: CD_BARCODE });

    const fillDetails = async () => {
        const app = await renderAppWithReleases([draft]);
        await pressButton(/Kinda Blue/);
        await pressButton(/^Find Details/);
        await pressButton(/Matches your barcode/);
        await pressButton('Fill In Details');
        await screen.findByText('So What');
        return app;
    };

    it('fills the empty fields from the release with the same barcode', async () => {
        const { readAlbums } = await fillDetails();

        expect(await readAlbums()).toMatchObject([
            { title: 'Kinda Blue', label: 'CBS', genre: 'Jazz', releaseYear: 1997 },
        ]);
    });

    it('can be undone', async () => {
        const { readAlbums } = await fillDetails();

        await pressButton('Undo');

        await waitFor(() => expect(screen.queryByText('So What')).toBeNull());
        expect(await readAlbums()).toMatchObject([draft]);
    });
});

describe('Move to Collection', () => {
    const wish = buildDraft({ list: 'wishlist', notes: 'Birthday', rating: 4, maxPrice: '30.00' });

    const openMoveSheet = async () => {
        const app = await renderAppWithReleases([wish]);
        await fireEvent.press(screen.getByRole('tab', { name: 'Wish List' }));
        await pressButton(/Kind of Blue/);
        await pressButton('Move to Collection');
        return app;
    };

    it("saves today's date, the price, the store and the grade", async () => {
        const { readAlbums } = await openMoveSheet();

        await enterText('Price (USD)', '12,5');
        await enterText('Store', ' Corner Records ');
        await pressButton(/^Media grade/);
        await pressRadio(/Near Mint/);
        await pressButton('Save and Move');
        await screen.findByText('Moved to Collection');

        expect(await readAlbums()).toMatchObject([
            {
                ...wish,
                list: 'collection',
                purchaseDate: formatISO(new Date(), { representation: 'date' }),
                purchasePrice: '12.50',
                purchaseStore: 'Corner Records',
                mediaGrade: 'NM',
            },
        ]);
    });

    it('changes only the list when the details are skipped', async () => {
        const { readAlbums } = await openMoveSheet();

        await pressButton('Move Without Details');
        await screen.findByText('Moved to Collection');

        expect(await readAlbums()).toMatchObject([{ ...wish, list: 'collection' }]);
    });

    it('refuses a negative price', async () => {
        const { readAlbums } = await openMoveSheet();

        await enterText('Price (USD)', '-5');
        await pressButton('Save and Move');

        expect(await screen.findByText(/Enter a price of 0 or more/)).toBeOnTheScreen();
        expect(await readAlbums()).toMatchObject([wish]);
    });

    it('asks before discarding typed details', async () => {
        await openMoveSheet();
        await enterText('Store', 'Corner Records');

        await pressPromptingButton('Dismiss');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
});
