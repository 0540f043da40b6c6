import { type DecimalSeparator, parsePrice } from '../price';
import { expandExponent } from './numberValues';

export interface ParsedPrice {
    amount: string;
    /** Null when the text names none. */
    currency: string | null;
    /** True for a bare "1.234" in a file that shows no decimal separator. It is read as 1234. */
    isAmbiguous: boolean;
}

/** The currencies that each sign stands for. The first applies unless the user's is among them. */
const CURRENCIES_BY_SIGN = new Map(
    Object.entries({
        $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'TWD', 'ARS', 'CLP', 'COP'],
        '€': ['EUR'],
        EURO: ['EUR'],
        EUROS: ['EUR'],
        '£': ['GBP'],
        '¥': ['JPY', 'CNY'],
        円: ['JPY'],
        YEN: ['JPY'],
        '₩': ['KRW'],
        '₹': ['INR'],
        '₽': ['RUB'],
        '₺': ['TRY'],
        '₴': ['UAH'],
        '₪': ['ILS'],
        US$: ['USD'],
        C$: ['CAD'],
        CA$: ['CAD'],
        A$: ['AUD'],
        AU$: ['AUD'],
        NZ$: ['NZD'],
        MX$: ['MXN'],
        R$: ['BRL'],
        R: ['ZAR'],
        FR: ['CHF'],
        FT: ['HUF'],
        KČ: ['CZK'],
        ZŁ: ['PLN'],
    }),
);
const KRONA_CURRENCIES = ['SEK', 'NOK', 'DKK', 'ISK'];
const KNOWN_CURRENCIES = new Set([...CURRENCIES_BY_SIGN.values(), KRONA_CURRENCIES].flat());

const AMOUNT_WITH_SIGN = /^([^\d.,]*(?:\. )?)([\d.,][\d.,'’ ]*)(?:-{1,2} ?)?(\D*)$/;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_FRACTION = /\d([.,])\d{1,2}\D*$/;

/** Resolves a currency sign or a common ISO 4217 code. */
export const parseCurrency = (text: string, defaultCurrency: string): string | null => {
    const sign = text.toUpperCase().replace(/[. ]/g, '');
    if (sign === defaultCurrency || KNOWN_CURRENCIES.has(sign)) {
        return sign;
    }
    if (sign === 'KR') {
        return KRONA_CURRENCIES.includes(defaultCurrency) ? defaultCurrency : null;
    }
    const currencies = CURRENCIES_BY_SIGN.get(sign) ?? [];
    return currencies.includes(defaultCurrency) ? defaultCurrency : (currencies[0] ?? null);
};

/** Returns the currency that ends a header such as "Price (EUR)" or "Paid €". */
export const parseHeaderCurrency = (header: string, defaultCurrency: string): string | null =>
    parseCurrency(header.split(/[ ()[\]]+/).findLast(Boolean) ?? '', defaultCurrency);

/** Returns the separator of the first of `values` that has one or two decimals. */
export const detectDecimalSeparator = (values: string[]): DecimalSeparator | null => {
    const value = values.find((candidate) => DECIMAL_FRACTION.test(candidate)) ?? '';
    return (DECIMAL_FRACTION.exec(value)?.[1] as DecimalSeparator | undefined) ?? null;
};

/** Parses "$12.50", "24,90 €", "EUR 1.200" or "15,-". */
export const parsePriceValue = (
    text: string,
    decimalSeparator: DecimalSeparator | null,
    defaultCurrency: string,
): ParsedPrice | null => {
    const [, prefix = '', amountText = '', suffix = ''] =
        AMOUNT_WITH_SIGN.exec(expandExponent(text)) ?? [];
    // In "$12 CAD" the suffix is the more specific sign.
    const sign = prefix === '$' && suffix ? suffix : `${prefix}${suffix}`;
    const currency = sign ? parseCurrency(sign, defaultCurrency) : null;
    const amount = parsePrice(amountText, decimalSeparator ?? (text.includes(',') ? '.' : ','));
    if (amount === null || (sign && !currency)) {
        return null;
    }
    return { amount, currency, isAmbiguous: !decimalSeparator && AMBIGUOUS_AMOUNT.test(text) };
};
