import type { AccountRuntime } from '../../store/runtime/accountRuntime';
import { useRuntime } from '../useRuntime';

export const useAccountActions = (): Omit<AccountRuntime, 'start' | 'syncStore'> =>
    useRuntime().account;

/** Returns the address that the desktop program connects to. */
export const useServerUrl = (): string => useRuntime().services.apiUrl;
