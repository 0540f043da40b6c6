import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '../../components';
import type { UnlockState } from '../../utils/unlockState';

const NOTICES: Partial<Record<UnlockState, ComponentProps<typeof Banner>>> = {
    storeUnavailable: {
        icon: 'cloud-offline-outline',
        title: "Couldn't reach the store",
        message: 'Check your connection and that you are signed in to your app store.',
    },
    awaitingApproval: {
        tone: 'accent',
        icon: 'hourglass-outline',
        title: 'Waiting for approval',
        message: 'Gatefold unlocks by itself once the store approves the payment.',
    },
    cancelled: { title: "Purchase cancelled. You weren't charged." },
    purchaseFailed: {
        tone: 'danger',
        title: "The purchase didn't go through",
        message: 'Check your payment method in your app store and try again.',
    },
    restoreFailed: {
        tone: 'danger',
        title: "Couldn't restore your purchase",
        message: 'Check your connection and try again.',
    },
    nothingToRestore: {
        icon: 'search',
        title: 'No purchase to restore',
        message: 'Use the store account that bought it, or sign in to your Gatefold account.',
    },
    unverified: {
        tone: 'accent',
        icon: 'time-outline',
        title: 'Paid, but not confirmed yet',
        message: "Your receipt is saved. We'll keep trying, and you won't pay again.",
    },
    rejected: {
        tone: 'danger',
        title: "Couldn't confirm your purchase",
        message: "Try Restore Purchase. If you were charged, tap ? and we'll sort it out.",
    },
};

export const UnlockNotice = ({ state }: { state: UnlockState }): ReactElement | null => {
    const notice = NOTICES[state];
    return notice ? <Banner {...notice} /> : null;
};
