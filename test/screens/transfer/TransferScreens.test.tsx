import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCsv, DISCOGS_CSV, encodeText } from '../../support/csvFixtures';
import { buildDraft } from '../../support/factories';
import { createFakeFlag } from '../../support/fakePlatform';
import { openNodeSqlite } from '../../support/nodeSqlite';
import { createJsonResponse } from '../../support/recordingNetwork';
import { pressButton, pressPromptingButton, pressRadio, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

const previewFile = async (file, overrides = {}) => {
    const services = createTestServices({ online: createFakeFlag(false), ...overrides });
    const bytes = typeof file === 'string' ? encodeText(file) : file;
    services.documents.nextDocument = { name: 'albums.csv', bytes };
    const app = await renderApp({ services });
    await pressButton(/^Import a/);
    await pressButton('Choose File');
    return app;
};

afterEach(() => jest.restoreAllMocks());

it('previews the counts, the skipped rows and the columns left out', async () => {
    await previewFile(DISCOGS_CSV);

    expect(await screen.findByLabelText('4 new')).toBeVisible();
    expect(screen.getByText('Row 5: “Cass, Album” is not a CD or vinyl format')).toBeVisible();
    expect(screen.getByText('Column left out: release_id')).toBeVisible();
});

it('imports offline with the chosen column and list', async () => {
    const { albumService } = await previewFile('Who,Title,Year\nLow,Trust,2002');
    await pressButton(/^Who,/);
    await pressRadio('Artist');
    await pressRadio('Wish List');

    await pressButton('Import 1 Album');
    await screen.findByText('1 album imported');

    expect(await albumService.countAlbums()).toEqual({ collection: 0, wishlist: 1 });
});

it('undoes an import after a confirmation', async () => {
    const { albumService } = await previewFile(buildCsv(2));
    await pressButton('Import 2 Albums');

    await pressPromptingButton('Undo Import');
    await pressButton('Undo');
    await screen.findByText('Import undone');

    expect(await albumService.countAlbums()).toEqual({ collection: 0, wishlist: 0 });
});

it('requires an answer when day and month are ambiguous', async () => {
    await previewFile('Artist,Title,Bought\nLow,Trust,02/03/2024');
    expect(await screen.findByRole('button', { name: 'Import 1 Album' })).toBeDisabled();

    await pressRadio('Mar 2, 2024');

    expect(screen.getByRole('button', { name: 'Import 1 Album' })).toBeEnabled();
});

it('says how to save a file that is not UTF-8', async () => {
    await previewFile(new Uint8Array(Buffer.from('Björk,Post', 'latin1')));

    expect(await screen.findByText(/pick “CSV UTF-8”/)).toBeVisible();
});

describe('a file past the free limit', () => {
    const previewLargeFile = async () => {
        await previewFile(buildCsv(120), {
            online: createFakeFlag(true),
            fetch: async () => createJsonResponse({ unlocked: true }),
        });
        await screen.findByText('Room for 100 of 120 albums');
    };

    const completePurchase = async () => {
        await pressButton(/^Buy for/);
        await pressButton('Continue');
    };

    it('is imported in full after a purchase', async () => {
        await previewLargeFile();

        await pressPromptingButton('Unlock and Import All');
        await completePurchase();

        expect(await screen.findByText('120 albums imported')).toBeVisible();
    });

    it('is imported once after a double tap on the button that opens Unlock', async () => {
        await previewLargeFile();
        const button = screen.getByRole('button', { name: 'Unlock and Import All' });

        await userEvent.press(button);
        await userEvent.press(button);
        await completePurchase();

        expect(await screen.findByText(/albums imported$/)).toHaveTextContent(
            '120 albums imported',
        );
    });
});

it('explains a failed import and keeps the choices', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const connection = openNodeSqlite();
    const execute = (statement, parameters) =>
        statement.startsWith('INSERT INTO "enrichment_queue"')
            ? Promise.reject(new Error('database or disk is full'))
            : connection.execute(statement, parameters);
    await previewFile(buildCsv(2), { openDatabase: async () => ({ ...connection, execute }) });
    await pressRadio('Vinyl');

    await pressButton('Import 2 Albums');

    await screen.findByText(/out of storage space/);
    expect(await screen.findByRole('radio', { name: 'Vinyl' })).toBeChecked();
});

it('shares a CSV export', async () => {
    const { services } = await renderApp({ albums: [buildDraft()] });
    await pressButton('Settings');
    await pressButton(/^Export(,|$)/);

    await pressButton('Export CSV');

    await waitFor(() => expect(services.documents.sharedDocuments).toHaveLength(1));
    const [{ bytes }] = services.documents.sharedDocuments;
    expect(Buffer.from(bytes).toString()).toContain('Miles Davis,Kind of Blue,CD,Collection');
});
