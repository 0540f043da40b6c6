import { type AlbumFormat, type AlbumList, type Grade, GRADES } from '../../types/album';
import { GRADE_LABELS } from '../labels';
import { getCompactKey, normalizeText } from '../text';

/** "unspecified" is a description without a medium, such as "Box Set". */
export type Medium = AlbumFormat | 'unspecified' | 'unsupported';

/** Matches one of the whitespace-separated `words`, also in the plural or after a count: "2xLP". */
const createWordPattern = (words: string): RegExp =>
    new RegExp(`^(?:\\d+x?)?(?:${words.trim().split(/\s+/).join('|')})(?:s|x?\\d+)?$`);

const MEDIUM_WORDS: [Medium, RegExp][] = [
    ['cd', createWordPattern('cd cdr cdm cdep mcd dcd sacd hdcd shmcd xrcd dualdisc compactdisc')],
    [
        'vinyl',
        createWordPattern(`lp dlp mlp vinyl vinyle vinilo vinile vinil schallplatte platte
            flexi lathe acetate`),
    ],
    [
        'unsupported',
        createWordPattern(`[ck]ass [ck]ass?ett?[ea] tape mc k7 reel cartridge shellac laserdisc
            dvd dvda bluray vhs minidisc file mp3 flac ced vhd`),
    ],
];
/** A diameter or a speed implies vinyl only when no word names another medium. */
const VINYL_SIZE =
    /(?:^|\D)(?:(?:7|10|12) ?(?:["”″]|''|′′|-?in)|(?:33|45) ?(?:rpm|s?$))|^(?:7|10|12)$|\brecords?\b|\bpicture dis[ck]/i;
const DESCRIPTION_WORD = createWordPattern(`album ep single maxi mini box set boxset double triple
    compilation comp gatefold reissue deluxe limited edition promo mono stereo unknown`);
const PLAIN_FORMAT_KEYS = new Set(['cd', 'compactdisc', 'vinyl', 'lp', 'vinyllp', 'record']);

const LIST_PATTERNS: [AlbumList, RegExp][] = [
    ['collection', /^(?:(?:in|my)?collection|own(?:ed)?|have)$/],
    ['wishlist', /^(?:(?:on|my)?(?:wish|want)(?:list)?|wanted|tobuy)$/],
];
/** Statuses that say more than the list does. */
const LISTS_BY_STATUS = new Map<string, AlbumList>([
    ['forsale', 'collection'],
    ['onorder', 'wishlist'],
    ['ordered', 'wishlist'],
]);
const UNOWNED_STATUS = /^(?:sold|notincollection)$/;

const getWords = (text: string): string[] =>
    normalizeText(text.replaceAll('.', ''))
        .replace(/compact dis[ck]/, 'compactdisc')
        .replace('blu ray', 'bluray')
        .split(' ');

const findNamedMedium = (text: string): Medium | undefined =>
    getWords(text)
        .map((word) => MEDIUM_WORDS.find(([, pattern]) => pattern.test(word))?.[0])
        .find(Boolean);

const findMedia = (text: string): Medium[] => {
    const namedMedia = text.split(/[/&;|]/).flatMap((part) => findNamedMedium(part) ?? []);
    return namedMedia.length === 0 && VINYL_SIZE.test(text) ? ['vinyl'] : namedMedia;
};

/** Returns the first CD or vinyl medium of a set such as "DVD + CD". Unknown text is unsupported. */
export const parseMedium = (text: string): Medium => {
    const media = text.split('+').flatMap(findMedia);
    const format = media.find((medium) => medium === 'cd' || medium === 'vinyl');
    if (format) {
        return format;
    }
    return getWords(text).every((word) => DESCRIPTION_WORD.test(word))
        ? 'unspecified'
        : 'unsupported';
};

/** True when `text` names a format and nothing else, unlike "Double LP". */
export const isPlainFormat = (text: string): boolean => PLAIN_FORMAT_KEYS.has(getCompactKey(text));

export const parseList = (text: string): AlbumList | null => {
    const key = getCompactKey(text);
    return LIST_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
};

export const parseStatusList = (text: string): AlbumList | null =>
    LISTS_BY_STATUS.get(getCompactKey(text)) ?? null;

export const isUnownedStatus = (text: string): boolean => UNOWNED_STATUS.test(getCompactKey(text));

const getGradeKey = (text: string): string =>
    text
        .toLowerCase()
        .replace('plus', '+')
        .replace(/[ .]|-(?=[a-z])/g, '');

const GRADES_BY_KEY = new Map<string, Grade>([
    ...GRADES.flatMap((grade) =>
        [grade, GRADE_LABELS[grade], `${GRADE_LABELS[grade]} (${grade})`].map(
            (name) => [getGradeKey(name), grade] as const,
        ),
    ),
    ...['M-', 'Mint-', 'NM or M-', 'Near Mint (NM or M-)'].map(
        (name) => [getGradeKey(name), 'NM'] as const,
    ),
]);

/** Parses "VG+", "very good plus" or "Very Good Plus (VG+)". */
export const parseGrade = (text: string): Grade | null =>
    GRADES_BY_KEY.get(getGradeKey(text)) ?? null;
