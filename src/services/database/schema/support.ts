import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SUPPORT_MESSAGE_STATES, type Diagnostics } from '../../../types/support';

/** The Help thread and its outbox. */
export const supportMessages = sqliteTable('support_messages', {
    /** The order of writing, which does not depend on the clock. */
    sequenceNumber: integer('sequence_number').primaryKey(),
    id: text('id').notNull().unique(),
    userId: text('user_id'),
    body: text('body').notNull(),
    fromSupport: integer('from_support', { mode: 'boolean' }).notNull(),
    sentAt: text('sent_at').notNull(),
    state: text('state', { enum: SUPPORT_MESSAGE_STATES }).notNull(),
    refusalReason: text('refusal_reason'),
    diagnostics: text('diagnostics', { mode: 'json' }).$type<Diagnostics>(),
    isRead: integer('is_read', { mode: 'boolean' }).notNull(),
});

/** Threads that were written signed out. `id` names the device token's item in secret storage. */
export const deviceThreads = sqliteTable('device_threads', {
    id: text('id').primaryKey(),
    /** Null for the current thread. Otherwise the account that has yet to claim it on the server. */
    claimantId: text('claimant_id'),
});
