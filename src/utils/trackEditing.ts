import type { TrackDraft, TrackFields } from '../types/album';

/** What the track form edits. The position follows from the order of the list. */
export type TrackInput = Omit<TrackFields, 'position'>;

export const sortTracks = <Track extends TrackFields>(tracks: Track[]): Track[] =>
    [...tracks].sort(
        (first, second) => first.disc - second.disc || first.position - second.position,
    );

/** Adds a track at the end of its disc. */
export const appendTrack = (tracks: TrackDraft[], input: TrackInput): TrackDraft[] => {
    const positions = tracks
        .filter(({ disc }) => disc === input.disc)
        .map(({ position }) => position);
    return sortTracks([...tracks, { ...input, position: Math.max(0, ...positions) + 1 }]);
};

/** Removes `removedTrack` and closes the gap in the positions of its disc. */
export const removeTrack = (tracks: TrackDraft[], removedTrack: TrackDraft): TrackDraft[] =>
    tracks
        .filter((track) => track !== removedTrack)
        .map((track) =>
            track.disc === removedTrack.disc && track.position > removedTrack.position
                ? { ...track, position: track.position - 1 }
                : track,
        );

/** Applies `input` to `editedTrack`. A track whose disc changes moves to the end of that disc. */
export const updateTrack = (
    tracks: TrackDraft[],
    editedTrack: TrackDraft,
    input: TrackInput,
): TrackDraft[] => {
    const updatedTrack = { ...editedTrack, ...input };
    return input.disc === editedTrack.disc
        ? tracks.map((track) => (track === editedTrack ? updatedTrack : track))
        : appendTrack(removeTrack(tracks, editedTrack), updatedTrack);
};

/** Exchanges the sorted `tracks` at `index` and `index + 1`. Each takes the other's numbering. */
export const swapWithNextTrack = (tracks: TrackDraft[], index: number): TrackDraft[] => {
    const [first, second] = [tracks[index], tracks[index + 1]];
    if (!first || !second) {
        return tracks;
    }
    const copyNumbering = (
        track: TrackDraft,
        { disc, position, printedNumber }: TrackDraft,
    ): TrackDraft => ({ ...track, disc, position, printedNumber });
    return [
        ...tracks.slice(0, index),
        copyNumbering(second, first),
        copyNumbering(first, second),
        ...tracks.slice(index + 2),
    ];
};

/** Returns the empty track that would follow the sorted `tracks`: "A4" on the same disc after "A3". */
export const suggestNextTrack = (tracks: TrackInput[]): TrackInput => {
    const lastTrack = tracks.at(-1);
    const [, prefix, number] = lastTrack?.printedNumber?.match(/^(.*?)(\d+)$/) ?? [];
    return {
        disc: lastTrack?.disc ?? 1,
        printedNumber: number ? `${prefix}${Number(number) + 1}` : null,
        title: '',
        lengthSec: null,
        artist: null,
    };
};
