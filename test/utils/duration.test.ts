import {
    formatTotalTime,
    formatTrackLength,
    getTotalTime,
    parseTrackLength,
} from '../../src/utils/duration';

it.each([
    ['9:22', 562],
    [' 0:05 ', 5],
    ['75:00', 4500],
    ['1:02:03', 3723],
    ['３：４５', 225],
])('parses the length "%s"', (input, expected) => {
    expect(parseTrackLength(input)).toBe(expected);
});

it.each(['3', '3:5', '3:60', '-1:00', '3.45', ''])('refuses the length "%s"', (input) => {
    expect(parseTrackLength(input)).toBeNull();
});

it('formats a track length as m:ss', () => {
    expect(formatTrackLength(4505)).toBe('75:05');
});

it('formats a total time as h:mm:ss', () => {
    expect(formatTotalTime(2744)).toBe('0:45:44');
});

it('leaves unknown lengths out of the total and marks it incomplete', () => {
    expect(getTotalTime([{ lengthSec: 60 }, { lengthSec: null }])).toEqual({
        totalSeconds: 60,
        isIncomplete: true,
    });
});
