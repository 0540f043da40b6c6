import type { CsvColumn, CsvField, CsvOptions, CsvRow, CsvTable } from '../../types/csvImport';
import { MAX_RATING } from '../limits';
import { type CellContext, parseCell, type ParsedCell } from './cellParsers';
import { FIELD_LABELS, findHeaderTarget, getHeaderKey } from './headerAliases';
import { detectDecimalSeparator, parseHeaderCurrency } from './priceValues';
import { SOURCE_CONVENTIONS, type SourceConventions } from './sources';
import { detectDateOrder, getFieldValues } from './table';

export interface ColumnValue extends ParsedCell {
    /** The cell as a line of the notes: "Sleeve Grade: Generic". */
    noteLine: string;
}

/** `currency` is the row's currency so far, which resolves a sign such as "$". */
export type ColumnReader = (row: CsvRow, currency: string) => ColumnValue;

interface MappedColumn extends CsvColumn {
    target: CsvField;
}

const TEN_POINT_SCALE = 10;
const PRICE_FIELDS: CsvField[] = ['purchasePrice', 'maxPrice'];

const isMapped = (column: CsvColumn): column is MappedColumn => column.target !== 'ignored';

const isNotesColumn = (column: CsvColumn): boolean =>
    column.target === 'notes' && findHeaderTarget(column.header) === 'notes';

/**
 * The first column to set a field wins, and note lines follow this order. The user's own notes
 * lead, and a cell that implies a second field follows that field's own column.
 */
const READ_ORDER: CsvField[] = [
    ...new Set(['currency', 'edition', 'sleeveGrade', ...Object.keys(FIELD_LABELS)] as CsvField[]),
];

const getReadIndex = (column: MappedColumn): number =>
    isNotesColumn(column) ? -1 : READ_ORDER.indexOf(column.target);

const hasFieldName = (column: MappedColumn): boolean =>
    getHeaderKey(column.header) === getHeaderKey(FIELD_LABELS[column.target]);

/** Of two columns for one field, "Genre" precedes its alias "Style". */
const compareColumns = (first: MappedColumn, second: MappedColumn): number =>
    getReadIndex(first) - getReadIndex(second) ||
    Number(hasFieldName(second)) - Number(hasFieldName(first));

const getNotePrefix = (column: MappedColumn, conventions: SourceConventions): string => {
    if (column.target !== 'notes') {
        return `${FIELD_LABELS[column.target]}: `;
    }
    const name = column.header.replace(conventions.customHeaderPrefix ?? '', '').replace(/:$/, '');
    return name && !isNotesColumn(column) ? `${name}: ` : '';
};

/** Returns a reader for each mapped column of `table`, in the order in which they apply. */
export const createColumnReaders = (table: CsvTable, options: CsvOptions): ColumnReader[] => {
    const conventions = SOURCE_CONVENTIONS[table.source];
    const hasTenPointRatings =
        conventions.allowsTenPointRatings &&
        getFieldValues(table, ['rating']).some((value) => Number(value) > MAX_RATING);
    const tableContext = {
        dateOrder: detectDateOrder(table).dateOrder ?? options.dateOrder,
        decimalSeparator:
            detectDecimalSeparator(getFieldValues(table, PRICE_FIELDS)) ??
            conventions.decimalSeparator ??
            null,
        defaultCurrency: options.currency,
        ratingScale: hasTenPointRatings ? TEN_POINT_SCALE : MAX_RATING,
        isFormatEdition: conventions.isFormatEdition ?? false,
    };

    const createReader = (column: MappedColumn): ColumnReader => {
        const notePrefix = getNotePrefix(column, conventions);
        const context: CellContext = {
            ...tableContext,
            headerCurrency: parseHeaderCurrency(column.header, options.currency),
        };
        const readCell = (cell: string, cellContext: CellContext): ColumnValue => {
            const text = conventions.cleanValue(cell, column.target);
            const { fields, needsNote, skipReason } = parseCell(text, column.target, cellContext);
            return { fields, needsNote, skipReason, noteLine: `${notePrefix}${text}` };
        };
        const isPrice = PRICE_FIELDS.includes(column.target);
        // Most columns repeat a few values, so each distinct value is parsed once.
        const cache = new Map<string, ColumnValue>();

        return (row, defaultCurrency) => {
            const cell = row.cells[column.index] ?? '';
            if (isPrice && defaultCurrency !== options.currency) {
                return readCell(cell, { ...context, defaultCurrency });
            }
            const value = cache.get(cell) ?? readCell(cell, context);
            cache.set(cell, value);
            return value;
        };
    };

    return table.columns.filter(isMapped).sort(compareColumns).map(createReader);
};
