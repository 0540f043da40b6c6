import {
    appendTrack,
    removeTrack,
    suggestNextTrack,
    swapWithNextTrack,
    updateTrack,
} from '../../src/utils/trackEditing';
import { buildTrack } from '../support/factories';

const TRACKS = [
    buildTrack({ title: 'One', printedNumber: 'A1' }),
    buildTrack({ title: 'Two', position: 2, printedNumber: 'B1' }),
    buildTrack({ title: 'Three', disc: 2, printedNumber: 'C1' }),
];

const describeTracks = (tracks) =>
    tracks.map(({ disc, position, title }) => `${disc}.${position} ${title}`);

it('appends a track at the end of its disc', () => {
    expect(describeTracks(appendTrack(TRACKS, buildTrack({ title: 'New' })))).toEqual([
        '1.1 One',
        '1.2 Two',
        '1.3 New',
        '2.1 Three',
    ]);
});

it('renumbers the disc of a removed track', () => {
    expect(describeTracks(removeTrack(TRACKS, TRACKS[0]))).toEqual(['1.1 Two', '2.1 Three']);
});

it('moves a track whose disc changed to the end of that disc', () => {
    expect(describeTracks(updateTrack(TRACKS, TRACKS[0], { ...TRACKS[0], disc: 2 }))).toEqual([
        '1.1 Two',
        '2.1 Three',
        '2.2 One',
    ]);
});

it('exchanges the numbering of swapped tracks', () => {
    expect(swapWithNextTrack(TRACKS, 1)[1]).toMatchObject({
        title: 'Three',
        disc: 1,
        position: 2,
        printedNumber: 'B1',
    });
});

it('suggests the next printed number on the last disc', () => {
    expect(suggestNextTrack(TRACKS)).toMatchObject({ disc: 2, printedNumber: 'C2' });
});
