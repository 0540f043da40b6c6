import type { Album, AlbumFields, ReleaseFields } from '../types/album';
import { normalizeBarcode } from './barcode';
import { getPressingKeys, hasSharedCatalogKey } from './pressingIdentifiers';

// In this module, `matches` are the albums that share a release's barcode, or its artist and title.

export interface Ownership {
    /** A copy of this pressing in the collection. */
    ownedCopy: Album | undefined;
    /** The other formats and pressings in the collection. */
    otherCopies: Album[];
    /** The closest wish for the album, in any format. */
    wish: Album | undefined;
}

const hasSameBarcode = (album: ReleaseFields, release: ReleaseFields): boolean => {
    const barcode = normalizeBarcode(album.barcode ?? '');
    return barcode !== null && barcode === normalizeBarcode(release.barcode ?? '');
};

/** Compares the most specific identifier that both have. Without one, the format decides. */
export const isCopyOfRelease = (album: ReleaseFields, release: ReleaseFields): boolean => {
    if (album.barcode && release.barcode) {
        return hasSameBarcode(album, release);
    }
    if (album.format !== release.format) {
        return false;
    }
    if (album.sourceId && release.sourceId) {
        return album.sourceId === release.sourceId;
    }
    return (
        !album.catalogNumber ||
        !release.catalogNumber ||
        hasSharedCatalogKey(getPressingKeys(album), getPressingKeys(release))
    );
};

export const getOwnership = (release: ReleaseFields, matches: Album[]): Ownership => {
    const copies = matches.filter(({ list }) => list === 'collection');
    const wishes = matches.filter(({ list }) => list === 'wishlist');
    return {
        ownedCopy: copies.find((album) => isCopyOfRelease(album, release)),
        otherCopies: copies.filter((album) => !isCopyOfRelease(album, release)),
        wish:
            wishes.find((album) => hasSameBarcode(album, release)) ??
            wishes.find((album) => isCopyOfRelease(album, release)) ??
            wishes.find(({ format }) => format === release.format) ??
            wishes[0],
    };
};

/** Returns the wish that adding `draft` can move to the collection. */
export const findMovableWish = (draft: AlbumFields, matches: Album[]): Album | undefined =>
    draft.list === 'collection' ? getOwnership(draft, matches).wish : undefined;

/**
 * Returns the album that has the barcode of `draft`, or its artist, title and format in the same
 * list. A wish is no duplicate of an album for the collection: see `findMovableWish`.
 */
export const findDuplicate = (draft: AlbumFields, matches: Album[]): Album | undefined => {
    const candidates = matches.filter(({ list }) => list === draft.list || list === 'collection');
    return (
        candidates.find((album) => hasSameBarcode(album, draft)) ??
        candidates.find(({ list, format }) => list === draft.list && format === draft.format)
    );
};
