import { createStore, type StoreApi } from 'zustand/vanilla';

import { saveAdditions, type AdditionResult } from '../services/add/saveAdditions';
import {
    deleteScanItems,
    insertScanItem,
    readScanItems,
    updateScanItems,
} from '../services/add/scanItemRows';
import type { AlbumService } from '../services/albums/albumService';
import type { SqlExecutor } from '../services/database/database';
import type { AlbumList } from '../types/album';
import type { Addition, LookupFailure, ScanItem, ScanItemChanges } from '../types/scanQueue';

/** Each action changes the state only after its database write has succeeded. */
export interface ScanQueueActions {
    loadItems(): Promise<void>;
    /** Resolves with false when the normalized `barcode` is already queued. */
    enqueueBarcode(barcode: string, list: AlbumList): Promise<boolean>;
    /** Appends `item`, unless its barcode is already queued. */
    enqueueItem(item: ScanItem): Promise<boolean>;
    updateItems(itemIds: string[], changes: ScanItemChanges): Promise<void>;
    removeItems(itemIds: string[]): Promise<void>;
    /** Saves albums and removes the queue items that they come from. */
    saveAdditions(additions: Addition[]): Promise<AdditionResult>;
}

export interface ScanQueueState extends ScanQueueActions {
    /** Oldest first. */
    items: ScanItem[];
    /** Why the pending items are waiting for a retry. */
    lookupFailure: LookupFailure | null;
}

interface ScanQueueOptions {
    executor: SqlExecutor;
    albums: AlbumService;
    createId(): string;
}

export const createScanQueueStore = ({
    executor,
    albums,
    createId,
}: ScanQueueOptions): StoreApi<ScanQueueState> =>
    createStore<ScanQueueState>((set, get) => {
        const omitItems = (itemIds: string[]): void =>
            set({ items: get().items.filter(({ id }) => !itemIds.includes(id)) });

        return {
            items: [],
            lookupFailure: null,
            loadItems: async () => set({ items: await readScanItems(executor) }),
            enqueueBarcode: (barcode, list) =>
                get().enqueueItem({
                    id: createId(),
                    barcode,
                    list,
                    pressings: null,
                    pressingIndex: 0,
                }),
            async enqueueItem(item) {
                const isInserted = await insertScanItem(executor, item);
                if (isInserted) {
                    set({ items: [...get().items, item] });
                }
                return isInserted;
            },
            async updateItems(itemIds, changes) {
                await updateScanItems(executor, itemIds, changes);
                set({
                    items: get().items.map((item) =>
                        itemIds.includes(item.id) ? { ...item, ...changes } : item,
                    ),
                });
            },
            async removeItems(itemIds) {
                await deleteScanItems(executor, itemIds);
                omitItems(itemIds);
            },
            async saveAdditions(additions) {
                const result = await saveAdditions(albums, additions);
                omitItems(result.removedScanItemIds);
                return result;
            },
        };
    });
