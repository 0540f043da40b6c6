import { useStore } from 'zustand';

import type { SettingsState } from '../store/settingsStore';
import { useRuntime } from './useRuntime';

export const useSettingsStore = <Value>(selector: (state: SettingsState) => Value): Value =>
    useStore(useRuntime().settingsStore, selector);
