import type { Billing } from '../src/types/billing';
import type { KeyValueStorage } from '../src/types/services';

// PLACEHOLDER
export const createFakeBilling = (_storage: KeyValueStorage): Billing => ({
    getPrice: async () => '$9.99',
});
