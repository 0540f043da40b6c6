import { createAlbumService } from '../../src/services/albums/albumService';
import { createDatabase } from '../../src/services/database/database';
import { prepareDatabase } from '../../src/services/database/prepareDatabase';
import { albums } from '../../src/services/database/schema/albums';
import type { AlbumDraft } from '../../src/types/album';
import type { Services, SqliteConnection } from '../../src/types/services';

/** Adds `drafts` if the database holds no album yet. */
export const seedDatabase = async (
    connection: SqliteConnection,
    drafts: AlbumDraft[],
    { getCurrentTime, createId }: Pick<Services, 'getCurrentTime' | 'createId'>,
): Promise<void> => {
    const database = createDatabase(connection);
    await prepareDatabase(database);
    if ((await database.executor.$count(albums)) === 0) {
        const albumService = createAlbumService({
            database,
            getCurrentTime,
            createId,
            isUnlocked: () => true,
            getOwnerId: () => null,
        });
        await albumService.addAlbums(drafts);
    }
};
