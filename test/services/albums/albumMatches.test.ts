import { findAlbumsByBarcode, findMatchingAlbums } from '../../../src/services/albums/albumMatches';
import { buildDraft, buildTracks } from '../../support/factories';
import { startRuntime } from '../../support/startRuntime';

const barcode = '0074646493526';

it('finds a barcode in both lists, the collection first', async () => {
    const { albums, database } = await startRuntime();
    const [wish, copy] = await albums.addAlbums([
        buildDraft({ barcode, list: 'wishlist' }),
        buildDraft({ barcode: '074646493526' }),
        buildDraft({ barcode: '4988006729254' }),
    ]);

    expect(await findAlbumsByBarcode(database.executor, barcode)).toEqual([copy, wish]);
});

it('omits deleted albums', async () => {
    const { albums, database } = await startRuntime();
    const [album] = await albums.addAlbums([buildDraft({ barcode })]);

    await albums.deleteAlbums([album.id]);

    expect(await findAlbumsByBarcode(database.executor, barcode)).toEqual([]);
});

it('matches each release by barcode, or by artist and title in any case', async () => {
    const { albums, database } = await startRuntime();
    const [barcodeMatch, nameMatch] = await albums.addAlbums([
        buildDraft({ title: 'KoB', barcode, tracks: buildTracks(2) }),
        buildDraft({ artist: 'BJORK', title: 'homogenic', list: 'wishlist' }),
        buildDraft({ artist: 'Queen', title: 'Greatest Hits' }),
    ]);

    const matchLists = await findMatchingAlbums(database.executor, [
        buildDraft({ barcode }),
        buildDraft({ artist: 'Björk', title: 'Homogenic' }),
        buildDraft({ artist: 'ABBA', title: 'Greatest Hits' }),
    ]);

    expect(matchLists).toEqual([[barcodeMatch], [nameMatch], []]);
});
