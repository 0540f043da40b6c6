import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useRef } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export const useIsUnlocked = (): boolean =>
    useStore(useRuntime().unlock.entitlementStore, (state) => state.isUnlocked);

/**
 * Returns a function that opens Unlock and, once it closes, resolves with whether the app is
 * unlocked. A repeated call resolves with false, so that a double tap continues its action once.
 */
export const useRequestUnlock = (): (() => Promise<boolean>) => {
    const { entitlementStore } = useRuntime().unlock;
    const isWaitingRef = useRef(false);
    const container = useContext(NavigationContainerRefContext);
    if (!container) {
        throw new Error('useRequestUnlock requires a NavigationContainer');
    }
    return useCallback(async () => {
        if (isWaitingRef.current) {
            return false;
        }
        isWaitingRef.current = true;
        container.navigate('Unlock');
        return new Promise((resolve) => {
            const unsubscribe = container.addListener('state', () => {
                if (!container.getRootState()?.routes.some(({ name }) => name === 'Unlock')) {
                    unsubscribe();
                    isWaitingRef.current = false;
                    resolve(entitlementStore.getState().isUnlocked);
                }
            });
        });
    }, [container, entitlementStore]);
};
