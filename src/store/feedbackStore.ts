import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConfirmationRequest, ToastRequest } from '../types/feedback';
import { getErrorMessage, logError } from '../utils/errors';

export interface FeedbackActions {
    showToast(request: ToastRequest): void;
    /** Logs `error` and explains it in a toast. */
    showError(error: unknown): void;
    /** Opens the dialog and resolves with whether the user confirmed, or null if it was dismissed. */
    requestConfirmation(request: ConfirmationRequest): Promise<boolean | null>;
}

export interface FeedbackState extends FeedbackActions {
    toast: (ToastRequest & { id: number }) | null;
    confirmation: (ConfirmationRequest & { resolve(isConfirmed: boolean | null): void }) | null;
    dismissToast(): void;
    answerConfirmation(isConfirmed: boolean | null): void;
}

export const createFeedbackStore = (): StoreApi<FeedbackState> => {
    let toastCount = 0;

    return createStore<FeedbackState>((set, get) => ({
        toast: null,
        confirmation: null,
        showToast(request) {
            toastCount += 1;
            set({ toast: { ...request, id: toastCount } });
        },
        showError(error) {
            logError(error);
            get().showToast({ message: getErrorMessage(error), tone: 'error' });
        },
        dismissToast: () => set({ toast: null }),
        requestConfirmation(request) {
            get().confirmation?.resolve(null);
            return new Promise((resolve) => set({ confirmation: { ...request, resolve } }));
        },
        answerConfirmation(isConfirmed) {
            get().confirmation?.resolve(isConfirmed);
            set({ confirmation: null });
        },
    }));
};
