import {
    countSearchCharacters,
    EMPTY_SEARCH_TERMS,
    MAX_RECENT_SEARCH_COUNT,
    prependRecentSearch,
} from '../../src/utils/searchTerms';

const buildTerms = (artist: string, title = '') => ({ ...EMPTY_SEARCH_TERMS, artist, title });

it('counts the code points of both trimmed fields', () => {
    expect(countSearchCharacters(buildTerms(' X ', '𠮷'))).toBe(2);
});

it('moves a repeated search to the front, ignoring case and accents', () => {
    const searches = [buildTerms('Air'), buildTerms('Björk')];

    expect(prependRecentSearch(searches, buildTerms('bjork'))).toEqual([
        buildTerms('bjork'),
        buildTerms('Air'),
    ]);
});

it('drops the oldest search from a full list', () => {
    const searches = Array.from({ length: MAX_RECENT_SEARCH_COUNT }, (_, index) =>
        buildTerms(`Artist ${index}`),
    );

    expect(prependRecentSearch(searches, buildTerms('Air'))).toEqual([
        buildTerms('Air'),
        ...searches.slice(0, -1),
    ]);
});
