import { albums } from '../database/schema/albums';

const { id, format, artist, title, coverUrl, customCoverKey } = albums;

/** Selects an `AlbumSummary`. */
export const ALBUM_SUMMARY_COLUMNS = { id, format, artist, title, coverUrl, customCoverKey };
