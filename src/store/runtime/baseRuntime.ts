import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import { createApiClient, type ApiClient } from '../../services/api/apiClient';
import type { Database } from '../../services/database/database';
import { createSessionService } from '../../services/sessionService';
import type { Services, Unsubscribe } from '../../types/services';
import { logError } from '../../utils/errors';
import { loadConnectivityStore, type ConnectivityStore } from '../connectivityStore';
import { createFeedbackStore, type FeedbackState } from '../feedbackStore';
import { loadSessionStore, type SessionState } from '../sessionStore';
import { loadSettingsStore, type SettingsState } from '../settingsStore';

// By default, each query result waits for a timer before it reaches the screen.
notifyManager.setScheduler(queueMicrotask);

/** A part of the runtime that has background work. */
export interface Startable {
    /** Starts the background work and returns the function that stops it. */
    start(): Unsubscribe;
}

/** What every feature is built from. */
export interface BaseRuntime {
    services: Services;
    database: Database;
    api: ApiClient;
    queryClient: QueryClient;
    settingsStore: StoreApi<SettingsState>;
    connectivityStore: ConnectivityStore;
    sessionStore: StoreApi<SessionState>;
    feedbackStore: StoreApi<FeedbackState>;
    /** Returns null when signed out. An expired sign-in keeps its id. */
    getUserId(): string | null;
}

export const createBaseRuntime = async (
    services: Services,
    database: Database,
): Promise<BaseRuntime> => {
    const feedbackStore = createFeedbackStore();
    const [settingsStore, connectivityStore, sessionStore] = await Promise.all([
        loadSettingsStore(services.settingsStorage, feedbackStore.getState().showError),
        loadConnectivityStore(services),
        loadSessionStore(createSessionService(database, services.secretStorage)),
    ]);

    return {
        services,
        database,
        api: createApiClient({
            apiUrl: services.apiUrl,
            fetch: services.fetch,
            onTokenRejected: (token) => sessionStore.getState().expireToken(token).catch(logError),
        }),
        // Screens have their own offline and retry states, and most queries read SQLite.
        queryClient: new QueryClient({
            defaultOptions: {
                queries: { networkMode: 'always', retry: false },
                mutations: { networkMode: 'always' },
            },
        }),
        settingsStore,
        connectivityStore,
        sessionStore,
        feedbackStore,
        getUserId: () => sessionStore.getState().account?.userId ?? null,
    };
};
