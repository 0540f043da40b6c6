import { and, eq, inArray, isNotNull, ne, notInArray, sql } from 'drizzle-orm';

import type { SyncState } from '../../types/album';
import { isAnyOf } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';

export const CURRENT_REVISION_ID = sql<string>`${albums.revisionIds} ->> 0`;
export const IS_PENDING = eq(albums.syncState, 'pending');
export const IS_LIVE_COPY = and(isNotNull(albums.originalAlbumId), eq(albums.deleted, false));

interface StoredRevision {
    revisionId: string;
    syncState: SyncState;
}

/** Returns the current revision of each stored album among `albumIds`, by album id. */
export const readStoredRevisions = async (
    executor: SqlExecutor,
    albumIds: string[],
): Promise<Map<string, StoredRevision>> => {
    const rows = await executor
        .select({ id: albums.id, revisionId: CURRENT_REVISION_ID, syncState: albums.syncState })
        .from(albums)
        .where(isAnyOf(albums.id, albumIds));
    return new Map(rows.map((row) => [row.id, row]));
};

/** Gives an album without unsent changes the state `conflict` exactly while it has a live copy. */
export const updateConflictStates = async (transaction: SqlExecutor): Promise<void> => {
    const conflictIds = transaction
        .select({ id: albums.originalAlbumId })
        .from(albums)
        .where(IS_LIVE_COPY);
    // The unary plus makes SQLite look up the few ids instead of scanning every synced row.
    await transaction
        .update(albums)
        .set({ syncState: 'conflict' })
        .where(and(inArray(albums.id, conflictIds), sql`+${albums.syncState} = 'synced'`));
    await transaction
        .update(albums)
        .set({ syncState: 'synced' })
        .where(and(eq(albums.syncState, 'conflict'), notInArray(albums.id, conflictIds)));
};

/** Queues the account's rows again. A `local` row is a deletion that was never the account's. */
export const markAllPending = async (transaction: SqlExecutor): Promise<void> => {
    await transaction
        .update(albums)
        .set({ syncState: 'pending', syncError: null, syncedRevisionId: null })
        .where(ne(albums.syncState, 'local'));
};
