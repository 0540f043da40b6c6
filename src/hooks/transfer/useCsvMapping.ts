import { useMemo, useState } from 'react';

import type { ColumnTarget, CsvOptions, CsvTable, ParsedAlbums } from '../../types/csvImport';
import type { CsvContent, CsvFile } from '../../types/transfer';
import { findHeaderRow } from '../../utils/csv/headerAliases';
import { parseAlbums } from '../../utils/csv/parseAlbums';
import { SOURCE_CONVENTIONS } from '../../utils/csv/sources';
import { createCsvTable, detectDateOrder, setColumnTarget } from '../../utils/csv/table';
import { useLocale } from '../useLocale';
import { useSettingsStore } from '../useSettingsStore';

export interface CsvMapping {
    table: CsvTable;
    options: CsvOptions;
    content: CsvContent & ParsedAlbums;
    /** An example date, set when the user has to say whether the day or the month is first. */
    ambiguousDate: string | null;
    updateOptions(changes: Partial<CsvOptions>): void;
    mapColumn(columnIndex: number, target: ColumnTarget): void;
    setHasHeader(hasHeader: boolean): void;
}

/** Holds the user's choices for one CSV file, and parses the file again when they change. */
export const useCsvMapping = ({ fileName, rows }: CsvFile): CsvMapping => {
    const defaultList = useSettingsStore((state) => state.defaultList);
    const format = useSettingsStore((state) => state.defaultFormat);
    const { currency } = useLocale();
    const [table, setTable] = useState(() => createCsvTable(rows, findHeaderRow(rows)));
    const [options, setOptions] = useState<CsvOptions>({
        list: SOURCE_CONVENTIONS[table.source].list ?? defaultList,
        format,
        currency,
        dateOrder: null,
    });

    return {
        table,
        options,
        content: useMemo(
            () => ({ kind: 'csv', fileName, ...parseAlbums(table, options) }),
            [fileName, table, options],
        ),
        ambiguousDate: useMemo(() => detectDateOrder(table).ambiguousDate, [table]),
        updateOptions: (changes) => setOptions({ ...options, ...changes }),
        mapColumn: (columnIndex, target) => setTable(setColumnTarget(table, columnIndex, target)),
        setHasHeader(hasHeader) {
            const headerRow = findHeaderRow(rows) ?? rows[0] ?? null;
            setTable(createCsvTable(rows, hasHeader ? headerRow : null));
        },
    };
};
