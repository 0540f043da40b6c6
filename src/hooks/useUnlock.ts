import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export const useIsUnlocked = (): boolean =>
    useStore(useRuntime().unlock.entitlementStore, (state) => state.isUnlocked);

/** Returns a function that opens Unlock and, once it closes, resolves with whether the app is unlocked. */
export const useRequestUnlock = (): (() => Promise<boolean>) => {
    const navigation = useNavigation();
    // PLACEHOLDER
    return async () => {
        navigation.navigate('Unlock');
        return false;
    };
};
