import type { UseQueryResult } from '@tanstack/react-query';
import { differenceInHours } from 'date-fns/differenceInHours';

import type { DeletedAlbum } from '../types/album';
import { DELETED_RETENTION_DAYS } from '../utils/limits';
import { useAlbumQuery } from './useAlbumQuery';

export const useDeletedAlbums = (): UseQueryResult<(DeletedAlbum & { remainingDays: number })[]> =>
    useAlbumQuery(
        ['deleted'],
        async ({ albums, services }) => {
            const currentTime = services.getCurrentTime();
            return (await albums.listDeletedAlbums()).map((album) => {
                const elapsedDays = Math.trunc(
                    differenceInHours(currentTime, album.deletedAt) / 24,
                );
                return { ...album, remainingDays: DELETED_RETENTION_DAYS - elapsedDays };
            });
        },
        // The result depends on the current time, so each visit reads it again.
        { gcTime: 0 },
    );
