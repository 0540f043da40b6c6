import { z } from 'zod';

import { ALBUM_FORMATS, ALBUM_LISTS, GRADES } from '../types/album';
import type { BackupAlbum } from '../types/transfer';
import { MAX_REVISION_COUNT } from './albumRevision';
import { normalizeBarcode } from './barcode';
import {
    MAX_DISC_NUMBER,
    MAX_NOTES_LENGTH,
    MAX_PRINTED_NUMBER_LENGTH,
    MAX_RATING,
    MAX_TEXT_LENGTH,
    MAX_TRACK_COUNT,
    MAX_TRACK_SECONDS,
    MAX_TRACK_TITLE_LENGTH,
    MIN_RELEASE_YEAR,
    getMaxReleaseYear,
} from './limits';
import { CURRENCY_PATTERN, PRICE_PATTERN } from './price';
import { removeUnstorableCharacters } from './text';
import { exceedsLength } from './textLength';

export const BACKUP_FORMAT = 'gatefold-backup';
/** Increase this when an older app could not restore the file without losing data. */
export const BACKUP_VERSION = 1;

const MAX_ALBUM_ID_LENGTH = 500;
const MAX_REVISION_ID_LENGTH = 64;
const MAX_URL_LENGTH = 2_000;
/** A key becomes a file name, so it has no path separator and no leading dot. */
const COVER_KEY_PATTERN = /^[\w-][\w.-]{0,127}$/;

const createTextSchema = (maxLength: number): z.ZodString =>
    z
        .string()
        .overwrite(removeUnstorableCharacters)
        .refine((text) => !exceedsLength(text, maxLength));

const requiredText = createTextSchema(MAX_TEXT_LENGTH).regex(/\S/);
const optionalText = createTextSchema(MAX_TEXT_LENGTH).nullable();
const albumId = createTextSchema(MAX_ALBUM_ID_LENGTH).min(1);
const ordinal = z.int().min(1).max(MAX_DISC_NUMBER);
const price = z.string().regex(PRICE_PATTERN).nullable();
const grade = z.enum(GRADES).nullable();
const timestamp = z.iso.datetime({ precision: 3 });

const trackSchema = z.object({
    id: requiredText,
    albumId,
    disc: ordinal,
    position: ordinal,
    title: createTextSchema(MAX_TRACK_TITLE_LENGTH).regex(/\S/),
    lengthSec: z.int().min(0).max(MAX_TRACK_SECONDS).nullable(),
    printedNumber: createTextSchema(MAX_PRINTED_NUMBER_LENGTH).nullable(),
    artist: optionalText,
});

export const backupAlbumSchema = z.object({
    id: albumId,
    addedAt: timestamp,
    updatedAt: timestamp,
    revisionIds: z.array(createTextSchema(MAX_REVISION_ID_LENGTH).min(1)).max(MAX_REVISION_COUNT),
    list: z.enum(ALBUM_LISTS),
    format: z.enum(ALBUM_FORMATS),
    artist: requiredText,
    title: requiredText,
    barcode: z.string().refine(normalizeBarcode).nullable(),
    label: optionalText,
    releaseYear: z
        .int()
        .min(MIN_RELEASE_YEAR)
        .refine((year) => year <= getMaxReleaseYear())
        .nullable(),
    genre: optionalText,
    coverUrl: createTextSchema(MAX_URL_LENGTH).nullable(),
    customCoverKey: z.string().regex(COVER_KEY_PATTERN).nullable(),
    sourceId: optionalText,
    catalogNumber: optionalText,
    country: optionalText,
    edition: optionalText,
    notes: createTextSchema(MAX_NOTES_LENGTH),
    rating: z.int().min(0).max(MAX_RATING).nullable(),
    purchaseDate: z.iso.date().nullable(),
    purchasePrice: price,
    currency: z.string().regex(CURRENCY_PATTERN),
    purchaseStore: optionalText,
    mediaGrade: grade,
    sleeveGrade: grade,
    storageLocation: optionalText,
    maxPrice: price,
    tracks: z.array(trackSchema).max(MAX_TRACK_COUNT),
}) satisfies z.ZodType<BackupAlbum>;

/** The part of the manifest that every version has. */
export const backupHeaderSchema = z.object({
    format: z.literal(BACKUP_FORMAT),
    version: z.int().min(1),
});

export const backupManifestSchema = backupHeaderSchema.extend({
    createdAt: timestamp,
    /** The SHA-256 of each other entry, by path. */
    checksums: z.record(z.string(), z.string()),
});

export type BackupManifest = z.infer<typeof backupManifestSchema>;
