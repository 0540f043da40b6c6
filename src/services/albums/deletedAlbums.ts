import { and, desc, gte, isNull, lt, ne, sql } from 'drizzle-orm';
import { millisecondsInDay } from 'date-fns/constants';

import type { DeletedAlbum } from '../../types/album';
import { EMPTY_ALBUM_CONTENT } from '../../utils/albumDraft';
import { DELETED_RETENTION_DAYS } from '../../utils/limits';
import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';

// The literal 1 lets SQLite use the partial index. A purged album has an empty title.
const IS_DELETED_WITH_CONTENT = and(sql`${albums.deleted} = 1`, ne(albums.title, ''));

const getRetentionCutoff = (currentTime: number): string =>
    new Date(currentTime - DELETED_RETENTION_DAYS * millisecondsInDay).toISOString();

/** Returns the albums that can still be restored, most recently deleted first. */
export const listDeletedAlbums = (
    executor: SqlExecutor,
    currentTime: number,
): Promise<DeletedAlbum[]> => {
    const { id, list, format, artist, title, coverUrl, customCoverKey, updatedAt } = albums;
    return executor
        .select({ id, list, format, artist, title, coverUrl, customCoverKey, deletedAt: updatedAt })
        .from(albums)
        .where(
            and(
                IS_DELETED_WITH_CONTENT,
                isNull(albums.originalAlbumId),
                gte(updatedAt, getRetentionCutoff(currentTime)),
            ),
        )
        .orderBy(desc(updatedAt));
};

/**
 * Erases the content of albums deleted before the retention period. The id, timestamps and
 * revisions remain, so that a device that was offline for longer cannot revive the album.
 */
export const purgeDeletedAlbums = async (
    executor: SqlExecutor,
    currentTime: number,
): Promise<void> => {
    await executor
        .update(albums)
        .set(EMPTY_ALBUM_CONTENT)
        .where(and(IS_DELETED_WITH_CONTENT, lt(albums.updatedAt, getRetentionCutoff(currentTime))));
};
