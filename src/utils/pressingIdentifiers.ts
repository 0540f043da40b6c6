import type { ReleaseFields } from '../types/album';
import { normalizeBarcode } from './barcode';
import { getCompactKey } from './text';

/** What identifies a pressing, in comparable form. */
export interface PressingKeys {
    barcode: string | null;
    catalogKeys: string[];
    releaseYear: number | null;
}

/** A release on two labels has a comma-separated catalog number for each. */
export const splitCatalogNumbers = (catalogNumber: string | null): string[] =>
    (catalogNumber ?? '')
        .split(',')
        .map((number) => number.trim())
        .filter(Boolean);

export const getPressingKeys = ({
    barcode,
    catalogNumber,
    releaseYear,
}: Pick<ReleaseFields, 'barcode' | 'catalogNumber' | 'releaseYear'>): PressingKeys => ({
    barcode: barcode && normalizeBarcode(barcode),
    catalogKeys: splitCatalogNumbers(catalogNumber).map(getCompactKey),
    releaseYear,
});

export const hasSharedCatalogKey = (first: PressingKeys, second: PressingKeys): boolean =>
    first.catalogKeys.some((key) => second.catalogKeys.includes(key));

export const hasCompatibleYear = (first: PressingKeys, second: PressingKeys): boolean =>
    !first.releaseYear || !second.releaseYear || first.releaseYear === second.releaseYear;
