import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackHandler } from 'react-native';

import { createPhotoService } from '../../src/services/platform/photoService';
import { createPortableServices } from '../../src/services/platform/portableServices';
import type { Services } from '../../src/types/services';
import { installBarcodeDetector } from './barcodeDetector';
import { createBrowserCoverFiles } from './browserCoverFiles';
import { createBrowserDocuments } from './browserDocuments';
import { configurePreviewDatabase } from './previewDatabase';

const copyLink = (url: string): Promise<void> => navigator.clipboard.writeText(url);

/** Creates the services of the browser preview, with stand-ins for what only a phone has. */
export const createBrowserServices = (apiUrl: string): Omit<Services, 'billing'> => {
    installBarcodeDetector();
    // A browser has no Android back button, and react-native-web logs an error for each listener.
    BackHandler.addEventListener = () => ({ remove: () => undefined });

    // A multiline TextInput grows with its text on a phone.
    document.head.insertAdjacentHTML(
        'beforeend',
        '<style>textarea { field-sizing: content }</style>',
    );

    const portableServices = createPortableServices(apiUrl);
    const coverFiles = createBrowserCoverFiles();

    return {
        ...portableServices,
        async openDatabase() {
            const [connection] = await Promise.all([
                portableServices.openDatabase(),
                coverFiles.loadStoredFiles(),
            ]);
            await configurePreviewDatabase(connection, portableServices);
            return connection;
        },
        secretStorage: AsyncStorage,
        coverFiles,
        documents: createBrowserDocuments(),
        photos: createPhotoService(
            async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
        ),
        links: { copyLink, shareLink: copyLink },
        setNativeAppearance: () => undefined,
    };
};
