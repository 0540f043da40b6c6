import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services, Unsubscribe } from '../types/services';
import { combineUnsubscribes } from '../utils/subscriptions';

export interface ConnectivityState {
    isOnline: boolean;
    isForeground: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

type SystemFlags = Pick<Services, 'online' | 'foreground'>;

export const loadConnectivityStore = async ({
    online,
    foreground,
}: SystemFlags): Promise<ConnectivityStore> => {
    const [isOnline, isForeground] = await Promise.all([online.getValue(), foreground.getValue()]);
    return createStore(() => ({ isOnline, isForeground }));
};

export const trackConnectivity = (
    store: ConnectivityStore,
    { online, foreground }: SystemFlags,
): Unsubscribe =>
    combineUnsubscribes([
        online.subscribe((isOnline) => store.setState({ isOnline })),
        foreground.subscribe((isForeground) => store.setState({ isForeground })),
    ]);

/** True when background work may use the network. */
export const canUseNetwork = ({ isOnline, isForeground }: ConnectivityState): boolean =>
    isOnline && isForeground;

/** Calls `listener` when the app reconnects, or returns to the foreground while online. */
export const subscribeToResume = (store: ConnectivityStore, listener: () => void): Unsubscribe =>
    store.subscribe((state, previousState) => {
        if (canUseNetwork(state) && !canUseNetwork(previousState)) {
            listener();
        }
    });
