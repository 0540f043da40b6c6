import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { customRandom, urlAlphabet } from 'nanoid';

import type { Bytes, DeviceLocale, Services } from '../../types/services';
import { createApiClient } from '../api/apiClient';
import { createLiveUpdateService } from '../api/liveUpdateService';
import { createLookupService } from '../api/lookupService';
import { createHapticService } from './hapticService';
import { openSqliteConnection } from './sqliteConnection';
import { createForegroundFlag, createOnlineFlag } from './systemFlags';

const ID_LENGTH = 21;

type PortableServices = Omit<
    Services,
    | 'secretStorage'
    | 'coverFiles'
    | 'documents'
    | 'photos'
    | 'links'
    | 'billing'
    | 'setNativeAppearance'
>;

const getDeviceLocale = (): DeviceLocale => {
    const [locale] = getLocales();
    return {
        languageTag: locale.languageTag,
        decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
        currency: locale.currencyCode ?? 'USD',
    };
};

const hashBytes = async (bytes: Bytes): Promise<string> => {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
};

const sendRequest = (request: Request): Promise<Response> => fetch(request);

/** Creates the services that need no keychain, file system or app store. */
export const createPortableServices = (apiUrl: string): PortableServices => ({
    apiUrl,
    fetch: sendRequest,
    openDatabase: openSqliteConnection,
    settingsStorage: AsyncStorage,
    haptics: createHapticService(),
    lookup: createLookupService(createApiClient({ apiUrl, fetch: sendRequest })),
    liveUpdates: createLiveUpdateService(apiUrl),
    online: createOnlineFlag(),
    foreground: createForegroundFlag(),
    locale: getDeviceLocale(),
    getCurrentTime: () => Date.now(),
    createId: customRandom(urlAlphabet, ID_LENGTH, (byteCount) =>
        getRandomValues(new Uint8Array(byteCount)),
    ),
    hashBytes,
});
