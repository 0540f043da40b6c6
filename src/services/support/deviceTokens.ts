import { eq, isNull, sql } from 'drizzle-orm';

import type { Services } from '../../types/services';
import type { SqlExecutor } from '../database/database';
import { deviceThreads } from '../database/schema/support';

export interface DeviceToken {
    threadId: string;
    value: string;
}

export interface DeviceTokenService {
    /** Lists the tokens that `claimantId` has yet to claim, or the current token for null. */
    listTokens(executor: SqlExecutor, claimantId: string | null): Promise<DeviceToken[]>;
    createToken(executor: SqlExecutor): Promise<DeviceToken>;
    /** Reserves the current token for `claimantId`. The next signed-out message gets a new one. */
    assignToken(executor: SqlExecutor, claimantId: string): Promise<void>;
    deleteToken(executor: SqlExecutor, token: DeviceToken): Promise<void>;
}

const getSecretKey = (threadId: string): string => `deviceToken.${threadId}`;

/** The iOS keychain outlives an uninstall, so a token counts only while the database names it. */
export const createDeviceTokenService = ({
    secretStorage,
    createId,
}: Pick<Services, 'secretStorage' | 'createId'>): DeviceTokenService => ({
    async listTokens(executor, claimantId) {
        const threads = await executor
            .select()
            .from(deviceThreads)
            .where(sql`${deviceThreads.claimantId} IS ${claimantId}`);
        const tokens: DeviceToken[] = [];
        for (const { id: threadId } of threads) {
            // A phone restored from a backup has the database but may lack the secret.
            const value = await secretStorage.getItem(getSecretKey(threadId));
            if (value) {
                tokens.push({ threadId, value });
            }
        }
        return tokens;
    },
    async createToken(executor) {
        // The server requires at least 32 characters.
        const token = { threadId: createId(), value: `${createId()}${createId()}` };
        await secretStorage.setItem(getSecretKey(token.threadId), token.value);
        await executor.insert(deviceThreads).values({ id: token.threadId });
        return token;
    },
    async assignToken(executor, claimantId) {
        await executor
            .update(deviceThreads)
            .set({ claimantId })
            .where(isNull(deviceThreads.claimantId));
    },
    async deleteToken(executor, { threadId }) {
        await executor.delete(deviceThreads).where(eq(deviceThreads.id, threadId));
        await secretStorage.removeItem(getSecretKey(threadId));
    },
});
