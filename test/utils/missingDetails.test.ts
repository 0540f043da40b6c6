import { describeMissingDetails, selectMissingDetails } from '../../src/utils/missingDetails';
import { buildLookupResult, buildTrack } from '../support/factories';
import { buildAlbum } from '../support/storedAlbum';

const release = buildLookupResult();

it('fills the cover, the tracks and the empty fields only', () => {
    const album = buildAlbum({
        title: 'kind of blue',
        label: 'CBS',
        releaseYear: 1959,
        country: 'NL',
    });

    expect(selectMissingDetails(album, release)).toEqual({
        coverUrl: release.coverUrl,
        tracks: release.tracks,
        genre: 'Jazz',
        catalogNumber: 'CK 64935',
        barcode: release.barcode,
        sourceId: release.sourceId,
    });
});

it('adds only the missing lengths to entered tracks', () => {
    const album = buildAlbum({
        tracks: [
            buildTrack({ title: 'so what', lengthSec: null }),
            buildTrack({ position: 2, title: 'Freddie Freeloader', lengthSec: 60 }),
        ],
    });

    expect(selectMissingDetails(album, release).tracks).toEqual([
        { ...album.tracks[0], lengthSec: 562 },
        album.tracks[1],
    ]);
});

it('takes no length from a title that the release repeats', () => {
    const album = buildAlbum({ tracks: [buildTrack({ lengthSec: null })] });
    const tracks = [buildTrack(), buildTrack({ position: 2, lengthSec: 100 })];

    expect(selectMissingDetails(album, { ...release, tracks })).not.toHaveProperty('tracks');
});

it("does not give a record a CD's barcode", () => {
    expect(selectMissingDetails(buildAlbum({ format: 'vinyl' }), release)).not.toHaveProperty(
        'barcode',
    );
});

it("promises no cover when the user's photo stays in front of it", () => {
    const album = buildAlbum({ customCoverKey: 'a'.repeat(64) });

    expect(describeMissingDetails(album, { coverUrl: release.coverUrl })).toEqual([]);
});
