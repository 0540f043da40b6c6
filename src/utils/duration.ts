import type { TrackFields } from '../types/album';

export interface TotalTime {
    totalSeconds: number;
    /** True when a track has no length and is therefore not in `totalSeconds`. */
    isIncomplete: boolean;
}

const MINUTES_AND_SECONDS = /^(\d{1,4}):([0-5]\d)$/;
const HOURS_MINUTES_AND_SECONDS = /^(\d{1,2}):([0-5]\d):([0-5]\d)$/;

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Parses `m:ss` or `h:mm:ss` into seconds. Returns null for any other text. */
export const parseTrackLength = (input: string): number | null => {
    const text = input.normalize('NFKC').trim();
    const match = MINUTES_AND_SECONDS.exec(text) ?? HOURS_MINUTES_AND_SECONDS.exec(text);
    return match ? match.slice(1).reduce((total, part) => total * 60 + Number(part), 0) : null;
};

/** Formats `seconds` as `m:ss`. */
export const formatTrackLength = (seconds: number): string =>
    `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;

/** Formats `seconds` as `h:mm:ss`. */
export const formatTotalTime = (seconds: number): string => {
    const minutes = Math.floor(seconds / 60);
    return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(seconds % 60)}`;
};

export const getTotalTime = (tracks: Pick<TrackFields, 'lengthSec'>[]): TotalTime => ({
    totalSeconds: tracks.reduce((total, track) => total + (track.lengthSec ?? 0), 0),
    isIncomplete: tracks.some((track) => track.lengthSec === null),
});
