import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../App';
import { createPhoneServices } from '../src/services/platform/phoneServices';
import type { Services } from '../src/types/services';
import { createBrowserServices } from './browser/browserServices';
import { getPreviewOptions } from './browser/previewOptions';
import { createFakeBilling } from './fakeBilling';
import { DEV_API_PORT } from './ports';

/** The dev server runs on the computer that serves the bundle. */
const createPlatformServices = (): Omit<Services, 'billing'> => {
    if (Platform.OS === 'web') {
        return createBrowserServices(
            getPreviewOptions().apiUrl ?? `http://${window.location.hostname}:${DEV_API_PORT}`,
        );
    }
    const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
    return createPhoneServices(`http://${hostname}:${DEV_API_PORT}`);
};

const platformServices = createPlatformServices();
const services = {
    ...platformServices,
    billing: createFakeBilling(platformServices.settingsStorage),
};

registerRootComponent(() => <App services={services} />);
