import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Single JSON values, such as the sync cursor, that must commit together with albums. */
export const appState = sqliteTable('app_state', {
    key: text('key').primaryKey(),
    value: text('value', { mode: 'json' }).notNull(),
});
