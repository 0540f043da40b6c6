import { useMutation } from '@tanstack/react-query';

import { changeShareLink, type ShareAction } from '../services/api/shareService';
import type { ConfirmationRequest } from '../types/feedback';
import { getErrorMessage } from '../utils/errors';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useSessionStore } from './useSessionStore';

/** The actions that invalidate the current link. */
const CONFIRMATIONS: Partial<Record<ShareAction, ConfirmationRequest>> = {
    disable: {
        title: 'Stop sharing?',
        message: 'This link will stop working for good. Sharing again creates a new one.',
        confirmLabel: 'Stop Sharing',
        isDestructive: true,
    },
    regenerate: {
        title: 'Create a new link?',
        message: 'The current link will stop working for everyone who has it.',
        confirmLabel: 'Create New Link',
    },
};

const FAILURE_MESSAGES: Record<ShareAction, string> = {
    enable: "Your list isn't shared yet.",
    disable: 'Your list is still shared.',
    regenerate: 'The old link still works.',
};

interface ShareLink {
    /** Null while sharing is off. */
    url: string | null;
    /** False while the sign-in is expired or a change is in progress. */
    canChange: boolean;
    changeLink(action: ShareAction): Promise<void>;
    copyLink(url: string): void;
    sendLink(url: string): void;
}

export const useShareLink = (): ShareLink => {
    const { api, services, sessionStore } = useRuntime();
    const { requestConfirmation, showToast, showError } = useFeedback();
    const token = useSessionStore((state) => state.token);
    const url = useSessionStore((state) => state.account?.shareUrl ?? null);

    const { mutate, isPending } = useMutation({
        async mutationFn(request: { token: string; action: ShareAction }) {
            const shareFields = await changeShareLink(api, request.token, request.action);
            const session = sessionStore.getState();
            if (session.account && session.token === request.token) {
                await session.updateAccount({ ...session.account, ...shareFields });
            }
        },
        onSuccess(_result, { action }) {
            if (action === 'regenerate') {
                showToast({ message: 'New link created' });
            }
        },
        onError: (error, { action }) =>
            showToast({
                message: `${FAILURE_MESSAGES[action]} ${getErrorMessage(error)}`,
                tone: 'error',
            }),
        gcTime: Infinity,
    });

    return {
        url,
        canChange: token !== null && !isPending,
        async changeLink(action) {
            const confirmation = CONFIRMATIONS[action];
            if (token && (!confirmation || (await requestConfirmation(confirmation)))) {
                mutate({ token, action });
            }
        },
        copyLink: (link) =>
            services.links
                .copyLink(link)
                .then(() => showToast({ message: 'Link copied' }), showError),
        sendLink: (link) => services.links.shareLink(link).catch(showError),
    };
};
