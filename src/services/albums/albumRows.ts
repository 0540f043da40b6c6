import { count } from 'drizzle-orm';

import type { Album, AlbumCounts } from '../../types/album';
import { isLiveAlbum } from '../../utils/albumRevision';
import { splitIntoChunks } from '../../utils/array';
import { FREE_ALBUM_LIMIT } from '../../utils/limits';
import { isAnyOf, upsertRows } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { albumListings } from '../database/schema/albumListings';
import { albums } from '../database/schema/albums';
import { buildAlbumListing } from './albumListing';

const WRITE_CHUNK_SIZE = 500;

export type ProgressListener = (writtenCount: number) => void;

/** Returns the stored albums among `albumIds`, in no particular order. */
export const readAlbums = (executor: SqlExecutor, albumIds: string[]): Promise<Album[]> =>
    executor.select().from(albums).where(isAnyOf(albums.id, albumIds));

/** Stores `rows` as they are and keeps `album_listings` in step. */
export const writeAlbums = async (
    transaction: SqlExecutor,
    rows: Album[],
    onProgress?: ProgressListener,
): Promise<void> => {
    let writtenCount = 0;
    for (const chunk of splitIntoChunks(rows, WRITE_CHUNK_SIZE)) {
        const listings = chunk.filter(isLiveAlbum).map(buildAlbumListing);
        const unlistedIds = chunk.filter((album) => !isLiveAlbum(album)).map(({ id }) => id);
        await upsertRows(transaction, albums, chunk);
        if (listings.length > 0) {
            await upsertRows(transaction, albumListings, listings);
        }
        if (unlistedIds.length > 0) {
            await transaction.delete(albumListings).where(isAnyOf(albumListings.id, unlistedIds));
        }
        writtenCount += chunk.length;
        onProgress?.(writtenCount);
    }
};

export const countLiveAlbums = async (executor: SqlExecutor): Promise<AlbumCounts> => {
    const rows = await executor
        .select({ list: albumListings.list, albumCount: count() })
        .from(albumListings)
        .groupBy(albumListings.list);
    const counts = { collection: 0, wishlist: 0 };
    for (const { list, albumCount } of rows) {
        counts[list] = albumCount;
    }
    return counts;
};

/** Returns how many more albums the free version holds. */
export const countFreeSlots = async (executor: SqlExecutor): Promise<number> =>
    Math.max(0, FREE_ALBUM_LIMIT - (await executor.$count(albumListings)));
