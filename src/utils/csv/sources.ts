import type { AlbumList } from '../../types/album';
import type { CsvField, CsvSource } from '../../types/csvImport';
import type { DecimalSeparator } from '../price';
import { getCompactKey } from '../text';
import { getHeaderKey } from './headerAliases';
import { unescapeText } from './textEscaping';

export interface SourceConventions {
    name: string;
    /** Rewrites a cell from the source's notation. An empty result means "no value". */
    cleanValue: (value: string, field: CsvField) => string;
    /** The list that the whole file describes. */
    list?: AlbumList;
    /** What a column without a header holds. */
    unnamedColumnField?: CsvField;
    /** Precedes the name of a user-defined column. */
    customHeaderPrefix?: RegExp;
    decimalSeparator?: DecimalSeparator;
    /** True when even a bare "LP" or "CD" describes the edition. */
    isFormatEdition?: boolean;
    allowsTenPointRatings?: boolean;
}

const DISCOGS_NAME_SUFFIX = /(?: \(\d{1,3}\)|\b\*)(?=$|[ ,])/g;
const DISCOGS_EMPTY_ITEM = /^(?:none$|not on label\b)/i;

const CLZ_HEADER_KEYS = [
    'catno',
    'myrating',
    'releasedate',
    'length',
    'purchasestore',
    'storagedevice',
    'packagesleevecondition',
];
const MIN_CLZ_HEADER_COUNT = 3;
const GATEFOLD_HEADER_KEYS = ['list', 'edition', 'sleevegrade', 'maxprice', 'dateadded'];

/** Only the notes keep line breaks and tabs. */
const collapseWhitespace = (value: string, field: CsvField): string =>
    field === 'notes' ? value.replaceAll('\u00a0', ' ') : value.replace(/\s+/g, ' ');

/** Discogs writes one item for each label credit, so "ATCO, ATCO" is one label. */
const cleanDiscogsList = (value: string): string => {
    const items = value.split(', ').filter((item) => !DISCOGS_EMPTY_ITEM.test(item));
    if (items.length < 2) {
        return items.join('');
    }
    const unusedKeys = new Set(items.map(getCompactKey));
    return items.filter((item) => unusedKeys.delete(getCompactKey(item))).join(', ');
};

const cleanDiscogsValue = (rawValue: string, field: CsvField): string => {
    const value = collapseWhitespace(rawValue, field);
    switch (field) {
        case 'artist':
            return value.replace(DISCOGS_NAME_SUFFIX, '').replace(/^([^,]+), The$/, 'The $1');
        case 'label':
            return cleanDiscogsList(value.replace(DISCOGS_NAME_SUFFIX, ''));
        case 'catalogNumber':
            return cleanDiscogsList(value);
        case 'releaseYear':
        case 'rating':
            return Number(value) === 0 ? '' : value;
        case 'storageLocation':
            return getCompactKey(value) === 'uncategorized' ? '' : value;
        default:
            return value;
    }
};

const cleanClzValue = (rawValue: string, field: CsvField): string => {
    const value = collapseWhitespace(rawValue, field);
    switch (field) {
        case 'rating':
            return Number(value) === 0 ? '' : value;
        case 'artist':
        case 'genre':
        case 'label':
            return value.replaceAll(' | ', ', ');
        default:
            return value;
    }
};

export const SOURCE_CONVENTIONS: Record<CsvSource, SourceConventions> = {
    discogsCollection: {
        name: 'Discogs collection',
        cleanValue: cleanDiscogsValue,
        list: 'collection',
        customHeaderPrefix: /^collection /i,
        isFormatEdition: true,
    },
    discogsWantlist: {
        name: 'Discogs wantlist',
        cleanValue: cleanDiscogsValue,
        list: 'wishlist',
        unnamedColumnField: 'addedAt',
        isFormatEdition: true,
    },
    clz: { name: 'CLZ Music export', cleanValue: cleanClzValue, allowsTenPointRatings: true },
    gatefold: { name: 'Gatefold export', cleanValue: unescapeText, decimalSeparator: '.' },
    spreadsheet: { name: 'Spreadsheet', cleanValue: collapseWhitespace },
};

export const detectSource = (headers: string[]): CsvSource => {
    const keys = new Set(headers.map(getHeaderKey));
    if (keys.has('releaseid') && keys.has('catalog')) {
        const isWantlist = keys.has('notes') && !keys.has('collectionfolder');
        return isWantlist ? 'discogsWantlist' : 'discogsCollection';
    }
    if (GATEFOLD_HEADER_KEYS.every((key) => keys.has(key))) {
        return 'gatefold';
    }
    // CLZ lets the user choose the exported columns, so no single header is required.
    const clzHeaderCount = CLZ_HEADER_KEYS.filter((key) => keys.has(key)).length;
    return keys.has('collectionstatus') || clzHeaderCount >= MIN_CLZ_HEADER_COUNT
        ? 'clz'
        : 'spreadsheet';
};
