import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ALBUM_LISTS } from '../../../types/album';
import type { LookupResult } from '../../../types/lookup';

/** The scan queue, in `rowid` order. It is local to the device. */
export const scanItems = sqliteTable('scan_items', {
    id: text('id').primaryKey(),
    barcode: text('barcode').notNull().unique(),
    list: text('list', { enum: ALBUM_LISTS }).notNull(),
    pressings: text('pressings', { mode: 'json' }).$type<LookupResult[]>(),
    pressingIndex: integer('pressing_index').notNull(),
});
