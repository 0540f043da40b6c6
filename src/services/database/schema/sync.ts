import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Custom covers that need no transfer: the phone and the server both have them, or `error` is set. */
export const syncedCovers = sqliteTable('synced_covers', {
    key: text('key').primaryKey(),
    /** The reason that the server refused the upload. */
    error: text('error'),
});

/** Albums that a sign-in added to an account, each with the account's album that it resembles. */
export const duplicateCandidates = sqliteTable('duplicate_candidates', {
    phoneAlbumId: text('phone_album_id').primaryKey(),
    /** Null until the first pull has completed. */
    accountAlbumId: text('account_album_id'),
});
