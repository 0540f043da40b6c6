import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BaseRuntime, Startable } from './baseRuntime';

export interface UnlockRuntime extends Startable {
    entitlementStore: StoreApi<{ isUnlocked: boolean }>;
}

// PLACEHOLDER
export const createUnlockRuntime = async ({
    sessionStore,
}: BaseRuntime): Promise<UnlockRuntime> => ({
    entitlementStore: createStore(() => ({
        isUnlocked: sessionStore.getState().account?.unlocked ?? false,
    })),
    start: () => () => undefined,
});
