import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { AlbumListQuery } from '../types/albumList';
import { buildRangeQueryOptions, getRangeBounds } from './useAlbumWindow';
import { useColumnLayout } from './useColumnLayout';
import { useRuntime } from './useRuntime';

/**
 * Reads the Collection's first range into the query cache, so that the first screen mounts with
 * its rows. `isSettled` stays true once that read has succeeded or failed.
 */
export const useCollectionPreload = (): { isSettled: boolean } => {
    const { albumListReader, settingsStore } = useRuntime();
    const [{ layout, sortKey, sortDirection }] = useState(
        () => settingsStore.getState().listPreferences.collection,
    );
    const [isSettled, setIsSettled] = useState(false);
    const { pageSize } = useColumnLayout(layout);
    const query: AlbumListQuery = {
        filter: { list: 'collection' },
        searchText: '',
        sortKey,
        sortDirection,
    };
    const { isPending } = useQuery({
        ...buildRangeQueryOptions(albumListReader, query, getRangeBounds(null, pageSize)),
        subscribed: !isSettled,
    });
    if (!isPending && !isSettled) {
        setIsSettled(true);
    }
    return { isSettled };
};
