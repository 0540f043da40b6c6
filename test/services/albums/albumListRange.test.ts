import fc from 'fast-check';

import {
    readAlbumListItems,
    summarizeMatches,
} from '../../../src/services/albums/albumListQueries';
import { buildDraft, buildTrack } from '../../support/factories';
import { startOfflineRuntime } from '../../support/startRuntime';

const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'b', 'c'),
    minLength: 1,
    maxLength: 3,
});

const draftArbitrary = fc
    .record({
        list: fc.constantFrom('collection', 'wishlist'),
        format: fc.constantFrom('cd', 'vinyl'),
        artist: textArbitrary,
        title: textArbitrary,
        releaseYear: fc.constantFrom(null, 1969, 1998),
        tracks: textArbitrary.map((title) => [buildTrack({ title })]),
    })
    .map((changes) => buildDraft(changes));

const queryArbitrary = fc.record({
    filter: fc.record({
        list: fc.constantFrom(undefined, 'collection'),
        format: fc.constantFrom(undefined, 'vinyl'),
        decade: fc.constantFrom(undefined, 1960),
    }),
    searchText: fc.oneof(textArbitrary, fc.constant('a b')),
    sortKey: fc.constantFrom('artist', 'title', 'year', 'addedAt'),
    sortDirection: fc.constantFrom('ascending', 'descending'),
});

const boundsArbitrary = fc.record({ offset: fc.nat(30), limit: fc.integer({ min: 1, max: 30 }) });

it('gives a short search the same range from the indexes as from sorting all matches', async () => {
    const { albums, database } = await startOfflineRuntime();
    const { executor } = database;
    await albums.addAlbums(fc.sample(draftArbitrary, { numRuns: 100, seed: 1 }));

    await fc.assert(
        fc.asyncProperty(queryArbitrary, boundsArbitrary, async (query, bounds) => {
            const { rowIds } = await summarizeMatches(executor, query);
            const expectedItems = await readAlbumListItems(executor, query, bounds, rowIds);

            expect(await readAlbumListItems(executor, query, bounds)).toEqual(expectedItems);
        }),
        { numRuns: 500 },
    );
});
