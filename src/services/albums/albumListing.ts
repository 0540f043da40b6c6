import type { Album } from '../../types/album';
import { normalizeBarcode } from '../../utils/barcode';
import { getTotalTime } from '../../utils/duration';
import { getCompactKey, getNameKey, normalizeText } from '../../utils/text';
import type { albumListings } from '../database/schema/albumListings';

const buildSearchText = (album: Album): string => {
    const values = [
        album.label,
        album.catalogNumber,
        album.catalogNumber && getCompactKey(album.catalogNumber),
        album.barcode,
        album.storageLocation,
        album.notes,
        ...album.tracks.map((track) => track.title),
    ];
    return [album.artist, album.title, values.join(' ')].map(normalizeText).join(' ');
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
    searchText: buildSearchText(album),
});
