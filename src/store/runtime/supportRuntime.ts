import type { StoreApi } from 'zustand/vanilla';

import {
    deleteMessage,
    insertMessage,
    listMessages,
    markThreadRead,
    updateMessage,
} from '../../services/support/supportMessages';
import { createThreadSync } from '../../services/support/threadSync';
import type { SupportDraft } from '../../types/support';
import { combineUnsubscribes } from '../../utils/subscriptions';
import { createSupportStore, INITIAL_SUPPORT_STATE, type SupportState } from '../supportStore';
import { createBackgroundSync } from './backgroundSync';
import type { BaseRuntime, Startable } from './baseRuntime';
import { createSupportSocket } from './supportSocket';

export interface SupportRuntime extends Startable {
    supportStore: StoreApi<SupportState>;
    /** Resolves once the message is in the outbox. */
    queueMessage(draft: SupportDraft): Promise<void>;
    retryMessage(messageId: string): Promise<void>;
    discardMessage(messageId: string): Promise<void>;
    markRepliesRead(): Promise<void>;
    /** Resolves when a new sync has ended. A failure is reported in `supportStore`. */
    syncThread(): Promise<void>;
}

export const createSupportRuntime = async (base: BaseRuntime): Promise<SupportRuntime> => {
    const { services, sessionStore, connectivityStore, getUserId } = base;
    const { executor } = base.database;
    const supportStore = createSupportStore();
    const threadSync = createThreadSync(base);

    const loadMessages = async (): Promise<void> => {
        const userId = getUserId();
        const messages = await listMessages(executor, userId);
        if (userId === getUserId()) {
            supportStore.setState({ messages });
        }
    };

    const backgroundSync = createBackgroundSync(base, async (signal) => {
        const author = await threadSync.prepareAuthor(sessionStore.getState());
        await loadMessages();
        if (signal.aborted) {
            return;
        }
        socket.setCredentials(author?.credentials ?? null);
        if (!author || !connectivityStore.getState().isOnline) {
            return;
        }
        try {
            await threadSync.syncThread(author, signal);
            supportStore.setState({ hasSyncFailed: false });
        } catch (error) {
            supportStore.setState({ hasSyncFailed: !signal.aborted });
            throw error;
        } finally {
            await loadMessages();
        }
    });
    const socket = createSupportSocket(base, backgroundSync.requestSync);

    const flushOutbox = async (): Promise<void> => {
        await loadMessages();
        void backgroundSync.requestSync();
    };

    return {
        supportStore,
        async queueMessage({ body, diagnostics }) {
            await insertMessage(executor, {
                id: services.createId(),
                userId: getUserId(),
                body: body.trim(),
                fromSupport: false,
                sentAt: new Date(services.getCurrentTime()).toISOString(),
                state: 'queued',
                refusalReason: null,
                diagnostics,
                isRead: true,
            });
            await flushOutbox();
        },
        async retryMessage(messageId) {
            await updateMessage(executor, messageId, { state: 'queued', refusalReason: null });
            await flushOutbox();
        },
        discardMessage: (messageId) => deleteMessage(executor, messageId).then(loadMessages),
        markRepliesRead: () => markThreadRead(executor, getUserId()).then(loadMessages),
        syncThread: backgroundSync.requestSync,
        start: () =>
            combineUnsubscribes([
                sessionStore.subscribe(({ account }, previous) => {
                    if (previous.account && previous.account.userId !== account?.userId) {
                        supportStore.setState(INITIAL_SUPPORT_STATE);
                    }
                }),
                socket.start(),
                backgroundSync.start(),
            ]),
    };
};
