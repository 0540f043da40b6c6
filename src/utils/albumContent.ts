import type { Album, AlbumDraft } from '../types/album';
import type { BackupAlbum } from '../types/transfer';

export const getBackupAlbum = ({
    ownerId,
    deleted,
    originalAlbumId,
    syncState,
    syncError,
    syncedRevisionId,
    ...backupAlbum
}: Album): BackupAlbum => backupAlbum;

/** Returns `album` without its identity, version and sync state. */
export const getAlbumContent = (album: Album): AlbumDraft => {
    const { id, updatedAt, revisionIds, ...content } = getBackupAlbum(album);
    return content;
};
