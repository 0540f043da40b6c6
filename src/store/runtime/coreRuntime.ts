import { createAlbumListReader, type AlbumListReader } from '../../services/albums/albumListReader';
import { createAlbumService, type AlbumService } from '../../services/albums/albumService';
import { createCoverService, type CoverService } from '../../services/covers/coverService';
import { combineUnsubscribes } from '../../utils/subscriptions';
import { trackConnectivity } from '../connectivityStore';
import type { BaseRuntime, Startable } from './baseRuntime';
import { startMaintenance } from './maintenance';
import { createUnlockRuntime, type UnlockRuntime } from './unlockRuntime';

/** The first key element of every query that reads albums. Each album write invalidates them. */
export const ALBUM_QUERY_KEY = 'albums';

/** The base runtime with the album catalog and its limit. */
export interface CoreRuntime extends BaseRuntime, Startable {
    unlock: UnlockRuntime;
    albums: AlbumService;
    albumListReader: AlbumListReader;
    covers: CoverService;
}

export const createCoreRuntime = async (base: BaseRuntime): Promise<CoreRuntime> => {
    const { services, database, queryClient, connectivityStore } = base;
    const unlock = await createUnlockRuntime(base);
    const covers = createCoverService(services);
    const albums = createAlbumService({
        database,
        getCurrentTime: services.getCurrentTime,
        createId: services.createId,
        isUnlocked: () => unlock.entitlementStore.getState().isUnlocked,
        getOwnerId: base.getUserId,
    });
    const albumListReader = createAlbumListReader(database.executor);

    return {
        ...base,
        unlock,
        albums,
        albumListReader,
        covers,
        start: () =>
            combineUnsubscribes([
                trackConnectivity(connectivityStore, services),
                albums.subscribe(albumListReader.clearCache),
                albums.subscribe(() =>
                    queryClient.invalidateQueries({ queryKey: [ALBUM_QUERY_KEY] }),
                ),
                startMaintenance(base, albums, covers),
                unlock.start(),
                () => queryClient.clear(),
            ]),
    };
};
