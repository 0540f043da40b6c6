import * as fc from 'fast-check';

import {
    getCompactKey,
    getNameKey,
    normalizeText,
    removeUnstorableCharacters,
} from '../../src/utils/text';

it.each([
    ['Björk', 'bjork'],
    ['Røyksopp', 'royksopp'],
    ['AC/DC', 'ac dc'],
    ['What’s Going On', 'whats going on'],
    ['!!!', '!!!'],
])('normalizes "%s"', (input, expected) => {
    expect(normalizeText(input)).toBe(expected);
});

it('normalizes ASCII text as it does with an accent in it', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary-ascii' }), (text) => {
            expect(normalizeText(`${text} e ${text}`)).toBe(normalizeText(`${text} é ${text}`));
        }),
        { seed: 4503 },
    );
});

it('keeps Japanese voicing marks distinct', () => {
    expect(normalizeText('バ')).not.toBe(normalizeText('ハ'));
});

it.each([
    ['The Beatles', 'beatles'],
    ['Beatles, The', 'beatles'],
    ['The The', 'the'],
    ['They Might Be Giants', 'they might be giants'],
    ['Édith Piaf', 'edith piaf'],
    ['Simon & Garfunkel', 'simon and garfunkel'],
])('sorts "%s" as "%s"', (name, expected) => {
    expect(getNameKey(name)).toBe(expected);
});

it.each(['CDP 7912682', 'cdp-791268-2'])('compacts the catalog number "%s"', (input) => {
    expect(getCompactKey(input)).toBe('cdp7912682');
});

it('removes NUL and lone surrogates but keeps emoji', () => {
    expect(removeUnstorableCharacters('a\0b\ud83dc🎷')).toBe('abc🎷');
});
