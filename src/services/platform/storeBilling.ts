import type { Billing } from '../../types/billing';

export const createStoreBilling = (): Billing => ({
    getPrice: () => Promise.reject(new Error('PLACEHOLDER')),
});
