import type { ReactElement } from 'react';

import { Button } from '../../components';
import { useCreateDraft } from '../../hooks/add/useCreateDraft';
import { useScanQueueStore } from '../../hooks/add/useScanQueue';
import { useAddAlbums } from '../../hooks/useAddAlbum';
import type { ScanItem } from '../../types/scanQueue';
import { LIST_LABELS } from '../../utils/labels';
import { getSelectedPressing, getSharedList } from '../../utils/scanQueue';

const getButtonLabel = (readyItems: ScanItem[]): string => {
    if (readyItems.length === 0) {
        return 'Nothing to add yet';
    }
    const list = getSharedList(readyItems);
    return `Add ${readyItems.length} to ${list ? LIST_LABELS[list] : 'Your Lists'}`;
};

/** Saves every queue item that has a release. The others stay queued. */
export const AddQueueButton = (): ReactElement => {
    const items = useScanQueueStore((state) => state.items);
    const createDraft = useCreateDraft();
    const addAlbums = useAddAlbums();
    const readyItems = items.filter(getSelectedPressing);

    const addReadyItems = async (): Promise<void> => {
        const additions = items.flatMap((item) => {
            const pressing = getSelectedPressing(item);
            return pressing ? [{ draft: createDraft(pressing, item), scanItemId: item.id }] : [];
        });
        await addAlbums(additions, 'confirmOrSkip');
    };

    return (
        <Button
            label={getButtonLabel(readyItems)}
            variant={readyItems.length === 0 ? 'secondary' : 'primary'}
            isDisabled={readyItems.length === 0}
            onPress={addReadyItems}
        />
    );
};
