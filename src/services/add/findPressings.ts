import type { LookupResult } from '../../types/lookup';
import type { LookupService } from '../../types/services';

const MAX_PRESSING_COUNT = 100;

/** Returns the releases that share `barcode`, from as many pages as they fill. */
export const findPressings = async (
    lookup: LookupService,
    barcode: string,
    signal: AbortSignal,
): Promise<LookupResult[]> => {
    let page = await lookup.findReleases({ barcode }, signal);
    const pressings = [...page.results];
    while (page.nextOffset !== null && pressings.length < MAX_PRESSING_COUNT) {
        page = await lookup.findReleases({ barcode, offset: page.nextOffset }, signal);
        pressings.push(...page.results);
    }
    return pressings;
};
