import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionService } from '../services/sessionService';
import type { Account, Session } from '../types/session';

export interface SessionState extends Session {
    /** Stores `account`, unless another account, or none, is signed in by now. */
    updateAccount(account: Account): Promise<void>;
    /** Drops `token` after a 401 and keeps the account, so that the same account can resume. */
    expireToken(token: string): Promise<void>;
}

export const loadSessionStore = async (
    sessionService: SessionService,
): Promise<StoreApi<SessionState>> => {
    const session = await sessionService.loadSession();

    return createStore<SessionState>((set, get) => ({
        ...session,
        async updateAccount(account) {
            if (get().account?.userId === account.userId) {
                set({ account });
                await sessionService.saveAccount(account);
            }
        },
        async expireToken(token) {
            if (get().token === token) {
                set({ token: null });
                await sessionService.deleteToken();
            }
        },
    }));
};
