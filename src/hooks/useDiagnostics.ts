import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { getAppVersion, getSystemVersion } from '../services/platform/appInfo';
import type { ReceiptStatus } from '../types/billing';
import type { Session } from '../types/session';
import type { Diagnostics } from '../types/support';
import { ApiError } from '../utils/errors';
import { useRuntime } from './useRuntime';
import { useSessionStore } from './useSessionStore';

const RECEIPT_LABELS: Record<ReceiptStatus, string> = {
    none: 'Free version',
    pending: 'Waiting for approval',
    unverified: 'Paid, not confirmed',
    rejected: 'Receipt refused',
    verified: 'Purchased',
};

const describeSession = ({ account, token }: Session): string => {
    if (!account) {
        return 'Signed out';
    }
    return token ? 'Signed in' : 'Sign-in expired';
};

/** Uses no error message, because one can quote an album. */
const describeSyncError = (error: unknown): string => {
    if (error instanceof ApiError) {
        return error.refusal?.code ?? error.kind;
    }
    return error ? 'On this phone' : 'None';
};

/** Describes the app and the device. It includes no token, email or album data. */
export const useDiagnostics = (): Diagnostics => {
    const { services, unlock, account } = useRuntime();
    const { width, height, fontScale } = useWindowDimensions();
    const { source, receiptStatus } = useStore(unlock.entitlementStore);
    const sessionLabel = useSessionStore(describeSession);
    const syncError = useStore(account.syncStore, (state) => state.error);
    return {
        'App version': getAppVersion(),
        System: getSystemVersion(),
        Screen: `${Math.round(width)} × ${Math.round(height)}, ${Math.round(fontScale * 100)}% text`,
        Language: services.locale.languageTag,
        Account: sessionLabel,
        'Sync error': describeSyncError(syncError),
        Unlock: source === 'account' ? 'Through the account' : RECEIPT_LABELS[receiptStatus],
    };
};
