import { hashText } from './text';

/** The side of the square view box that the paths are drawn in. */
export const COVER_PATTERN_SIZE = 100;

export interface CoverPattern {
    backgroundColor: string;
    /** Filled SVG paths, back to front. */
    layers: { path: string; color: string }[];
}

/** Background, primary and secondary colors. */
const PALETTES = [
    ['#3b1240', '#f0508c', '#ffc98a'],
    ['#f2b418', '#181614', '#fff4dc'],
    ['#0f5f66', '#ff8a5c', '#ffefcf'],
    ['#b8281e', '#2a0d0a', '#ffd9ae'],
    ['#22222b', '#9aa2ff', '#f1f0f7'],
    ['#10305a', '#3f86d8', '#f3e6c8'],
    ['#e9dcc3', '#d6452b', '#1d1d1b'],
    ['#1e3a31', '#e8b44c', '#f3efe2'],
] as const;

const drawRectangle = (x: number, y: number, width: number, height: number): string =>
    `M${x} ${y}h${width}v${height}h${-width}z`;

const drawCircle = (x: number, y: number, radius: number): string =>
    `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0` +
    `a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/** Draws a quarter ring, 7 units thick, around the bottom left corner. */
const drawArc = (radius: number): string =>
    `M0 ${100 - radius}A${radius} ${radius} 0 0 1 ${radius} 100h-7` +
    `A${radius - 7} ${radius - 7} 0 0 0 0 ${107 - radius}z`;

const drawGridCircle = (index: number): string =>
    drawCircle(22 + 28 * (index % 3), 22 + 28 * Math.floor(index / 3), 11);

const drawBar = (index: number): string =>
    drawRectangle(10 + 12 * index, 18 + 17 * (index % 2) + index, 8, 42);

const drawStripe = (index: number): string => drawRectangle(0, 58 + 9 * index, 100, 6 - index);

/** The primary and the secondary path of each layout. */
const LAYOUTS = [
    ['M4 100L45 22L86 100z', drawCircle(73, 29, 14)],
    [[0, 1, 2, 3, 4, 6, 7, 8].map(drawGridCircle).join(''), drawGridCircle(5)],
    [drawCircle(62, 40, 27), [0, 1, 2, 3, 4].map(drawStripe).join('')],
    [[0, 1, 2, 3, 5, 6].map(drawBar).join(''), drawBar(4)],
    [[24, 52, 80].map(drawArc).join(''), [38, 66, 94].map(drawArc).join('')],
    ['M50 10L90 50L50 90L10 50z', drawCircle(50, 50, 14)],
    ['M12 48a32 32 0 0 1 64 0z', 'M24 52a32 32 0 0 0 64 0z'],
] as const;

/** Returns the artwork that replaces a missing cover. Equal names give equal artwork. */
export const getCoverPattern = (artist: string, title: string): CoverPattern => {
    const hash = hashText(`${artist}\n${title}`);
    const [backgroundColor, primaryColor, secondaryColor] =
        PALETTES[(hash >>> 16) % PALETTES.length] ?? PALETTES[0];
    const [primaryPath, secondaryPath] = LAYOUTS[hash % LAYOUTS.length] ?? LAYOUTS[0];
    return {
        backgroundColor,
        layers: [
            { path: primaryPath, color: primaryColor },
            { path: secondaryPath, color: secondaryColor },
        ],
    };
};
