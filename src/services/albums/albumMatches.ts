import { and, eq, inArray, or } from 'drizzle-orm';

import { ALBUM_LISTS, type Album, type ReleaseFields } from '../../types/album';
import { normalizeBarcode } from '../../utils/barcode';
import { getNameKey } from '../../utils/text';
import { isAnyOf } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/database';
import { albumListings } from '../database/schema/albumListings';
import { albums } from '../database/schema/albums';

export type ReleaseIdentity = Pick<ReleaseFields, 'artist' | 'title' | 'barcode'>;

/** Returns the live albums of both lists that have the normalized `barcode`. */
export const findAlbumsByBarcode = (executor: SqlExecutor, barcode: string): Promise<Album[]> => {
    const albumIds = executor
        .select({ id: albumListings.id })
        .from(albumListings)
        .where(eq(albumListings.barcode, barcode));
    return executor
        .select()
        .from(albums)
        .where(inArray(albums.id, albumIds))
        .orderBy(albums.list, albums.addedAt);
};

/** Returns, for each of `releases`, the live albums with its barcode or its artist and title. */
export const findMatchingAlbums = async (
    executor: SqlExecutor,
    releases: ReleaseIdentity[],
): Promise<Album[][]> => {
    const releaseKeys = releases.map(({ artist, title, barcode }) => ({
        artistKey: getNameKey(artist),
        titleKey: getNameKey(title),
        barcode: barcode && normalizeBarcode(barcode),
    }));
    const barcodes = releaseKeys.flatMap(({ barcode }) => barcode ?? []);
    const titleKeys = releaseKeys.map(({ titleKey }) => titleKey);
    const { artistKey, titleKey, barcode, list } = albumListings;
    const rows = await executor
        .select({ artistKey, titleKey, barcode, album: albums })
        .from(albumListings)
        .innerJoin(albums, eq(albums.id, albumListings.id))
        .where(
            or(
                isAnyOf(barcode, barcodes),
                // The title index starts with `list`.
                and(inArray(list, ALBUM_LISTS), isAnyOf(titleKey, titleKeys)),
            ),
        )
        .orderBy(albums.list, albums.addedAt);
    return releaseKeys.map((keys) =>
        rows
            .filter(
                (row) =>
                    (row.barcode !== null && row.barcode === keys.barcode) ||
                    (row.artistKey === keys.artistKey && row.titleKey === keys.titleKey),
            )
            .map(({ album }) => album),
    );
};
