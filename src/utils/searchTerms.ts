import { joinDetails } from './labels';
import { countCodePoints, normalizeText } from './text';

/** A search uses either `artist` and `title`, or `catalogNumber`. Unused terms are empty. */
export interface SearchTerms {
    artist: string;
    title: string;
    catalogNumber: string;
}

export const EMPTY_SEARCH_TERMS: SearchTerms = { artist: '', title: '', catalogNumber: '' };
export const MIN_SEARCH_LENGTH = 2;
export const MAX_RECENT_SEARCH_COUNT = 8;

export const trimSearchTerms = ({ artist, title, catalogNumber }: SearchTerms): SearchTerms => ({
    artist: artist.trim(),
    title: title.trim(),
    catalogNumber: catalogNumber.trim(),
});

export const countSearchCharacters = (terms: SearchTerms): number =>
    countCodePoints(Object.values(trimSearchTerms(terms)).join(''));

export const formatSearchTerms = ({ artist, title, catalogNumber }: SearchTerms): string =>
    joinDetails([artist, title, catalogNumber]);

const getSearchKey = ({ artist, title, catalogNumber }: SearchTerms): string =>
    [artist, title, catalogNumber].map(normalizeText).join('\n');

export const prependRecentSearch = (searches: SearchTerms[], terms: SearchTerms): SearchTerms[] =>
    [terms, ...searches.filter((search) => getSearchKey(search) !== getSearchKey(terms))].slice(
        0,
        MAX_RECENT_SEARCH_COUNT,
    );
