import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import { GRADES, type PersonalFields } from '../types/album';
import { createOptionalTextSchema, createPriceSchema } from './fieldSchemas';
import { MAX_TEXT_LENGTH } from './limits';
import { formatPriceInput, type DecimalSeparator } from './price';

type PurchaseTextField = 'purchasePrice' | 'purchaseStore';

export type Purchase = Pick<
    PersonalFields,
    PurchaseTextField | 'purchaseDate' | 'mediaGrade' | 'sleeveGrade'
>;

type PurchaseFormValues = Omit<Purchase, PurchaseTextField> & Record<PurchaseTextField, string>;

export const createPurchaseSchema = (
    decimalSeparator: DecimalSeparator,
): z.ZodType<Purchase, PurchaseFormValues> =>
    z.object({
        purchaseDate: z.string().nullable(),
        purchasePrice: createPriceSchema(decimalSeparator),
        purchaseStore: createOptionalTextSchema(MAX_TEXT_LENGTH),
        mediaGrade: z.enum(GRADES).nullable(),
        sleeveGrade: z.enum(GRADES).nullable(),
    });

/** Returns the values that `wish` already has. The date defaults to today. */
export const getPurchaseFormValues = (
    wish: Purchase,
    decimalSeparator: DecimalSeparator,
): PurchaseFormValues => ({
    purchaseDate: wish.purchaseDate ?? formatISO(new Date(), { representation: 'date' }),
    purchasePrice: formatPriceInput(wish.purchasePrice, decimalSeparator),
    purchaseStore: wish.purchaseStore ?? '',
    mediaGrade: wish.mediaGrade,
    sleeveGrade: wish.sleeveGrade,
});
