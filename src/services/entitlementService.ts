import type { Receipt, ReceiptStatus } from '../types/billing';
import type { Services } from '../types/services';
import type { Session } from '../types/session';
import { isFinalRefusal, logError } from '../utils/errors';
import type { ApiClient } from './api/apiClient';
import type { Database } from './database/database';
import { defineStoredValue } from './database/storedValue';

/** Google Play refunds a purchase that is not finished within three days. */
export const AUTOMATIC_REFUND_DELAY_MS = 3 * 24 * 60 * 60 * 1000;

interface SavedPurchase {
    /** The store's latest receipt. */
    receipt: Receipt;
    savedAt: number;
    /** The latest accepted receipt. It is never cleared, so a later refusal cannot lock the app. */
    verification: { transactionId: string; verifiedAt: number } | null;
}

const storedPurchase = defineStoredValue<SavedPurchase>('purchase');

export interface EntitlementService {
    getReceiptStatus(): ReceiptStatus;
    saveReceipt(receipt: Receipt): Promise<void>;
    /** Takes over the store's purchase, verifies it and finishes it. Rejects if a retry can help. */
    syncPurchase(signal: AbortSignal): Promise<void>;
}

interface EntitlementServiceOptions extends Pick<Services, 'billing' | 'getCurrentTime'> {
    database: Database;
    api: ApiClient;
    getSession(): Session;
    onChange(): void;
}

export const loadEntitlementService = async ({
    database,
    api,
    billing,
    getCurrentTime,
    getSession,
    onChange,
}: EntitlementServiceOptions): Promise<EntitlementService> => {
    let purchase = await storedPurchase.read(database.executor);
    // Not stored: the server's settings may be at fault, so every launch asks again.
    let refusal: 'pending' | 'rejected' | null = null;
    // Not stored either: a server that was restored from a backup may have lost the binding.
    let offeredUserId: string | null = null;

    const setRefusal = (value: typeof refusal): void => {
        if (value !== refusal) {
            refusal = value;
            onChange();
        }
    };

    const savePurchase = async (value: SavedPurchase | null): Promise<void> => {
        purchase = value;
        refusal = null;
        // A full disk must not lock a paid user out. The store reports the purchase at each launch.
        await storedPurchase.write(database.executor, value).catch(logError);
        onChange();
    };

    const saveReceipt = async (receipt: Receipt): Promise<void> => {
        if (receipt.receipt !== purchase?.receipt.receipt) {
            const verification = purchase?.verification ?? null;
            await savePurchase({ receipt, savedAt: getCurrentTime(), verification });
        }
    };

    const reconcileWithStore = async (): Promise<void> => {
        const result = await billing.findPurchase();
        if (result.status === 'purchased') {
            await saveReceipt(result.receipt);
        } else if (!purchase) {
            setRefusal(result.status === 'pending' ? 'pending' : null);
        } else if (
            result.status === 'notOwned' &&
            !purchase.verification &&
            getCurrentTime() - purchase.savedAt > AUTOMATIC_REFUND_DELAY_MS
        ) {
            // The signature of a refunded receipt stays valid, so the server would accept it.
            await savePurchase(null);
        }
    };

    const verifyPurchase = async (
        { receipt: { transactionId, ...body }, verification }: SavedPurchase,
        signal: AbortSignal,
    ): Promise<void> => {
        const { token, account } = getSession();
        // A transaction binds once, so it is not spent on an account that is already unlocked.
        const userId = token && account && !account.unlocked ? account.userId : null;
        const isVerified = verification?.transactionId === transactionId;
        if (isVerified && (userId === null || userId === offeredUserId)) {
            return;
        }
        const { unlocked } = await api.send({ token: userId && token, signal }, (client, init) =>
            client.POST('/entitlement/verify', { ...init, body }),
        );
        if (unlocked !== true) {
            setRefusal('rejected');
        } else if (purchase) {
            offeredUserId = userId;
            const verifiedAt = getCurrentTime();
            await savePurchase({ ...purchase, verification: { transactionId, verifiedAt } });
        }
    };

    return {
        getReceiptStatus() {
            if (purchase?.verification) {
                return 'verified';
            }
            return refusal ?? (purchase ? 'unverified' : 'none');
        },
        saveReceipt,
        async syncPurchase(signal) {
            await reconcileWithStore();
            if (!purchase) {
                return;
            }
            try {
                await verifyPurchase(purchase, signal);
            } catch (error) {
                if (!isFinalRefusal(error)) {
                    throw error;
                }
                setRefusal(error.refusal?.code === 'purchase_pending' ? 'pending' : 'rejected');
            }
            if (purchase.verification) {
                await billing.finishPurchase(purchase.verification.transactionId);
            }
        },
    };
};
