import { File } from 'expo-file-system';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Appearance } from 'react-native';

import type { Services } from '../../types/services';
import { createCoverFileService } from './coverFileService';
import { createDocumentService } from './documentService';
import { createLinkService } from './linkService';
import { createPhotoService } from './photoService';
import { createPortableServices } from './portableServices';
import { createStoreBilling } from './storeBilling';

export const createPhoneServices = (apiUrl: string): Services => ({
    ...createPortableServices(apiUrl),
    secretStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    coverFiles: createCoverFileService(),
    documents: createDocumentService(),
    photos: createPhotoService((uri) => new File(uri).bytes()),
    links: createLinkService(),
    billing: createStoreBilling(),
    setNativeAppearance: (appearance) =>
        Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
});
