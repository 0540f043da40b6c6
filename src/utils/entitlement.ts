import type { Entitlement, ReceiptStatus } from '../types/billing';
import type { Account } from '../types/session';

export const getEntitlement = (
    receiptStatus: ReceiptStatus,
    account: Account | null,
): Entitlement => {
    const accountSource = account?.unlocked ? 'account' : null;
    const source = receiptStatus === 'verified' ? 'store' : accountSource;
    return { isUnlocked: source !== null, source, receiptStatus };
};
