import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AlbumDraft } from '../../src/types/album';
import { ApiError } from '../../src/utils/errors';
import { CD_BARCODE, chooseAddMethod, renderAppWithReleases } from '../support/addFlow';
import { buildDraft, buildLookupResult } from '../support/factories';
import { enterText, pressButton, pressPromptingButton, pressRadio } from '../support/renderApp';

const openSearch = async (drafts?: AlbumDraft[]) => {
    const app = await renderAppWithReleases(drafts);
    await chooseAddMethod(/^Search,/);
    return app;
};

const openCdResult = async (drafts?: AlbumDraft[]) => {
    const app = await openSearch(drafts);
    await enterText('Artist', 'miles');
    await pressButton(/CK 64935/);
    return app;
};

describe('Search', () => {
    it('starts at two characters across both fields', async () => {
        const { services } = await openSearch();
        await enterText('Artist', 'm ');
        expect(await screen.findByText(/Type at least 2 characters/)).toBeOnTheScreen();

        await enterText('Title', 'k');

        expect(await screen.findByText('CD · US · CK 64935')).toBeOnTheScreen();
        expect(services.lookup.queries).toMatchObject([{ artist: 'm', title: 'k' }]);
    });

    it('aborts the request of earlier text', async () => {
        const { services } = await openSearch();
        const findReleases = jest
            .spyOn(services.lookup, 'findReleases')
            .mockReturnValueOnce(new Promise(() => undefined));
        await enterText('Artist', 'miles');
        await waitFor(() => expect(findReleases).toHaveBeenCalled());

        await enterText('Artist', 'nirvana');
        await screen.findAllByText('Nevermind');

        expect(findReleases.mock.calls[0][1]?.aborted).toBe(true);
    });

    it('loads the next page at the end of the list', async () => {
        const { services } = await openSearch();
        services.lookup.releases = Array.from({ length: 30 }, (_, index) =>
            buildLookupResult({ sourceId: `release-${index}` }),
        );
        await enterText('Artist', 'miles');

        await fireEvent(await screen.findByTestId('search-results'), 'endReached');

        expect(await screen.findByRole('button', { name: 'Enter Manually' })).toBeOnTheScreen();
        expect(services.lookup.queries.map(({ offset }) => offset)).toEqual([0, 25]);
    });

    it('filters by format', async () => {
        await openSearch();
        await enterText('Artist', 'miles');
        await screen.findByText(/CK 64935/);

        await pressRadio('Vinyl');

        await waitFor(() => expect(screen.queryByText(/CK 64935/)).toBeNull());
        expect(screen.getByText(/CL 1355/)).toBeOnTheScreen();
    });

    it('finds a record by catalog number alone', async () => {
        await openSearch();
        await enterText('Artist', 'nirvana');

        await pressButton('Catalog number');
        await enterText('Catalog number', 'cl-1355');

        expect(await screen.findByText('Vinyl · US · CL 1355')).toBeOnTheScreen();
    });

    it('marks the owned pressing and the wished one', async () => {
        await openSearch([
            buildDraft({ barcode: CD_BARCODE }),
            buildDraft({ list: 'wishlist', format: 'vinyl' }),
        ]);

        await enterText('Artist', 'miles');

        expect(await screen.findByRole('button', { name: /CK 64935.*Owned/ })).toBeOnTheScreen();
        expect(await screen.findByRole('button', { name: /CL 1355.*Wish List/ })).toBeOnTheScreen();
    });

    it('repeats a recent search', async () => {
        await openCdResult();
        await pressButton('Back');
        await pressButton('Clear artist');

        await pressButton('miles');

        expect(await screen.findByText(/CK 64935/)).toBeOnTheScreen();
    });

    it('passes the text of a search without a match to manual entry', async () => {
        await openSearch();
        await enterText('Artist', 'Local Band');
        await screen.findByText('No match found');

        await pressButton('Enter Manually');
        await screen.findByRole('button', { name: 'Save' });

        expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Local Band');
    });

    it('offers Retry after a failure', async () => {
        const { services } = await openSearch();
        services.lookup.error = new ApiError('timeout', 'No response');
        await enterText('Artist', 'miles');
        await screen.findByText("Couldn't reach the music database");

        services.lookup.error = null;
        await pressButton('Retry');

        expect(await screen.findByText(/CK 64935/)).toBeOnTheScreen();
    });

    it('offers manual entry offline', async () => {
        const { services } = await openSearch();
        await act(() => services.online.setValue(false));

        await enterText('Artist', 'miles');

        expect(screen.getByText('Needs internet to fetch details')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Enter Manually' })).toBeOnTheScreen();
    });
});

describe('Lookup Result', () => {
    it('opens the added album from the toast', async () => {
        await openCdResult();
        await pressButton('Add');

        await pressButton('View');

        expect(await screen.findByRole('button', { name: 'View cover' })).toBeOnTheScreen();
    });

    it('warns about a duplicate and adds it anyway', async () => {
        const { readAlbums } = await openCdResult([buildDraft({ title: 'KIND OF BLUE' })]);
        await screen.findByText('Already in your Collection');

        await pressButton('Add Anyway');
        await screen.findByText('Added to Collection');

        expect(await readAlbums()).toHaveLength(2);
    });

    it('mentions another owned format without a warning', async () => {
        await openCdResult([buildDraft({ format: 'vinyl' })]);

        expect(
            await screen.findByRole('button', { name: /^You own this on vinyl/ }),
        ).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
    });

    it('moves a wish, with the release of the copy and the notes of the wish', async () => {
        const { readAlbums, storedAlbums } = await openCdResult([
            buildDraft({ list: 'wishlist', format: 'vinyl', notes: 'Birthday' }),
        ]);

        await pressPromptingButton('Add');
        await pressButton('Move to Collection');
        await screen.findByText('Moved to Collection');

        expect(await readAlbums()).toMatchObject([
            {
                id: storedAlbums[0].id,
                list: 'collection',
                format: 'cd',
                barcode: CD_BARCODE,
                notes: 'Birthday',
            },
        ]);
    });

    it('adds nothing when the offer to move a wish is dismissed', async () => {
        const { readAlbums, storedAlbums } = await openCdResult([buildDraft({ list: 'wishlist' })]);
        await pressPromptingButton('Add');

        await pressButton('Dismiss');
        await screen.findByRole('button', { name: 'Add', disabled: false });

        expect(await readAlbums()).toEqual(storedAlbums);
    });
});
