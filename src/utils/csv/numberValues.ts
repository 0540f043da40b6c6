import { normalizeBarcode } from '../barcode';
import { MAX_RATING } from '../limits';

const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[,.' ]\d{3})+$/;
const PLAIN_INTEGER = /^(\d+)(?:[.,]0+)?$/;
const EXPONENT_NOTATION = /^(\d)(?:[.,](\d+))?e\+?(\d{1,2})$/i;
const NUMERIC_RATING = /^([\d.,e+]+) ?(?:(?:\/|of|out of) ?(5|10|100))?(?: ?stars?| ?[★*])?$/i;
const STAR_RATING = /^[★⭐*☆\ufe0f ]+$/;

/** Returns "12.5" for "1.250E+01", and any other text unchanged. */
export const expandExponent = (text: string): string =>
    EXPONENT_NOTATION.test(text) ? String(Number(text.replace(',', '.'))) : text;

/** Returns the digits of an integer as spreadsheets write it: "1,997", "1997.0", "1.997E+03". */
export const parseDigits = (text: string): string | null => {
    if (GROUPED_INTEGER.test(text)) {
        return text.replace(/\D/g, '');
    }
    return PLAIN_INTEGER.exec(expandExponent(text))?.[1] ?? null;
};

/** Restores the leading zeros that a spreadsheet drops. A rounded "4.98801E+12" is no barcode. */
export const parseBarcodeValue = (rawText: string): string | null => {
    const text = rawText.replace(/^[='"]+|"$/g, '');
    const [, , fraction = '', exponent = 0] = EXPONENT_NOTATION.exec(text) ?? [];
    if (fraction.length < Number(exponent)) {
        return null;
    }
    const digits = parseDigits(text) ?? text;
    return normalizeBarcode(/^\d{10,11}$/.test(digits) ? digits.padStart(12, '0') : digits);
};

/** Returns stars out of five, possibly fractional. `scale` applies when `text` names none. */
export const parseRating = (text: string, scale: number): number | null => {
    const [, points, statedScale] = NUMERIC_RATING.exec(text) ?? [];
    const rating = STAR_RATING.test(text)
        ? text.replace(/[^★⭐*]/g, '').length
        : (Number(points?.replace(',', '.')) * MAX_RATING) / Number(statedScale ?? scale);
    return rating <= MAX_RATING ? rating : null;
};
