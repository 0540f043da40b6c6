import type { ColumnTarget, CsvField, CsvRow, CsvTable, DateOrder } from '../../types/csvImport';
import { getDateOrder, parseYear } from './dateValues';
import { findHeaderTarget } from './headerAliases';
import { parseGrade, parseMedium } from './keywordValues';
import { parseBarcodeValue } from './numberValues';
import { detectSource, SOURCE_CONVENTIONS } from './sources';

export interface DateOrderDetection {
    /** The order that the file's own dates prove. */
    dateOrder: DateOrder | null;
    /** A date such as 02/03/2025, set when the user has to choose the order. */
    ambiguousDate: string | null;
}

const SAMPLE_ROW_COUNT = 50;

/** The fields that can be recognized from a column's values. */
const VALUE_PREDICATES: [CsvField, (value: string) => boolean][] = [
    ['releaseYear', (value) => value.length === 4 && parseYear(value) !== null],
    ['barcode', (value) => parseBarcodeValue(value) !== null],
    ['mediaGrade', (value) => parseGrade(value) !== null],
    ['format', (value) => /\D/.test(value) && ['cd', 'vinyl'].includes(parseMedium(value))],
];

const getValues = (rows: CsvRow[], columnIndex: number): string[] =>
    rows.map((row) => row.cells[columnIndex] ?? '').filter(Boolean);

/** Returns the field that at least half of `values` fit. */
const inferField = (values: string[]): CsvField | undefined =>
    VALUE_PREDICATES.find(
        ([, isMatch]) => values.length > 0 && values.filter(isMatch).length * 2 >= values.length,
    )?.[0];

/** Splits `rows` at `headerRow`, identifies the source and proposes a target for each column. */
export const createCsvTable = (rows: CsvRow[], headerRow: CsvRow | null): CsvTable => {
    const dataRows = headerRow ? rows.slice(rows.indexOf(headerRow) + 1) : rows;
    const headers = headerRow?.cells ?? [];
    const source = detectSource(headers);
    const usedTargets = new Set(headers.map(findHeaderTarget));
    const positionalFields: CsvField[] = headerRow ? [] : ['artist', 'title'];

    const proposeTarget = (header: string, index: number): ColumnTarget => {
        const inferredField = inferField(getValues(dataRows.slice(0, SAMPLE_ROW_COUNT), index));
        // Under an unknown header, a year or a grade may describe something else; "LP" cannot.
        const candidates = header
            ? [inferredField === 'format' ? inferredField : undefined]
            : [SOURCE_CONVENTIONS[source].unnamedColumnField, inferredField, ...positionalFields];
        const target = candidates.find((field) => field && !usedTargets.has(field)) ?? 'notes';
        usedTargets.add(target);
        return target;
    };

    const columnCount = dataRows.reduce((count, row) => Math.max(count, row.cells.length), 0);
    const columns = Array.from({ length: columnCount }, (_, index) => ({
        index,
        header: headers[index]?.replace(/\s+/g, ' ') ?? '',
        sampleValue: dataRows.find((row) => row.cells[index])?.cells[index] ?? '',
    }))
        .filter((column) => column.sampleValue)
        .map((column) => ({
            ...column,
            target: findHeaderTarget(column.header) ?? proposeTarget(column.header, column.index),
        }));
    return { source, headerRow, dataRows, columns };
};

export const setColumnTarget = (
    table: CsvTable,
    columnIndex: number,
    target: ColumnTarget,
): CsvTable => ({
    ...table,
    columns: table.columns.map((column) =>
        column.index === columnIndex ? { ...column, target } : column,
    ),
});

/** Returns the non-empty values of the columns that are mapped to one of `fields`. */
export const getFieldValues = (table: CsvTable, fields: ColumnTarget[]): string[] =>
    table.columns
        .filter((column) => fields.includes(column.target))
        .flatMap((column) => getValues(table.dataRows, column.index));

export const detectDateOrder = (table: CsvTable): DateOrderDetection => {
    const dates = getFieldValues(table, ['purchaseDate', 'addedAt']);
    const orders = dates.map(getDateOrder);
    const isDayFirst = orders.includes('dayFirst');
    if (isDayFirst !== orders.includes('monthFirst')) {
        return { dateOrder: isDayFirst ? 'dayFirst' : 'monthFirst', ambiguousDate: null };
    }
    return { dateOrder: null, ambiguousDate: dates[orders.indexOf('ambiguous')] ?? null };
};
