import { writeAlbums } from '../../../src/services/albums/albumRows';
import type { Runtime } from '../../../src/store/runtime/runtime';
import type { AlbumDraft } from '../../../src/types/album';
import { createAlbum } from '../../../src/utils/albumRevision';

/** Stores `drafts` as pending albums, regardless of the album limit. */
export const insertAlbums = ({ database, services }: Runtime, drafts: AlbumDraft[]) => {
    const context = { ...services, currentTime: services.getCurrentTime(), ownerId: null };
    const albums = drafts.map((draft) => createAlbum(draft, context));
    return database.runTransaction((transaction) => writeAlbums(transaction, albums));
};
