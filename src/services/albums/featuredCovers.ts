import { desc, eq } from 'drizzle-orm';

import type { CoverSource } from '../../types/album';
import type { SqlExecutor } from '../database/database';
import { albumListings } from '../database/schema/albumListings';
import { albums } from '../database/schema/albums';

const CANDIDATE_COUNT = 100;

const hasCover = (album: CoverSource): boolean => Boolean(album.customCoverKey ?? album.coverUrl);

/** Returns up to `coverCount` recently added albums, those with a cover image first. */
export const listFeaturedCovers = async (
    executor: SqlExecutor,
    coverCount: number,
): Promise<CoverSource[]> => {
    const { artist, title, coverUrl, customCoverKey } = albums;
    const candidates = await executor
        .select({ artist, title, coverUrl, customCoverKey })
        .from(albumListings)
        .innerJoin(albums, eq(albums.id, albumListings.id))
        .orderBy(desc(albumListings.addedAt))
        .limit(CANDIDATE_COUNT);
    return [
        ...candidates.filter(hasCover),
        ...candidates.filter((album) => !hasCover(album)),
    ].slice(0, coverCount);
};
