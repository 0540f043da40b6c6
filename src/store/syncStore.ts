import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncActivity } from '../types/sync';

export const IDLE_ACTIVITY: SyncActivity = { isSyncing: false, progress: null, error: null };

export const createSyncStore = (): StoreApi<SyncActivity> => createStore(() => IDLE_ACTIVITY);
