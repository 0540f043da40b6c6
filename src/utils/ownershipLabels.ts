import type { Album, AlbumFormat, AlbumList, ReleaseFields } from '../types/album';
import { FORMAT_LABELS, formatDate, formatGrades, joinDetails } from './labels';
import { isCopyOfRelease } from './ownership';
import { formatPrice } from './price';

export const LISTED_TITLES: Record<AlbumList, string> = {
    collection: 'In your Collection',
    wishlist: 'On your Wish List',
};

export const DUPLICATE_TITLES: Record<AlbumList, string> = {
    collection: 'Already in your Collection',
    wishlist: 'Already on your Wish List',
};

const OTHER_FORMAT_TITLES: Record<AlbumFormat, string> = {
    cd: 'You own this on vinyl',
    vinyl: 'You own this on CD',
};

/** Names what `otherCopies` are to a release in `format`. */
export const getOtherCopiesTitle = (format: AlbumFormat, otherCopies: Album[]): string =>
    otherCopies.some((album) => album.format === format)
        ? 'You own another pressing'
        : OTHER_FORMAT_TITLES[format];

/** Returns the grades and location of a copy, or the maximum price of a wish. May be empty. */
export const formatCopyDetails = (album: Album): string =>
    album.list === 'collection'
        ? joinDetails([formatGrades(album), album.storageLocation])
        : joinDetails([album.maxPrice && `Up to ${formatPrice(album.maxPrice, album.currency)}`]);

/** Returns "CD · VG+ · Shelf A", or "CD, added Mar 4, 2026" for a copy without details. */
export const describeCopy = (album: Album): string => {
    const details = formatCopyDetails(album);
    return details
        ? joinDetails([FORMAT_LABELS[album.format], details])
        : `${FORMAT_LABELS[album.format]}, added ${formatDate(album.addedAt)}`;
};

/** Like `describeCopy`, but identifies the pressing of `album` when it is not `release`. */
export const describeMatch = (album: Album, release: ReleaseFields): string =>
    isCopyOfRelease(album, release)
        ? describeCopy(album)
        : joinDetails([
              FORMAT_LABELS[album.format],
              album.releaseYear,
              album.country,
              album.catalogNumber,
              formatCopyDetails(album),
          ]);

export const describeDuplicate = (album: Album, release: ReleaseFields): string =>
    `${isCopyOfRelease(album, release) ? '' : 'Another pressing: '}${describeMatch(album, release)}`;
