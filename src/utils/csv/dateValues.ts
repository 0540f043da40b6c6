import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

import type { DateOrder } from '../../types/csvImport';
import { getMaxReleaseYear, MIN_RELEASE_YEAR } from '../limits';
import { normalizeText } from '../text';
import { parseDigits } from './numberValues';

type DateParts = [year: number, month: number, day: number];

/** The month names of English, German, French, Spanish, Italian and Dutch, without accents. */
const MONTH_PATTERNS = [
    /^(?:jan|ene|gen)/,
    /^fe[bv]/,
    /^(?:maa?r|mrt|mrz)/,
    /^a[pvb]r/,
    /^(?:ma[yig]|mei)/,
    /^(?:jui?n|giu)/,
    /^(?:jui?l|lug)/,
    /^(?:aug|aou|ago)/,
    /^se[pt]/,
    /^o[ckt]t/,
    /^nov/,
    /^(?:de[cz]|dic)/,
];
const MONTH_COUNT = MONTH_PATTERNS.length;

const YEAR_FIRST_DATE = /^(\d{4})(?:[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?|(\d\d)(\d\d))$/;
const YEAR_LAST_DATE = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)\.?$/;
const DAY_THEN_MONTH_NAME = /^(?:[a-z]+ )?(\d\d?)[a-z]{0,2} ([a-z]+) (\d{4}|\d\d)$/;
const MONTH_NAME_THEN_DAY = /^(?:[a-z]+ )?([a-z]+) (\d\d?)[a-z]{0,2} (\d{4}|\d\d)$/;
const YEAR_WITH_MONTH = /^(?:(\d{4}) (?:0\d|1[0-2])(?: 00)?|(\d\d?|[a-z]+) (\d{4}))$/;
const TIME_SUFFIX =
    /(?:T|,? )(\d\d?):(\d\d(?::\d\d(?:\.\d+)?)?) ?([AP]M)? ?(?:(Z|UTC)|([+-]\d\d(?::?\d\d)?))?$/i;

/** A spreadsheet's serial date counts days from 1899-12-30; its fraction is the time of day. */
const SERIAL_DATE = /^[2-5]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SECONDS_PER_DAY = 86_400;

const isYearInRange = (year: number): boolean =>
    year >= MIN_RELEASE_YEAR && year <= getMaxReleaseYear();

const parseMonthName = (name = ''): number =>
    MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;

/** Reads a two-digit year as the latest one that is in range. */
const expandYear = (digits = ''): number => {
    const year = Number(digits);
    if (digits.length > 2) {
        return year;
    }
    return isYearInRange(2000 + year) ? 2000 + year : 1900 + year;
};

const expandSerialDate = (text: string): string => {
    if (!SERIAL_DATE.test(text)) {
        return text;
    }
    const seconds = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
    return new Date(SERIAL_EPOCH_MS + seconds * 1000).toISOString().replace('Z', '');
};

/** Returns the order that a numeric date proves, "ambiguous" for 02/03/2025, and otherwise null. */
export const getDateOrder = (text: string): DateOrder | 'ambiguous' | null => {
    const match = YEAR_LAST_DATE.exec(text.replace(TIME_SUFFIX, ''));
    const [firstNumber, secondNumber] = [Number(match?.[1]), Number(match?.[2])];
    if (!firstNumber || !secondNumber || firstNumber === secondNumber) {
        return null;
    }
    if (firstNumber > MONTH_COUNT) {
        return secondNumber > MONTH_COUNT ? null : 'dayFirst';
    }
    return secondNumber > MONTH_COUNT ? 'monthFirst' : 'ambiguous';
};

const parseDateParts = (text: string, dateOrder: DateOrder | null): DateParts | null => {
    const yearFirst = YEAR_FIRST_DATE.exec(text)?.filter(Boolean);
    if (yearFirst) {
        return [Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3])];
    }
    const yearLast = YEAR_LAST_DATE.exec(text);
    if (yearLast) {
        const provenOrder = getDateOrder(text) ?? 'dayFirst';
        const order = provenOrder === 'ambiguous' ? dateOrder : provenOrder;
        const [, first, second, year] = yearLast;
        const [month, day] = order === 'monthFirst' ? [first, second] : [second, first];
        return order && [expandYear(year), Number(month), Number(day)];
    }
    const words = normalizeText(text)
        .replace(/ (?:of|de) /g, ' ')
        .replace(MONTH_NAME_THEN_DAY, '$2 $1 $3');
    const named = DAY_THEN_MONTH_NAME.exec(words);
    return named && [expandYear(named[3]), parseMonthName(named[2]), Number(named[1])];
};

/** Returns `yyyy-MM-dd`. An ambiguous date needs `dateOrder`. */
export const parseDate = (text: string, dateOrder: DateOrder | null): string | null => {
    const parts = parseDateParts(expandSerialDate(text).replace(TIME_SUFFIX, ''), dateOrder);
    if (!parts || !isYearInRange(parts[0]) || !isExists(parts[0], parts[1] - 1, parts[2])) {
        return null;
    }
    return parts.map((part) => String(part).padStart(2, '0')).join('-');
};

/** Returns an ISO timestamp. A time without an offset is in the device's time zone. */
export const parseTimestamp = (text: string, dateOrder: DateOrder | null): string | null => {
    const date = parseDate(text, dateOrder);
    if (!date) {
        return null;
    }
    const [, hourText = '0', minutesAndSeconds = '00', meridiem, utcName, offset = ''] =
        TIME_SUFFIX.exec(expandSerialDate(text)) ?? [];
    const hour = meridiem
        ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0)
        : Number(hourText);
    const time = `${String(hour).padStart(2, '0')}:${minutesAndSeconds}`;
    // toJSON returns null for an invalid time, where toISOString throws.
    return parseISO(`${date}T${time}${utcName ? 'Z' : offset}`).toJSON();
};

/** Returns the year of "1997", "Mar 1997", "1997-05-00" or a full date. */
export const parseYear = (text: string): number | null => {
    const plainYear = Number(parseDigits(text));
    if (isYearInRange(plainYear)) {
        return plainYear;
    }
    // A mistyped year such as 20011 must not be read as a serial date.
    const date = SERIAL_DATE.test(text) ? null : parseDate(text, 'dayFirst');
    const [, leadingYear, month, trailingYear] = YEAR_WITH_MONTH.exec(normalizeText(text)) ?? [];
    const hasMonth = Number(month) <= MONTH_COUNT || parseMonthName(month) > 0;
    const year = Number(date?.slice(0, 4) ?? (hasMonth ? trailingYear : leadingYear));
    return isYearInRange(year) ? year : null;
};
