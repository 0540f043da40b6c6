import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
    Banner,
    Button,
    type IconName,
    ProgressBar,
    Screen,
    ScreenBody,
    ScreenHeader,
    StateView,
} from '../../components';
import { useExport, useExportSummary } from '../../hooks/transfer/useExport';
import type { ExportKind } from '../../types/transfer';
import { formatCount } from '../../utils/labels';
import { getProgressFraction } from '../../utils/transferProgress';
import { ActionCard } from '../shared/ActionCard';
import { TransferHero } from './TransferHero';

interface ExportOption {
    kind: ExportKind;
    icon: IconName;
    title: string;
    subtitle: string;
    buttonLabel: string;
}

const EXPORT_OPTIONS: ExportOption[] = [
    {
        kind: 'backup',
        icon: 'archive-outline',
        title: 'Full backup',
        subtitle: 'With tracks and your cover photos. Import it on any phone, with no account.',
        buttonLabel: 'Export Backup',
    },
    {
        kind: 'csv',
        icon: 'grid-outline',
        title: 'Spreadsheet',
        subtitle: 'One row for each album, with your notes and prices. No tracks or covers.',
        buttonLabel: 'Export CSV',
    },
];

const ExportContent = (): ReactElement => {
    const navigation = useNavigation();
    const summary = useExportSummary();
    const { runningKind, progress, errorMessage, exportAlbums } = useExport();

    if (summary?.albumCount === 0) {
        return (
            <StateView
                icon="share-outline"
                title="Nothing to export yet"
                message="Once you have albums, you can save them as a spreadsheet or a full backup."
            >
                <Button label="Import a File" onPress={() => navigation.navigate('Import')} />
            </StateView>
        );
    }
    return (
        <ScreenBody>
            <TransferHero
                albums={summary?.sampleAlbums}
                title={summary ? `Your ${formatCount(summary.albumCount, 'album')}` : 'Your albums'}
                message="Your Collection and Wish List in one file. Exporting is always free."
            />
            {errorMessage && (
                <Banner tone="danger" title="Couldn't export" message={errorMessage} />
            )}
            {EXPORT_OPTIONS.map(({ kind, buttonLabel, ...cardProps }) => (
                <ActionCard key={kind} {...cardProps}>
                    <Button
                        label={buttonLabel}
                        icon="share-outline"
                        variant={kind === 'backup' ? 'primary' : 'secondary'}
                        isLoading={runningKind === kind}
                        isDisabled={runningKind !== null}
                        onPress={() => exportAlbums(kind)}
                    />
                    {runningKind === kind && progress && (
                        <ProgressBar
                            label="Export progress"
                            progress={getProgressFraction(progress)}
                        />
                    )}
                </ActionCard>
            ))}
        </ScreenBody>
    );
};

export const ExportScreen = (): ReactElement => (
    <Screen>
        <ScreenHeader title="Export" />
        <ExportContent />
    </Screen>
);
