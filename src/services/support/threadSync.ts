import type { LiveCredentials, Services } from '../../types/services';
import type { Session } from '../../types/session';
import type { SupportMessage } from '../../types/support';
import { ApiError, isFinalRefusal } from '../../utils/errors';
import type { ApiClient, RequestOptions } from '../api/apiClient';
import type { Database } from '../database/database';
import { defineStoredValue } from '../database/storedValue';
import { createDeviceTokenService, type DeviceToken } from './deviceTokens';
import { assignMessages, listMessages, mergeThread, updateMessage } from './supportMessages';

/** The account, or the signed-out device, that the server knows a thread by. */
export interface Author {
    userId: string | null;
    credentials: LiveCredentials;
    /** An account's tokens to claim, or the device's own token. */
    deviceTokens: DeviceToken[];
}

export interface ThreadSync {
    /**
     * Brings the stored threads in line with `session`, without the network. Returns null while
     * the sign-in is expired, and for a signed-out device that has not written.
     */
    prepareAuthor(session: Session): Promise<Author | null>;
    /** Claims, sends the outbox in order, then fetches. Rejects if a retry can help. */
    syncThread(author: Author, signal: AbortSignal): Promise<void>;
}

interface ThreadSyncOptions {
    services: Pick<Services, 'secretStorage' | 'createId'>;
    database: Database;
    api: ApiClient;
}

/** The account that the stored threads were last assigned to. Null when signed out. */
const storedThreadUserId = defineStoredValue<string>('supportThreadUserId');

const isTokenRetired = (error: unknown): boolean =>
    error instanceof ApiError && error.refusal?.code === 'device_token_retired';

export const createThreadSync = ({ services, database, api }: ThreadSyncOptions): ThreadSync => {
    const { executor } = database;
    const tokenService = createDeviceTokenService(services);

    const assignThread = async (userId: string | null): Promise<void> => {
        if ((await storedThreadUserId.read(executor)) === userId) {
            return;
        }
        await database.runTransaction(async (transaction) => {
            await assignMessages(transaction, userId);
            if (userId) {
                await tokenService.assignToken(transaction, userId);
            }
            await storedThreadUserId.write(transaction, userId);
        });
    };

    const prepareDevice = async (): Promise<Author | null> => {
        if ((await listMessages(executor, null)).length === 0) {
            return null;
        }
        const [storedToken] = await tokenService.listTokens(executor, null);
        const token = storedToken ?? (await tokenService.createToken(executor));
        return { userId: null, credentials: { deviceToken: token.value }, deviceTokens: [token] };
    };

    const claimThreads = async (tokens: DeviceToken[], options: RequestOptions): Promise<void> => {
        for (const token of tokens) {
            await api.send({ ...options, deviceToken: token.value }, (client, init) =>
                client.POST('/support/claim', { ...init }),
            );
            await tokenService.deleteToken(executor, token);
        }
    };

    /** The server stores each id once, so a message whose response was lost can be sent again. */
    const sendMessage = async (
        { id, body, diagnostics }: SupportMessage,
        options: RequestOptions,
    ): Promise<Partial<SupportMessage>> => {
        try {
            const { sentAt } = await api.send(options, (client, init) =>
                client.POST('/support/messages', { ...init, body: { id, body, diagnostics } }),
            );
            return { state: 'sent', sentAt };
        } catch (error) {
            if (!isFinalRefusal(error) || isTokenRetired(error)) {
                throw error;
            }
            return { state: 'refused', refusalReason: error.message };
        }
    };

    const exchangeMessages = async (
        { userId, credentials }: Author,
        signal: AbortSignal,
    ): Promise<void> => {
        const options = { ...credentials, signal };
        const messages = await listMessages(executor, userId);
        for (const message of messages.filter(({ state }) => state === 'queued')) {
            if (signal.aborted) {
                return;
            }
            await updateMessage(executor, message.id, await sendMessage(message, options));
        }
        const thread = await api.send(options, (client, init) =>
            client.GET('/support/messages', { ...init }),
        );
        await database.runTransaction((transaction) =>
            mergeThread(transaction, userId, thread.messages),
        );
    };

    return {
        async prepareAuthor({ account, token }) {
            await assignThread(account?.userId ?? null);
            if (!account) {
                return prepareDevice();
            }
            const { userId } = account;
            const deviceTokens = await tokenService.listTokens(executor, userId);
            return token ? { userId, credentials: { token }, deviceTokens } : null;
        },
        async syncThread(author, signal) {
            if (author.userId) {
                await claimThreads(author.deviceTokens, { ...author.credentials, signal });
            }
            try {
                await exchangeMessages(author, signal);
            } catch (error) {
                const [deviceToken] = author.deviceTokens;
                if (deviceToken && isTokenRetired(error)) {
                    await tokenService.deleteToken(executor, deviceToken);
                }
                throw error;
            }
        },
    };
};
