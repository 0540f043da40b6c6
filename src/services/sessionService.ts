import type { KeyValueStorage } from '../types/services';
import type { Account, Session } from '../types/session';
import { logError } from '../utils/errors';
import type { Database, SqlExecutor } from './database/database';
import { defineStoredValue } from './database/storedValue';

const TOKEN_KEY = 'sessionToken';
const storedAccount = defineStoredValue<Account>('account');

/** The album changes that must commit together with a change of account. */
export type AlbumTransition = (transaction: SqlExecutor) => Promise<void>;

export interface SessionService {
    loadSession(): Promise<Session>;
    /** Stores new details of the stored account. Does nothing for any other account. */
    updateAccount(account: Account): Promise<void>;
    replaceAccount(account: Account | null, transitionAlbums: AlbumTransition): Promise<void>;
    saveToken(token: string): Promise<void>;
    deleteToken(): Promise<void>;
}

export const createSessionService = (
    database: Database,
    secretStorage: KeyValueStorage,
): SessionService => ({
    async loadSession() {
        const account = await storedAccount.read(database.executor);
        // The iOS keychain outlives an uninstall, so a token counts only with a stored account.
        // An unreadable token is an expired sign-in: it must not keep the albums from opening.
        const token = account && (await secretStorage.getItem(TOKEN_KEY).catch(logError));
        return { account, token: token ?? null };
    },
    updateAccount: (account) =>
        database.runTransaction(async (transaction) => {
            if ((await storedAccount.read(transaction))?.userId === account.userId) {
                await storedAccount.write(transaction, account);
            }
        }),
    replaceAccount: (account, transitionAlbums) =>
        database.runTransaction(async (transaction) => {
            await transitionAlbums(transaction);
            await storedAccount.write(transaction, account);
        }),
    saveToken: (token) => secretStorage.setItem(TOKEN_KEY, token),
    deleteToken: () => secretStorage.removeItem(TOKEN_KEY),
});
