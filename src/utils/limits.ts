export const FREE_ALBUM_LIMIT = 100;
export const DELETED_RETENTION_DAYS = 30;

// Text lengths count code points, as on the server.
export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_TRACK_TITLE_LENGTH = 500;
export const MAX_PRINTED_NUMBER_LENGTH = 20;

export const MAX_TRACK_COUNT = 2_000;
export const MAX_DISC_NUMBER = 9_999;
export const MAX_TRACK_SECONDS = 359_999;
export const MAX_RATING = 5;
export const MIN_RELEASE_YEAR = 1900;

export const getMaxReleaseYear = (): number => new Date().getFullYear() + 1;
