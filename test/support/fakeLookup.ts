import type { LookupQuery, LookupResult } from '../../src/types/lookup';
import type { LookupService } from '../../src/types/services';
import { normalizeBarcode } from '../../src/utils/barcode';
import { getCompactKey, normalizeText } from '../../src/utils/text';

const PAGE_SIZE = 25;

export interface FakeLookup extends LookupService {
    releases: LookupResult[];
    queries: LookupQuery[];
    /** While set, every lookup rejects with it. */
    error: Error | null;
}

const containsText = (value: string, queryText = ''): boolean =>
    normalizeText(value).includes(normalizeText(queryText));

const matchesQuery = (release: LookupResult, query: LookupQuery): boolean =>
    (!query.barcode || release.barcode === normalizeBarcode(query.barcode)) &&
    (!query.catalogNumber ||
        getCompactKey(release.catalogNumber ?? '') === getCompactKey(query.catalogNumber)) &&
    (!query.format || release.format === query.format) &&
    containsText(release.artist, query.artist) &&
    containsText(release.title, query.title);

export const createFakeLookup = (releases: LookupResult[] = []): FakeLookup => {
    const lookup: FakeLookup = {
        releases,
        queries: [],
        error: null,
        async findReleases(query) {
            lookup.queries.push(query);
            if (lookup.error) {
                throw lookup.error;
            }
            const matches = lookup.releases.filter((release) => matchesQuery(release, query));
            const endIndex = (query.offset ?? 0) + PAGE_SIZE;
            return {
                results: matches.slice(query.offset, endIndex),
                nextOffset: endIndex < matches.length ? endIndex : null,
            };
        },
    };
    return lookup;
};
