import { fireEvent, screen } from '@testing-library/react-native';

import { loadSettingsStore } from '../../src/store/settingsStore';
import { COLORS } from '../../src/theme';
import { pressButton, renderApp } from '../support/renderApp';

const pressControl = async (role: 'radio' | 'switch', name: string) =>
    fireEvent.press(await screen.findByRole(role, { name }));

const openSettings = async () => {
    const { services } = await renderApp();
    await pressButton('Settings');
    return {
        readStoredSettings: async () =>
            (await loadSettingsStore(services.settingsStorage)).getState(),
    };
};

it.each([
    ['Default format', 'Vinyl', { defaultFormat: 'vinyl' }],
    ['Default list', 'Wish List', { defaultList: 'wishlist' }],
])('stores the choice of %s', async (title, option, expectedSettings) => {
    const { readStoredSettings } = await openSettings();

    await pressButton(new RegExp(`^${title}`));
    await pressControl('radio', option);

    expect(await screen.findByRole('button', { name: `${title}, ${option}` })).toBeVisible();
    expect(await readStoredSettings()).toMatchObject(expectedSettings);
});

it('hides one personal field and leaves the others', async () => {
    const { readStoredSettings } = await openSettings();

    await pressControl('switch', 'Store');

    expect((await readStoredSettings()).visibleFields).toMatchObject({ store: false, price: true });
});

it('applies the appearance at once', async () => {
    await openSettings();

    await pressControl('radio', 'Dark');
    expect(screen.getByText('Default list')).toHaveStyle({ color: COLORS.dark.text });

    await pressControl('radio', 'Light');
    expect(screen.getByText('Default list')).toHaveStyle({ color: COLORS.light.text });
});

it.each(['Import', 'Export', 'Recently Deleted'])('opens %s', async (name) => {
    await openSettings();

    await pressButton(name);

    expect(await screen.findByRole('heading', { name })).toBeVisible();
});
