import type { AlbumList } from '../../types/album';
import type { ScanItem, ScanItemChanges } from '../../types/scanQueue';
import { formatCount } from '../../utils/labels';
import { useFeedback, useHaptics } from '../useFeedback';
import { useScanQueueActions } from './useScanQueue';

/** The user's changes to the scan queue. A failure shows a toast. */
interface ScanQueueEditing {
    /** Queues `barcode` for a later lookup, and resolves with success. */
    deferLookup(barcode: string, list: AlbumList): Promise<boolean>;
    updateItems(items: ScanItem[], changes: ScanItemChanges): void;
    /** Removes `items` and offers Undo. */
    removeItems(items: ScanItem[]): Promise<void>;
}

const getItemIds = (items: ScanItem[]): string[] => items.map(({ id }) => id);

export const useScanQueueEditing = (): ScanQueueEditing => {
    const actions = useScanQueueActions();
    const { showToast, showError } = useFeedback();
    const haptics = useHaptics();

    return {
        async deferLookup(barcode, list) {
            try {
                await actions.enqueueBarcode(barcode, list);
                showToast({ message: 'Saved to look up later' });
                return true;
            } catch (error) {
                showError(error);
                return false;
            }
        },
        updateItems: (items, changes) =>
            actions.updateItems(getItemIds(items), changes).catch(showError),
        async removeItems(items) {
            const restoreItems = (): void => {
                Promise.all(items.map(actions.enqueueItem)).catch(showError);
            };
            try {
                await actions.removeItems(getItemIds(items));
                haptics.play('impact');
                showToast({
                    message: `${formatCount(items.length, 'scan')} removed`,
                    action: { label: 'Undo', onPress: restoreItems },
                });
            } catch (error) {
                showError(error);
            }
        },
    };
};
