import { COLORS } from '../../src/theme/colors';

const getLuminance = (hexColor) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
        const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
        return (
            sum +
            weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
        );
    }, 0);

const getContrastRatio = (...hexColors) => {
    const luminances = hexColors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const ROLE_PAIRS = [
    ...['text', 'textMuted', 'accent', 'success', 'danger'].flatMap((foreground) =>
        ['background', 'surface', 'panel'].map((background) => [foreground, background]),
    ),
    ['text', 'gradientTop'],
    ['onAccent', 'accent'],
    ['onAccent', 'danger'],
    ['accent', 'accentSoft'],
    ['success', 'successSoft'],
    ['danger', 'dangerSoft'],
];

describe.each(Object.entries(COLORS))('the %s scheme', (_, colors) => {
    it.each(ROLE_PAIRS)('gives %s on %s a contrast of 4.5:1', (foreground, background) => {
        expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
            4.5,
        );
    });
});
