import { sql } from 'drizzle-orm';

import type { EnrichmentProgress } from '../../types/transfer';
import { isAnyOf } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { enrichmentQueue } from '../database/schema/enrichmentQueue';
import { defineStoredValue } from '../database/storedValue';

type EnrichmentCounts = Pick<EnrichmentProgress, 'completedCount' | 'matchedCount'>;

const storedCounts = defineStoredValue<EnrichmentCounts>('enrichmentCounts');
export const storedPauseFlag = defineStoredValue<boolean>('isEnrichmentPaused');

const readCounts = async (executor: SqlExecutor): Promise<EnrichmentCounts> =>
    (await storedCounts.read(executor)) ?? { completedCount: 0, matchedCount: 0 };

export const readEnrichmentProgress = async (
    executor: SqlExecutor,
): Promise<EnrichmentProgress> => {
    const counts = await readCounts(executor);
    return {
        ...counts,
        totalCount: counts.completedCount + (await executor.$count(enrichmentQueue)),
        isPaused: (await storedPauseFlag.read(executor)) ?? false,
    };
};

/** Clears the counts and the pause flag if the queue is empty. */
export const resetFinishedRun = async (executor: SqlExecutor): Promise<void> => {
    if ((await executor.$count(enrichmentQueue)) === 0) {
        await storedCounts.write(executor, null);
        await storedPauseFlag.write(executor, null);
    }
};

export const enqueueAlbums = async (executor: SqlExecutor, albumIds: string[]): Promise<void> => {
    await resetFinishedRun(executor);
    await executor.run(
        sql`INSERT INTO ${enrichmentQueue} SELECT value FROM json_each(${JSON.stringify(albumIds)})`,
    );
};

export const readQueuedAlbumIds = async (
    executor: SqlExecutor,
    maxCount: number,
): Promise<string[]> => {
    const rows = await executor
        .select()
        .from(enrichmentQueue)
        .orderBy(sql`rowid`)
        .limit(maxCount);
    return rows.map(({ albumId }) => albumId);
};

/** Moves the first queued album to the end. */
export const rotateQueue = async (executor: SqlExecutor): Promise<void> => {
    await executor.run(sql`
        UPDATE ${enrichmentQueue} SET rowid = (SELECT max(rowid) + 1 FROM ${enrichmentQueue})
        WHERE rowid = (SELECT min(rowid) FROM ${enrichmentQueue})`);
};

/** Removes `albumIds`, and returns those of them that were queued. */
export const dequeueAlbums = async (
    executor: SqlExecutor,
    albumIds: string[],
): Promise<string[]> => {
    const rows = await executor
        .delete(enrichmentQueue)
        .where(isAnyOf(enrichmentQueue.albumId, albumIds))
        .returning();
    return rows.map(({ albumId }) => albumId);
};

export const addEnrichmentCounts = async (
    executor: SqlExecutor,
    increments: EnrichmentCounts,
): Promise<void> => {
    const { completedCount, matchedCount } = await readCounts(executor);
    await storedCounts.write(executor, {
        completedCount: completedCount + increments.completedCount,
        matchedCount: matchedCount + increments.matchedCount,
    });
};
