import { and, eq, isNull, notInArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { AlbumSummary, DuplicatePair } from '../../types/sync';
import { isAnyOf } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { albumListings } from '../database/schema/albumListings';
import { albums } from '../database/schema/albums';
import { duplicateCandidates } from '../database/schema/sync';
import { ALBUM_SUMMARY_COLUMNS } from './albumSummary';

const { phoneAlbumId, accountAlbumId } = duplicateCandidates;
const phoneListings = alias(albumListings, 'phone_listings');
const accountAlbums = alias(albums, 'account_albums');

// The unary plus makes SQLite use the barcode index, not one on `list`.
const HAS_SAME_BARCODE = and(
    eq(sql`+${albumListings.list}`, phoneListings.list),
    eq(albumListings.barcode, phoneListings.barcode),
);
const HAS_SAME_NAME = and(
    eq(albumListings.list, phoneListings.list),
    eq(albumListings.artistKey, phoneListings.artistKey),
    eq(albumListings.titleKey, phoneListings.titleKey),
    eq(albumListings.format, phoneListings.format),
);
// Used with CROSS JOIN, which fixes the join order in SQLite and so avoids a scan of `albums`.
const IS_LIVE_PAIR = and(
    eq(albums.id, phoneAlbumId),
    eq(accountAlbums.id, accountAlbumId),
    eq(albums.deleted, false),
    eq(accountAlbums.deleted, false),
);

/** Records the albums that the account does not have, before its own albums are pulled. */
export const recordDuplicateCandidates = async (transaction: SqlExecutor): Promise<void> => {
    await transaction.insert(duplicateCandidates).select(
        transaction
            .select({ phoneAlbumId: albums.id, accountAlbumId: sql`NULL`.as('account_album_id') })
            .from(albums)
            .where(isNull(albums.syncedRevisionId)),
    );
};

/** Pairs each recorded album with a matching album of the account, and drops those without one. */
export const matchDuplicateCandidates = async (transaction: SqlExecutor): Promise<void> => {
    const phoneAlbumIds = transaction.select({ phoneAlbumId }).from(duplicateCandidates);
    const selectMatch = (condition: SQL | undefined): SQL =>
        transaction
            .select({ id: albumListings.id })
            .from(phoneListings)
            .innerJoin(albumListings, condition)
            .where(
                and(
                    eq(phoneListings.id, phoneAlbumId),
                    notInArray(albumListings.id, phoneAlbumIds),
                ),
            )
            .getSQL();

    await transaction
        .update(duplicateCandidates)
        .set({
            accountAlbumId: sql`coalesce((${selectMatch(HAS_SAME_BARCODE)}), (${selectMatch(HAS_SAME_NAME)}))`,
        })
        .where(isNull(accountAlbumId));
    await transaction.delete(duplicateCandidates).where(isNull(accountAlbumId));
};

/** Lists this phone's album of each pair that the user has not decided on. */
export const listDuplicates = (executor: SqlExecutor): Promise<AlbumSummary[]> =>
    executor
        .select(ALBUM_SUMMARY_COLUMNS)
        .from(duplicateCandidates)
        .crossJoin(albums)
        .crossJoin(accountAlbums)
        .where(IS_LIVE_PAIR)
        .orderBy(albums.artist, albums.title);

export const readDuplicatePair = async (
    executor: SqlExecutor,
    albumId: string,
): Promise<DuplicatePair | null> => {
    const [pair] = await executor
        .select({ phoneAlbum: albums, accountAlbum: accountAlbums })
        .from(duplicateCandidates)
        .crossJoin(albums)
        .crossJoin(accountAlbums)
        .where(and(eq(phoneAlbumId, albumId), IS_LIVE_PAIR));
    return pair ?? null;
};

/** Keeps both albums of the pairs of `albumIds`. */
export const dismissDuplicates = async (
    executor: SqlExecutor,
    albumIds: string[],
): Promise<void> => {
    await executor.delete(duplicateCandidates).where(isAnyOf(phoneAlbumId, albumIds));
};
