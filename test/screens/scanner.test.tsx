import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { AlbumDraft } from '../../src/types/album';
import { BARCODE_ERROR_MESSAGES } from '../../src/utils/barcode';
import { ApiError } from '../../src/utils/errors';
import {
    CD_BARCODE,
    chooseAddMethod,
    renderAppWithReleases,
    SHARED_BARCODE,
    UNKNOWN_BARCODE,
} from '../support/addFlow';
import { buildDraft } from '../support/factories';
import { cameraPermission, scanBarcodes } from '../support/fakeCamera';
import { enterText, pressButton, pressRadio } from '../support/renderApp';

jest.mock('expo-camera', () => jest.requireActual('../support/fakeCamera'));

const openScanner = async (drafts?: AlbumDraft[]) => {
    const app = await renderAppWithReleases(drafts);
    await chooseAddMethod(/^Scan Barcode/);
    return app;
};

beforeEach(() => {
    Object.assign(cameraPermission, { access: 'granted', answer: 'granted' });
});

describe('camera', () => {
    it('starts once access is granted, and reads the four retail barcode types', async () => {
        cameraPermission.access = 'undetermined';

        await openScanner();

        expect(await screen.findByTestId('camera')).toHaveProp('barcodeScannerSettings', {
            barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'],
        });
    });

    it('can request denied access again', async () => {
        cameraPermission.access = 'denied';
        await openScanner();

        await pressButton('Allow Camera');

        expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    });

    it('starts on the return from Settings when blocked access was turned on', async () => {
        const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
        cameraPermission.access = 'blocked';
        const { services } = await openScanner();

        await pressButton('Open Settings');
        await act(() => services.foreground.setValue(false));
        cameraPermission.access = 'granted';
        await act(() => services.foreground.setValue(true));

        expect(openSettings).toHaveBeenCalled();
        expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    });

    it('stops in the background', async () => {
        const { services } = await openScanner();
        await screen.findByTestId('camera');

        await act(() => services.foreground.setValue(false));

        expect(screen.queryByTestId('camera')).toBeNull();
    });

    it('stops behind another screen', async () => {
        await openScanner();

        await scanBarcodes(CD_BARCODE);
        await screen.findByText('So What');

        expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
    });

    it('can be started again after a failure', async () => {
        await openScanner();
        await fireEvent(await screen.findByTestId('camera'), 'mountError', { message: 'In use' });

        await pressButton('Retry');

        expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    });

    it('turns the torch on', async () => {
        await openScanner();

        await pressButton('Turn torch on');

        expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
    });
});

describe('single scan', () => {
    it('ignores a misread, and gives a repeated code one lookup and one vibration', async () => {
        const { services } = await openScanner();

        await scanBarcodes('074646493527', '074646493526', CD_BARCODE);
        await screen.findByText('So What');

        expect(services.lookup.queries).toEqual([{ barcode: CD_BARCODE }]);
        expect(services.haptics.play).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['12345', BARCODE_ERROR_MESSAGES.length],
        ['074646493527', BARCODE_ERROR_MESSAGES.checkDigit],
    ])('explains why the typed digits %s are refused', async (digits, expectedMessage) => {
        await openScanner();
        await pressButton(/Type the barcode instead/);

        await enterText('Barcode', digits);
        await pressButton('Look Up');

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    it('adds the chosen pressing in its own format, and returns to the camera', async () => {
        const { readAlbums } = await openScanner();
        await scanBarcodes(SHARED_BARCODE);

        await pressButton(/^2 pressings share this barcode/);
        await pressRadio(/US/);
        await pressButton('Add');

        expect(await screen.findByTestId('camera')).toBeOnTheScreen();
        expect(await readAlbums()).toMatchObject([
            { sourceId: 'nevermind-US', format: 'vinyl', list: 'collection' },
        ]);
    });

    it('keeps an unmatched barcode on the release found by Search', async () => {
        const { readAlbums } = await openScanner();
        await scanBarcodes(UNKNOWN_BARCODE);
        await screen.findByText('No match found');

        await pressButton('Search');
        await enterText('Artist', 'miles');
        await pressButton(/CL 1355/);
        await pressButton('Add');

        expect(await screen.findByTestId('camera')).toBeOnTheScreen();
        expect(await readAlbums()).toMatchObject([
            { catalogNumber: 'CL 1355', barcode: UNKNOWN_BARCODE },
        ]);
    });

    it.each([
        ['a timeout', new ApiError('timeout', 'No response')],
        ['a 429', new ApiError('refused', 'Too many', { status: 429, code: 'rate_limited' })],
    ])('offers Retry after %s', async (_name, error) => {
        const { services } = await openScanner();
        services.lookup.error = error;
        await scanBarcodes(CD_BARCODE);
        await screen.findByText("Couldn't reach the music database");

        services.lookup.error = null;
        await pressButton('Retry');

        expect(await screen.findByText('So What')).toBeOnTheScreen();
    });
});

describe('offline scan', () => {
    const scanOffline = async (drafts?: AlbumDraft[]) => {
        const app = await openScanner(drafts);
        await act(() => app.services.online.setValue(false));
        await scanBarcodes(CD_BARCODE);
        await screen.findByText('Needs internet to fetch details');
        return app;
    };

    it('shows the grade and location of an owned copy', async () => {
        await scanOffline([
            buildDraft({ barcode: CD_BARCODE, mediaGrade: 'VG+', storageLocation: 'Shelf A' }),
        ]);

        expect(await screen.findByText('In your Collection')).toBeOnTheScreen();
        expect(screen.getByText('CD · VG+ · Shelf A')).toBeOnTheScreen();
    });

    it('shows the maximum price of a wish', async () => {
        await scanOffline([
            buildDraft({ barcode: CD_BARCODE, list: 'wishlist', maxPrice: '30.00' }),
        ]);

        expect(await screen.findByText('On your Wish List')).toBeOnTheScreen();
        expect(screen.getByText('CD · Up to $30.00')).toBeOnTheScreen();
    });

    it('shows the release on reconnect', async () => {
        const { services } = await scanOffline();

        await act(() => services.online.setValue(true));

        expect(await screen.findByText('So What')).toBeOnTheScreen();
    });

    it('resolves "Look up later" on reconnect, and links to it from Add Album', async () => {
        const { services } = await scanOffline();
        await pressButton('Look up later');
        await pressButton('Close');

        await act(() => services.online.setValue(true));
        await chooseAddMethod(/^1 scan waiting, 1 ready/);

        expect(await screen.findByRole('button', { name: 'Add 1 to Collection' })).toBeEnabled();
    });

    it('acceptance 7: saves a manually entered album as pending', async () => {
        const { readAlbums } = await scanOffline();

        await pressButton('Enter Manually');
        await enterText('Artist', 'Miles Davis');
        await enterText('Title', 'Kind of Blue');
        await pressButton('Save');
        await screen.findByText('Added to Collection');

        expect(await readAlbums()).toMatchObject([{ barcode: CD_BARCODE, syncState: 'pending' }]);
    });
});
