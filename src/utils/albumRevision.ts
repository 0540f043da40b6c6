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

export const createAlbum = (draft: AlbumDraft, context: RevisionContext): Album => {
    const id = context.createId();
    const timestamp = new Date(context.currentTime).toISOString();
    return {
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
        syncError: null,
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
