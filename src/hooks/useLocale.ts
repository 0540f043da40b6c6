import type { DeviceLocale } from '../types/services';
import { useRuntime } from './useRuntime';

export const useLocale = (): DeviceLocale => useRuntime().services.locale;
