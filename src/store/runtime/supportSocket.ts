import type { LiveCredentials, Unsubscribe } from '../../types/services';
import { combineUnsubscribes } from '../../utils/subscriptions';
import { canUseNetwork } from '../connectivityStore';
import type { BaseRuntime, Startable } from './baseRuntime';

export interface SupportSocket extends Startable {
    /** Null closes the socket. */
    setCredentials(credentials: LiveCredentials | null): void;
}

/** Calls `onThreadChange` when the thread may have changed, while online and in the foreground. */
export const createSupportSocket = (
    { services, connectivityStore }: BaseRuntime,
    onThreadChange: () => void,
): SupportSocket => {
    let isStarted = false;
    let credentials: LiveCredentials | null = null;
    let unsubscribe: Unsubscribe | null = null;

    const renewSubscription = (): void => {
        unsubscribe?.();
        unsubscribe = null;
        if (isStarted && credentials && canUseNetwork(connectivityStore.getState())) {
            unsubscribe = services.liveUpdates.subscribe(credentials, (event) => {
                // Events are lost while the socket is down.
                if (event === 'support_changed' || event === 'connect') {
                    onThreadChange();
                }
            });
        }
    };

    return {
        setCredentials(newCredentials) {
            if (JSON.stringify(newCredentials) !== JSON.stringify(credentials)) {
                credentials = newCredentials;
                renewSubscription();
            }
        },
        start() {
            isStarted = true;
            return combineUnsubscribes([
                connectivityStore.subscribe(renewSubscription),
                () => {
                    isStarted = false;
                    renewSubscription();
                },
            ]);
        },
    };
};
