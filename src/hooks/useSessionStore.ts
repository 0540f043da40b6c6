import { useStore } from 'zustand';

import type { SessionState } from '../store/sessionStore';
import { useRuntime } from './useRuntime';

export const useSessionStore = <Value>(selector: (state: SessionState) => Value): Value =>
    useStore(useRuntime().sessionStore, selector);
