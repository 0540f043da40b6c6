import { render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomBytes } from 'node:crypto';
import { Appearance } from 'react-native';

import { App } from '../../App';
import { createPhoneServices } from '../../src/services/platform/phoneServices';
import { enterText, pressButton, pressText } from '../support/renderApp';

// jest-expo has no working mock of these native modules.
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
    jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => ({
    getRandomValues: (array) => jest.requireActual('node:crypto').randomFillSync(array),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-iap', () => ({
    initConnection: async () => true,
    getAvailablePurchases: async () => [],
    fetchProducts: async () => [{ id: 'unlimited_albums', displayPrice: '$9.99' }],
    purchaseUpdatedListener: () => ({ remove: jest.fn() }),
    purchaseErrorListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-network', () => ({
    getNetworkStateAsync: async () => ({ isConnected: true }),
    addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-sqlite', () => ({
    async openDatabaseAsync() {
        const connection = jest.requireActual('../support/nodeSqlite').openNodeSqlite();
        return {
            prepareAsync: async (statement) => ({
                executeForRawResultAsync: async (parameters) => ({
                    getAllAsync: () => connection.execute(statement, parameters),
                }),
                finalizeAsync: jest.fn(),
            }),
        };
    },
}));

const createServices = () => createPhoneServices('https://api.example');

it("adds an album through the release entry's services", async () => {
    await render(<App services={createServices()} />);

    await pressButton('Add Album');
    await pressButton('Enter Manually');
    await enterText('Artist', 'Nina Simone');
    await enterText('Title', 'Pastel Blues');
    await pressButton('Save');

    expect(await screen.findByText('1 / 100')).toBeOnTheScreen();
});

it("shows the store's price on the Unlock screen", async () => {
    await render(<App services={createServices()} />);

    await pressText('0 / 100');

    expect(await screen.findByText('Buy for $9.99')).toBeOnTheScreen();
});

it("applies the chosen appearance to the system's pickers", async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await render(<App services={createServices()} />);

    await pressButton('Settings');
    await pressText('Dark');

    expect(setColorScheme.mock.calls).toEqual([['auto'], ['dark']]);
});

it('stores a cover under its file name only', async () => {
    const { coverFiles } = createServices();

    await coverFiles.writeFile('cover.jpg', new Uint8Array([1, 2, 3]));

    expect(await coverFiles.listFileNames()).toEqual(['cover.jpg']);
});

it.each([0, 3, 9_000_001])('reads all %d bytes of a picked document', async (byteCount) => {
    const content = randomBytes(byteCount);
    const file = new File(Paths.cache, 'picked.zip');
    await file.write(new Uint8Array(content));
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ name: 'Records.zip', uri: file.uri }],
    });

    const document = await createServices().documents.pickDocument();

    expect(content.equals(await document.readBytes())).toBe(true);
});

it('shares a document as a file of the same name', async () => {
    await createServices().documents.shareDocument({
        name: 'albums.csv',
        mimeType: 'text/csv',
        bytes: new Uint8Array([97]),
    });

    expect(shareAsync).toHaveBeenCalledWith(
        expect.stringMatching(/^file:.*\/albums\.csv$/),
        expect.objectContaining({ mimeType: 'text/csv' }),
    );
});
