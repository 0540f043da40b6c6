import { writeAlbums } from '../albums/albumRows';
import type { SqlExecutor } from '../database/database';
import type { BatchLimit } from './batchLimit';
import { markCoversUnsynced } from './coverSync';
import { storedCursor } from './syncCursor';
import { runConcurrently, verifyEpoch, type SyncRun } from './syncRun';
import { readStoredRevisions, updateConflictStates } from './syncStates';
import { toSyncedAlbum, type PulledAlbum, type PullResponse } from './wireAlbums';

const fetchPage = (
    run: SyncRun,
    since: string | null,
    limit: BatchLimit,
): Promise<PullResponse> => {
    const query = { since: since ?? undefined, limit: limit.getSize() };
    return limit.halveOnTimeout(
        query.limit,
        run.sendRequest((client, init) => client.GET('/sync/pull', { ...init, params: { query } })),
    );
};

/** Omits the versions that the phone already has, and the albums that have unsent changes. */
const selectNewVersions = async (
    transaction: SqlExecutor,
    pulledAlbums: PulledAlbum[],
): Promise<PulledAlbum[]> => {
    const storedRevisions = await readStoredRevisions(
        transaction,
        pulledAlbums.map(({ id }) => id),
    );
    return pulledAlbums.filter(({ id, revisionIds }) => {
        const stored = storedRevisions.get(id);
        if (!stored || stored.syncState === 'local') {
            return true;
        }
        return stored.syncState !== 'pending' && stored.revisionId !== revisionIds[0];
    });
};

const savePage = async (run: SyncRun, page: PullResponse): Promise<void> => {
    const { lastPulledAt, syncEpoch } = page;
    const savedAlbums = await run.commitChanges(async (transaction, cursor) => {
        verifyEpoch(cursor, syncEpoch);
        const newVersions = await selectNewVersions(transaction, page.albums);
        const albums = newVersions.map((album) => toSyncedAlbum(album, cursor.ownerId));
        const keysWithoutFile = albums
            .flatMap(({ customCoverKey }) => customCoverKey ?? [])
            .filter((key) => !run.covers.hasCustomCover(key));
        await writeAlbums(transaction, albums);
        await updateConflictStates(transaction);
        await markCoversUnsynced(transaction, keysWithoutFile);
        await storedCursor.write(transaction, { ...cursor, lastPulledAt, syncEpoch });
        return albums;
    });
    if (savedAlbums.length > 0) {
        run.albums.emitChange({ origin: 'sync', albums: savedAlbums });
    }
};

/** Saves the rows after the cursor. Each page downloads while the previous one is being saved. */
export const pullAlbums = async (run: SyncRun, limit: BatchLimit): Promise<void> => {
    let page = await fetchPage(run, (await run.readCursor()).lastPulledAt, limit);
    const totalCount = page.remainingCount ? page.albums.length + page.remainingCount : null;
    let completedCount = 0;
    while (page.hasMore) {
        run.reportProgress({ phase: 'pull', completedCount, totalCount });
        completedCount += page.albums.length;
        [page] = await runConcurrently(
            fetchPage(run, page.lastPulledAt, limit),
            savePage(run, page),
        );
    }
    await savePage(run, page);
};
