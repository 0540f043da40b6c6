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
): Promise<StoreApi<SettingsState>> => {
    const store = createStore<SettingsState>()(
        persist((set) => ({ ...DEFAULT_SETTINGS, updateSettings: (changes) => set(changes) }), {
            name: 'settings',
            version: SETTINGS_VERSION,
            storage: createJSONStorage(() => storage),
            skipHydration: true,
        }),
    );
    await store.persist.rehydrate();
    return store;
};
