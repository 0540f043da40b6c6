import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export const useIsOnline = (): boolean =>
    useStore(useRuntime().connectivityStore, (state) => state.isOnline);

export const useIsForeground = (): boolean =>
    useStore(useRuntime().connectivityStore, (state) => state.isForeground);
