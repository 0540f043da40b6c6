import { eq } from 'drizzle-orm';

import type { SyncCursor } from '../../types/sync';
import { describeRejection } from '../../utils/syncRejection';
import { isAnyOf } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';
import type { BatchLimit } from './batchLimit';
import { markCoversUnsynced } from './coverSync';
import { countSendableAlbums, readPushBatch, serializePushBatch, type PushRow } from './pushBatch';
import { storedCursor } from './syncCursor';
import { runConcurrently, verifyEpoch, type SyncRun } from './syncRun';
import { CURRENT_REVISION_ID, readStoredRevisions, updateConflictStates } from './syncStates';
import type { PushResponse } from './wireAlbums';

const EMPTY_ACCOUNT_CURSOR = new Date(0).toISOString();

interface SentBatch {
    rows: PushRow[];
    response: PushResponse;
}

/** Records `results` on the rows whose revision is still the one in `sentRows`. */
const saveResults = async (
    transaction: SqlExecutor,
    ownerId: string,
    sentRows: PushRow[],
    results: PushResponse['results'],
): Promise<void> => {
    const storedRevisions = await readStoredRevisions(
        transaction,
        sentRows.map(({ id }) => id),
    );
    const acceptedIds: string[] = [];
    for (const [index, { id, revisionId }] of sentRows.entries()) {
        const result = results[index];
        if (!result || storedRevisions.get(id)?.revisionId !== revisionId) {
            continue;
        }
        if (result.status === 'accepted') {
            acceptedIds.push(id);
        } else {
            const syncError = describeRejection(result.error);
            await transaction.update(albums).set({ syncError }).where(eq(albums.id, id));
        }
    }
    await transaction
        .update(albums)
        .set({ ownerId, syncState: 'synced', syncedRevisionId: CURRENT_REVISION_ID })
        .where(isAnyOf(albums.id, acceptedIds));
    await updateConflictStates(transaction);
};

/** A cursor that was current before the push skips the pushed rows, which the phone already has. */
const getCursorAfterPush = (
    { lastPulledAt }: SyncCursor,
    { writtenRange }: PushResponse,
): string | null =>
    writtenRange?.since === (lastPulledAt ?? EMPTY_ACCOUNT_CURSOR)
        ? writtenRange.lastPulledAt
        : lastPulledAt;

const saveResponse = (run: SyncRun, { rows, response }: SentBatch): Promise<void> =>
    run.commitChanges(async (transaction, cursor) => {
        verifyEpoch(cursor, response.syncEpoch);
        await saveResults(transaction, cursor.ownerId, rows, response.results);
        await markCoversUnsynced(transaction, response.missingCoverKeys);
        await storedCursor.write(transaction, {
            ...cursor,
            syncEpoch: response.syncEpoch,
            lastPulledAt: getCursorAfterPush(cursor, response),
        });
    });

const sendBatch = async (run: SyncRun, rows: PushRow[], limit: BatchLimit): Promise<SentBatch> => {
    const request = run.sendRequest((client, init) =>
        client.POST('/sync/push', {
            ...init,
            // The rows are JSON already, so the serializer replaces this empty list.
            body: { albums: [] },
            bodySerializer: () => serializePushBatch(rows),
        }),
    );
    return { rows, response: await limit.halveOnTimeout(rows.length, request) };
};

/**
 * Sends each pending row once. A row that is edited meanwhile stays pending for the next sync.
 * While the server processes a batch, the previous response is saved and the next batch is read.
 */
export const pushAlbums = async (run: SyncRun, limit: BatchLimit): Promise<void> => {
    const totalCount = await countSendableAlbums(run.executor);
    let completedCount = 0;

    const completeBatch = async (sentBatch: SentBatch | null): Promise<void> => {
        if (sentBatch) {
            await saveResponse(run, sentBatch);
            completedCount += sentBatch.rows.length;
        }
    };

    const readNextBatch = (batch: PushRow[]): Promise<PushRow[]> =>
        readPushBatch(run.executor, batch, limit.getSize());

    try {
        let sentBatch: SentBatch | null = null;
        let batch = await readNextBatch([]);
        while (batch.length > 0) {
            const request = sendBatch(run, batch, limit);
            const nextBatch: Promise<PushRow[]> = completeBatch(sentBatch).then(() => {
                run.reportProgress({ phase: 'push', completedCount, totalCount });
                return readNextBatch(batch);
            });
            [sentBatch, batch] = await runConcurrently(request, nextBatch);
        }
        await completeBatch(sentBatch);
    } finally {
        if (completedCount > 0) {
            run.albums.emitChange({ origin: 'sync', albums: [] });
        }
    }
};
