import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadEntitlementService } from '../../services/entitlementService';
import type { Entitlement, PurchaseStatus, Receipt } from '../../types/billing';
import { getEntitlement } from '../../utils/entitlement';
import { combineUnsubscribes } from '../../utils/subscriptions';
import { createBackgroundSync } from './backgroundSync';
import type { BaseRuntime, Startable } from './baseRuntime';

/** The actions resolve after one attempt to verify, whose result is in `entitlementStore`. */
export interface UnlockRuntime extends Startable {
    entitlementStore: StoreApi<Entitlement>;
    buyUnlock(): Promise<PurchaseStatus>;
    restorePurchase(): Promise<PurchaseStatus>;
    verifyPurchase(): Promise<void>;
}

export const createUnlockRuntime = async (base: BaseRuntime): Promise<UnlockRuntime> => {
    const { services, database, api, sessionStore } = base;
    const { billing, getCurrentTime } = services;

    const readEntitlement = (): Entitlement =>
        getEntitlement(entitlementService.getReceiptStatus(), sessionStore.getState().account);
    const updateEntitlement = (): void => entitlementStore.setState(readEntitlement());

    const entitlementService = await loadEntitlementService({
        database,
        api,
        billing,
        getCurrentTime,
        getSession: sessionStore.getState,
        onChange: updateEntitlement,
    });
    const entitlementStore = createStore(readEntitlement);
    const backgroundSync = createBackgroundSync(base, entitlementService.syncPurchase);

    const redeemReceipt = async (receipt: Receipt): Promise<void> => {
        await entitlementService.saveReceipt(receipt);
        await backgroundSync.requestSync();
    };

    const requestReceipt = async (method: 'buy' | 'restore'): Promise<PurchaseStatus> => {
        const result = await billing[method]();
        if (result.status === 'purchased') {
            await redeemReceipt(result.receipt);
        }
        return result.status;
    };

    return {
        entitlementStore,
        buyUnlock: () => requestReceipt('buy'),
        restorePurchase: () => requestReceipt('restore'),
        verifyPurchase: backgroundSync.requestSync,
        start: () =>
            combineUnsubscribes([
                sessionStore.subscribe(updateEntitlement),
                billing.subscribe(redeemReceipt),
                backgroundSync.start(),
            ]),
    };
};
