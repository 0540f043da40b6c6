import type { Album } from '../../types/album';
import type { components } from '../../types/api.generated';

export type PushedAlbum = components['schemas']['PushRequest']['albums'][number];
export type PushResponse = components['schemas']['PushResponse'];
export type PullResponse = components['schemas']['PullResponse'];
export type PulledAlbum = PullResponse['albums'][number];

/** Drops the fields that only this phone uses. */
export const toPushedAlbum = ({
    ownerId,
    syncState,
    syncError,
    syncedRevisionId,
    tracks,
    ...fields
}: Album): PushedAlbum => ({
    ...fields,
    tracks: tracks.map(({ albumId, ...trackFields }) => trackFields),
});

export const toSyncedAlbum = (album: PulledAlbum, ownerId: string): Album => ({
    ...album,
    ownerId,
    tracks: album.tracks.map((track) => ({ albumId: album.id, ...track })),
    syncState: 'synced',
    syncError: null,
    syncedRevisionId: album.revisionIds[0] ?? null,
});
