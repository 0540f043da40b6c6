export type DecimalSeparator = '.' | ',';

/** A stored price: up to nine digits and three decimals. */
export const PRICE_PATTERN = /^\d{1,9}(\.\d{1,3})?$/;
export const CURRENCY_PATTERN = /^[A-Z]{3}$/;

/** For each decimal separator: the integer part, with or without grouping, and the fraction. */
const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
    '.': /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
    ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/**
 * Parses an amount without a currency into a stored price: "12,5" is "12.50". Either decimal
 * separator is accepted; `preferredSeparator` decides an ambiguous amount such as "1,234".
 */
export const parsePrice = (input: string, preferredSeparator: DecimalSeparator): string | null => {
    const text = input.normalize('NFKC').replace(/[\s'\u2019]/g, '');
    const otherSeparator = preferredSeparator === '.' ? ',' : '.';
    const match =
        AMOUNT_PATTERNS[preferredSeparator].exec(text) ??
        AMOUNT_PATTERNS[otherSeparator].exec(text);
    if (!match || !/\d/.test(text)) {
        return null;
    }
    const [, integerPart = '', fraction = ''] = match;
    const integerDigits = Number(integerPart.replace(/\D/g, ''));
    const price = `${integerDigits}.${fraction.replace(/0+$/, '').padEnd(2, '0')}`;
    return PRICE_PATTERN.test(price) ? price : null;
};

export const formatPrice = (price: string, currency: string): string =>
    new Intl.NumberFormat(undefined, {
        style: 'currency',
        currency,
        maximumFractionDigits: 3,
    }).format(Number(price));

/** Returns the text that a price input shows for the stored `price`. */
export const formatPriceInput = (
    price: string | null,
    decimalSeparator: DecimalSeparator,
): string => price?.replace('.', decimalSeparator) ?? '';
