import { and, desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Album } from '../../types/album';
import type { AlbumSummary, Conflict } from '../../types/sync';
import { getAlbumContent } from '../../utils/albumContent';
import { readAlbums } from '../albums/albumRows';
import type { AlbumWriter } from '../albums/albumWriter';
import type { SqlExecutor } from '../database/database';
import { albums } from '../database/schema/albums';
import { ALBUM_SUMMARY_COLUMNS } from './albumSummary';
import { IS_LIVE_COPY, updateConflictStates } from './syncStates';

const originals = alias(albums, 'originals');

/** Lists the albums that have a live copy. The details are a copy's: the album may be purged. */
export const listConflicts = (executor: SqlExecutor): Promise<AlbumSummary[]> =>
    executor
        .select({ ...ALBUM_SUMMARY_COLUMNS, id: originals.id })
        .from(albums)
        .innerJoin(originals, eq(originals.id, albums.originalAlbumId))
        .where(IS_LIVE_COPY)
        .groupBy(albums.originalAlbumId)
        .orderBy(albums.artist, albums.title);

/** Returns null if the album `albumId` has no live copy. */
export const readConflict = async (
    executor: SqlExecutor,
    albumId: string,
): Promise<Conflict | null> => {
    const [newestCopy, ...olderCopies] = await executor
        .select()
        .from(albums)
        .where(and(IS_LIVE_COPY, eq(albums.originalAlbumId, albumId)))
        .orderBy(desc(albums.updatedAt));
    if (!newestCopy) {
        return null;
    }
    const [album] = await readAlbums(executor, [albumId]);
    return album ? { album, copies: [newestCopy, ...olderCopies] } : null;
};

export const discardCopy = async (writer: AlbumWriter, copy: Album): Promise<void> => {
    await writer.deleteAlbums([copy.id]);
    await updateConflictStates(writer.transaction);
};

/** Edits `album` to the content of `copy`. A deleted `album` is restored, and needs a free slot. */
export const restoreCopy = async (
    writer: AlbumWriter,
    album: Album,
    copy: Album,
): Promise<void> => {
    await writer.editAlbum(album, getAlbumContent(copy));
    if (album.deleted && (await writer.restoreAlbums([album.id])).length === 0) {
        throw new Error(`Restoring album ${album.id} would exceed the album limit`);
    }
    await discardCopy(writer, copy);
};
