import type { ReactElement } from 'react';

import {
    Banner,
    FORMAT_OPTIONS,
    LIST_OPTIONS,
    SectionLabel,
    SegmentedControl,
} from '../../components';
import { type CsvMapping, useCsvMapping } from '../../hooks/transfer/useCsvMapping';
import type { ImportFlow } from '../../hooks/transfer/useImportFlow';
import { ALBUM_LISTS, type AlbumFields } from '../../types/album';
import type { CsvFile, TransferProgress } from '../../types/transfer';
import { SOURCE_CONVENTIONS } from '../../utils/csv/sources';
import { formatCount, joinDetails, LIST_LABELS } from '../../utils/labels';
import { ColumnMappingList, IgnoredColumnsBanner } from './ColumnMappingList';
import { DateOrderCard } from './DateOrderCard';
import { ImportPreview } from './ImportPreview';

interface CsvPreviewProps {
    flow: ImportFlow;
    file: CsvFile;
    progress: TransferProgress | undefined;
}

const REQUIRED_FIELDS = ['artist', 'title'] as const;

/** Returns "Collection: 120 · Wish List: 8". */
const describeLists = (albums: AlbumFields[]): string =>
    joinDetails(
        ALBUM_LISTS.map((list) => {
            const albumCount = albums.filter((album) => album.list === list).length;
            return `${LIST_LABELS[list]}: ${albumCount.toLocaleString()}`;
        }),
    );

const CsvChoices = ({ mapping }: { mapping: CsvMapping }): ReactElement => {
    const { options, content, ambiguousDate, updateOptions } = mapping;
    const { defaultCounts } = content;
    return (
        <>
            {ambiguousDate && (
                <DateOrderCard
                    ambiguousDate={ambiguousDate}
                    dateOrder={options.dateOrder}
                    onChange={(dateOrder) => updateOptions({ dateOrder })}
                />
            )}
            <IgnoredColumnsBanner columns={mapping.table.columns} />
            {defaultCounts.list < content.albums.length && (
                <Banner icon="albums-outline" title={describeLists(content.albums)} />
            )}
            {defaultCounts.list > 0 && (
                <>
                    <SectionLabel
                        title={
                            defaultCounts.list < content.albums.length
                                ? 'List where the file has none'
                                : 'Add to'
                        }
                    />
                    <SegmentedControl
                        label="Add to"
                        options={LIST_OPTIONS}
                        value={options.list}
                        onChange={(list) => updateOptions({ list })}
                    />
                </>
            )}
            {defaultCounts.format > 0 && (
                <>
                    <SectionLabel
                        title="Format where the file has none"
                        detail={formatCount(defaultCounts.format, 'row')}
                    />
                    <SegmentedControl
                        label="Format"
                        options={FORMAT_OPTIONS}
                        value={options.format}
                        onChange={(format) => updateOptions({ format })}
                    />
                </>
            )}
        </>
    );
};

export const CsvPreview = ({ flow, file, progress }: CsvPreviewProps): ReactElement => {
    const mapping = useCsvMapping(file);
    const { table, content } = mapping;
    const missingField = REQUIRED_FIELDS.find((field) =>
        table.columns.every((column) => column.target !== field),
    );
    const notice =
        table.dataRows.length === 0
            ? { title: 'No albums in this file', message: 'It has column names and nothing else.' }
            : missingField && {
                  title: `Which column has the ${missingField}?`,
                  message: 'Every album needs one. Tap that column below to choose it.',
              };

    return (
        <ImportPreview
            flow={flow}
            content={content}
            description={SOURCE_CONVENTIONS[table.source].name}
            progress={progress}
            isAnswerRequired={!!mapping.ambiguousDate && !mapping.options.dateOrder}
            choices={
                notice ? <Banner tone="accent" {...notice} /> : <CsvChoices mapping={mapping} />
            }
        >
            <ColumnMappingList mapping={mapping} />
        </ImportPreview>
    );
};
