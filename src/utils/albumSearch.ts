import type { AlbumListItem, SearchDetails } from '../types/albumList';
import { normalizeBarcode } from './barcode';
import { getCompactKey, normalizeText } from './text';

type AlbumNames = Pick<AlbumListItem, 'artist' | 'title'>;

export interface SearchMatch {
    field: keyof SearchDetails;
    text: string;
}

const PUNCTUATION_WITHIN_WORD = /[/.\-\u2010]/g;

export const getSearchTerms = (searchText: string): string[] => [
    ...new Set(normalizeText(searchText).split(/\s+/).filter(Boolean)),
];

/**
 * Returns the words of the artist and title, each after a space. It includes the spellings that
 * people also type: "acdc" for "AC/DC", and "and" for "&".
 */
export const buildNameText = ({ artist, title }: AlbumNames): string => {
    const spellings = [artist, title].flatMap((name) => [
        name,
        name.replace(PUNCTUATION_WITHIN_WORD, '').replaceAll('&', ' and '),
    ]);
    return ` ${[...new Set(spellings)].map(normalizeText).join(' ')}`;
};

/** Returns the normalized text of every value in `details`. */
export const buildDetailText = (details: SearchDetails): string =>
    normalizeText(
        [
            details.label,
            details.catalogNumber && getCompactKey(details.catalogNumber),
            ...new Set([details.barcode, details.barcode && normalizeBarcode(details.barcode)]),
            details.storageLocation,
            details.notes,
            ...details.tracks.map(({ title }) => title),
        ].join(' '),
    );

const listMatchCandidates = ({ tracks, ...fields }: SearchDetails): SearchMatch[] => [
    ...tracks.map(({ title }) => ({ field: 'tracks' as const, text: title })),
    ...(['label', 'catalogNumber', 'storageLocation', 'barcode', 'notes'] as const).map(
        (field) => ({ field, text: fields[field] ?? '' }),
    ),
];

/** Scores 2 for each term that starts a word of `text`, and 1 for each other term in `text`. */
const scoreText = (text: string, terms: string[]): number => {
    const words = ` ${normalizeText(text)}`;
    const compactText = words.replaceAll(' ', '');
    return terms.reduce(
        (score, term) =>
            score + Number(words.includes(` ${term}`)) + Number(compactText.includes(term)),
        0,
    );
};

/** Returns the track or field that best explains why `item` matches `searchText`. */
export const findSearchMatch = (
    item: AlbumNames & Pick<AlbumListItem, 'searchDetails'>,
    searchText: string,
): SearchMatch | null => {
    if (!item.searchDetails) {
        return null;
    }
    const nameText = buildNameText(item);
    const terms = getSearchTerms(searchText);
    const unexplainedTerms = terms.filter((term) => !nameText.includes(term));
    if (unexplainedTerms.length === 0) {
        return null;
    }
    let bestMatch: SearchMatch | null = null;
    let bestScore = 0;
    for (const candidate of listMatchCandidates(item.searchDetails)) {
        const score =
            scoreText(candidate.text, unexplainedTerms) && scoreText(candidate.text, terms);
        if (score > bestScore) {
            bestMatch = candidate;
            bestScore = score;
        }
    }
    return bestMatch;
};
