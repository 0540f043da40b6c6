import type { AlbumFormat, TrackFields } from '../types/album';
import { formatTotalTime, getTotalTime } from './duration';
import { formatCount, joinDetails } from './labels';
import { sortTracks } from './trackEditing';

/** A track with its position in its group: a vinyl side or a disc. */
export interface TrackRow<Track extends TrackFields = TrackFields> {
    track: Track;
    /** Set on the first row of a group. */
    groupTitle: string | null;
    /** Set on the first row of the album: its track count and total time. */
    summary: string | null;
    isLastInGroup: boolean;
}

/** Matches the side in "A1", "AA2" and "B". */
const SIDE_PATTERN = /^[A-Z]{1,2}(?![A-Z])/i;

/** Returns "5 tracks · 0:45:44", marked "incomplete" when a length is missing. */
export const formatTrackSummary = (tracks: TrackFields[]): string => {
    const { totalSeconds, isIncomplete } = getTotalTime(tracks);
    return joinDetails([
        formatCount(tracks.length, 'track'),
        formatTotalTime(totalSeconds),
        isIncomplete && 'incomplete',
    ]);
};

export const buildTrackRows = <Track extends TrackFields>(
    tracks: Track[],
    format: AlbumFormat,
): TrackRow<Track>[] => {
    const sortedTracks = sortTracks(tracks);
    const hasSeveralDiscs = sortedTracks.some((track) => track.disc > 1);
    const groupTitles = sortedTracks.map(({ printedNumber, disc }) => {
        const side = format === 'vinyl' && printedNumber?.match(SIDE_PATTERN)?.[0];
        if (side) {
            return `Side ${side.toUpperCase()}`;
        }
        return hasSeveralDiscs ? `Disc ${disc}` : 'Tracks';
    });

    return sortedTracks.map((track, index) => ({
        track,
        groupTitle:
            groupTitles[index] === groupTitles[index - 1] ? null : (groupTitles[index] ?? null),
        summary: index === 0 ? formatTrackSummary(tracks) : null,
        isLastInGroup: groupTitles[index] !== groupTitles[index + 1],
    }));
};
