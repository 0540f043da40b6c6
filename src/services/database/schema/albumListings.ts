import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ALBUM_FORMATS, ALBUM_LISTS } from '../../../types/album';

export const SORT_INDEX_NAMES = {
    artist: 'album_listings_artist',
    title: 'album_listings_title',
    year: 'album_listings_year',
    addedAt: 'album_listings_added_at',
};

/**
 * One narrow row per live album, derived from `albums` in the same transaction. Lists, counts and
 * statistics scan this table, which omits the large `tracks` column.
 */
export const albumListings = sqliteTable(
    'album_listings',
    {
        id: text('id').primaryKey(),
        list: text('list', { enum: ALBUM_LISTS }).notNull(),
        format: text('format', { enum: ALBUM_FORMATS }).notNull(),
        artist: text('artist').notNull(),
        artistKey: text('artist_key').notNull(),
        titleKey: text('title_key').notNull(),
        releaseYear: integer('release_year'),
        addedAt: text('added_at').notNull(),
        /** Normalized to 13 digits. */
        barcode: text('barcode'),
        genre: text('genre'),
        genreKey: text('genre_key'),
        label: text('label'),
        labelKey: text('label_key'),
        purchasePrice: text('purchase_price'),
        currency: text('currency').notNull(),
        totalSeconds: integer('total_seconds').notNull(),
        /** The normalized artist and title. `searchText` appends the other searched fields. */
        nameText: text('name_text').notNull(),
        searchText: text('search_text').notNull(),
    },
    // The trailing columns let a list skip to an offset, count a format and search the names from
    // the index alone.
    (table) => [
        index(SORT_INDEX_NAMES.artist).on(
            table.list,
            table.artistKey,
            table.releaseYear,
            table.titleKey,
            table.format,
            table.nameText,
        ),
        index(SORT_INDEX_NAMES.title).on(table.list, table.titleKey, table.artistKey, table.format),
        index(SORT_INDEX_NAMES.year).on(table.list, table.releaseYear, table.artistKey),
        index(SORT_INDEX_NAMES.addedAt).on(table.list, table.addedAt),
        index('album_listings_genre').on(table.list, table.genreKey, table.genre),
        index('album_listings_label').on(table.list, table.labelKey, table.label),
        index('album_listings_barcode').on(table.barcode),
    ],
);
