import { z } from 'zod';

import { ALBUM_FORMATS, ALBUM_LISTS, GRADES, type AlbumFields } from '../types/album';
import { BARCODE_ERROR_MESSAGES, formatBarcode, normalizeBarcode, parseBarcode } from './barcode';
import {
    createIntegerSchema,
    createOptionalTextSchema,
    createParsedSchema,
    createPriceSchema,
    createTextSchema,
} from './fieldSchemas';
import {
    getMaxReleaseYear,
    MAX_NOTES_LENGTH,
    MAX_RATING,
    MAX_TEXT_LENGTH,
    MIN_RELEASE_YEAR,
} from './limits';
import { CURRENCY_PATTERN, formatPriceInput, type DecimalSeparator } from './price';

export type AlbumTextField =
    | 'artist'
    | 'title'
    | 'releaseYear'
    | 'genre'
    | 'label'
    | 'catalogNumber'
    | 'barcode'
    | 'country'
    | 'edition'
    | 'notes'
    | 'purchasePrice'
    | 'maxPrice'
    | 'currency'
    | 'purchaseStore'
    | 'storageLocation';

/** An album's fields, where the typed ones hold the text of their inputs. */
export type AlbumFormValues = Omit<AlbumFields, AlbumTextField> & Record<AlbumTextField, string>;

export const createAlbumFormSchema = (
    decimalSeparator: DecimalSeparator,
): z.ZodType<AlbumFields, AlbumFormValues> => {
    const optionalText = createOptionalTextSchema(MAX_TEXT_LENGTH);
    const maxYear = getMaxReleaseYear();
    return z.object({
        list: z.enum(ALBUM_LISTS),
        format: z.enum(ALBUM_FORMATS),
        artist: createTextSchema(MAX_TEXT_LENGTH).min(1, 'Enter the artist.'),
        title: createTextSchema(MAX_TEXT_LENGTH).min(1, 'Enter the title.'),
        releaseYear: createIntegerSchema(
            MIN_RELEASE_YEAR,
            maxYear,
            `Enter a year from ${MIN_RELEASE_YEAR} to ${maxYear}.`,
        ),
        barcode: createParsedSchema(
            normalizeBarcode,
            (text) => BARCODE_ERROR_MESSAGES[parseBarcode(text).error ?? 'checkDigit'],
        ),
        genre: optionalText,
        label: optionalText,
        catalogNumber: optionalText,
        country: optionalText,
        edition: optionalText,
        coverUrl: z.string().nullable(),
        customCoverKey: z.string().nullable(),
        sourceId: z.string().nullable(),
        notes: createTextSchema(MAX_NOTES_LENGTH),
        rating: z.int().min(0).max(MAX_RATING).nullable(),
        purchaseDate: z.string().nullable(),
        purchasePrice: createPriceSchema(decimalSeparator),
        maxPrice: createPriceSchema(decimalSeparator),
        currency: z
            .string()
            .trim()
            .toUpperCase()
            .regex(CURRENCY_PATTERN, 'Use 3 letters, like USD.'),
        purchaseStore: optionalText,
        mediaGrade: z.enum(GRADES).nullable(),
        sleeveGrade: z.enum(GRADES).nullable(),
        storageLocation: optionalText,
    });
};

export const getAlbumFormValues = (
    fields: AlbumFields,
    decimalSeparator: DecimalSeparator,
): AlbumFormValues => ({
    ...fields,
    releaseYear: String(fields.releaseYear ?? ''),
    barcode: formatBarcode(fields.barcode ?? ''),
    genre: fields.genre ?? '',
    label: fields.label ?? '',
    catalogNumber: fields.catalogNumber ?? '',
    country: fields.country ?? '',
    edition: fields.edition ?? '',
    purchasePrice: formatPriceInput(fields.purchasePrice, decimalSeparator),
    maxPrice: formatPriceInput(fields.maxPrice, decimalSeparator),
    purchaseStore: fields.purchaseStore ?? '',
    storageLocation: fields.storageLocation ?? '',
});
