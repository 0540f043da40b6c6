import {
    createAlbumFormSchema,
    getAlbumFormValues,
    type AlbumFormValues,
} from '../../src/utils/albumForm';
import { getMaxReleaseYear } from '../../src/utils/limits';
import { buildDraft } from '../support/factories';

const parseForm = (changes: Partial<AlbumFormValues>) =>
    createAlbumFormSchema('.').safeParse({ ...getAlbumFormValues(buildDraft(), '.'), ...changes });

it.each<[keyof AlbumFormValues, string, string]>([
    ['artist', 'blank', '  '],
    ['title', '201 characters', 'a'.repeat(201)],
    ['releaseYear', '1899', '1899'],
    ['releaseYear', 'two years ahead', String(getMaxReleaseYear() + 1)],
    ['purchasePrice', 'negative', '-1'],
    ['barcode', 'a wrong check digit', '074646493527'],
    ['currency', 'a symbol', '$'],
    ['notes', '10,001 characters', 'a'.repeat(10_001)],
])('refuses %s: %s', (field, _case, value) => {
    expect(parseForm({ [field]: value }).error?.issues[0].path).toEqual([field]);
});

it.each<[keyof AlbumFormValues, string, string]>([
    ['title', '200 emoji', '🎷'.repeat(200)],
    ['releaseYear', '1900', '1900'],
    ['releaseYear', 'next year', String(getMaxReleaseYear())],
    ['purchasePrice', 'zero', '0'],
    ['notes', '10,000 characters', 'a'.repeat(10_000)],
])('accepts %s: %s', (field, _case, value) => {
    expect(parseForm({ [field]: value }).success).toBe(true);
});

it('trims text', () => {
    expect(parseForm({ artist: ' Air ' }).data?.artist).toBe('Air');
});

it('stores a blank optional field as null', () => {
    expect(parseForm({ label: ' ' }).data?.label).toBeNull();
});

it.each(['.', ','] as const)(
    'returns untouched fields unchanged with the separator "%s"',
    (separator) => {
        const draft = buildDraft({
            barcode: '0074646493526',
            purchasePrice: '1.234',
            releaseYear: 1959,
            rating: 0,
        });

        const fields = createAlbumFormSchema(separator).parse(getAlbumFormValues(draft, separator));

        expect({ ...fields, tracks: [] }).toEqual(draft);
    },
);
