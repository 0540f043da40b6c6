import type { components } from './api.generated';

/** The signed proof of a paid purchase. */
export type Receipt = components['schemas']['StoreReceipt'] & { transactionId: string };

/** `pending` awaits approval or payment. `notOwned` answers a query that found no purchase. */
export type PurchaseResult =
    | { status: 'purchased'; receipt: Receipt }
    | { status: 'pending' | 'cancelled' | 'failed' | 'notOwned' };

export type PurchaseStatus = PurchaseResult['status'];

/** The app store's billing for the one product. A `PurchaseResult` promise never rejects. */
export interface Billing {
    /** Returns the price as the store formats it. Rejects when the store is unavailable. */
    getPrice(): Promise<string>;
    buy(): Promise<PurchaseResult>;
    /** May ask the user to sign in to the store. */
    restore(): Promise<PurchaseResult>;
    /** Like `restore`, but reads what the store already knows and never prompts. */
    findPurchase(): Promise<PurchaseResult>;
    /** Tells the store that the purchase was delivered. Repeating it has no effect. */
    finishPurchase(transactionId: string): Promise<void>;
    /** Reports each purchase that completes while the app runs, also outside `buy`. */
    subscribe(listener: (receipt: Receipt) => void): () => void;
}

/** How far the purchase on this device has come. */
export type ReceiptStatus = 'none' | 'pending' | 'unverified' | 'rejected' | 'verified';

export interface Entitlement {
    isUnlocked: boolean;
    source: 'store' | 'account' | null;
    receiptStatus: ReceiptStatus;
}
