import {
    findAlbumsByBarcode,
    findMatchingAlbums,
    type ReleaseIdentity,
} from '../../services/albums/albumMatches';
import type { Album } from '../../types/album';
import { useAlbumQuery } from '../useAlbumQuery';

/** Returns the albums that have `barcode`, or undefined while loading. It needs no network. */
export const useBarcodeMatches = (barcode: string): Album[] | undefined => {
    const { data, isStale, isFetchedAfterMount } = useAlbumQuery(
        ['barcodeMatches', barcode],
        ({ database }) => findAlbumsByBarcode(database.executor, barcode),
    );
    // The cached answer of an earlier scan predates the album that was added from it.
    return isStale && !isFetchedAfterMount ? undefined : data;
};

/** Returns the albums that have the barcode, or the artist and title, or undefined while loading. */
export const useReleaseMatches = ({
    artist,
    title,
    barcode,
}: ReleaseIdentity): Album[] | undefined =>
    useAlbumQuery(['releaseMatches', artist, title, barcode], async ({ database }) =>
        (await findMatchingAlbums(database.executor, [{ artist, title, barcode }])).flat(),
    ).data;
