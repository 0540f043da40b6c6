import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LightStatusBar } from '../../components';
import { useBarcodeReader } from '../../hooks/add/useBarcodeReader';
import { useIsForeground } from '../../hooks/useConnectivity';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

interface BarcodeCameraProps {
    isTorchOn: boolean;
    /** Keeps the preview running but ignores codes. */
    isPaused: boolean;
    onRead: (barcode: string) => void;
    onError: () => void;
}

export const BarcodeCamera = ({
    isTorchOn,
    isPaused,
    onRead,
    onError,
}: BarcodeCameraProps): ReactElement | null => {
    const isFocused = useIsFocused();
    const isActive = useIsForeground() && isFocused;
    const readerProps = useBarcodeReader(onRead, isPaused || !isActive);

    // Unmounting releases the camera on both platforms; the `active` prop exists on iOS only.
    // `autofocus` keeps its default, "off", which means continuous focus.
    return isActive ? (
        <>
            <LightStatusBar />
            <CameraView
                {...readerProps}
                facing="back"
                enableTorch={isTorchOn}
                barcodeScannerSettings={BARCODE_SETTINGS}
                onMountError={onError}
                style={StyleSheet.absoluteFill}
            />
        </>
    ) : null;
};
