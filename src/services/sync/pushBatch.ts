import { and, gt, isNull, sql } from 'drizzle-orm';

import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';
import { CURRENT_REVISION_ID, IS_PENDING } from './syncStates';
import { buildPushedAlbumJson } from './wireAlbums';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a body stays below the server's 10 MB. */
const MAX_BODY_LENGTH = 3_000_000;

const ROW_ID = sql<number>`rowid`;
/** A rejected row waits for the next edit, which clears its error. */
const IS_SENDABLE = and(IS_PENDING, isNull(albums.syncError));

export interface PushRow {
    rowId: number;
    id: string;
    revisionId: string;
    /** The album as JSON, in the API's form. */
    document: string;
}

export const countSendableAlbums = async (executor: SqlExecutor): Promise<number> =>
    executor.$count(albums, IS_SENDABLE);

/** Returns as many of the pending rows that follow `previousBatch` as fit one request. */
export const readPushBatch = async (
    executor: SqlExecutor,
    previousBatch: PushRow[],
    maxAlbumCount: number,
): Promise<PushRow[]> => {
    const rows = await executor
        .select({
            rowId: ROW_ID,
            id: albums.id,
            revisionId: CURRENT_REVISION_ID,
            document: buildPushedAlbumJson(),
        })
        .from(albums)
        .where(and(IS_SENDABLE, gt(ROW_ID, previousBatch.at(-1)?.rowId ?? 0)))
        .orderBy(ROW_ID)
        .limit(maxAlbumCount);

    let bodyLength = 0;
    return rows.filter(({ document }, index) => {
        bodyLength += document.length;
        return index === 0 || bodyLength <= MAX_BODY_LENGTH;
    });
};

export const serializePushBatch = (batch: PushRow[]): string =>
    `{"albums":[${batch.map(({ document }) => document).join(',')}]}`;
