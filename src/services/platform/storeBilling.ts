import {
    ErrorCode,
    fetchProducts,
    finishTransaction,
    getAvailablePurchases,
    initConnection,
    purchaseErrorListener,
    purchaseUpdatedListener,
    requestPurchase,
    restorePurchases,
    type Purchase,
    type PurchaseAndroid,
} from 'expo-iap';

import type { Billing, PurchaseResult, Receipt } from '../../types/billing';
import { logError } from '../../utils/errors';

export const UNLOCK_PRODUCT_ID = 'unlimited_albums';

const isUnlockPurchase = (purchase: Purchase): boolean =>
    purchase.productId === UNLOCK_PRODUCT_ID &&
    !('revocationDateIOS' in purchase && purchase.revocationDateIOS);

const getReceipt = (purchase: Purchase): Receipt => {
    const transactionId = purchase.id;
    if (purchase.store === 'apple') {
        return { transactionId, store: 'apple', receipt: purchase.purchaseToken ?? '' };
    }
    const { dataAndroid, signatureAndroid } = purchase as PurchaseAndroid;
    return {
        transactionId,
        store: 'google',
        receipt: dataAndroid ?? '',
        signature: signatureAndroid,
    };
};

export const createStoreBilling = (): Billing => {
    let connection: Promise<void> | null = null;
    /** `finishTransaction` needs the object that the store reported. */
    const unfinishedPurchases = new Map<string, Purchase>();
    const finishedIds = new Set<string>();

    /** Runs `operation` on an open connection. After a failure, the next call connects again. */
    const runConnected = async <Result>(operation: () => Promise<Result>): Promise<Result> => {
        try {
            connection ??= initConnection().then((isConnected) => {
                if (!isConnected) {
                    throw new Error('initConnection returned false');
                }
            });
            await connection;
            return await operation();
        } catch (error) {
            connection = null;
            throw error;
        }
    };

    const recordPurchases = (purchases: Purchase[]): PurchaseResult => {
        const unlockPurchases = purchases.filter(isUnlockPurchase);
        const purchase = unlockPurchases.find(({ purchaseState }) => purchaseState === 'purchased');
        if (!purchase) {
            return { status: unlockPurchases.length > 0 ? 'pending' : 'notOwned' };
        }
        if (!finishedIds.has(purchase.id) && !(purchase as PurchaseAndroid).isAcknowledgedAndroid) {
            unfinishedPurchases.set(purchase.id, purchase);
        }
        return { status: 'purchased', receipt: getReceipt(purchase) };
    };

    const findPurchase = async (): Promise<PurchaseResult> => {
        try {
            return recordPurchases(await runConnected(() => getAvailablePurchases()));
        } catch (error) {
            logError(error);
            return { status: 'failed' };
        }
    };

    const resolveError = async (error: { code?: string }): Promise<PurchaseResult> => {
        switch (error.code) {
            case ErrorCode.UserCancelled:
                return { status: 'cancelled' };
            case ErrorCode.DeferredPayment:
            case ErrorCode.Pending:
                return { status: 'pending' };
            case ErrorCode.AlreadyOwned:
            case ErrorCode.DuplicatePurchase:
                return findPurchase();
            default:
                logError(error);
                return { status: 'failed' };
        }
    };

    const requestUnlockPurchase = (): Promise<Purchase> => {
        let subscriptions: { remove(): void }[] = [];
        return new Promise<Purchase>((resolve, reject) => {
            const handlePurchase = (purchase: Purchase): void => {
                if (isUnlockPurchase(purchase)) {
                    resolve(purchase);
                }
            };
            subscriptions = [
                purchaseUpdatedListener(handlePurchase),
                purchaseErrorListener(reject),
            ];
            requestPurchase({
                type: 'in-app',
                request: {
                    apple: { sku: UNLOCK_PRODUCT_ID },
                    google: { skus: [UNLOCK_PRODUCT_ID] },
                },
            })
                // iOS emits a transaction once. Buying an owned product again only returns it.
                .then((payload) => [payload ?? []].flat().forEach(handlePurchase), reject);
        }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
    };

    return {
        async getPrice() {
            const products = await runConnected(() =>
                fetchProducts({ skus: [UNLOCK_PRODUCT_ID], type: 'in-app' }),
            );
            const price = products?.[0]?.displayPrice;
            if (!price) {
                throw new Error(`The store has no price for product ${UNLOCK_PRODUCT_ID}`);
            }
            return price;
        },
        buy: () =>
            runConnected(requestUnlockPurchase).then(
                (purchase) => recordPurchases([purchase]),
                resolveError,
            ),
        restore: () => runConnected(() => restorePurchases()).then(findPurchase, resolveError),
        findPurchase,
        async finishPurchase(transactionId) {
            const purchase = unfinishedPurchases.get(transactionId);
            if (purchase) {
                await runConnected(() => finishTransaction({ purchase, isConsumable: false }));
                unfinishedPurchases.delete(transactionId);
                finishedIds.add(transactionId);
            }
        },
        subscribe(listener) {
            const subscription = purchaseUpdatedListener((purchase) => {
                const result = recordPurchases([purchase]);
                if (result.status === 'purchased') {
                    listener(result.receipt);
                }
            });
            return () => subscription.remove();
        },
    };
};
