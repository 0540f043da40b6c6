import type { Page } from '@playwright/test';

import { FAKE_OUTCOME_KEY, type FakeBillingOutcome } from '../../dev/fakeBilling';
import { getButton } from './app';

export const BUY_LABEL = 'Buy for $9.99';

export const setBillingOutcome = (page: Page, outcome: FakeBillingOutcome) =>
    page.evaluate(([key, value]) => localStorage.setItem(key, value), [FAKE_OUTCOME_KEY, outcome]);

/** Goes from a tab screen to Unlock through Settings. */
export const openUnlock = async (page: Page) => {
    await getButton(page, 'Settings').click();
    await getButton(page, /^Unlock/).click();
};

/** Buys on the open Unlock screen and closes it. */
export const completePurchase = async (page: Page) => {
    await getButton(page, BUY_LABEL).click();
    await getButton(page, 'Continue').click();
};
