import { createAlbumService } from '../../src/services/albums/albumService';
import { createDatabase } from '../../src/services/database/database';
import { prepareDatabase } from '../../src/services/database/prepareDatabase';
import { albums } from '../../src/services/database/schema/albums';
import type { Services, SqliteConnection } from '../../src/types/services';
import { createListProbe } from './listProbe';
import { getPreviewOptions } from './previewOptions';

/** Applies the preview options `initialAlbums` and `hasListProbe` to `connection`. */
export const configurePreviewDatabase = async (
    connection: SqliteConnection,
    { getCurrentTime, createId }: Pick<Services, 'getCurrentTime' | 'createId'>,
): Promise<void> => {
    const { initialAlbums, hasListProbe } = getPreviewOptions();
    const database = createDatabase(connection);
    const albumService = createAlbumService({
        database,
        getCurrentTime,
        createId,
        isUnlocked: () => true,
        getOwnerId: () => null,
    });
    if (initialAlbums) {
        await prepareDatabase(database);
        if ((await database.executor.$count(albums)) === 0) {
            await albumService.addAlbums(initialAlbums);
        }
    }
    if (hasListProbe) {
        window.gatefoldListProbe = createListProbe(database, albumService);
    }
};
