import { countCodePoints } from './text';

/** A code point is at most two code units, so a longer text need not be counted. */
export const exceedsLength = (text: string, maxLength: number): boolean =>
    text.length > maxLength && (text.length > 2 * maxLength || countCodePoints(text) > maxLength);

export const truncateText = (text: string, maxLength: number): string =>
    exceedsLength(text, maxLength)
        ? `${[...text.slice(0, 2 * maxLength)].slice(0, maxLength - 1).join('')}…`
        : text;
