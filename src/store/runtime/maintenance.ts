import type { AlbumService } from '../../services/albums/albumService';
import { purgeDeletedAlbums } from '../../services/albums/deletedAlbums';
import { createCoverDownloader } from '../../services/covers/coverDownloader';
import { buildCoverInventory } from '../../services/covers/coverInventory';
import type { CoverService } from '../../services/covers/coverService';
import { markCoversUnsynced } from '../../services/sync/coverSync';
import type { Unsubscribe } from '../../types/services';
import { isLiveAlbum } from '../../utils/albumRevision';
import { logError } from '../../utils/errors';
import { combineUnsubscribes } from '../../utils/subscriptions';
import { subscribeToResume } from '../connectivityStore';
import type { BaseRuntime } from './baseRuntime';

/** Keeps the table scans of a maintenance run away from the first screen's queries. */
export const MAINTENANCE_DELAY_MS = 5_000;

/**
 * Saves the cover of each written album. After launch and after each resume, also purges expired
 * deletions, deletes unused cover files and downloads the covers that are still missing.
 */
export const startMaintenance = (
    { services, database, connectivityStore }: BaseRuntime,
    albums: AlbumService,
    covers: CoverService,
): Unsubscribe => {
    const downloader = createCoverDownloader(services);
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A photo is saved before its album is, so once one is saved, unused files stay until next launch.
    let canDeleteFiles = true;

    const downloadCovers = (coverUrls: (string | null)[]): void => {
        if (connectivityStore.getState().isOnline) {
            downloader.downloadCovers(coverUrls).catch(logError);
        }
    };

    const runMaintenance = async (): Promise<void> => {
        await purgeDeletedAlbums(database.executor, services.getCurrentTime());
        const fileNames = await services.coverFiles.listFileNames();
        const inventory = await buildCoverInventory(database.executor, fileNames);
        for (const fileName of inventory.unusedFileNames) {
            if (canDeleteFiles) {
                await services.coverFiles.deleteFile(fileName);
            }
        }
        canDeleteFiles = false;
        downloadCovers(inventory.missingUrls);
        // A system backup can restore the database without the cover files.
        await markCoversUnsynced(database.executor, inventory.missingKeys);
    };

    const scheduleMaintenance = (): void => {
        clearTimeout(timer);
        timer = setTimeout(() => runMaintenance().catch(logError), MAINTENANCE_DELAY_MS);
    };

    scheduleMaintenance();
    return combineUnsubscribes([
        subscribeToResume(connectivityStore, scheduleMaintenance),
        covers.subscribe(() => {
            canDeleteFiles = false;
        }),
        albums.subscribe((event) =>
            downloadCovers(event.albums.filter(isLiveAlbum).map(({ coverUrl }) => coverUrl)),
        ),
        () => clearTimeout(timer),
        downloader.clearQueue,
    ]);
};
