import { type ReactElement, useState } from 'react';

import { Button, ListRow, RowGroup, SectionLabel } from '../../components';
import type { SkippedRow } from '../../types/csvImport';
import { formatCount } from '../../utils/labels';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 50;

export const SkippedRowList = ({ rows }: { rows: SkippedRow[] }): ReactElement | null => {
    const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
    if (rows.length === 0) {
        return null;
    }
    const nextPageSize = Math.min(PAGE_SIZE, rows.length - visibleCount);
    return (
        <>
            <SectionLabel title="Skipped" detail={formatCount(rows.length, 'row')} />
            <RowGroup>
                {rows.slice(0, visibleCount).map(({ rowNumber, summary, reason }) => (
                    <ListRow
                        key={rowNumber}
                        title={summary}
                        subtitle={`Row ${rowNumber}: ${reason}`}
                    />
                ))}
                {nextPageSize > 0 && (
                    <Button
                        label={`Show ${nextPageSize} More`}
                        variant="text"
                        onPress={() => setVisibleCount(visibleCount + nextPageSize)}
                    />
                )}
            </RowGroup>
        </>
    );
};
