import { act, screen } from '@testing-library/react-native';
import { createPermissionHook, PermissionStatus, type PermissionResponse } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { View } from 'react-native';

type Access = 'undetermined' | 'granted' | 'denied' | 'blocked';

const STATUSES = {
    undetermined: PermissionStatus.UNDETERMINED,
    granted: PermissionStatus.GRANTED,
    denied: PermissionStatus.DENIED,
    blocked: PermissionStatus.DENIED,
};

/** The system's permission, and what the user answers when asked for it. */
export const cameraPermission: { access: Access; answer: Access } = {
    access: 'granted',
    answer: 'granted',
};

const getPermission = async (): Promise<PermissionResponse> => ({
    status: STATUSES[cameraPermission.access],
    granted: cameraPermission.access === 'granted',
    canAskAgain: cameraPermission.access !== 'blocked',
    expires: 'never',
});

// These two exports replace those of expo-camera through `jest.mock`.
export const useCameraPermissions = createPermissionHook({
    getMethod: getPermission,
    requestMethod() {
        cameraPermission.access = cameraPermission.answer;
        return getPermission();
    },
});

export const CameraView = (props: CameraViewProps) => <View {...props} testID="camera" />;

/** Reports `barcodes` as the content of two consecutive camera frames. */
export const scanBarcodes = async (...barcodes: string[]) => {
    const { props } = await screen.findByTestId('camera');
    await act(async () =>
        [...barcodes, ...barcodes].forEach((data) =>
            props.onBarcodeScanned({ type: 'ean13', data }),
        ),
    );
};
