import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ALBUM_FORMATS, ALBUM_LISTS, GRADES, SYNC_STATES, type Track } from '../../../types/album';

/** Every album, including deleted ones and conflict copies. */
export const albums = sqliteTable(
    'albums',
    {
        id: text('id').primaryKey(),
        ownerId: text('owner_id'),
        deleted: integer('deleted', { mode: 'boolean' }).notNull(),
        originalAlbumId: text('original_album_id'),
        syncState: text('sync_state', { enum: SYNC_STATES }).notNull(),
        syncError: text('sync_error'),
        syncedRevisionId: text('synced_revision_id'),
        revisionIds: text('revision_ids', { mode: 'json' }).$type<string[]>().notNull(),
        addedAt: text('added_at').notNull(),
        updatedAt: text('updated_at').notNull(),
        list: text('list', { enum: ALBUM_LISTS }).notNull(),
        format: text('format', { enum: ALBUM_FORMATS }).notNull(),
        barcode: text('barcode'),
        artist: text('artist').notNull(),
        title: text('title').notNull(),
        label: text('label'),
        releaseYear: integer('release_year'),
        genre: text('genre'),
        coverUrl: text('cover_url'),
        customCoverKey: text('custom_cover_key'),
        sourceId: text('source_id'),
        catalogNumber: text('catalog_number'),
        country: text('country'),
        edition: text('edition'),
        rating: integer('rating'),
        purchaseDate: text('purchase_date'),
        purchasePrice: text('purchase_price'),
        currency: text('currency').notNull(),
        purchaseStore: text('purchase_store'),
        mediaGrade: text('media_grade', { enum: GRADES }),
        sleeveGrade: text('sleeve_grade', { enum: GRADES }),
        storageLocation: text('storage_location'),
        maxPrice: text('max_price'),
        notes: text('notes').notNull(),
        tracks: text('tracks', { mode: 'json' }).$type<Track[]>().notNull(),
    },
    (table) => [
        index('albums_sync_state').on(table.syncState),
        index('albums_deleted')
            .on(table.updatedAt)
            .where(sql`deleted = 1`),
        index('albums_conflict_copies')
            .on(table.originalAlbumId)
            .where(sql`original_album_id IS NOT NULL`),
        index('albums_custom_covers')
            .on(table.customCoverKey, table.syncState)
            .where(sql`custom_cover_key IS NOT NULL`),
        index('albums_cover_urls')
            .on(table.coverUrl)
            .where(sql`cover_url IS NOT NULL`),
    ],
);
