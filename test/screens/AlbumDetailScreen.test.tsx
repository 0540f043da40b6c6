import { screen, waitFor } from '@testing-library/react-native';

import { buildDraft, buildTrack, buildTracks } from '../support/factories';
import { pressButton, pressText, renderApp } from '../support/renderApp';

const openDetail = async (changes = {}, otherDrafts = []) => {
    const { albumService, storedAlbums } = await renderApp({
        albums: [buildDraft(changes), ...otherDrafts],
    });
    await pressText('Kind of Blue');
    await screen.findByRole('button', { name: 'Edit' });
    return () => albumService.getAlbum(storedAlbums[0].id);
};

const deleteOpenAlbum = async () => {
    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Delete this album?');
    await pressButton('Delete');
};

it('shows the personal fields', async () => {
    await openDetail({
        purchasePrice: '12.50',
        purchaseStore: 'Corner Records',
        purchaseDate: '2026-03-04',
    });

    expect(screen.getByText('$12.50 · Corner Records · Mar 4, 2026')).toBeOnTheScreen();
});

it('shows the artist of a compilation track', async () => {
    await openDetail({ tracks: [buildTrack({ artist: 'Bill Evans' })] });

    expect(await screen.findByText('Bill Evans')).toBeOnTheScreen();
});

it('renders only the leading tracks of a box set', async () => {
    await openDetail({ tracks: buildTracks(1000) });

    expect((await screen.findAllByText(/^Track \d+$/)).length).toBeLessThan(50);
});

it("lists the artist's albums when the artist is pressed", async () => {
    await openDetail({}, [buildDraft({ title: 'Bitches Brew', list: 'wishlist' })]);

    await pressButton('Albums by Miles Davis');

    expect(await screen.findByText('Bitches Brew')).toBeOnTheScreen();
});

it('opens the cover full screen', async () => {
    await openDetail();

    await pressButton('View cover');

    expect(await screen.findByLabelText('Cover of Kind of Blue')).toBeOnTheScreen();
});

it('keeps the fields of an album moved to the wish list', async () => {
    const readAlbum = await openDetail({ rating: 4, purchasePrice: '12.50' });

    await pressButton('More actions');
    await pressButton('Move to Wish List');

    await waitFor(async () =>
        expect(await readAlbum()).toMatchObject({
            list: 'wishlist',
            rating: 4,
            purchasePrice: '12.50',
        }),
    );
});

it('keeps the album when its deletion is cancelled', async () => {
    const readAlbum = await openDetail();

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Cancel');

    expect((await readAlbum()).deleted).toBe(false);
});

it('returns to the list after a confirmed deletion', async () => {
    await openDetail();

    await deleteOpenAlbum();

    expect(await screen.findByText(/^No albums yet/)).toBeOnTheScreen();
});

it('restores a deleted album on Undo', async () => {
    await openDetail();
    await deleteOpenAlbum();

    await pressButton('Undo');

    expect(await screen.findByText('Kind of Blue')).toBeOnTheScreen();
});
