import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AlbumTransition, SessionService } from '../services/sessionService';
import type { Account, ActiveSession, Session } from '../types/session';

export interface SessionState extends Session {
    startSession(session: ActiveSession, transitionAlbums: AlbumTransition): Promise<void>;
    endSession(transitionAlbums: AlbumTransition): Promise<void>;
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
        async startSession({ token, account }, transitionAlbums) {
            // In this order an interruption leaves an expired sign-in, and never the token of one
            // account with the albums of another.
            await sessionService.deleteToken();
            await sessionService.replaceAccount(account, transitionAlbums);
            set({ token, account });
            await sessionService.saveToken(token);
        },
        async endSession(transitionAlbums) {
            await sessionService.replaceAccount(null, transitionAlbums);
            set({ token: null, account: null });
            await sessionService.deleteToken();
        },
        async updateAccount(account) {
            if (get().account?.userId === account.userId && !shallow(get().account, account)) {
                set({ account });
                await sessionService.updateAccount(account);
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
