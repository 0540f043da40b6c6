import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import type { SystemFlag } from '../../types/services';

/** An unknown state counts as online, so that a request is attempted. */
const isOnline = (state: NetworkState): boolean => state.isConnected !== false;

/** iOS reports "inactive" behind a system dialog, where the app is still visible. */
const isForeground = (status: AppStateStatus | string | null | undefined): boolean =>
    status !== 'background';

export const createOnlineFlag = (): SystemFlag => ({
    getValue: async () => isOnline(await getNetworkStateAsync()),
    subscribe(listener) {
        const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
        return () => subscription.remove();
    },
});

export const createForegroundFlag = (): SystemFlag => ({
    getValue: async () => isForeground(AppState.currentState),
    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (status) =>
            listener(isForeground(status)),
        );
        return () => subscription.remove();
    },
});
