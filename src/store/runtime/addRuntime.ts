import type { StoreApi } from 'zustand/vanilla';

import { createScanResolver } from '../../services/add/scanResolver';
import { logError } from '../../utils/errors';
import { combineUnsubscribes } from '../../utils/subscriptions';
import { canUseNetwork, subscribeToResume } from '../connectivityStore';
import { createScanQueueStore, type ScanQueueState } from '../scanQueueStore';
import type { Startable } from './baseRuntime';
import type { CoreRuntime } from './coreRuntime';

export interface AddRuntime extends Startable {
    scanQueueStore: StoreApi<ScanQueueState>;
    retryLookups(): void;
}

export const createAddRuntime = async ({
    services,
    database,
    albums,
    connectivityStore,
}: CoreRuntime): Promise<AddRuntime> => {
    const scanQueueStore = createScanQueueStore({
        executor: database.executor,
        albums,
        createId: services.createId,
    });
    const { loadItems, updateItems } = scanQueueStore.getState();
    const resolver = createScanResolver({
        lookup: services.lookup,
        getPendingItems: () =>
            canUseNetwork(connectivityStore.getState())
                ? scanQueueStore.getState().items.filter(({ pressings }) => pressings === null)
                : [],
        savePressings: (itemId, pressings) => updateItems([itemId], { pressings }),
        onFailureChange: (lookupFailure) => scanQueueStore.setState({ lookupFailure }),
    });

    return {
        scanQueueStore,
        retryLookups: resolver.retryNow,
        start() {
            loadItems().catch(logError);
            return combineUnsubscribes([
                scanQueueStore.subscribe(resolver.resolveItems),
                subscribeToResume(connectivityStore, resolver.retryNow),
                resolver.cancelWork,
            ]);
        },
    };
};
