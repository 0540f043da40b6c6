import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SupportDraft, SupportMessage } from '../types/support';

export interface SupportState {
    /** Oldest first. */
    messages: SupportMessage[];
    /** Kept here so that leaving Help does not lose it. */
    draft: SupportDraft;
    hasSyncFailed: boolean;
}

export const INITIAL_SUPPORT_STATE: SupportState = {
    messages: [],
    draft: { body: '', diagnostics: null },
    hasSyncFailed: false,
};

export const createSupportStore = (): StoreApi<SupportState> =>
    createStore(() => INITIAL_SUPPORT_STATE);

export const countUnreadReplies = ({ messages }: SupportState): number =>
    messages.filter((message) => !message.isRead).length;
