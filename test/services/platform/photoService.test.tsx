import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createPhotoService } from '../../../src/services/platform/photoService';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));

it.each([
    [1200, 1200, []],
    [1201, 1200, [{ width: 1200 }]],
    [6000, 8000, [{ height: 1200 }]],
])('resizes a photo of %i x %i pixels with %j', async (width, height, expectedSizes) => {
    const resize = jest.fn();
    const renderAsync = async () => ({ saveAsync: async () => ({ uri: 'file:///cover.jpg' }) });
    jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize, renderAsync });
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
        assets: [{ uri: 'file:///photo.heic', width, height }],
    });

    await createPhotoService(async () => new Uint8Array()).pickPhoto('library');

    expect(resize.mock.calls.flat()).toEqual(expectedSizes);
});
