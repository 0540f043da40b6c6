import { buildDecadeBars, formatPlayingTime } from '../../src/utils/statsCharts';

describe('buildDecadeBars', () => {
    it('fills the gaps between decades', () => {
        const bars = buildDecadeBars([
            { decade: 1980, albumCount: 2 },
            { decade: 2000, albumCount: 1 },
        ]);

        expect(bars.map(({ shortLabel, albumCount }) => [shortLabel, albumCount])).toEqual([
            ['80s', 2],
            ['90s', 0],
            ['00s', 1],
        ]);
    });

    it('returns no bars without decades', () => {
        expect(buildDecadeBars([])).toEqual([]);
    });
});

describe('formatPlayingTime', () => {
    it.each([
        [0, '0 min'],
        [2_700, '45 min'],
        [3_599, '1 h'],
        [9_000, '2.5 h'],
        [1_083_900, '301 h'],
    ])('formats %i seconds as %s', (seconds, expectedText) => {
        expect(formatPlayingTime(seconds)).toBe(expectedText);
    });
});
