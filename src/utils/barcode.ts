export type BarcodeError = 'characters' | 'length' | 'checkDigit';

export type ParsedBarcode =
    { barcode: string; error: null } | { barcode: null; error: BarcodeError };

export const BARCODE_ERROR_MESSAGES: Record<BarcodeError, string> = {
    characters: 'A barcode has digits only.',
    length: 'A barcode has 8, 12 or 13 digits. Include the small ones at each end.',
    checkDigit: "The check digit doesn't match. One of the digits may be mistyped.",
};

const VALID_LENGTHS = [8, 12, 13];
const NORMALIZED_LENGTH = 13;
const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

const hasValidCheckDigit = (ean13: string): boolean => {
    const weightedSum = [...ean13].reduce(
        (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
        0,
    );
    return weightedSum % 10 === 0;
};

/** Returns the UPC-A form of `upcE`. Its last data digit tells where zeros were suppressed. */
const expandUpcE = (upcE: string): string => {
    const lastDataDigit = upcE.charAt(6);
    const checkDigit = upcE.charAt(7);
    if (lastDataDigit <= '2') {
        return `${upcE.slice(0, 3)}${lastDataDigit}0000${upcE.slice(3, 6)}${checkDigit}`;
    }
    if (lastDataDigit === '3') {
        return `${upcE.slice(0, 4)}00000${upcE.slice(4, 6)}${checkDigit}`;
    }
    if (lastDataDigit === '4') {
        return `${upcE.slice(0, 5)}00000${upcE.slice(5, 6)}${checkDigit}`;
    }
    return `${upcE.slice(0, 6)}0000${lastDataDigit}${checkDigit}`;
};

/** Parses a scanned or typed EAN-13, EAN-8, UPC-A or UPC-E code into 13 digits. */
export const parseBarcode = (input: string): ParsedBarcode => {
    const digits = input.normalize('NFKC').replace(SEPARATORS, '');
    if (/\D/.test(digits)) {
        return { barcode: null, error: 'characters' };
    }
    if (!VALID_LENGTHS.includes(digits.length)) {
        return { barcode: null, error: 'length' };
    }
    const canBeUpcE = digits.length === 8 && digits.startsWith('0');
    const barcode = (canBeUpcE ? [expandUpcE(digits), digits] : [digits])
        .map((candidate) => candidate.padStart(NORMALIZED_LENGTH, '0'))
        .find(hasValidCheckDigit);
    return barcode ? { barcode, error: null } : { barcode: null, error: 'checkDigit' };
};

export const normalizeBarcode = (input: string): string | null => parseBarcode(input).barcode;

/** Returns `barcode` as sleeves print it: a UPC-A code without its padding zero. */
export const formatBarcode = (barcode: string): string =>
    barcode.length === NORMALIZED_LENGTH ? barcode.replace(/^0/, '') : barcode;
