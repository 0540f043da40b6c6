import { useStore } from 'zustand';

import type { ScanQueueActions, ScanQueueState } from '../../store/scanQueueStore';
import type { PendingStatus } from '../../utils/scanQueue';
import { useIsOnline } from '../useConnectivity';
import { useRuntime } from '../useRuntime';

export const useScanQueueStore = <Value>(selector: (state: ScanQueueState) => Value): Value =>
    useStore(useRuntime().add.scanQueueStore, selector);

export const useScanQueueActions = (): ScanQueueActions =>
    useRuntime().add.scanQueueStore.getInitialState();

export const useRetryLookups = (): (() => void) => useRuntime().add.retryLookups;

/** Returns the status that all items without a lookup answer share. */
export const usePendingStatus = (): PendingStatus => {
    const lookupFailure = useScanQueueStore((state) => state.lookupFailure);
    return useIsOnline() ? (lookupFailure ?? 'loading') : 'offline';
};
