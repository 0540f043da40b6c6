import type { Album, AlbumCounts, DeletedAlbum } from '../../types/album';
import type { Services, Unsubscribe } from '../../types/services';
import { createEmitter } from '../../utils/subscriptions';
import type { Database, SqlExecutor } from '../database/database';
import { countFreeSlots, countLiveAlbums, readAlbums } from './albumRows';
import { createAlbumWriter, type AlbumWriter, type AlbumWrites } from './albumWriter';
import { listDeletedAlbums } from './deletedAlbums';

export interface AlbumChangeEvent {
    origin: 'local' | 'sync';
    /** The versions that were written. Empty when rows changed in bulk through SQL. */
    albums: Album[];
}

/** Each write is one transaction. */
export interface AlbumService extends AlbumWrites {
    getAlbum(albumId: string): Promise<Album | null>;
    countAlbums(): Promise<AlbumCounts>;
    /** Returns how many more albums can be added: Infinity once unlocked. */
    countAvailableSlots(): Promise<number>;
    listDeletedAlbums(): Promise<DeletedAlbum[]>;
    /** Runs several writes, and any other statements, in one transaction. */
    runWrite<Result>(callback: (writer: AlbumWriter) => Promise<Result>): Promise<Result>;
    subscribe(listener: (event: AlbumChangeEvent) => void): Unsubscribe;
    /** Reports a committed write that did not go through this service. */
    emitChange(event: AlbumChangeEvent): void;
}

interface AlbumServiceOptions extends Pick<Services, 'getCurrentTime' | 'createId'> {
    database: Database;
    isUnlocked(): boolean;
    getOwnerId(): string | null;
}

export const createAlbumService = ({
    database,
    getCurrentTime,
    createId,
    isUnlocked,
    getOwnerId,
}: AlbumServiceOptions): AlbumService => {
    const { subscribe, emitEvent: emitChange } = createEmitter<AlbumChangeEvent>();

    const countAvailableSlots = async (executor: SqlExecutor): Promise<number> =>
        isUnlocked() ? Infinity : countFreeSlots(executor);

    const runWrite: AlbumService['runWrite'] = async (callback) => {
        const writtenBatches: Album[][] = [];
        const result = await database.runTransaction((transaction) =>
            callback(
                createAlbumWriter({
                    transaction,
                    context: { currentTime: getCurrentTime(), ownerId: getOwnerId(), createId },
                    countAvailableSlots,
                    onWrite: (albums) => writtenBatches.push(albums),
                }),
            ),
        );
        const albums = writtenBatches.flat();
        if (albums.length > 0) {
            emitChange({ origin: 'local', albums });
        }
        return result;
    };

    return {
        getAlbum: async (albumId) => (await readAlbums(database.executor, [albumId]))[0] ?? null,
        countAlbums: () => countLiveAlbums(database.executor),
        countAvailableSlots: () => countAvailableSlots(database.executor),
        listDeletedAlbums: () => listDeletedAlbums(database.executor, getCurrentTime()),
        addAlbums: (...args) => runWrite((writer) => writer.addAlbums(...args)),
        editAlbum: (...args) => runWrite((writer) => writer.editAlbum(...args)),
        updateAlbums: (...args) => runWrite((writer) => writer.updateAlbums(...args)),
        enrichAlbums: (...args) => runWrite((writer) => writer.enrichAlbums(...args)),
        deleteAlbums: (...args) => runWrite((writer) => writer.deleteAlbums(...args)),
        restoreAlbums: (...args) => runWrite((writer) => writer.restoreAlbums(...args)),
        runWrite,
        subscribe,
        emitChange,
    };
};
