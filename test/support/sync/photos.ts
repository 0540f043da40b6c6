import type { Device } from './device';

/** A valid PNG of one pixel. */
const PHOTO_BYTES = new Uint8Array(
    Buffer.from(
        'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4z8AAAAMBAQDJ/pLvAAAAAElFTkSuQmCC',
        'base64',
    ),
);

/** Gives the album a custom cover and returns its key. */
export const attachPhoto = async (device: Device, albumId: string, bytes = PHOTO_BYTES) => {
    const customCoverKey = await device.runtime.covers.addCustomCover(bytes);
    await device.editAlbum(albumId, { customCoverKey });
    return customCoverKey;
};
