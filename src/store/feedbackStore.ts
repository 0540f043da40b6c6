import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConfirmationRequest, ToastRequest } from '../types/feedback';
import { getErrorMessage, logError } from '../utils/errors';

export interface FeedbackActions {
    showToast(request: ToastRequest): void;
    /** Logs `error` and explains it in a toast. */
    showError(error: unknown): void;
    /** Opens the dialog and resolves with whether the user confirmed. */
    requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export interface FeedbackState extends FeedbackActions {
    toast: (ToastRequest & { id: number }) | null;
    confirmation: (ConfirmationRequest & { resolve(isConfirmed: boolean): void }) | null;
    dismissToast(): void;
    answerConfirmation(isConfirmed: boolean): void;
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
            get().confirmation?.resolve(false);
            return new Promise((resolve) => set({ confirmation: { ...request, resolve } }));
        },
        answerConfirmation(isConfirmed) {
            get().confirmation?.resolve(isConfirmed);
            set({ confirmation: null });
        },
    }));
};
