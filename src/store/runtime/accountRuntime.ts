import type { StoreApi } from 'zustand/vanilla';

import { createAccountApi } from '../../services/account/accountApi';
import { requeueRejectedCovers } from '../../services/sync/coverSync';
import { createSyncScheduler } from '../../services/sync/syncScheduler';
import { createSyncService } from '../../services/sync/syncService';
import type { SyncActivity } from '../../types/sync';
import { logError, logUnexpectedError } from '../../utils/errors';
import { canUseNetwork } from '../connectivityStore';
import { createSyncStore, IDLE_ACTIVITY } from '../syncStore';
import { createAccountActions, type AccountActions } from './accountActions';
import type { Startable } from './baseRuntime';
import { ALBUM_QUERY_KEY, type CoreRuntime } from './coreRuntime';
import { startSyncTriggers } from './syncTriggers';

/** Marks the album queries that are also read again after each sync. */
export const SYNC_QUERY_KEY = 'sync';

export interface AccountRuntime extends AccountActions, Startable {
    syncStore: StoreApi<SyncActivity>;
    /** Runs a new sync and resolves with whether it succeeded. `syncStore` has the error. */
    syncNow(): Promise<boolean>;
}

export const createAccountRuntime = async (core: CoreRuntime): Promise<AccountRuntime> => {
    const { services, database, sessionStore, connectivityStore, queryClient } = core;
    const accountApi = createAccountApi(core.api);
    const syncService = createSyncService(core, services);
    const syncStore = createSyncStore();

    const refreshAccount = async (signal?: AbortSignal): Promise<void> => {
        const { token, account, updateAccount } = sessionStore.getState();
        if (token) {
            const fetchedAccount = await accountApi.fetchAccount(token, signal);
            // The response may predate a change that was stored while it was on its way.
            const isCurrent = sessionStore.getState().account === account;
            await (isCurrent ? updateAccount(fetchedAccount) : refreshAccount(signal));
        }
    };

    const runSync = async (signal: AbortSignal): Promise<void> => {
        const { token } = sessionStore.getState();
        if (!token) {
            return;
        }
        let failure: unknown = null;
        syncStore.setState({ isSyncing: true });
        try {
            await refreshAccount(signal);
            await syncService.runSync({
                token,
                signal,
                onProgress: (progress) => syncStore.setState({ progress }),
            });
        } catch (error) {
            failure = signal.aborted ? null : error;
            if (failure) {
                logUnexpectedError(failure);
            }
            throw error;
        } finally {
            await queryClient.invalidateQueries({ queryKey: [ALBUM_QUERY_KEY, SYNC_QUERY_KEY] });
            syncStore.setState({ ...IDLE_ACTIVITY, error: failure });
        }
    };

    const scheduler = createSyncScheduler({
        runSync,
        canSync: () => canUseNetwork(connectivityStore.getState()),
    });

    return {
        ...createAccountActions(core, accountApi),
        syncStore,
        async syncNow() {
            // Space may have become free since the server refused a cover.
            await requeueRejectedCovers(database.executor).catch(logError);
            return scheduler.requestSync();
        },
        start: () => startSyncTriggers(core, scheduler, refreshAccount),
    };
};
