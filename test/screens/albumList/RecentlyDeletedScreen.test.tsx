import { screen, userEvent } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { buildDraft, buildDrafts } from '../../support/factories';
import { pressButton, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

const renderDeletedAlbum = async ({ elapsedDays = 0, liveAlbums = [] } = {}) => {
    let currentTime = Date.UTC(2026, 2, 1);
    const services = createTestServices({ getCurrentTime: () => currentTime });
    const { albumService, storedAlbums } = await renderApp({
        services,
        albums: [buildDraft()],
    });
    await albumService.deleteAlbums([storedAlbums[0].id]);
    await albumService.addAlbums(liveAlbums);
    currentTime += elapsedDays * millisecondsInDay;
    await pressButton('Settings');
    await pressButton(/^Recently Deleted/);
    return albumService;
};

it('shows the days that remain', async () => {
    await renderDeletedAlbum({ elapsedDays: 29.5 });

    expect(await screen.findByText('1 day left')).toBeVisible();
});

it('omits an album after 30 days', async () => {
    await renderDeletedAlbum({ elapsedDays: 30.5 });

    expect(await screen.findByText('Nothing deleted')).toBeVisible();
});

it('opens Unlock instead of restoring at the limit', async () => {
    const albumService = await renderDeletedAlbum({ liveAlbums: buildDrafts(100) });

    await userEvent.press(await screen.findByRole('button', { name: 'Restore Kind of Blue' }));

    await screen.findByRole('button', { name: 'Restore Purchase' });
    expect(await albumService.countAlbums()).toEqual({ collection: 100, wishlist: 0 });
});
