import type { ImportSummary, LastImport } from '../../types/transfer';
import { formatCount } from '../../utils/labels';
import { useAlbumQuery } from '../useAlbumQuery';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';

export const useLastImport = (): LastImport | null =>
    useAlbumQuery(['lastImport'], ({ transfer }) => transfer.importer.getLastImport()).data ?? null;

const describeUndo = ({ addedCount, updatedCount }: ImportSummary): string =>
    [
        addedCount > 0 && `${formatCount(addedCount, 'album')} will move to Recently Deleted.`,
        updatedCount > 0 && `${formatCount(updatedCount, 'updated album')} will change back.`,
        'Your other albums stay as they are.',
    ]
        .filter(Boolean)
        .join(' ');

/** Returns a function that confirms and undoes the last import, and resolves with whether it did. */
export const useUndoImport = (): ((summary: ImportSummary) => Promise<boolean>) => {
    const { importer } = useRuntime().transfer;
    const { requestConfirmation, showToast, showError } = useFeedback();

    return async (summary) => {
        const isConfirmed = await requestConfirmation({
            title: 'Undo this import?',
            message: describeUndo(summary),
            confirmLabel: 'Undo',
            isDestructive: true,
        });
        if (!isConfirmed) {
            return false;
        }
        try {
            await importer.undoLastImport();
            showToast({ message: 'Import undone' });
            return true;
        } catch (error) {
            showError(error);
            return false;
        }
    };
};
