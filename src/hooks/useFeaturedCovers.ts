import { listFeaturedCovers } from '../services/albums/featuredCovers';
import type { CoverSource } from '../types/album';
import { useAlbumQuery } from './useAlbumQuery';

export const useFeaturedCovers = (coverCount: number): CoverSource[] | undefined =>
    useAlbumQuery(['featuredCovers', coverCount], ({ database }) =>
        listFeaturedCovers(database.executor, coverCount),
    ).data;
