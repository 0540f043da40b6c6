import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
    countMonthlyAdditions,
    readCollectionAlbum,
    readCollectionStats,
} from '../services/albums/collectionStats';
import type { Album } from '../types/album';
import type { CollectionStats, MonthlyAdditions } from '../types/stats';
import { useAlbumQuery } from './useAlbumQuery';

const getRandomInteger = (exclusiveMax: number): number => Math.floor(Math.random() * exclusiveMax);

export const useCollectionStats = (): UseQueryResult<CollectionStats> =>
    useAlbumQuery(['stats'], ({ database }) => readCollectionStats(database.executor));

export const useMonthlyAdditions = (pageIndex: number): MonthlyAdditions | undefined =>
    useAlbumQuery(
        ['monthlyAdditions', pageIndex],
        ({ database, services }) =>
            countMonthlyAdditions(database.executor, services.getCurrentTime(), pageIndex),
        { placeholderData: keepPreviousData },
    ).data;

interface RandomAlbum {
    album: Album | null | undefined;
    /** Picks any album but the current one. */
    pickAnotherAlbum(): void;
}

/** Picks one of the Collection's `albumCount` albums, which must be at least 1. */
export const useRandomAlbum = (albumCount: number): RandomAlbum => {
    const [offset, setOffset] = useState(() => getRandomInteger(albumCount));
    const albumIndex = offset % albumCount;
    const { data: album } = useAlbumQuery(
        ['collectionAlbum', albumIndex],
        ({ database }) => readCollectionAlbum(database.executor, albumIndex),
        { placeholderData: keepPreviousData, gcTime: 0 },
    );
    return {
        album,
        pickAnotherAlbum: () => setOffset(albumIndex + 1 + getRandomInteger(albumCount - 1)),
    };
};
