import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { loadPrice } from '../services/unlockPrice';
import type { PurchaseStatus } from '../types/billing';
import { getUnlockState, type UnlockAction, type UnlockState } from '../utils/unlockState';
import { useIsOnline } from './useConnectivity';
import { useRuntime } from './useRuntime';

export interface PurchaseFlow {
    state: UnlockState;
    price: string | undefined;
    isPriceLoading: boolean;
    reloadPrice(): void;
    startAction(action: UnlockAction): void;
}

export const usePurchaseFlow = (): PurchaseFlow => {
    const { unlock, services } = useRuntime();
    const entitlement = useStore(unlock.entitlementStore);
    const isOnline = useIsOnline();

    const priceQuery = useQuery({
        // A reconnect changes the key, which loads the price again.
        queryKey: ['unlockPrice', isOnline],
        queryFn: ({ signal }) => loadPrice(services.billing, signal),
        enabled: !entitlement.isUnlocked,
        gcTime: 0,
    });

    const mutation = useMutation({
        async mutationFn(action: UnlockAction): Promise<PurchaseStatus> {
            if (action === 'verify') {
                await unlock.verifyPurchase();
                return 'purchased';
            }
            return action === 'buy' ? unlock.buyUnlock() : unlock.restorePurchase();
        },
        onSuccess() {
            if (unlock.entitlementStore.getState().isUnlocked) {
                services.haptics.play('success');
            }
        },
        gcTime: Infinity,
    });

    return {
        state: getUnlockState({
            ...entitlement,
            priceStatus: priceQuery.status,
            action: mutation.variables,
            isActionRunning: mutation.isPending,
            purchaseStatus: mutation.data,
        }),
        price: priceQuery.data,
        isPriceLoading: priceQuery.isPending,
        reloadPrice: () => priceQuery.refetch(),
        startAction: mutation.mutate,
    };
};
