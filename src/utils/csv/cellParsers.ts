import type { AlbumChanges } from '../../types/album';
import type { CsvField, DateOrder } from '../../types/csvImport';
import { MAX_TEXT_LENGTH } from '../limits';
import { CURRENCY_PATTERN, type DecimalSeparator } from '../price';
import { exceedsLength, truncateText } from '../textLength';
import { parseDate, parseTimestamp, parseYear } from './dateValues';
import {
    isPlainFormat,
    isUnownedStatus,
    parseGrade,
    parseList,
    parseMedium,
    parseStatusList,
} from './keywordValues';
import { parseBarcodeValue, parseRating } from './numberValues';
import { parseCurrency, parsePriceValue } from './priceValues';

/** What a cell cannot tell about itself. */
export interface CellContext {
    dateOrder: DateOrder | null;
    decimalSeparator: DecimalSeparator | null;
    defaultCurrency: string;
    headerCurrency: string | null;
    ratingScale: number;
    isFormatEdition: boolean;
}

export interface ParsedCell {
    fields: AlbumChanges;
    /** True when `fields` do not hold all that the cell says, so that its text goes to the notes. */
    needsNote?: boolean;
    /** Set when the cell excludes its row from the import. */
    skipReason?: string;
}

type CellParser = (text: string, context: CellContext) => ParsedCell;

const EMPTY_CELL: ParsedCell = { fields: {} };
const NOTE_CELL: ParsedCell = { fields: {}, needsNote: true };
const PLACEHOLDER = /^(?:[-–—?]+|#?n\/a|none|null|0+[-/.]0+[-/.]0+(?: 00:00:00)?)$/i;

const createCell = <Field extends CsvField>(
    field: Field,
    value: AlbumChanges[Field] | null,
): ParsedCell => (value === null ? NOTE_CELL : { fields: { [field]: value } });

const parseFormatCell: CellParser = (text, { isFormatEdition }) => {
    const medium = parseMedium(text);
    if (medium === 'unsupported') {
        const name = truncateText(text, MAX_TEXT_LENGTH);
        return { fields: {}, skipReason: `“${name}” is not a CD or vinyl format` };
    }
    const fields = medium === 'unspecified' ? {} : { format: medium };
    if (exceedsLength(text, MAX_TEXT_LENGTH)) {
        return { fields, needsNote: true };
    }
    const isEdition = isFormatEdition || !isPlainFormat(text);
    return { fields: isEdition ? { ...fields, edition: text } : fields };
};

const parseListCell: CellParser = (text) => {
    if (isUnownedStatus(text)) {
        return { fields: {}, skipReason: `Marked “${text}”` };
    }
    const list = parseStatusList(text);
    return list ? { fields: { list }, needsNote: true } : createCell('list', parseList(text));
};

const parseRatingCell: CellParser = (text, { ratingScale }) => {
    const rating = parseRating(text, ratingScale);
    return rating === null
        ? NOTE_CELL
        : { fields: { rating: Math.round(rating) }, needsNote: !Number.isInteger(rating) };
};

/** A single condition column often holds both grades: "VG+/VG". */
const parseMediaGradeCell: CellParser = (text) => {
    const grades = text.split('/').map(parseGrade);
    const [mediaGrade, sleeveGrade] = grades;
    return grades.length === 2 && mediaGrade && sleeveGrade
        ? { fields: { mediaGrade, sleeveGrade } }
        : createCell('mediaGrade', parseGrade(text));
};

const createPriceParser =
    (field: 'purchasePrice' | 'maxPrice'): CellParser =>
    (text, { decimalSeparator, defaultCurrency, headerCurrency }) => {
        const price = parsePriceValue(text, decimalSeparator, headerCurrency ?? defaultCurrency);
        if (!price) {
            return NOTE_CELL;
        }
        const currency = price.currency ?? headerCurrency;
        return {
            fields: { [field]: price.amount, ...(currency && { currency }) },
            needsNote: price.isAmbiguous,
        };
    };

const parseCurrencyCell: CellParser = (text, { defaultCurrency }) => {
    const code = text.toUpperCase();
    const fallbackCode = CURRENCY_PATTERN.test(code) ? code : null;
    return createCell('currency', parseCurrency(text, defaultCurrency) ?? fallbackCode);
};

/** The parsers of the fields that are not free text. */
const TYPED_PARSERS: Partial<Record<CsvField, CellParser>> = {
    list: parseListCell,
    releaseYear: (text) => createCell('releaseYear', parseYear(text)),
    barcode: (text) => createCell('barcode', parseBarcodeValue(text)),
    rating: parseRatingCell,
    mediaGrade: parseMediaGradeCell,
    sleeveGrade: (text) => createCell('sleeveGrade', parseGrade(text)),
    purchaseDate: (text, { dateOrder }) => createCell('purchaseDate', parseDate(text, dateOrder)),
    purchasePrice: createPriceParser('purchasePrice'),
    maxPrice: createPriceParser('maxPrice'),
    currency: parseCurrencyCell,
    addedAt: (text, { dateOrder }) => createCell('addedAt', parseTimestamp(text, dateOrder)),
};

export const parseCell = (text: string, field: CsvField, context: CellContext): ParsedCell => {
    const parseTypedCell = TYPED_PARSERS[field];
    if (!text || ((parseTypedCell || field === 'format') && PLACEHOLDER.test(text))) {
        return EMPTY_CELL;
    }
    if (field === 'format') {
        return parseFormatCell(text, context);
    }
    if (field === 'notes') {
        return NOTE_CELL;
    }
    if (exceedsLength(text, MAX_TEXT_LENGTH)) {
        const isRequired = field === 'artist' || field === 'title';
        return isRequired
            ? { fields: { [field]: truncateText(text, MAX_TEXT_LENGTH) }, needsNote: true }
            : NOTE_CELL;
    }
    return parseTypedCell?.(text.normalize('NFKC'), context) ?? { fields: { [field]: text } };
};
