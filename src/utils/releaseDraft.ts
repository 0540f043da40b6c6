import type { Album, AlbumChanges, AlbumDraft } from '../types/album';
import type { LookupResult } from '../types/lookup';
import { createAlbumDraft, type AlbumDefaults } from './albumDraft';

interface CopyFields extends AlbumDefaults {
    /** The barcode that was read from the user's copy. */
    barcode?: string | null;
}

/**
 * Returns the album for a copy of `release`. A copy in another format is another pressing, so it
 * gets none of the release's identifiers, unless its barcode proves it to be that release.
 */
export const createReleaseDraft = (
    release: LookupResult,
    { list, format, currency, barcode = null }: CopyFields,
): AlbumDraft => {
    const draft = createAlbumDraft({ ...release, list, format, currency });
    if ((release.format ?? format) === format || (barcode && barcode === release.barcode)) {
        return { ...draft, barcode: barcode ?? release.barcode };
    }
    return {
        ...draft,
        barcode,
        catalogNumber: null,
        country: null,
        edition: null,
        tracks: release.tracks.map((track) => ({ ...track, printedNumber: null })),
    };
};

/**
 * Returns the changes that turn `wish` into the owned `copy`. The pressing is the copy's. Personal
 * fields are the wish's, except those that the user has just entered for the copy.
 */
export const mergeWishWithCopy = (wish: Album, copy: AlbumDraft): AlbumChanges => ({
    ...copy,
    genre: copy.genre ?? wish.genre,
    coverUrl: copy.coverUrl ?? wish.coverUrl,
    customCoverKey: copy.customCoverKey ?? wish.customCoverKey,
    tracks: copy.tracks.length > 0 ? copy.tracks : wish.tracks,
    notes: [...new Set([wish.notes, copy.notes])].filter(Boolean).join('\n'),
    rating: copy.rating ?? wish.rating,
    purchaseDate: copy.purchaseDate ?? wish.purchaseDate,
    purchasePrice: copy.purchasePrice ?? wish.purchasePrice,
    currency: copy.purchasePrice === null ? wish.currency : copy.currency,
    purchaseStore: copy.purchaseStore ?? wish.purchaseStore,
    mediaGrade: copy.mediaGrade ?? wish.mediaGrade,
    sleeveGrade: copy.sleeveGrade ?? wish.sleeveGrade,
    storageLocation: copy.storageLocation ?? wish.storageLocation,
    maxPrice: copy.maxPrice ?? wish.maxPrice,
});
