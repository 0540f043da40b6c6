import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../App';
import { createRuntime } from '../../src/store/runtime/runtime';
import type { AlbumDraft } from '../../src/types/album';
import { createTestServices, type TestServices } from './testServices';

interface RenderOptions {
    services?: TestServices;
    albums?: AlbumDraft[];
}

/**
 * Renders the whole app at the Album List. The returned `albumService` shares the app's database
 * and is for assertions: the screens do not see its writes.
 */
export const renderApp = async ({
    services = createTestServices(),
    albums = [],
}: RenderOptions = {}) => {
    const { albums: albumService } = await createRuntime(services);
    const storedAlbums = await albumService.addAlbums(albums);
    await render(<App services={services} />);
    await screen.findByRole('button', { name: 'Settings' });
    return { services, albumService, storedAlbums };
};

export const pressButton = async (name: string | RegExp) =>
    fireEvent.press(await screen.findByRole('button', { name }));

/** Presses a button whose handler waits for a dialog or Unlock. `fireEvent` would await it. */
export const pressPromptingButton = async (name: string | RegExp) =>
    userEvent.press(await screen.findByRole('button', { name }));

export const pressRadio = async (name: string | RegExp) =>
    fireEvent.press(await screen.findByRole('radio', { name }));

export const pressText = async (text: string | RegExp) =>
    fireEvent.press(await screen.findByText(text));

export const enterText = async (label: string | RegExp, text: string) =>
    fireEvent.changeText(await screen.findByLabelText(label), text);
