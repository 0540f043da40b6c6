import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { logError } from '../../utils/errors';
import { useIsForeground } from '../useConnectivity';

/** `denied` can be requested again. `blocked` can be changed only in the system's Settings. */
export type CameraAccessStatus = 'loading' | 'undetermined' | 'granted' | 'denied' | 'blocked';

interface CameraAccess {
    status: CameraAccessStatus;
    requestAccess(): void;
}

/** Requests camera access on first use, and checks it again on each return to the foreground. */
export const useCameraAccess = (): CameraAccess => {
    const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
    const isForeground = useIsForeground();
    const status = permission ? (`${permission.status}` as const) : 'loading';

    useEffect(() => {
        if (isForeground) {
            getPermission().catch(logError);
        }
    }, [isForeground, getPermission]);

    useEffect(() => {
        if (status === 'undetermined') {
            requestPermission().catch(logError);
        }
    }, [status, requestPermission]);

    return {
        status: status === 'denied' && !permission?.canAskAgain ? 'blocked' : status,
        requestAccess: () => requestPermission().catch(logError),
    };
};
