import { useState } from 'react';

import { findAlbumsByBarcode } from '../../services/albums/albumMatches';
import type { Album, AlbumList } from '../../types/album';
import { useFeedback, useHaptics } from '../useFeedback';
import { useRuntime } from '../useRuntime';
import { useScanQueueActions, useScanQueueStore } from './useScanQueue';

export interface BatchRead {
    barcode: string;
    wasAlreadyQueued: boolean;
    /** The album in the user's lists that has `barcode`. */
    listedAlbum: Album | undefined;
}

interface BatchScan {
    /** Null once its item has left the queue. */
    latestRead: BatchRead | null;
    /** Checks `barcode` against the lists, queues it and vibrates. */
    enqueueRead(barcode: string): Promise<void>;
}

export const useBatchScan = (list: AlbumList): BatchScan => {
    const { database } = useRuntime();
    const { enqueueBarcode } = useScanQueueActions();
    const { showError } = useFeedback();
    const haptics = useHaptics();
    const [read, setRead] = useState<BatchRead | null>(null);
    const isReadQueued = useScanQueueStore(({ items }) =>
        items.some(({ barcode }) => barcode === read?.barcode),
    );

    return {
        latestRead: isReadQueued ? read : null,
        async enqueueRead(barcode) {
            try {
                const [[listedAlbum], isInserted] = await Promise.all([
                    findAlbumsByBarcode(database.executor, barcode),
                    enqueueBarcode(barcode, list),
                ]);
                haptics.play(isInserted && !listedAlbum ? 'impact' : 'warning');
                setRead({ barcode, listedAlbum, wasAlreadyQueued: !isInserted });
            } catch (error) {
                showError(error);
            }
        },
    };
};
