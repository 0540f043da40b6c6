import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The imported albums whose cover and tracks have yet to be looked up, in `rowid` order. */
export const enrichmentQueue = sqliteTable('enrichment_queue', {
    albumId: text('album_id').primaryKey(),
});
