import { and, eq, inArray, isNull, not, or, sql, type SQL } from 'drizzle-orm';

import type { Account } from '../../types/session';
import { isAnyOf } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { albumListings } from '../database/schema/albumListings';
import { albums } from '../database/schema/albums';
import { duplicateCandidates, syncedCovers } from '../database/schema/sync';
import { defineStoredValue } from '../database/storedValue';
import { recordDuplicateCandidates } from '../sync/duplicateCandidates';
import { storedCursor } from '../sync/syncCursor';
import { CURRENT_REVISION_ID } from '../sync/syncStates';

/** The account, and the server history, that each row's `syncedRevisionId` refers to. */
export interface AlbumOwner extends Pick<Account, 'userId' | 'email'> {
    syncEpoch: string | null;
}

const storedPreviousOwner = defineStoredValue<AlbumOwner>('previousOwner');

/** Builds the condition that the last owner holds a row as it is, including its photo. */
const buildUnchangedCondition = (unsentCoverKeys: string[]): SQL | undefined =>
    and(
        eq(albums.syncedRevisionId, CURRENT_REVISION_ID),
        or(isNull(albums.customCoverKey), not(isAnyOf(albums.customCoverKey, unsentCoverKeys))),
    );

/** True for a live album, and for a live conflict copy of one. */
const JOINS_ACCOUNT = sql`NOT ${albums.deleted} AND (${albums.originalAlbumId} IS NULL
    OR ${albums.originalAlbumId} IN (SELECT id FROM ${albumListings}))`;

/** Returns the owner for `account`, or without an account the one at the last Sign Out. */
export const readLastOwner = async (
    executor: SqlExecutor,
    account: Account | null,
): Promise<AlbumOwner | null> => {
    if (!account) {
        return storedPreviousOwner.read(executor);
    }
    const cursor = await storedCursor.read(executor);
    return { userId: account.userId, email: account.email, syncEpoch: cursor?.syncEpoch ?? null };
};

export const countUnchangedAlbums = async (
    executor: SqlExecutor,
    unsentCoverKeys: string[],
): Promise<number> =>
    executor.$count(
        albums,
        and(
            buildUnchangedCondition(unsentCoverKeys),
            eq(albums.deleted, false),
            isNull(albums.originalAlbumId),
        ),
    );

/** Erases the rows that the last owner holds as they are. No deletion is recorded or synced. */
export const removeUnchangedAlbums = async (
    transaction: SqlExecutor,
    unsentCoverKeys: string[],
): Promise<void> => {
    const isUnchanged = buildUnchangedCondition(unsentCoverKeys);
    const albumIds = transaction.select({ id: albums.id }).from(albums).where(isUnchanged);
    await transaction.delete(albumListings).where(inArray(albumListings.id, albumIds));
    await transaction.delete(albums).where(isUnchanged);
};

/**
 * Keeps every album and cover file, and drops their link to `account`. `syncedRevisionId` and
 * `synced_covers` remain until the next sign-in, which needs to know what `account` holds.
 */
export const detachAlbums = async (transaction: SqlExecutor, account: Account): Promise<void> => {
    await storedPreviousOwner.write(transaction, await readLastOwner(transaction, account));
    await storedCursor.write(transaction, null);
    await transaction.update(albums).set({ ownerId: null, syncState: 'local', syncError: null });
    await transaction.delete(duplicateCandidates);
};

/**
 * Queues the detached albums for the account `ownerId`. Deletions stay `local`, so that the pull
 * restores the account's version.
 */
export const attachAlbums = async (
    transaction: SqlExecutor,
    ownerId: string,
    deviceId: string,
): Promise<void> => {
    const isSameOwner = (await storedPreviousOwner.read(transaction))?.userId === ownerId;
    await transaction.update(albums).set({
        ownerId,
        syncState: sql`CASE WHEN ${JOINS_ACCOUNT} THEN 'pending' ELSE 'local' END`,
        ...(!isSameOwner && { syncedRevisionId: null }),
    });
    await transaction.delete(syncedCovers);
    await recordDuplicateCandidates(transaction);
    await storedPreviousOwner.write(transaction, null);
    await storedCursor.write(transaction, {
        ownerId,
        deviceId,
        lastPulledAt: null,
        syncEpoch: null,
        lastSyncedTime: null,
    });
};
