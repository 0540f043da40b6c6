import type { Album, AlbumChanges, AlbumDraft } from '../../types/album';
import {
    applyFormEdit,
    createAlbum,
    isPurgedAlbum,
    reviseAlbum,
    type RevisionContext,
} from '../../utils/albumRevision';
import type { SqlExecutor } from '../database/database';
import { readAlbums, writeAlbums, type ProgressListener } from './albumRows';

/** Returns the changes to make to the stored `album`, or null to leave it as it is. */
export type ChangeSelector = (album: Album) => AlbumChanges | null;

/** Local writes. Each returns the versions that it stored. */
export interface AlbumWrites {
    /** Adds the leading `drafts` that fit the album limit. */
    addAlbums(drafts: AlbumDraft[], onProgress?: ProgressListener): Promise<Album[]>;
    /** Saves a form. `openedAlbum` is the version that the form showed. */
    editAlbum(openedAlbum: Album, changes: AlbumChanges): Promise<Album>;
    updateAlbums(albumIds: string[], selectChanges: ChangeSelector): Promise<Album[]>;
    /** Like `updateAlbums`, but 1 ms after the stored version, so a person's edit elsewhere wins. */
    enrichAlbums(albumIds: string[], selectChanges: ChangeSelector): Promise<Album[]>;
    deleteAlbums(albumIds: string[]): Promise<Album[]>;
    /** Restores the deleted albums that fit the album limit. */
    restoreAlbums(albumIds: string[]): Promise<Album[]>;
}

export interface AlbumWriter extends AlbumWrites {
    transaction: SqlExecutor;
    /** Stores the leading `albums` that fit the album limit. None of them may be live already. */
    insertWithinLimit(albums: Album[], onProgress?: ProgressListener): Promise<Album[]>;
    /** Stores `albums` as they are. None of them may become live: see `insertWithinLimit`. */
    storeAlbums(albums: Album[]): Promise<Album[]>;
}

interface AlbumWriterOptions {
    transaction: SqlExecutor;
    context: RevisionContext;
    countAvailableSlots(executor: SqlExecutor): Promise<number>;
    onWrite(albums: Album[]): void;
}

export const createAlbumWriter = ({
    transaction,
    context,
    countAvailableSlots,
    onWrite,
}: AlbumWriterOptions): AlbumWriter => {
    const storeAlbums = async (
        albums: Album[],
        onProgress?: ProgressListener,
    ): Promise<Album[]> => {
        await writeAlbums(transaction, albums, onProgress);
        onWrite(albums);
        return albums;
    };

    // Every way of adding or restoring an album goes through this function.
    const insertWithinLimit: AlbumWriter['insertWithinLimit'] = async (albums, onProgress) =>
        storeAlbums(albums.slice(0, await countAvailableSlots(transaction)), onProgress);

    const reviseStoredAlbums = async (
        albumIds: string[],
        selectChanges: ChangeSelector,
        revisionContext = context,
    ): Promise<Album[]> =>
        (await readAlbums(transaction, albumIds)).flatMap((album) => {
            const changes = selectChanges(album);
            return changes ? [reviseAlbum(album, changes, revisionContext)] : [];
        });

    const reviseDeletedFlag = async (albumIds: string[], deleted: boolean): Promise<Album[]> => {
        const albums = await reviseStoredAlbums(albumIds, (album) =>
            album.deleted !== deleted && !isPurgedAlbum(album) ? {} : null,
        );
        return albums.map((album) => ({ ...album, deleted }));
    };

    return {
        transaction,
        insertWithinLimit,
        storeAlbums,
        addAlbums: (drafts, onProgress) =>
            insertWithinLimit(
                drafts.map((draft) => createAlbum(draft, context)),
                onProgress,
            ),
        async editAlbum(openedAlbum, changes) {
            const [storedAlbum = openedAlbum] = await readAlbums(transaction, [openedAlbum.id]);
            const album = applyFormEdit({ openedAlbum, storedAlbum, changes }, context);
            await storeAlbums([album]);
            return album;
        },
        updateAlbums: async (albumIds, selectChanges) =>
            storeAlbums(await reviseStoredAlbums(albumIds, selectChanges)),
        enrichAlbums: async (albumIds, selectChanges) =>
            storeAlbums(
                await reviseStoredAlbums(albumIds, selectChanges, { ...context, currentTime: 0 }),
            ),
        deleteAlbums: async (albumIds) => storeAlbums(await reviseDeletedFlag(albumIds, true)),
        restoreAlbums: async (albumIds) =>
            insertWithinLimit(await reviseDeletedFlag(albumIds, false)),
    };
};
