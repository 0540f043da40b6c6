import { Linking } from 'react-native';

import type { PhotoSource } from '../types/services';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/** Returns a function that picks and saves a photo. It resolves with the cover key, or null. */
export const useCoverPhoto = (): ((source: PhotoSource) => Promise<string | null>) => {
    const { services, covers } = useRuntime();
    const { requestConfirmation, showError } = useFeedback();

    const offerSettings = async (): Promise<void> => {
        const isConfirmed = await requestConfirmation({
            title: 'Camera access is off',
            message: 'Turn it on in Settings to photograph a cover, or choose a photo instead.',
            confirmLabel: 'Open Settings',
        });
        if (isConfirmed) {
            await Linking.openSettings();
        }
    };

    return async (source) => {
        try {
            const result = await services.photos.pickPhoto(source);
            if (result.status === 'picked') {
                return await covers.addCustomCover(result.jpegBytes);
            }
            if (result.status === 'denied') {
                await offerSettings();
            }
        } catch (error) {
            showError(error);
        }
        return null;
    };
};
