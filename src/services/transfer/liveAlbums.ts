import { eq, getTableColumns } from 'drizzle-orm';

import type { Album } from '../../types/album';
import { readAlbums } from '../albums/albumRows';
import type { SqlExecutor } from '../database/database';
import { albumListings } from '../database/schema/albumListings';
import { albums } from '../database/schema/albums';

const SAMPLE_ALBUM_COUNT = 4;
const { tracks: _tracks, ...COLUMNS_WITHOUT_TRACKS } = getTableColumns(albums);

/** Returns the albums of both lists, by list, artist and title. */
export const readLiveAlbumFields = (executor: SqlExecutor): Promise<Omit<Album, 'tracks'>[]> =>
    executor
        .select(COLUMNS_WITHOUT_TRACKS)
        .from(albumListings)
        .innerJoin(albums, eq(albums.id, albumListings.id))
        .orderBy(albumListings.list, albumListings.artistKey, albumListings.titleKey);

export const readLiveAlbumIds = async (executor: SqlExecutor): Promise<string[]> =>
    (await executor.select({ id: albumListings.id }).from(albumListings)).map(({ id }) => id);

/** Returns a few of `albumIds`, whose covers illustrate a screen. */
export const readSampleAlbums = (executor: SqlExecutor, albumIds: string[]): Promise<Album[]> =>
    readAlbums(executor, albumIds.slice(0, SAMPLE_ALBUM_COUNT));
