import { createDatabase } from '../../src/services/database/database';
import { albums } from '../../src/services/database/schema/albums';
import type { AlbumDraft } from '../../src/types/album';
import { buildLookupResult } from './factories';
import { createFakeLookup } from './fakeLookup';
import { createJsonResponse } from './recordingNetwork';
import { pressButton, renderApp } from './renderApp';
import { createTestServices } from './testServices';

export const CD_BARCODE = '0074646493526';
export const SHARED_BARCODE = '0720642442517';
export const UNKNOWN_BARCODE = '4006381333931';

const RELEASES = [
    buildLookupResult({ barcode: CD_BARCODE }),
    buildLookupResult({
        sourceId: 'kind-of-blue-vinyl',
        format: 'vinyl',
        barcode: null,
        catalogNumber: 'CL 1355',
        releaseYear: 1959,
    }),
    ...['Europe', 'US'].map((country) =>
        buildLookupResult({
            sourceId: `nevermind-${country}`,
            artist: 'Nirvana',
            title: 'Nevermind',
            format: 'vinyl',
            barcode: SHARED_BARCODE,
            catalogNumber: 'DGC 24425',
            country,
        }),
    ),
];

/** Renders the app with a small music database. Its clock is stopped, so no read cooldown ends. */
export const renderAppWithReleases = async (drafts: AlbumDraft[] = []) => {
    const startTime = Date.now();
    const services = createTestServices({
        fetch: async () => createJsonResponse({ unlocked: true }),
        getCurrentTime: () => startTime,
        lookup: createFakeLookup(RELEASES),
        haptics: { play: jest.fn() },
    });
    const { executor } = createDatabase(await services.openDatabase());
    return {
        ...(await renderApp({ services, albums: drafts })),
        readAlbums: async () => executor.select().from(albums),
    };
};

export const chooseAddMethod = async (name: RegExp) => {
    await pressButton('Add Album');
    await pressButton(name);
};
