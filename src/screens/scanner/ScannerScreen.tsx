import { useState, type ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components';
import { useCameraAccess } from '../../hooks/add/useCameraAccess';
import { ThemeProvider } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { CameraScanner } from './CameraScanner';
import { CameraUnavailableView } from './CameraUnavailableView';

export const ScannerScreen = ({ navigation, route }: RootScreenProps<'Scanner'>): ReactElement => {
    const { list } = route.params;
    const { status, requestAccess } = useCameraAccess();
    const [hasCameraFailed, setHasCameraFailed] = useState(false);
    const [isTyping, setIsTyping] = useState(false);

    const openLookup = (barcode: string): void => {
        // Two codes in one frame arrive before the camera stops.
        if (navigation.isFocused()) {
            navigation.navigate('BarcodeLookup', { list, barcode });
        }
    };

    if (status === 'granted' && !hasCameraFailed) {
        return (
            <ThemeProvider appearance="dark">
                <CameraScanner
                    list={list}
                    onSingleRead={openLookup}
                    onCameraError={() => setHasCameraFailed(true)}
                />
            </ThemeProvider>
        );
    }

    return (
        <Screen>
            <ScreenHeader title="Scan Barcode" leading="close" />
            {status !== 'loading' && (
                <CameraUnavailableView
                    reason={status === 'granted' ? 'failed' : status}
                    onRetry={status === 'granted' ? () => setHasCameraFailed(false) : requestAccess}
                    onTypeBarcode={() => setIsTyping(true)}
                />
            )}
            <BarcodeEntrySheet
                isOpen={isTyping}
                submitLabel="Look Up"
                onSubmit={openLookup}
                onClose={() => setIsTyping(false)}
            />
        </Screen>
    );
};
