import type { Billing, PurchaseResult } from '../src/types/billing';
import type { KeyValueStorage } from '../src/types/services';

const OUTCOMES = ['success', 'cancel', 'failure', 'pending', 'unavailable', 'no-response'] as const;
export type FakeBillingOutcome = (typeof OUTCOMES)[number];

export const FAKE_OUTCOME_KEY = 'fakeBillingOutcome';
const PURCHASE_KEY = 'fakeBillingTransactionId';

/**
 * Creates a store whose receipts only the dev server accepts. The outcome is the `storage` item
 * `fakeBillingOutcome` (`localStorage` in the browser preview), else `EXPO_PUBLIC_BILLING_OUTCOME`,
 * else `success`. A pending purchase is approved once the outcome is no longer `pending`.
 */
export const createFakeBilling = (storage: KeyValueStorage): Billing => {
    const readOutcome = async (): Promise<FakeBillingOutcome> => {
        const value =
            (await storage.getItem(FAKE_OUTCOME_KEY)) ??
            process.env.EXPO_PUBLIC_BILLING_OUTCOME ??
            'success';
        const outcome = OUTCOMES.find((name) => name === value);
        if (!outcome) {
            throw new Error(`Billing outcome "${value}" is not one of: ${OUTCOMES.join(', ')}`);
        }
        return outcome === 'no-response' ? new Promise(() => undefined) : outcome;
    };

    const findPurchase = async (): Promise<PurchaseResult> => {
        const transactionId = await storage.getItem(PURCHASE_KEY);
        if (!transactionId) {
            return { status: 'notOwned' };
        }
        if ((await readOutcome()) === 'pending') {
            return { status: 'pending' };
        }
        return {
            status: 'purchased',
            receipt: { transactionId, store: 'apple', receipt: `fake-receipt:${transactionId}` },
        };
    };

    /** Simulates the store's dialog, and runs `action` unless the user cancels or the store fails. */
    const runDialog = async (action: () => Promise<PurchaseResult>): Promise<PurchaseResult> => {
        const outcome = await readOutcome();
        if (outcome === 'success' || outcome === 'pending') {
            return action();
        }
        return { status: outcome === 'cancel' ? 'cancelled' : 'failed' };
    };

    return {
        async getPrice() {
            if ((await readOutcome()) === 'unavailable') {
                throw new Error('Billing outcome is "unavailable"');
            }
            return '$9.99';
        },
        buy: () =>
            runDialog(async () => {
                if (!(await storage.getItem(PURCHASE_KEY))) {
                    await storage.setItem(PURCHASE_KEY, String(Math.random()).slice(2));
                }
                return findPurchase();
            }),
        restore: () => runDialog(findPurchase),
        findPurchase,
        finishPurchase: async () => undefined,
        subscribe: () => () => undefined,
    };
};
