import { z } from 'zod';

import { parsePrice, type DecimalSeparator } from './price';
import { removeUnstorableCharacters } from './text';
import { exceedsLength } from './textLength';

/** Trimmed text of at most `maxLength` code points. */
export const createTextSchema = (maxLength: number): z.ZodString =>
    z
        .string()
        .overwrite(removeUnstorableCharacters)
        .trim()
        .refine(
            (text) => !exceedsLength(text, maxLength),
            `Use at most ${maxLength.toLocaleString()} characters.`,
        );

export const createOptionalTextSchema = (maxLength: number): z.ZodType<string | null, string> =>
    createTextSchema(maxLength).transform((text) => text || null);

/** An optional field: blank is null, and text that `parseText` maps to null fails with `message`. */
export const createParsedSchema = <Value>(
    parseText: (text: string) => Value | null,
    message: string | ((text: string) => string),
): z.ZodType<Value | null, string> =>
    z
        .string()
        .trim()
        .transform((text, context) => {
            const value = text ? parseText(text) : null;
            if (text && value === null) {
                context.addIssue(typeof message === 'string' ? message : message(text));
            }
            return value;
        });

export const createIntegerSchema = (
    minimum: number,
    maximum: number,
    message: string,
): z.ZodType<number | null, string> =>
    createParsedSchema((text) => {
        const digits = text.normalize('NFKC');
        const value = Number(digits);
        return /^\d+$/.test(digits) && value >= minimum && value <= maximum ? value : null;
    }, message);

export const createPriceSchema = (
    decimalSeparator: DecimalSeparator,
): z.ZodType<string | null, string> =>
    createParsedSchema(
        (text) => parsePrice(text, decimalSeparator),
        `Enter a price of 0 or more, like 12${decimalSeparator}50.`,
    );
