import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Album } from '../../types/album';
import type { components } from '../../types/api.generated';
import { albums } from '../database/schema/albums';

export type PushResponse = components['schemas']['PushResponse'];
export type PullResponse = components['schemas']['PullResponse'];
export type PulledAlbum = PullResponse['albums'][number];

const buildJsonValue = (column: SQLiteColumn): SQL => {
    switch (column.dataType) {
        case 'json':
            return sql`json(${column})`;
        case 'boolean':
            return sql`json(iif(${column}, 'true', 'false'))`;
        default:
            return sql`${column}`;
    }
};

/**
 * Selects an album as JSON, without the fields that only this phone uses. SQLite renders it off the
 * JavaScript thread, which would otherwise parse and serialize every track.
 */
export const buildPushedAlbumJson = (): SQL<string> => {
    const { ownerId, syncState, syncError, syncedRevisionId, ...columns } = getTableColumns(albums);
    const members = Object.entries(columns).map(
        ([fieldName, column]) => sql`${fieldName}, ${buildJsonValue(column)}`,
    );
    return sql`json_object(${sql.join(members, sql`, `)})`;
};

export const toSyncedAlbum = (album: PulledAlbum, ownerId: string): Album => ({
    ...album,
    ownerId,
    tracks: album.tracks.map((track) => ({ ...track, albumId: album.id })),
    syncState: 'synced',
    syncError: null,
    syncedRevisionId: album.revisionIds[0] ?? null,
});
