import type { AccountApi, PasswordChange, PasswordReset } from '../../services/account/accountApi';
import {
    attachAlbums,
    countUnchangedAlbums,
    detachAlbums,
    readLastOwner,
    removeUnchangedAlbums,
} from '../../services/account/albumOwnership';
import { listUnsentCoverKeys } from '../../services/sync/coverSync';
import { readSyncSummary } from '../../services/sync/syncSummary';
import type {
    AccountSwitchChoice,
    AccountSwitchPrompt,
    ActiveSession,
    Credentials,
} from '../../types/session';
import { logError } from '../../utils/errors';
import type { CoreRuntime } from './coreRuntime';

/**
 * Resolves with whether the user is now signed in. `promptSwitch` decides what happens to albums
 * that last belonged to another account; without it, such a sign-in is cancelled.
 */
export type SignInAction<Input> = (
    input: Input,
    promptSwitch?: AccountSwitchPrompt,
) => Promise<boolean>;

export interface AccountActions {
    signUp: SignInAction<Credentials>;
    signIn: SignInAction<Credentials>;
    resetPassword: SignInAction<PasswordReset>;
    requestResetCode(email: string): Promise<unknown>;
    changePassword(change: PasswordChange): Promise<unknown>;
    /** Counts the rows and photos that the account does not have yet. */
    countUnsentChanges(): Promise<number>;
    /** Detaches the albums from the account at once, also when offline. */
    signOut(): Promise<void>;
    deleteAccount(password: string): Promise<void>;
}

export const createAccountActions = (
    { services, database, sessionStore, albums, covers }: CoreRuntime,
    accountApi: AccountApi,
): AccountActions => {
    const chooseAlbumHandling = async (
        { token, account }: ActiveSession,
        promptSwitch: AccountSwitchPrompt,
    ): Promise<AccountSwitchChoice> => {
        const owner = await readLastOwner(database.executor, sessionStore.getState().account);
        const { collection, wishlist } = await albums.countAlbums();
        const albumCount = collection + wishlist;
        if (!owner || owner.userId === account.userId || albumCount === 0) {
            return 'add';
        }
        // After a deletion of that account, or a restore of the server, this may be the only copy.
        const { exists, syncEpoch } = await accountApi.fetchAccountStatus(token, owner.userId);
        const isBackedUp = exists && syncEpoch === owner.syncEpoch;
        const unsentCoverKeys = await listUnsentCoverKeys(database.executor, covers);
        const choice = await promptSwitch({
            previousEmail: owner.email,
            albumCount,
            removableCount: isBackedUp
                ? await countUnchangedAlbums(database.executor, unsentCoverKeys)
                : 0,
        });
        return choice === 'remove' && !isBackedUp ? 'add' : choice;
    };

    const startSession = async (session: ActiveSession, shouldRemove: boolean): Promise<void> => {
        const { account: expiredAccount } = sessionStore.getState();
        await sessionStore.getState().startSession(session, async (transaction) => {
            if (expiredAccount?.userId === session.account.userId) {
                return;
            }
            if (expiredAccount) {
                await detachAlbums(transaction, expiredAccount);
            }
            if (shouldRemove) {
                const unsentCoverKeys = await listUnsentCoverKeys(transaction, covers);
                await removeUnchangedAlbums(transaction, unsentCoverKeys);
            }
            await attachAlbums(transaction, session.account.userId, services.createId());
        });
        albums.emitChange({ origin: 'sync', albums: [] });
    };

    const createSignInAction =
        <Input>(authenticate: (input: Input) => Promise<ActiveSession>): SignInAction<Input> =>
        async (input, promptSwitch = async () => 'cancel') => {
            const session = await authenticate(input);
            const choice = await chooseAlbumHandling(session, promptSwitch);
            if (choice === 'cancel') {
                accountApi.revokeToken(session.token).catch(logError);
                return false;
            }
            await startSession(session, choice === 'remove');
            return true;
        };

    const endSession = async (): Promise<void> => {
        const { account } = sessionStore.getState();
        if (account) {
            await sessionStore
                .getState()
                .endSession((transaction) => detachAlbums(transaction, account));
            albums.emitChange({ origin: 'sync', albums: [] });
        }
    };

    return {
        signUp: createSignInAction(accountApi.signUp),
        signIn: createSignInAction(accountApi.signIn),
        resetPassword: createSignInAction(accountApi.resetPassword),
        requestResetCode: accountApi.requestResetCode,
        changePassword: (change) =>
            accountApi.changePassword(sessionStore.getState().token, change),
        async countUnsentChanges() {
            const { pendingCount } = await readSyncSummary(database.executor);
            return pendingCount + (await listUnsentCoverKeys(database.executor, covers)).length;
        },
        async signOut() {
            const { token } = sessionStore.getState();
            await endSession();
            if (token) {
                accountApi.revokeToken(token).catch(logError);
            }
        },
        async deleteAccount(password) {
            await accountApi.deleteAccount(sessionStore.getState().token, password);
            await endSession();
        },
    };
};
