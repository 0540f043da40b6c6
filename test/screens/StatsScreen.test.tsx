import { fireEvent, screen } from '@testing-library/react-native';

import type { AlbumDraft } from '../../src/types/album';
import { buildDraft, buildDrafts } from '../support/factories';
import { pressButton, renderApp } from '../support/renderApp';

const ALBUMS = [
    buildDraft({
        genre: 'Jazz',
        releaseYear: 1959,
        purchasePrice: '12.50',
        addedAt: '2020-06-15T12:00:00.000Z',
    }),
    buildDraft({
        artist: 'Björk',
        title: 'Homogenic',
        format: 'vinyl',
        genre: 'Electronic',
        label: 'Elektra',
        releaseYear: 1997,
        purchasePrice: '30.00',
        currency: 'EUR',
    }),
];
const TITLE_PATTERN = /^(Kind of Blue|Homogenic)$/;

const openStats = async (albums: AlbumDraft[]) => {
    await renderApp({ albums });
    await fireEvent.press(screen.getByRole('tab', { name: 'Stats' }));
};

it('is empty while only the wish list has albums', async () => {
    await openStats([buildDraft({ list: 'wishlist' })]);

    expect(await screen.findByText('No stats yet')).toBeVisible();
});

it.each(['1990s', 'Vinyl', 'Electronic', 'Björk', 'Elektra', '\\w+ 20\\d\\d'])(
    'lists the albums of the bar %s',
    async (label) => {
        await openStats([...ALBUMS, { ...ALBUMS[1], title: 'Post', list: 'wishlist' }]);

        await pressButton(new RegExp(`^${label}, 1 album$`));

        await screen.findByRole('button', { name: 'Back' });
        expect(await screen.findByText('Homogenic')).toBeOnTheScreen();
        expect(screen.queryByText(/^(Kind of Blue|Post)$/)).toBeNull();
    },
);

it('shows a total per currency', async () => {
    await openStats(ALBUMS);

    expect(await screen.findByText('$12.50')).toBeVisible();
    expect(screen.getByText('€30.00')).toBeVisible();
});

it('shows no amount when Settings hides prices', async () => {
    await openStats(ALBUMS);

    await pressButton('Settings');
    await fireEvent.press(await screen.findByRole('switch', { name: 'Price' }));
    await pressButton('Back');

    await screen.findByText('By decade');
    expect(screen.queryByText(/[$€]|spent/)).toBeNull();
});

it('picks a different album to play', async () => {
    await openStats(ALBUMS);
    const firstTitle = (await screen.findByText(TITLE_PATTERN)).props.children;

    await pressButton('Pick another album');

    const otherAlbum = ALBUMS.find(({ title }) => title !== firstTitle)!;
    expect(await screen.findByText(otherAlbum.title)).toBeVisible();
});

it('expands a ranking', async () => {
    await openStats(buildDrafts(6));
    const listBars = () => screen.findAllByRole('button', { name: /^Artist \d, 1 album$/ });
    expect(await listBars()).toHaveLength(5);

    await pressButton('Show more artists');

    expect(await listBars()).toHaveLength(6);
});
