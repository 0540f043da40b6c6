import { nanoid } from 'nanoid';

import { createAlbumService } from '../../../src/services/albums/albumService';
import { purgeDeletedAlbums } from '../../../src/services/albums/deletedAlbums';
import { createDatabase } from '../../../src/services/database/database';
import { prepareDatabase } from '../../../src/services/database/prepareDatabase';
import { buildDraft, buildDrafts, buildTracks } from '../../support/factories';
import { openNodeSqlite } from '../../support/nodeSqlite';

const START_TIME = Date.parse('2026-03-04T10:00:00.000Z');
const DAY_MS = 86_400_000;

const createFixture = async ({ isUnlocked = false } = {}) => {
    const database = createDatabase(openNodeSqlite());
    await prepareDatabase(database);
    const clock = { time: START_TIME };
    const albums = createAlbumService({
        database,
        getCurrentTime: () => clock.time,
        createId: nanoid,
        isUnlocked: () => isUnlocked,
        getOwnerId: () => null,
    });
    const [album] = await albums.addAlbums([buildDraft({ tracks: buildTracks(2) })]);
    return { albums, album, clock, database };
};

describe('writes', () => {
    it('reads back every field as it was written', async () => {
        const { albums } = await createFixture();
        const draft = buildDraft({
            title: '["1999"]',
            catalogNumber: '007',
            purchasePrice: '12.50',
            notes: 'Línea 1\n"引用" 🎷',
            rating: 0,
            tracks: buildTracks(2),
        });

        const [album] = await albums.addAlbums([draft]);

        expect(await albums.getAlbum(album.id)).toEqual(album);
    });

    it('marks a new album as pending while signed out', async () => {
        expect((await createFixture()).album.syncState).toBe('pending');
    });

    it('advances updatedAt by 1 ms when the clock went back', async () => {
        const { albums, album, clock } = await createFixture();
        clock.time -= DAY_MS;

        expect((await albums.editAlbum(album, { rating: 4 })).updatedAt).toBe(
            '2026-03-04T10:00:00.001Z',
        );
    });

    it('bases an edit on the revisions of the version that the form opened', async () => {
        const { albums, album } = await createFixture();
        await albums.updateAlbums([album.id], () => ({ notes: 'Written meanwhile' }));

        const editedAlbum = await albums.editAlbum(album, { rating: 4 });

        expect(editedAlbum.revisionIds.slice(1)).toEqual(album.revisionIds);
    });

    it('keeps an unsent write that was made while the form was open', async () => {
        const { albums, album } = await createFixture();
        await albums.enrichAlbums([album.id], () => ({ genre: 'Jazz' }));

        const editedAlbum = await albums.editAlbum(album, { genre: null, rating: 4 });

        expect(editedAlbum).toMatchObject({ genre: 'Jazz', rating: 4 });
    });

    it('keeps at most 20 revision ids', async () => {
        const { albums, album } = await createFixture();
        for (let editCount = 0; editCount < 25; editCount += 1) {
            await albums.updateAlbums([album.id], () => ({}));
        }

        expect((await albums.getAlbum(album.id)).revisionIds).toHaveLength(20);
    });

    it('dates an enrichment 1 ms after the stored version', async () => {
        const { albums, album, clock } = await createFixture();
        clock.time += DAY_MS;

        const [enrichedAlbum] = await albums.enrichAlbums([album.id], () => ({ genre: 'Jazz' }));

        expect(enrichedAlbum.updatedAt).toBe('2026-03-04T10:00:00.001Z');
    });

    it('stores nothing of a write that fails', async () => {
        const { albums } = await createFixture();

        const write = albums.runWrite(async (writer) => {
            await writer.addAlbums(buildDrafts(3));
            throw new Error('Interrupted');
        });

        await expect(write).rejects.toThrow('Interrupted');
        expect(await albums.countAlbums()).toEqual({ collection: 1, wishlist: 0 });
    });
});

describe('album limit', () => {
    it('counts both lists', async () => {
        const { albums } = await createFixture();

        expect(await albums.addAlbums(buildDrafts(100, { list: 'wishlist' }))).toHaveLength(99);
    });

    it('holds for concurrent adds', async () => {
        const { albums } = await createFixture();

        await Promise.all([albums.addAlbums(buildDrafts(60)), albums.addAlbums(buildDrafts(60))]);

        expect((await albums.countAlbums()).collection).toBe(100);
    });

    it('frees a slot when an album is deleted', async () => {
        const { albums, album } = await createFixture();
        await albums.addAlbums(buildDrafts(99));

        await albums.deleteAlbums([album.id]);

        expect(await albums.addAlbums(buildDrafts(2))).toHaveLength(1);
    });

    it('applies to a restore', async () => {
        const { albums, album } = await createFixture();
        await albums.deleteAlbums([album.id]);
        await albums.addAlbums(buildDrafts(100));

        expect(await albums.restoreAlbums([album.id])).toEqual([]);
    });

    it('does not apply once unlocked', async () => {
        const { albums } = await createFixture({ isUnlocked: true });

        expect(await albums.addAlbums(buildDrafts(150))).toHaveLength(150);
    });
});

describe('deleted albums', () => {
    const createFixtureAfterDeletion = async (dayCount: number) => {
        const fixture = await createFixture();
        const [deletedAlbum] = await fixture.albums.deleteAlbums([fixture.album.id]);
        fixture.clock.time += dayCount * DAY_MS;
        await purgeDeletedAlbums(fixture.database.executor, fixture.clock.time);
        return { ...fixture, deletedAlbum };
    };

    it('restores an album with its tracks after 30 days', async () => {
        const { albums, album } = await createFixtureAfterDeletion(30);

        expect(await albums.restoreAlbums([album.id])).toMatchObject([
            { deleted: false, tracks: album.tracks },
        ]);
    });

    it('keeps only the identity of an album after 31 days', async () => {
        const {
            albums,
            deletedAlbum: { id, updatedAt, revisionIds },
        } = await createFixtureAfterDeletion(31);

        expect(await albums.getAlbum(id)).toMatchObject({
            title: '',
            tracks: [],
            deleted: true,
            updatedAt,
            revisionIds,
        });
    });

    it('does not restore a purged album', async () => {
        const { albums, album } = await createFixtureAfterDeletion(31);

        expect(await albums.restoreAlbums([album.id])).toEqual([]);
    });
});
