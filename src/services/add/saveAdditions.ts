import type { Album } from '../../types/album';
import type { Addition } from '../../types/scanQueue';
import { isLiveAlbum } from '../../utils/albumRevision';
import { mergeWishWithCopy } from '../../utils/releaseDraft';
import type { AlbumService } from '../albums/albumService';
import { deleteScanItems } from './scanItemRows';

export interface AdditionResult {
    savedAlbums: Album[];
    /** How many of `savedAlbums` were wishes. */
    movedCount: number;
    /** The additions that did not fit the album limit. */
    remainingAdditions: Addition[];
    removedScanItemIds: string[];
}

/** Moves the wishes, inserts what fits the limit and dequeues both, in one transaction. */
export const saveAdditions = (
    albums: AlbumService,
    additions: Addition[],
): Promise<AdditionResult> =>
    albums.runWrite(async ({ transaction, addAlbums, updateAlbums }) => {
        const movedAlbums = await updateAlbums(
            additions.flatMap(({ wishId }) => wishId ?? []),
            (wish) => {
                const addition = additions.find(({ wishId }) => wishId === wish.id);
                // Sync may have moved or deleted the wish. Its copy is then inserted instead.
                return addition && isLiveAlbum(wish) && wish.list === 'wishlist'
                    ? mergeWishWithCopy(wish, addition.draft)
                    : null;
            },
        );
        const insertions = additions.filter(
            ({ wishId }) => !movedAlbums.some(({ id }) => id === wishId),
        );
        const insertedAlbums = await addAlbums(insertions.map(({ draft }) => draft));
        const remainingAdditions = insertions.slice(insertedAlbums.length);
        const removedScanItemIds = additions
            .filter((addition) => !remainingAdditions.includes(addition))
            .flatMap(({ scanItemId }) => scanItemId ?? []);
        await deleteScanItems(transaction, removedScanItemIds);
        return {
            savedAlbums: [...movedAlbums, ...insertedAlbums],
            movedCount: movedAlbums.length,
            remainingAdditions,
            removedScanItemIds,
        };
    });
