import { createStore, type StoreApi } from 'zustand/vanilla';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '../types/services';
import type { ListPreferences, Settings } from '../types/settings';

/** Increase this, and add a `migrate` option, when a stored setting changes shape. */
const SETTINGS_VERSION = 1;

const DEFAULT_LIST_PREFERENCES: ListPreferences = {
    layout: 'list',
    sortKey: 'artist',
    sortDirection: 'ascending',
};

const DEFAULT_SETTINGS: Settings = {
    defaultFormat: 'cd',
    defaultList: 'collection',
    appearance: 'system',
    visibleFields: {
        rating: true,
        notes: true,
        price: true,
        purchaseDate: true,
        store: true,
        grades: true,
        location: true,
    },
    listPreferences: { collection: DEFAULT_LIST_PREFERENCES, wishlist: DEFAULT_LIST_PREFERENCES },
    scanMode: 'single',
};

export interface SettingsState extends Settings {
    updateSettings(changes: Partial<Settings>): void;
}

export const loadSettingsStore = async (
    storage: KeyValueStorage,
    onSaveError: (error: unknown) => void,
): Promise<StoreApi<SettingsState>> => {
    const reportingStorage: KeyValueStorage = {
        getItem: (key) => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value).catch(onSaveError),
        removeItem: (key) => storage.removeItem(key),
    };
    const store = createStore<SettingsState>()(
        persist((set) => ({ ...DEFAULT_SETTINGS, updateSettings: (changes) => set(changes) }), {
            name: 'settings',
            version: SETTINGS_VERSION,
            storage: createJSONStorage(() => reportingStorage),
            skipHydration: true,
        }),
    );
    await store.persist.rehydrate();
    return store;
};
