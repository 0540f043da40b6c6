import type { AlbumChanges } from '../../src/types/album';
import { planAdditions } from '../../src/utils/additionPlan';
import { findDuplicate, findMovableWish, isCopyOfRelease } from '../../src/utils/ownership';
import { describeCopy, getOtherCopiesTitle } from '../../src/utils/ownershipLabels';
import { buildDraft } from '../support/factories';
import { buildAlbum } from '../support/storedAlbum';

const barcode = '0074646493526';
const otherBarcode = '4988006729254';

type Case = [name: string, stored: AlbumChanges, added: AlbumChanges, expected: boolean];

describe('findDuplicate', () => {
    it.each<Case>([
        ['the same barcode in another format', { barcode, format: 'vinyl' }, { barcode }, true],
        [
            'the UPC-A form of the barcode',
            { barcode: '074646493526', format: 'vinyl' },
            { barcode },
            true,
        ],
        ['an owned barcode added as a wish', { barcode }, { barcode, list: 'wishlist' }, true],
        [
            'another pressing in the same format and list',
            { barcode },
            { barcode: otherBarcode },
            true,
        ],
        ['another format', { format: 'vinyl' }, {}, false],
        ['the same name in the other list', {}, { list: 'wishlist' }, false],
        ['a wish that can be moved', { barcode, list: 'wishlist' }, { barcode }, false],
    ])('handles %s', (_name, stored, added, expected) => {
        expect(findDuplicate(buildDraft(added), [buildAlbum(stored)]) !== undefined).toBe(expected);
    });
});

describe('isCopyOfRelease', () => {
    it.each<Case>([
        ['different barcodes', { barcode }, { barcode: otherBarcode }, false],
        ['different source ids', { sourceId: 'a' }, { sourceId: 'b' }, false],
        [
            'one source id in two formats',
            { sourceId: 'a', format: 'vinyl' },
            { sourceId: 'a' },
            false,
        ],
        [
            'two spellings of a catalog number',
            { catalogNumber: 'cl-1355' },
            { catalogNumber: 'CL 1355' },
            true,
        ],
        [
            'different catalog numbers',
            { catalogNumber: 'CS 8163' },
            { catalogNumber: 'CL 1355' },
            false,
        ],
        ['an album without identifiers', {}, { barcode, sourceId: 'a' }, true],
    ])('handles %s', (_name, stored, release, expected) => {
        expect(isCopyOfRelease(buildDraft(stored), buildDraft(release))).toBe(expected);
    });
});

describe('wishes', () => {
    const vinylWish = buildAlbum({ list: 'wishlist', format: 'vinyl' });
    const cdWish = buildAlbum({ list: 'wishlist' });

    it('prefers the wish in the format being added', () => {
        expect(findMovableWish(buildDraft(), [vinylWish, cdWish])).toBe(cdWish);
    });

    it('offers a wish in another format', () => {
        expect(findMovableWish(buildDraft(), [vinylWish])).toBe(vinylWish);
    });

    it('offers no move when adding to the wish list', () => {
        expect(findMovableWish(buildDraft({ list: 'wishlist' }), [vinylWish])).toBeUndefined();
    });

    it('assigns one wish to only one of two copies', () => {
        const additions = [{ draft: buildDraft() }, { draft: buildDraft({ format: 'vinyl' }) }];

        expect(planAdditions(additions, [[cdWish], [cdWish]]).wishes).toEqual([
            { addition: additions[0], album: cdWish },
        ]);
    });
});

describe('labels', () => {
    it.each<[AlbumChanges, string]>([
        [
            { mediaGrade: 'VG+', sleeveGrade: 'VG', storageLocation: 'Shelf A' },
            'CD · VG+ / VG · Shelf A',
        ],
        [{ list: 'wishlist', maxPrice: '30.00' }, 'CD · Up to $30.00'],
        [{ addedAt: '2026-03-04T10:30:00.000Z' }, 'CD, added Mar 4, 2026'],
    ])('describes %j', (changes, expected) => {
        expect(describeCopy(buildAlbum(changes))).toBe(expected);
    });

    it.each([
        ['cd', 'You own another pressing'],
        ['vinyl', 'You own this on CD'],
    ] as const)('relates an owned CD to a release on %s', (format, expected) => {
        expect(getOtherCopiesTitle(format, [buildAlbum()])).toBe(expected);
    });
});

it('reports a second pressing of an album in one batch as a duplicate', () => {
    const additions = ['US', 'Japan'].map((country) => ({ draft: buildDraft({ country }) }));

    expect(planAdditions(additions, [[], []]).duplicates).toEqual([
        { addition: additions[1], album: null },
    ]);
});
