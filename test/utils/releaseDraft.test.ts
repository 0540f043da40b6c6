import { createReleaseDraft, mergeWishWithCopy } from '../../src/utils/releaseDraft';
import { buildDraft, buildLookupResult, buildTracks } from '../support/factories';
import { buildAlbum } from '../support/storedAlbum';

describe('createReleaseDraft', () => {
    const release = buildLookupResult();
    const copy = { list: 'collection', format: 'cd', currency: 'EUR' } as const;

    it('takes every field of the release', () => {
        expect(createReleaseDraft(release, copy)).toMatchObject({ ...release, ...copy });
    });

    it('keeps a scanned barcode that the release does not have', () => {
        expect(createReleaseDraft(release, { ...copy, barcode: '4006381333931' }).barcode).toBe(
            '4006381333931',
        );
    });

    it("omits a CD's identifiers from a copy on vinyl", () => {
        expect(createReleaseDraft(release, { ...copy, format: 'vinyl' })).toMatchObject({
            format: 'vinyl',
            barcode: null,
            catalogNumber: null,
            tracks: release.tracks,
        });
    });

    it('keeps the identifiers when the format of a scanned release is corrected', () => {
        expect(
            createReleaseDraft(release, { ...copy, format: 'vinyl', barcode: release.barcode }),
        ).toMatchObject({ ...release, format: 'vinyl' });
    });
});

describe('mergeWishWithCopy', () => {
    const personalFields = { notes: 'Mono, please', rating: 5, maxPrice: '30.00', currency: 'EUR' };
    const wish = buildAlbum({
        ...personalFields,
        list: 'wishlist',
        format: 'vinyl',
        catalogNumber: 'CL 1355',
        coverUrl: 'https://covers.example/wish.jpg',
        tracks: buildTracks(5),
    });

    it('takes the release fields from the copy and the personal fields from the wish', () => {
        const releaseFields = { ...buildLookupResult(), format: 'cd' } as const;

        expect(mergeWishWithCopy(wish, buildDraft(releaseFields))).toMatchObject({
            ...releaseFields,
            ...personalFields,
            list: 'collection',
        });
    });

    it("keeps the wish's cover and tracks, but not its pressing, for a manually entered copy", () => {
        expect(mergeWishWithCopy(wish, buildDraft())).toMatchObject({
            coverUrl: wish.coverUrl,
            tracks: wish.tracks,
            catalogNumber: null,
        });
    });

    it('keeps the personal fields that were entered for the copy', () => {
        const copy = buildDraft({ notes: 'Sealed', purchasePrice: '12.50', currency: 'EUR' });

        expect(mergeWishWithCopy(wish, copy)).toMatchObject({
            notes: 'Mono, please\nSealed',
            purchasePrice: '12.50',
        });
    });
});
