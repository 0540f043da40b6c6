import type { Album } from '../../types/album';
import { buildDetailText, buildNameText } from '../../utils/albumSearch';
import { normalizeBarcode } from '../../utils/barcode';
import { getTotalTime } from '../../utils/duration';
import { getNameKey, normalizeText } from '../../utils/text';
import type { albumListings } from '../database/schema/albumListings';

const buildSearchColumns = (album: Album): { nameText: string; searchText: string } => {
    const nameText = buildNameText(album);
    return { nameText, searchText: `${nameText} ${buildDetailText(album)}` };
};

export const buildAlbumListing = (album: Album): typeof albumListings.$inferSelect => ({
    id: album.id,
    list: album.list,
    format: album.format,
    artist: album.artist,
    artistKey: getNameKey(album.artist),
    titleKey: getNameKey(album.title),
    releaseYear: album.releaseYear,
    addedAt: album.addedAt,
    barcode: album.barcode && normalizeBarcode(album.barcode),
    genre: album.genre,
    genreKey: album.genre && normalizeText(album.genre),
    label: album.label,
    labelKey: album.label && normalizeText(album.label),
    purchasePrice: album.purchasePrice,
    currency: album.currency,
    totalSeconds: getTotalTime(album.tracks).totalSeconds,
    ...buildSearchColumns(album),
});
