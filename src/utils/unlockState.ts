import type { Entitlement, PurchaseStatus } from '../types/billing';

export type UnlockAction = 'buy' | 'restore' | 'verify';

export type UnlockState =
    | 'loadingPrice'
    | 'storeUnavailable'
    | 'ready'
    | 'purchasing'
    | 'restoring'
    | 'awaitingApproval'
    | 'cancelled'
    | 'purchaseFailed'
    | 'restoreFailed'
    | 'nothingToRestore'
    | 'verifying'
    | 'unverified'
    | 'rejected'
    | 'unlocked';

export interface UnlockConditions extends Pick<Entitlement, 'isUnlocked' | 'receiptStatus'> {
    priceStatus: 'pending' | 'error' | 'success';
    /** The user's latest action on the screen. */
    action?: UnlockAction;
    isActionRunning: boolean;
    /** The store's answer to `action`. */
    purchaseStatus?: PurchaseStatus;
}

const PRICE_STATES = {
    pending: 'loadingPrice',
    error: 'storeUnavailable',
    success: 'ready',
} as const;

const RUNNING_STATES = { buy: 'purchasing', restore: 'restoring', verify: 'verifying' } as const;

const RESULT_STATES: Record<UnlockAction, Partial<Record<PurchaseStatus, UnlockState>>> = {
    buy: {
        pending: 'awaitingApproval',
        cancelled: 'cancelled',
        failed: 'purchaseFailed',
        notOwned: 'purchaseFailed',
    },
    restore: { pending: 'awaitingApproval', failed: 'restoreFailed', notOwned: 'nothingToRestore' },
    verify: {},
};

/** Returns what the Unlock screen shows. */
export const getUnlockState = ({
    isUnlocked,
    receiptStatus,
    priceStatus,
    action,
    isActionRunning,
    purchaseStatus,
}: UnlockConditions): UnlockState => {
    if (isUnlocked) {
        return 'unlocked';
    }
    if (receiptStatus === 'unverified') {
        return isActionRunning ? 'verifying' : 'unverified';
    }
    if (action && isActionRunning) {
        return RUNNING_STATES[action];
    }
    const resultState = action && purchaseStatus && RESULT_STATES[action][purchaseStatus];
    if (resultState) {
        return resultState;
    }
    if (receiptStatus === 'pending') {
        return 'awaitingApproval';
    }
    return receiptStatus === 'rejected' ? 'rejected' : PRICE_STATES[priceStatus];
};
