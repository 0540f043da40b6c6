import type { ReactElement } from 'react';

import {
    BottomBar,
    Button,
    type IconName,
    ListRow,
    RowGroup,
    ScreenBody,
    SectionLabel,
} from '../../components';
import { useLastImport, useUndoImport } from '../../hooks/transfer/useLastImport';
import { SPACING } from '../../theme';
import { formatCount, formatDate, joinDetails } from '../../utils/labels';
import { EnrichmentCard } from './EnrichmentCard';
import { TransferHero } from './TransferHero';

const SOURCES: { icon: IconName; title: string; subtitle: string }[] = [
    { icon: 'disc-outline', title: 'Discogs', subtitle: 'Collection or wantlist export' },
    { icon: 'albums-outline', title: 'CLZ Music', subtitle: 'CSV export, any columns' },
    { icon: 'grid-outline', title: 'Your own spreadsheet', subtitle: 'Save it as “CSV UTF-8”' },
    { icon: 'archive-outline', title: 'Gatefold', subtitle: 'A CSV export or a full backup' },
];

export const ImportStartView = ({ onChooseFile }: { onChooseFile: () => void }): ReactElement => {
    const lastImport = useLastImport();
    const undoImport = useUndoImport();
    return (
        <>
            <ScreenBody bottomInset={SPACING.lg}>
                {lastImport ? (
                    <>
                        <SectionLabel title="Last import" />
                        <RowGroup>
                            <ListRow
                                icon="document-text-outline"
                                title={lastImport.fileName}
                                subtitle={joinDetails([
                                    formatCount(
                                        lastImport.addedCount + lastImport.updatedCount,
                                        'album',
                                    ),
                                    formatDate(lastImport.importedAt),
                                ])}
                            />
                            <ListRow
                                icon="arrow-undo-outline"
                                tone="danger"
                                title="Undo Import"
                                trailing={null}
                                onPress={() => undoImport(lastImport)}
                            />
                        </RowGroup>
                    </>
                ) : (
                    <TransferHero
                        title="Bring your collection"
                        message="Start from the list you already have. Gatefold finds covers and tracks."
                    />
                )}
                <EnrichmentCard />
                <SectionLabel title="Works with" />
                <RowGroup>
                    {SOURCES.map((source) => (
                        <ListRow key={source.title} {...source} />
                    ))}
                </RowGroup>
            </ScreenBody>
            <BottomBar>
                <Button label="Choose File" icon="folder-open-outline" onPress={onChooseFile} />
            </BottomBar>
        </>
    );
};
