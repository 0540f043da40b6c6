import type { KeyValueStorage } from '../types/services';
import type { Account, Session } from '../types/session';
import type { Database } from './database/database';
import { defineStoredValue } from './database/storedValue';

const TOKEN_KEY = 'sessionToken';
const storedAccount = defineStoredValue<Account>('account');

export interface SessionService {
    loadSession(): Promise<Session>;
    saveAccount(account: Account): Promise<void>;
    deleteToken(): Promise<void>;
}

export const createSessionService = (
    database: Database,
    secretStorage: KeyValueStorage,
): SessionService => ({
    async loadSession() {
        const account = await storedAccount.read(database.executor);
        // The iOS keychain outlives an uninstall, so a token counts only with a stored account.
        return { account, token: account && (await secretStorage.getItem(TOKEN_KEY)) };
    },
    saveAccount: (account) => storedAccount.write(database.executor, account),
    deleteToken: () => secretStorage.removeItem(TOKEN_KEY),
});
