import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { writeAlbums } from '../../../src/services/albums/albumRows';
import { buildDraft, buildDrafts, buildTrack } from '../../support/factories';
import { enterText, pressButton, pressText, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

const ALBUMS = [
    buildDraft({ releaseYear: 1959, tracks: [buildTrack({ title: 'Flamenco Sketches' })] }),
    buildDraft({ artist: 'The Beatles', title: 'Abbey Road', format: 'vinyl', releaseYear: 1969 }),
    buildDraft({
        artist: 'Air',
        title: 'Moon Safari',
        releaseYear: 1998,
        storageLocation: 'Attic',
    }),
    buildDraft({ title: 'Bitches Brew', list: 'wishlist', maxPrice: '25.00' }),
];
const COLLECTION_TITLES = ['Moon Safari', 'Abbey Road', 'Kind of Blue'];

const getTitles = () =>
    screen
        .queryAllByTestId('album-cell')
        .map((cell) => cell.props.accessibilityLabel.split(', ')[0]);

/** Ignores order, because recycled cells are not in display order in the element tree. */
const expectTitles = (titles) =>
    waitFor(() => expect(getTitles().sort()).toEqual([...titles].sort()));

const pressRole = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

const searchAlbums = (text) => enterText('Search your albums', text);

describe('the list', () => {
    it('shows the title, artist, format and year of an album', async () => {
        await renderApp({ albums: ALBUMS });

        expect(await screen.findByRole('button', { name: /^Abbey Road/ })).toHaveTextContent(
            'Abbey RoadThe BeatlesVinyl1969',
        );
    });

    it('counts both lists against the limit', async () => {
        await renderApp({ albums: ALBUMS });

        expect(await screen.findByText('4 / 100')).toBeVisible();
    });

    it('opens Unlock from the count', async () => {
        await renderApp();

        await pressButton('0 / 100');

        expect(await screen.findByRole('button', { name: 'Restore Purchase' })).toBeVisible();
    });

    it('preselects the Wish List when adding from its tab', async () => {
        await renderApp({ albums: ALBUMS });
        await pressRole('tab', 'Wish List');

        await pressButton('Add Album');

        expect(await screen.findByRole('radio', { name: 'Wish List' })).toBeChecked();
    });

    it("lists an artist's albums from both lists", async () => {
        await renderApp({ albums: ALBUMS });
        await pressButton(/^Kind of Blue/);

        await pressText('Miles Davis');

        await expectTitles(['Kind of Blue', 'Bitches Brew']);
    });

    it('shows the maximum price of a wish', async () => {
        await renderApp({ albums: ALBUMS });
        await pressRole('tab', 'Wish List');

        expect(await screen.findByText('Up to $25.00')).toBeVisible();
    });

    it('marks an album that has a conflict copy', async () => {
        const { albumService, storedAlbums } = await renderApp({ albums: ALBUMS });
        const wish = storedAlbums[3];
        await albumService.runWrite(({ transaction }) =>
            writeAlbums(transaction, [{ ...wish, id: `${wish.id}~1`, originalAlbumId: wish.id }]),
        );
        await pressRole('tab', 'Wish List');

        expect(await screen.findByText('Edits to review')).toBeVisible();
    });

    it('filters by format', async () => {
        await renderApp({ albums: ALBUMS });
        await pressRole('radio', 'Vinyl');

        await expectTitles(['Abbey Road']);
    });

    it('keeps the sort, direction and layout after a restart', async () => {
        const { services } = await renderApp({ albums: ALBUMS });
        await pressButton('Show as grid');
        await pressButton(/^Sort/);
        await pressRole('radio', 'Title');
        await pressButton(/^Sort/);
        await pressRole('radio', 'Z to A');
        await screen.unmount();

        await renderApp({ services });

        await waitFor(() =>
            expect(getTitles()).toEqual(['Moon Safari', 'Kind of Blue', 'Abbey Road']),
        );
        expect(screen.getByRole('button', { name: 'Show as list' })).toBeVisible();
    });

    it('acceptance 12: only the focused list accepts the status bar tap', async () => {
        await renderApp({ albums: ALBUMS });
        const collectionList = await screen.findByTestId('album-list');
        expect(collectionList).toHaveProp('scrollsToTop', true);

        await pressRole('tab', 'Wish List');
        await expectTitles(['Bitches Brew']);

        expect(collectionList).toHaveProp('scrollsToTop', false);
        expect(screen.getByTestId('album-list')).toHaveProp('scrollsToTop', true);
    });

    it('lets a screen reader step through the alphabet index', async () => {
        await renderApp({ albums: buildDrafts(12) });
        const index = await screen.findByLabelText('Jump to letter');

        await fireEvent(index, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

        expect(index).toHaveAccessibilityValue({ text: 'A' });
    });

    it('recovers from a failed read through Retry', async () => {
        const connection = await createTestServices().openDatabase();
        let isFailing = true;
        const execute = (statement, parameters) =>
            isFailing && statement.includes('inner join')
                ? Promise.reject(new Error('disk I/O error'))
                : connection.execute(statement, parameters);
        const services = createTestServices({
            openDatabase: async () => ({ ...connection, execute }),
        });
        await renderApp({ services, albums: ALBUMS });
        await screen.findByText("Couldn't load your albums");

        isFailing = false;
        await pressButton('Retry');

        await expectTitles(COLLECTION_TITLES);
    });
});

describe('search', () => {
    it('shows the matching track', async () => {
        await renderApp({ albums: ALBUMS });
        await searchAlbums('flamenco');

        await expectTitles(['Kind of Blue']);
        expect(screen.getByText('Flamenco Sketches')).toBeVisible();
    });

    it('continues in the other list when that has matches', async () => {
        await renderApp({ albums: ALBUMS });
        await searchAlbums('brew');
        await screen.findByText('1 match on your Wish List');

        await pressButton('Show');

        await expectTitles(['Bitches Brew']);
        expect(screen.getByLabelText('Search your albums')).toHaveDisplayValue('brew');
    });

    it('hides the previous rows when nothing matches', async () => {
        await renderApp({ albums: ALBUMS });
        await expectTitles(COLLECTION_TITLES);

        await searchAlbums('zappa');

        await screen.findByText('Nothing found');
        expect(getTitles()).toEqual([]);
    });

    it('hides the alphabet index', async () => {
        await renderApp({ albums: buildDrafts(12) });
        const index = await screen.findByLabelText('Jump to letter');

        await searchAlbums('1');

        await waitFor(() => expect(index).not.toBeVisible());
    });

    it('offers all albums again when nothing matches', async () => {
        await renderApp({ albums: ALBUMS });
        await pressRole('radio', 'Vinyl');
        await searchAlbums('safari');
        await screen.findByText('No Vinyl albums here match “safari”.');

        await pressButton('Show All Albums');

        await expectTitles(COLLECTION_TITLES);
    });
});

describe('selection', () => {
    const renderSelection = async () => {
        const { albumService, storedAlbums } = await renderApp({ albums: ALBUMS });
        await fireEvent(await screen.findByRole('button', { name: /^Moon Safari/ }), 'longPress');
        await pressRole('checkbox', /^Abbey Road/);
        const readLocations = () =>
            Promise.all(
                storedAlbums.map(
                    async ({ id }) => (await albumService.getAlbum(id)).storageLocation,
                ),
            );
        return { albumService, readLocations };
    };

    const deleteSelection = async () => {
        await pressButton('Delete');
        const dialog = within(await screen.findByLabelText('Delete 2 albums?'));
        await fireEvent.press(dialog.getByRole('button', { name: 'Delete' }));
        await expectTitles(['Kind of Blue']);
    };

    it('moves the selected albums to the other list', async () => {
        const { albumService } = await renderSelection();

        await pressButton('Move to Wish List');

        await expectTitles(['Kind of Blue']);
        expect(await albumService.countAlbums()).toEqual({ collection: 1, wishlist: 3 });
    });

    it('sets the location of the selected albums', async () => {
        const { readLocations } = await renderSelection();

        await pressButton('Set Location');
        await enterText('Location', ' Shelf B2 ');
        await pressButton('Save for 2 Albums');

        await screen.findByText('Location set for 2 albums');
        expect(await readLocations()).toEqual([null, 'Shelf B2', 'Shelf B2', null]);
    });

    it("restores each album's own location on Undo", async () => {
        const { readLocations } = await renderSelection();
        await pressButton('Set Location');
        await enterText('Location', 'Shelf B2');
        await pressButton('Save for 2 Albums');

        await pressButton('Undo');

        expect(await readLocations()).toEqual([null, null, 'Attic', null]);
    });

    it('restores deleted albums on Undo', async () => {
        await renderSelection();
        await deleteSelection();

        await pressButton('Undo');

        await expectTitles(COLLECTION_TITLES);
    });

    it('selects all albums of this list only', async () => {
        await renderSelection();

        await pressButton('Select All');

        expect(await screen.findByText('3 selected')).toBeVisible();
    });

    it('hides the tab bar until the selection is closed', async () => {
        await renderSelection();
        expect(screen.queryAllByRole('tab')).toEqual([]);

        await pressButton('Close');

        expect(await screen.findByRole('tab', { name: 'Collection' })).toBeSelected();
    });
});
