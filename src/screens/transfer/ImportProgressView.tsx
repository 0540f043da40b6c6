import type { ReactElement } from 'react';

import { ProgressBar, StateView } from '../../components';
import type { TransferProgress } from '../../types/transfer';
import { formatProgress, getProgressFraction } from '../../utils/transferProgress';

export const ImportProgressView = ({ progress }: { progress: TransferProgress }): ReactElement => (
    <StateView
        icon="download-outline"
        title="Adding your albums"
        message={progress.completedCount > 0 ? formatProgress(progress) : 'Starting…'}
    >
        <ProgressBar label="Import progress" progress={getProgressFraction(progress)} />
    </StateView>
);
