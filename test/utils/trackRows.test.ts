import { buildTrackRows, formatTrackSummary } from '../../src/utils/trackRows';
import { buildTrack } from '../support/factories';

const getGroupTitles = (tracks, format) =>
    buildTrackRows(tracks, format).map((row) => row.groupTitle);

it('groups vinyl tracks by side', () => {
    const tracks = ['A1', 'A2', 'AA1'].map((printedNumber, index) =>
        buildTrack({ printedNumber, position: index + 1 }),
    );

    expect(getGroupTitles(tracks, 'vinyl')).toEqual(['Side A', null, 'Side AA']);
});

it('groups the tracks of several CDs by disc', () => {
    expect(getGroupTitles([buildTrack({ disc: 2 }), buildTrack()], 'cd')).toEqual([
        'Disc 1',
        'Disc 2',
    ]);
});

it('gives a single CD one group', () => {
    expect(getGroupTitles([buildTrack(), buildTrack({ position: 2 })], 'cd')).toEqual([
        'Tracks',
        null,
    ]);
});

it('marks a total with a missing length as incomplete', () => {
    expect(formatTrackSummary([buildTrack(), buildTrack({ lengthSec: null })])).toBe(
        '2 tracks · 0:09:22 · incomplete',
    );
});
