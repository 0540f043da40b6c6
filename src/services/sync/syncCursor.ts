import type { SyncCursor } from '../../types/sync';
import { defineStoredValue } from '../database/storedValue';

/** Exists from sign-in to Sign Out, also while the sign-in is expired. */
export const storedCursor = defineStoredValue<SyncCursor>('syncCursor');
