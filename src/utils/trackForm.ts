import { z } from 'zod';

import { formatTrackLength, parseTrackLength } from './duration';
import {
    createIntegerSchema,
    createOptionalTextSchema,
    createParsedSchema,
    createTextSchema,
} from './fieldSchemas';
import {
    MAX_DISC_NUMBER,
    MAX_PRINTED_NUMBER_LENGTH,
    MAX_TEXT_LENGTH,
    MAX_TRACK_SECONDS,
    MAX_TRACK_TITLE_LENGTH,
} from './limits';
import type { TrackInput } from './trackEditing';

export type TrackFormValues = Record<keyof TrackInput, string>;

export const TRACK_FORM_SCHEMA: z.ZodType<TrackInput, TrackFormValues> = z.object({
    title: createTextSchema(MAX_TRACK_TITLE_LENGTH).min(1, 'Enter the track title.'),
    lengthSec: createParsedSchema(parseTrackLength, 'Enter the length as m:ss, like 3:45.').refine(
        (seconds) => (seconds ?? 0) <= MAX_TRACK_SECONDS,
        'A track is shorter than 100 hours.',
    ),
    disc: createIntegerSchema(
        1,
        MAX_DISC_NUMBER,
        `Enter a disc from 1 to ${MAX_DISC_NUMBER}.`,
    ).transform((disc) => disc ?? 1),
    printedNumber: createOptionalTextSchema(MAX_PRINTED_NUMBER_LENGTH),
    artist: createOptionalTextSchema(MAX_TEXT_LENGTH),
});

export const getTrackFormValues = (track: TrackInput): TrackFormValues => ({
    title: track.title,
    lengthSec: track.lengthSec === null ? '' : formatTrackLength(track.lengthSec),
    disc: String(track.disc),
    printedNumber: track.printedNumber ?? '',
    artist: track.artist ?? '',
});
