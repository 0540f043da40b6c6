import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
    type ImagePickerAsset,
    type ImagePickerOptions,
} from 'expo-image-picker';

import type { Bytes, PhotoService } from '../../types/services';

const MAX_COVER_EDGE_PIXELS = 1200;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePickerOptions = {
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
};

/** Saves `asset` as a JPEG that fits `MAX_COVER_EDGE_PIXELS` and returns the file's URI. */
const downsizeImage = async ({ uri, width, height }: ImagePickerAsset): Promise<string> => {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_COVER_EDGE_PIXELS) {
        context.resize(
            width >= height ? { width: MAX_COVER_EDGE_PIXELS } : { height: MAX_COVER_EDGE_PIXELS },
        );
    }
    const image = await context.renderAsync();
    const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return savedImage.uri;
};

export const createPhotoService = (readUri: (uri: string) => Promise<Bytes>): PhotoService => ({
    async pickPhoto(source) {
        if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
            return { status: 'denied' };
        }
        const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
        const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
        if (!asset) {
            return { status: 'cancelled' };
        }
        return { status: 'picked', jpegBytes: await readUri(await downsizeImage(asset)) };
    },
});
