const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`\u2018\u2019\u02bc]/g;
const NON_WORD_CHARACTERS = /[^\p{L}\p{N}\p{M}]+/gu;

const NON_ASCII_CHARACTER = /[^\0-\x7f]/;
/** Omits a lone space, which needs no replacement. */
const NON_WORD_ASCII_CHARACTERS = /[^a-z0-9]{2,}|[^a-z0-9 ]/g;

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
    æ: 'ae',
    ð: 'd',
    đ: 'd',
    ı: 'i',
    ł: 'l',
    ø: 'o',
    œ: 'oe',
    ß: 'ss',
    þ: 'th',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

const isAscii = (text: string): boolean => !NON_ASCII_CHARACTER.test(text);

const foldText = (text: string): string =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);

/**
 * Folds case, accents and character width, and reduces punctuation to single spaces.
 * Text that consists of punctuation alone, such as "!!!", keeps it.
 */
export const normalizeText = (text: string): string => {
    const foldedText = isAscii(text) ? text.toLowerCase() : foldText(text);
    const joinedText = foldedText.replace(APOSTROPHES, '');
    // Most text is ASCII by now, and does not need the slower Unicode character classes.
    const separators = isAscii(joinedText) ? NON_WORD_ASCII_CHARACTERS : NON_WORD_CHARACTERS;
    return joinedText.replace(separators, ' ').trim() || foldedText.trim();
};

/** Returns the key that an artist or title is sorted and matched by: "The Beatles" is "beatles". */
export const getNameKey = (name: string): string =>
    normalizeText(name.replace(/,\s*the\s*$/i, '').replaceAll(' & ', ' and ')).replace(/^the /, '');

/** Returns one key for "CDP 7912682", "cdp-791268-2" and "CDP7912682". */
export const getCompactKey = (text: string): string => normalizeText(text).replaceAll(' ', '');

export const countCodePoints = (text: string): number => [...text].length;

/** Returns the 32-bit FNV-1a hash of the code points of `text`. */
export const hashText = (text: string): number => {
    let hash = 0x811c9dc5;
    for (const character of text) {
        hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), 0x01000193);
    }
    return hash >>> 0;
};

/** Removes NUL and lone surrogates, which PostgreSQL rejects. */
export const removeUnstorableCharacters = (text: string): string =>
    text.replace(/[\0\p{Surrogate}]/gu, '');
