import { and, eq, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';

import type { components } from '../../types/api.generated';
import type { SupportMessage } from '../../types/support';
import type { SqlExecutor } from '../database/database';
import { supportMessages } from '../database/schema/support';

type ServerMessage = components['schemas']['SupportMessage'];

const { sequenceNumber, sentAt, state } = supportMessages;

const isInThread = (userId: string | null): SQL => sql`(${supportMessages.userId} IS ${userId})`;

/** Lists the thread of `userId`, oldest first, with queued messages last in order of writing. */
export const listMessages = (
    executor: SqlExecutor,
    userId: string | null,
): Promise<SupportMessage[]> =>
    executor
        .select()
        .from(supportMessages)
        .where(isInThread(userId))
        .orderBy(sql`iif(${eq(state, 'queued')}, NULL, ${sentAt}) NULLS LAST`, sequenceNumber);

export const insertMessage = async (
    executor: SqlExecutor,
    message: SupportMessage,
): Promise<void> => {
    await executor.insert(supportMessages).values(message);
};

export const updateMessage = async (
    executor: SqlExecutor,
    messageId: string,
    changes: Partial<SupportMessage>,
): Promise<void> => {
    await executor.update(supportMessages).set(changes).where(eq(supportMessages.id, messageId));
};

export const deleteMessage = async (executor: SqlExecutor, messageId: string): Promise<void> => {
    await executor.delete(supportMessages).where(eq(supportMessages.id, messageId));
};

export const markThreadRead = async (
    executor: SqlExecutor,
    userId: string | null,
): Promise<void> => {
    await executor.update(supportMessages).set({ isRead: true }).where(isInThread(userId));
};

/** Stores the messages of the server's `thread` that the device does not have. */
export const mergeThread = async (
    transaction: SqlExecutor,
    userId: string | null,
    thread: ServerMessage[],
): Promise<void> => {
    const storedIds = new Set((await listMessages(transaction, userId)).map(({ id }) => id));
    const newMessages = thread.filter(({ id }) => !storedIds.has(id));
    // A reply that the user has answered on another device was read there.
    const lastReadIndex = newMessages.map(({ fromSupport }) => fromSupport).lastIndexOf(false);
    for (const [index, message] of newMessages.entries()) {
        await insertMessage(transaction, {
            ...message,
            userId,
            state: 'sent',
            refusalReason: null,
            diagnostics: null,
            isRead: index <= lastReadIndex,
        });
    }
};

/**
 * Gives the signed-out thread to `userId` and removes the threads of other accounts. Their unsent
 * messages exist nowhere else, so those stay, hidden, until their author signs in again.
 */
export const assignMessages = async (
    transaction: SqlExecutor,
    userId: string | null,
): Promise<void> => {
    await transaction
        .delete(supportMessages)
        .where(and(isNotNull(supportMessages.userId), not(isInThread(userId)), eq(state, 'sent')));
    await transaction.update(supportMessages).set({ userId }).where(isNull(supportMessages.userId));
};
