import { type ReactElement, useState } from 'react';

import { Banner, ListRow, OptionSheet, RowGroup, SectionLabel, ToggleRow } from '../../components';
import type { CsvMapping } from '../../hooks/transfer/useCsvMapping';
import { type ColumnTarget, CSV_FIELDS, type CsvColumn } from '../../types/csvImport';
import { FIELD_LABELS } from '../../utils/csv/headerAliases';
import { truncateText } from '../../utils/textLength';

const MAX_SAMPLE_LENGTH = 32;

const TARGET_LABELS: Record<ColumnTarget, string> = { ...FIELD_LABELS, ignored: 'Left out' };
const TARGET_OPTIONS = (['ignored', ...CSV_FIELDS] as const).map((value) => ({
    value,
    label: TARGET_LABELS[value],
}));

const formatSample = (text: string): string =>
    truncateText(text, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' ');

const getColumnName = (column: CsvColumn): string =>
    formatSample(column.header) || `Column ${column.index + 1}`;

export const IgnoredColumnsBanner = ({
    columns,
}: {
    columns: CsvColumn[];
}): ReactElement | null => {
    const names = columns.filter(({ target }) => target === 'ignored').map(getColumnName);
    if (names.length === 0) {
        return null;
    }
    const noun = names.length === 1 ? 'Column' : 'Columns';
    return <Banner icon="eye-off-outline" title={`${noun} left out: ${names.join(', ')}`} />;
};

export const ColumnMappingList = ({ mapping }: { mapping: CsvMapping }): ReactElement => {
    const { columns, headerRow } = mapping.table;
    // The column outlasts `isOpen`, so that the sheet keeps its content while it closes.
    const [sheet, setSheet] = useState<{ column: CsvColumn; isOpen: boolean } | null>(null);

    return (
        <>
            <SectionLabel title="Columns" detail="Tap to change" />
            <RowGroup>
                <ToggleRow
                    title="File has column names"
                    subtitle={headerRow ? `In row ${headerRow.rowNumber}` : 'Every row is an album'}
                    value={headerRow !== null}
                    onChange={mapping.setHasHeader}
                />
                {columns.map((column) => (
                    <ListRow
                        key={column.index}
                        title={getColumnName(column)}
                        subtitle={formatSample(column.sampleValue)}
                        value={TARGET_LABELS[column.target]}
                        onPress={() => setSheet({ column, isOpen: true })}
                    />
                ))}
            </RowGroup>
            {sheet && (
                <OptionSheet
                    isOpen={sheet.isOpen}
                    title={`What is in “${getColumnName(sheet.column)}”?`}
                    options={TARGET_OPTIONS}
                    value={sheet.column.target}
                    onChange={(target) => mapping.mapColumn(sheet.column.index, target)}
                    onClose={() => setSheet({ ...sheet, isOpen: false })}
                />
            )}
        </>
    );
};
