import type { Album, AlbumDraft } from '../types/album';
import type { BackupAlbum } from '../types/transfer';
import { reviseAlbum, type RevisionContext } from './albumRevision';

export interface RestorePlan {
    /** The albums that are absent from this device, or deleted on it. */
    additions: Album[];
    replacements: { storedAlbum: Album; restoredAlbum: Album }[];
}

export const getBackupAlbum = ({
    ownerId,
    deleted,
    originalAlbumId,
    syncState,
    syncError,
    syncedRevisionId,
    ...backupAlbum
}: Album): BackupAlbum => backupAlbum;

export const getAlbumContent = (album: Album): AlbumDraft => {
    const { id, updatedAt, revisionIds, ...content } = getBackupAlbum(album);
    return content;
};

/**
 * Compares a backup with `storedAlbums` by id. A restored album keeps its `updatedAt` and
 * `revisionIds`, so that an account that holds it, or a later version of it, is not changed.
 */
export const planRestore = (
    backupAlbums: BackupAlbum[],
    storedAlbums: Album[],
    context: RevisionContext,
): RestorePlan => {
    const storedAlbumsById = new Map(storedAlbums.map((album) => [album.id, album]));
    const plan: RestorePlan = { additions: [], replacements: [] };

    for (const backupAlbum of new Map(backupAlbums.map((album) => [album.id, album])).values()) {
        const storedAlbum = storedAlbumsById.get(backupAlbum.id);
        const restoredAlbum: Album = {
            ...backupAlbum,
            ownerId: context.ownerId,
            deleted: false,
            originalAlbumId: null,
            syncState: 'pending',
            syncError: null,
            syncedRevisionId: storedAlbum?.syncedRevisionId ?? null,
        };
        const isBackupNewer = backupAlbum.updatedAt > (storedAlbum?.updatedAt ?? '');
        if (!storedAlbum || (storedAlbum.deleted && isBackupNewer)) {
            plan.additions.push(restoredAlbum);
        } else if (storedAlbum.deleted) {
            // Only a new revision outranks the deletion. Until it is purged, the deleted row's
            // content is at least as recent as the backup's.
            const content = storedAlbum.title ? {} : getAlbumContent(restoredAlbum);
            plan.additions.push({ ...reviseAlbum(storedAlbum, content, context), deleted: false });
        } else if (isBackupNewer) {
            plan.replacements.push({ storedAlbum, restoredAlbum });
        }
    }
    return plan;
};
