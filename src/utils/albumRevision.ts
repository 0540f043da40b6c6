import type { Album, AlbumChanges, AlbumDraft, Track, TrackDraft } from '../types/album';

export const MAX_REVISION_COUNT = 20;

export interface RevisionContext {
    currentTime: number;
    ownerId: string | null;
    createId(): string;
}

const identifyTracks = (
    tracks: TrackDraft[],
    albumId: string,
    { createId }: RevisionContext,
): Track[] => tracks.map((track) => ({ ...track, id: track.id ?? createId(), albumId }));

/** True for an album that shows in a list and counts toward the album limit. */
export const isLiveAlbum = (album: Album): boolean =>
    !album.deleted && album.originalAlbumId === null;

/** True for a deleted album whose content has been erased. */
export const isPurgedAlbum = (album: Album): boolean => album.deleted && !album.title;

/** Returns the index of `version` in the revision history of `album`, or -1. */
export const findRevisionIndex = (album: Album, version: Album): number =>
    album.revisionIds.findIndex((revisionId) => revisionId === version.revisionIds[0]);

/** The server derives the same id, so a version is copied once whichever side detects the conflict. */
export const createConflictCopy = (album: Album): Album => {
    const id = `${album.id}~${album.revisionIds[0]}`;
    return {
        ...album,
        id,
        originalAlbumId: album.id,
        tracks: album.tracks.map((track) => ({ ...track, albumId: id })),
        syncState: 'pending',
        syncError: null,
        syncedRevisionId: null,
    };
};

export const createAlbum = (draft: AlbumDraft, context: RevisionContext): Album => {
    const id = context.createId();
    const timestamp = new Date(context.currentTime).toISOString();
    return {
        // A literal that starts with a spread is slower to extend, which matters in a bulk import.
        syncError: null,
        ...draft,
        id,
        ownerId: context.ownerId,
        tracks: identifyTracks(draft.tracks, id, context),
        addedAt: draft.addedAt ?? timestamp,
        updatedAt: timestamp,
        deleted: false,
        revisionIds: [context.createId()],
        originalAlbumId: null,
        syncState: 'pending',
        syncedRevisionId: null,
    };
};

/** Returns the next version of `album`. Its `updatedAt` increases even if the clock went back. */
export const reviseAlbum = (
    album: Album,
    changes: AlbumChanges,
    context: RevisionContext,
): Album => ({
    ...album,
    ...changes,
    tracks: changes.tracks ? identifyTracks(changes.tracks, album.id, context) : album.tracks,
    updatedAt: new Date(
        Math.max(context.currentTime, Date.parse(album.updatedAt) + 1),
    ).toISOString(),
    revisionIds: [context.createId(), ...album.revisionIds].slice(0, MAX_REVISION_COUNT),
    syncState: 'pending',
    syncError: null,
});

interface FormEdit {
    openedAlbum: Album;
    /** Differs from `openedAlbum` if the album was written while the form was open. */
    storedAlbum: Album;
    changes: AlbumChanges;
}

/**
 * Returns the version that saving a form creates. Its revision history is the opened version's,
 * so the server keeps a version that was synced meanwhile as a conflict copy. A pending version
 * has not reached the server, so its values stay in the fields that the form did not change.
 */
export const applyFormEdit = (
    { openedAlbum, storedAlbum, changes }: FormEdit,
    context: RevisionContext,
): Album => {
    const editedFields = Object.entries(changes).filter(
        ([key, value]) => JSON.stringify(value) !== JSON.stringify(openedAlbum[key as keyof Album]),
    );
    const content = storedAlbum.syncState === 'pending' ? storedAlbum : openedAlbum;
    const { ownerId, updatedAt, syncedRevisionId } = storedAlbum;
    const { revisionIds, deleted } = openedAlbum;
    return reviseAlbum(
        { ...content, ownerId, updatedAt, syncedRevisionId, revisionIds, deleted },
        Object.fromEntries(editedFields),
        context,
    );
};
