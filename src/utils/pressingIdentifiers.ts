import type { ReleaseFields } from '../types/album';
import { normalizeBarcode } from './barcode';
import { getCompactKey } from './text';

type Identifiers = Pick<ReleaseFields, 'barcode' | 'catalogNumber'>;

/** A release on two labels has a comma-separated catalog number for each. */
export const splitCatalogNumbers = (catalogNumber: string | null): string[] =>
    (catalogNumber ?? '')
        .split(',')
        .map((number) => number.trim())
        .filter(Boolean);

export const hasSharedCatalogNumber = (first: Identifiers, second: Identifiers): boolean => {
    const firstKeys = splitCatalogNumbers(first.catalogNumber).map(getCompactKey);
    return splitCatalogNumbers(second.catalogNumber).some((number) =>
        firstKeys.includes(getCompactKey(number)),
    );
};

export const hasSameBarcode = (first: Identifiers, second: Identifiers): boolean =>
    first.barcode !== null &&
    second.barcode !== null &&
    normalizeBarcode(first.barcode) === normalizeBarcode(second.barcode);
