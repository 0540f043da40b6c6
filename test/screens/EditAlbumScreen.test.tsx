import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildDraft, buildTracks } from '../support/factories';
import {
    enterText,
    pressButton,
    pressPromptingButton,
    pressRadio,
    pressText,
    renderApp,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

/** Opens the form and returns a function that saves it and reads the stored album. */
const openEditor = async ({
    changes = {},
    otherDrafts = [],
    services = createTestServices(),
} = {}) => {
    const { albumService, storedAlbums } = await renderApp({
        services,
        albums: [buildDraft(changes), ...otherDrafts],
    });
    await pressText('Kind of Blue');
    await pressButton('Edit');
    await screen.findByLabelText('Artist');
    return async () => {
        await pressButton('Save');
        await screen.findByText('Changes saved');
        return albumService.getAlbum(storedAlbums[0].id);
    };
};

const getTrackTitles = (album) => album.tracks.map(({ title }) => title);

it('shows the error of an invalid year beside the field', async () => {
    await openEditor();

    await enterText('Year', '1859');
    await pressButton('Save');

    expect(await screen.findByText(/^Enter a year from 1900 to \d{4}\.$/)).toBeOnTheScreen();
});

it('accepts a decimal comma', async () => {
    const locale = { languageTag: 'de-DE', decimalSeparator: ',', currency: 'EUR' } as const;
    const saveForm = await openEditor({ services: createTestServices({ locale }) });

    await enterText('Price', '12,50');

    expect((await saveForm()).purchasePrice).toBe('12.50');
});

it('suggests a store that another album uses', async () => {
    const saveForm = await openEditor({
        otherDrafts: [buildDraft({ title: 'Milestones', purchaseStore: 'Corner Records' })],
    });

    await enterText('Store', 'cor');
    await pressButton('Corner Records');

    expect((await saveForm()).purchaseStore).toBe('Corner Records');
});

it('stores the picked purchase date', async () => {
    const saveForm = await openEditor();

    await pressButton(/^Purchased/);
    await fireEvent(
        await screen.findByTestId('date-picker'),
        'valueChange',
        {},
        new Date(2026, 2, 4),
    );
    await pressButton('Use Mar 4, 2026');

    expect((await saveForm()).purchaseDate).toBe('2026-03-04');
});

it('replaces the cover with a chosen photo', async () => {
    const jpegBytes = new Uint8Array([1, 2, 3]);
    const services = createTestServices({
        photos: { pickPhoto: async () => ({ status: 'picked', jpegBytes }) },
    });
    const saveForm = await openEditor({ services });

    await pressButton('Choose Photo');
    await screen.findByText('Remove Photo');

    expect((await saveForm()).customCoverKey).toBe(await services.hashBytes(jpegBytes));
});

it('offers Settings when camera access is denied', async () => {
    await openEditor({
        services: createTestServices({ photos: { pickPhoto: async () => ({ status: 'denied' }) } }),
    });

    await pressPromptingButton('Take Photo');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('keeps the typed text when the user declines to discard it', async () => {
    await openEditor();
    await enterText('Notes', 'Six-eye label');

    await pressButton('Close');
    await pressButton('Keep Editing');

    expect(await screen.findByDisplayValue('Six-eye label')).toBeOnTheScreen();
});

it('keeps the form open and explains a full disk', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = createTestServices();
    await openEditor({ services });
    await (await services.openDatabase()).execute('PRAGMA max_page_count = 1');
    const notes = 'Long note. '.repeat(900);

    await enterText('Notes', notes);
    await pressButton('Save');

    expect(await screen.findByText(/out of storage space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveProp('value', notes);
});

it('adds several tracks in a row', async () => {
    const saveForm = await openEditor();

    await pressButton('Add Track');
    await enterText('Track title', 'So What');
    await enterText('Length', '9:22');
    await pressButton('Next Track');
    await enterText('Track title', 'All Blues');
    await pressButton('Done');

    expect((await saveForm()).tracks).toMatchObject([
        { position: 1, title: 'So What', lengthSec: 562 },
        { position: 2, title: 'All Blues', lengthSec: null },
    ]);
});

it.each([
    [1_999, false],
    [2_000, true],
])('with %i tracks, Add Track is disabled: %s', async (trackCount, disabled) => {
    await openEditor({ changes: { tracks: buildTracks(trackCount) } });

    expect(screen.getByRole('button', { name: 'Add Track', disabled })).toBeOnTheScreen();
});

it('refuses a track length that is not m:ss', async () => {
    await openEditor({ changes: { tracks: buildTracks(1) } });

    await pressButton('Edit Track 1');
    await enterText('Length', '3:75');
    await pressButton('Done');

    expect(await screen.findByText('Enter the length as m:ss, like 3:45.')).toBeOnTheScreen();
});

it('removes a track', async () => {
    const saveForm = await openEditor({ changes: { tracks: buildTracks(2) } });

    await pressButton('Edit Track 1');
    await pressButton('Remove Track');

    expect(getTrackTitles(await saveForm())).toEqual(['Track 2']);
});

it('reorders tracks', async () => {
    const saveForm = await openEditor({ changes: { tracks: buildTracks(2) } });

    await pressText('Reorder');
    await pressButton('Move Track 2 up');

    expect(getTrackTitles(await saveForm())).toEqual(['Track 2', 'Track 1']);
});

it('keeps an invalid maximum price editable after a new album switches to Collection', async () => {
    await renderApp();
    await pressButton('Add Album');
    await pressRadio('Wish List');
    await pressButton('Enter Manually');
    await enterText('Maximum price', 'cheap');

    await fireEvent.press(within(screen.getByLabelText('List')).getByText('Collection'));

    expect(await screen.findByText('Your copy')).toBeOnTheScreen();
    expect(screen.getByLabelText('Maximum price')).toHaveDisplayValue('cheap');
});
