import type { CoverSource } from '../../types/album';
import type { Bytes, Services, Unsubscribe } from '../../types/services';
import {
    getCustomCoverFileName,
    getProviderCoverFileName,
    isWebUrl,
} from '../../utils/coverFileNames';
import { createEmitter } from '../../utils/subscriptions';

export interface CoverService {
    /** Returns the user's photo, else the saved provider cover, else the provider's URL. */
    getCoverUri(album: CoverSource): string | null;
    /** Saves a new photo and returns its `customCoverKey`. */
    addCustomCover(bytes: Bytes): Promise<string>;
    /** Saves a photo that already has a key, as one from the server or a backup does. */
    writeCustomCover(key: string, bytes: Bytes): Promise<void>;
    hasCustomCover(key: string): boolean;
    openCustomCover(key: string): Promise<Blob | null>;
    /** Calls `listener` after a custom cover is saved. */
    subscribe(listener: () => void): Unsubscribe;
}

export const createCoverService = ({
    coverFiles,
    hashBytes,
}: Pick<Services, 'coverFiles' | 'hashBytes'>): CoverService => {
    const { subscribe, emitEvent } = createEmitter();

    const getCustomCoverUri = (key: string): string | null =>
        coverFiles.getUri(getCustomCoverFileName(key));

    const getProviderCoverUri = (coverUrl: string | null): string | null =>
        isWebUrl(coverUrl)
            ? (coverFiles.getUri(getProviderCoverFileName(coverUrl)) ?? coverUrl)
            : null;

    const writeCustomCover = async (key: string, bytes: Bytes): Promise<void> => {
        await coverFiles.writeFile(getCustomCoverFileName(key), bytes);
        emitEvent();
    };

    return {
        getCoverUri: ({ customCoverKey, coverUrl }) =>
            (customCoverKey && getCustomCoverUri(customCoverKey)) || getProviderCoverUri(coverUrl),
        async addCustomCover(bytes) {
            const key = await hashBytes(bytes);
            await writeCustomCover(key, bytes);
            return key;
        },
        writeCustomCover,
        hasCustomCover: (key) => getCustomCoverUri(key) !== null,
        openCustomCover: (key) => coverFiles.openFile(getCustomCoverFileName(key)),
        subscribe,
    };
};
