import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export const useIsUnlocked = (): boolean =>
    useStore(useRuntime().unlock.entitlementStore, (state) => state.isUnlocked);

/** Returns a function that opens Unlock and, once it closes, resolves with whether the app is unlocked. */
export const useRequestUnlock = (): (() => Promise<boolean>) => {
    const { entitlementStore } = useRuntime().unlock;
    const container = useContext(NavigationContainerRefContext);
    if (!container) {
        throw new Error('useRequestUnlock requires a NavigationContainer');
    }
    return useCallback(
        () =>
            new Promise((resolve) => {
                container.navigate('Unlock');
                const unsubscribe = container.addListener('state', () => {
                    if (!container.getRootState()?.routes.some(({ name }) => name === 'Unlock')) {
                        unsubscribe();
                        resolve(entitlementStore.getState().isUnlocked);
                    }
                });
            }),
        [container, entitlementStore],
    );
};
