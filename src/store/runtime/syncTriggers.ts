import type { SyncScheduler } from '../../services/sync/syncScheduler';
import type { LiveEvent, Unsubscribe } from '../../types/services';
import { logUnexpectedError } from '../../utils/errors';
import { combineUnsubscribes } from '../../utils/subscriptions';
import { canUseNetwork } from '../connectivityStore';
import type { CoreRuntime } from './coreRuntime';

/**
 * Syncs at launch, and after a sign-in, an edit, a reconnect, a return to the foreground and a live
 * event. Keeps the account's socket open only while the app is online and in the foreground.
 */
export const startSyncTriggers = (
    { services, albums, sessionStore, connectivityStore }: CoreRuntime,
    scheduler: SyncScheduler,
    refreshAccount: () => Promise<void>,
): Unsubscribe => {
    let closeSocket: Unsubscribe | undefined;
    let socketToken: string | null = null;

    const handleLiveEvent = (event: LiveEvent): void => {
        // Events that were sent while the socket was closed are lost, so a connect syncs too.
        if (event === 'connect' || event === 'albums_changed') {
            void scheduler.requestSync();
        }
        // A revoked token loses its socket, and the 401 of this request then expires the sign-in.
        if (event === 'account_changed' || event === 'disconnect') {
            refreshAccount().catch(logUnexpectedError);
        }
    };

    const updateConnection = (): void => {
        const isAvailable = canUseNetwork(connectivityStore.getState());
        const token = isAvailable ? sessionStore.getState().token : null;
        if (token === socketToken) {
            return;
        }
        socketToken = token;
        closeSocket?.();
        closeSocket = undefined;
        if (token) {
            closeSocket = services.liveUpdates.subscribe({ token }, handleLiveEvent);
            void scheduler.requestSync();
        }
    };

    updateConnection();
    return combineUnsubscribes([
        sessionStore.subscribe(({ token }, previousSession) => {
            if (token !== previousSession.token) {
                scheduler.cancelSync();
                updateConnection();
            }
        }),
        connectivityStore.subscribe(({ isOnline, isForeground }, previousState) => {
            // Timers stop in the background, so an edit made just before leaving is sent now.
            if (isOnline && !isForeground && previousState.isForeground) {
                scheduler.flushSchedule();
            }
            updateConnection();
        }),
        albums.subscribe(({ origin }) => {
            if (origin === 'local' && sessionStore.getState().token) {
                scheduler.scheduleSync();
            }
        }),
        () => closeSocket?.(),
        scheduler.cancelSync,
    ]);
};
