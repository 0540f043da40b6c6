import { useState } from 'react';

import { readImportFile } from '../../services/transfer/readImportFile';
import type {
    ImportContent,
    ImportFile,
    ImportResult,
    TransferProgress,
} from '../../types/transfer';
import { logError } from '../../utils/errors';
import { getTransferErrorMessage, TransferFileError } from '../../utils/transferFile';
import { useFeedback, useHaptics } from '../useFeedback';
import { useRuntime } from '../useRuntime';
import { useRequestUnlock } from '../useUnlock';

/** `progress` is set while an import runs. */
export type ImportStep =
    | { name: 'start' | 'reading' }
    | { name: 'unreadable'; message: string }
    | { name: 'preview'; file: ImportFile; progress?: TransferProgress }
    | { name: 'done'; content: ImportContent; result: ImportResult; progress?: TransferProgress };

export interface ImportFlow {
    step: ImportStep;
    chooseFile(): Promise<void>;
    /** Imports the albums that fit. After an import, it adds the rest of that import's file. */
    importAlbums(content: ImportContent): Promise<void>;
    /** Opens Unlock, and imports `content` if the purchase succeeds. */
    unlockAndImport(content: ImportContent): Promise<void>;
    resetFlow(): void;
}

export const useImportFlow = (): ImportFlow => {
    const { services, transfer } = useRuntime();
    const { showError } = useFeedback();
    const haptics = useHaptics();
    const requestUnlock = useRequestUnlock();
    const [step, setStep] = useState<ImportStep>({ name: 'start' });

    const chooseFile = async (): Promise<void> => {
        try {
            const document = await services.documents.pickDocument();
            if (document) {
                setStep({ name: 'reading' });
                // Parsing blocks the JavaScript thread, so the skeleton gets a frame first.
                await new Promise(requestAnimationFrame);
                const file = await readImportFile(document, services.hashBytes);
                setStep({ name: 'preview', file });
            }
        } catch (error) {
            if (!(error instanceof TransferFileError)) {
                logError(error);
            }
            setStep({ name: 'unreadable', message: getTransferErrorMessage(error) });
        }
    };

    const importAlbums = async (content: ImportContent): Promise<void> => {
        if (step.name !== 'preview' && step.name !== 'done') {
            return;
        }
        const onProgress = (progress: TransferProgress): void => setStep({ ...step, progress });
        onProgress({ completedCount: 0, totalCount: 0 });
        try {
            const result = await transfer.importer.importAlbums(content, {
                onProgress,
                isContinuation: step.name === 'done',
            });
            haptics.play('success');
            setStep({ name: 'done', content, result });
        } catch (error) {
            showError(error);
            setStep(step);
        }
    };

    return {
        step,
        chooseFile,
        importAlbums,
        async unlockAndImport(content) {
            if (await requestUnlock()) {
                await importAlbums(content);
            }
        },
        resetFlow: () => setStep({ name: 'start' }),
    };
};
