import type { Album } from '../types/album';
import type { BackupAlbum } from '../types/transfer';
import { listDifferences } from './albumComparison';
import { getAlbumContent } from './albumContent';
import {
    createConflictCopy,
    findRevisionIndex,
    isPurgedAlbum,
    reviseAlbum,
    type RevisionContext,
} from './albumRevision';

export interface Replacement {
    storedAlbum: Album;
    restoredAlbum: Album;
    /** Holds `storedAlbum` if it has an edit that the backup lacks. */
    conflictCopy: Album | null;
}

export interface RestorePlan {
    /** The albums that are absent from this device, or deleted on it. */
    additions: Album[];
    replacements: Replacement[];
}

/** Returns the live version that replaces `deletedAlbum`. */
const reviveAlbum = (
    deletedAlbum: Album,
    restoredAlbum: Album,
    context: RevisionContext,
): Album => {
    // Index 0 is the deletion, and index 1 is the version that was deleted.
    const wasEditedSinceBackup = findRevisionIndex(deletedAlbum, restoredAlbum) > 1;
    if (wasEditedSinceBackup && !isPurgedAlbum(deletedAlbum)) {
        return { ...reviseAlbum(deletedAlbum, {}, context), deleted: false };
    }
    // Only a new revision outranks a later deletion that an account may hold.
    const canAccountHoldDeletion =
        context.ownerId !== null || deletedAlbum.syncedRevisionId !== null;
    return canAccountHoldDeletion && deletedAlbum.updatedAt >= restoredAlbum.updatedAt
        ? { ...reviseAlbum(deletedAlbum, getAlbumContent(restoredAlbum), context), deleted: false }
        : restoredAlbum;
};

const planReplacement = (storedAlbum: Album, restoredAlbum: Album): Replacement => {
    const hasConcurrentEdit =
        findRevisionIndex(restoredAlbum, storedAlbum) === -1 &&
        listDifferences(storedAlbum, restoredAlbum).length > 0;
    return {
        storedAlbum,
        restoredAlbum,
        conflictCopy: hasConcurrentEdit ? createConflictCopy(storedAlbum) : null,
    };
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
        if (!storedAlbum) {
            plan.additions.push(restoredAlbum);
        } else if (storedAlbum.deleted) {
            plan.additions.push(reviveAlbum(storedAlbum, restoredAlbum, context));
        } else if (backupAlbum.updatedAt > storedAlbum.updatedAt) {
            plan.replacements.push(planReplacement(storedAlbum, restoredAlbum));
        }
    }
    return plan;
};
