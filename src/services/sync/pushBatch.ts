import { and, gt, isNull, sql } from 'drizzle-orm';

import type { Album } from '../../types/album';
import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';
import { IS_PENDING } from './syncStates';
import { toPushedAlbum } from './wireAlbums';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a body stays below the server's 10 MB. */
const MAX_BODY_LENGTH = 3_000_000;

const ROW_ID = sql<number>`rowid`;
/** A rejected row waits for the next edit, which clears its error. */
const IS_SENDABLE = and(IS_PENDING, isNull(albums.syncError));

export interface PushBatch {
    albums: Album[];
    /** The JSON of the push request. */
    body: string;
    lastRowId: number;
}

export const countSendableAlbums = async (executor: SqlExecutor): Promise<number> =>
    executor.$count(albums, IS_SENDABLE);

/** Returns the pending rows after `afterRowId` that fit one request, or null if there are none. */
export const readPushBatch = async (
    executor: SqlExecutor,
    afterRowId: number,
    maxAlbumCount: number,
): Promise<PushBatch | null> => {
    const rows = await executor
        .select({ rowId: ROW_ID, album: albums })
        .from(albums)
        .where(and(IS_SENDABLE, gt(ROW_ID, afterRowId)))
        .orderBy(ROW_ID)
        .limit(maxAlbumCount);
    if (rows.length === 0) {
        return null;
    }

    const documents: string[] = [];
    let bodyLength = 0;
    let lastRowId = afterRowId;
    for (const { rowId, album } of rows) {
        const document = JSON.stringify(toPushedAlbum(album));
        bodyLength += document.length;
        if (bodyLength > MAX_BODY_LENGTH && documents.length > 0) {
            break;
        }
        documents.push(document);
        lastRowId = rowId;
    }
    return {
        albums: rows.slice(0, documents.length).map(({ album }) => album),
        body: `{"albums":[${documents.join(',')}]}`,
        lastRowId,
    };
};
