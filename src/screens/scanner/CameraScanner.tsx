import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    AppText,
    IconButton,
    Screen,
    ScreenHeader,
    SegmentedControl,
    useBottomInset,
} from '../../components';
import { useBatchScan } from '../../hooks/add/useBatchScan';
import { useHaptics } from '../../hooks/useFeedback';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { SIZES, SPACING } from '../../theme';
import type { AlbumList } from '../../types/album';
import { ScanQueueBanner } from '../add/ScanQueueBanner';
import { BarcodeCamera } from './BarcodeCamera';
import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { ScanItemSheet } from './ScanItemSheet';
import { ScanNotice } from './ScanNotice';
import { ScanQueuePanel } from './ScanQueuePanel';
import { Viewfinder } from './Viewfinder';

const MODE_OPTIONS = [
    { value: 'single', label: 'Single' },
    { value: 'batch', label: 'Batch' },
] as const;

interface CameraScannerProps {
    list: AlbumList;
    onSingleRead: (barcode: string) => void;
    onCameraError: () => void;
}

export const CameraScanner = ({
    list,
    onSingleRead,
    onCameraError,
}: CameraScannerProps): ReactElement => {
    const navigation = useNavigation();
    const haptics = useHaptics();
    const paddingBottom = useBottomInset();
    const scanMode = useSettingsStore((state) => state.scanMode);
    const updateSettings = useSettingsStore((state) => state.updateSettings);
    const { latestRead, enqueueRead } = useBatchScan(list);
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [isTyping, setIsTyping] = useState(false);
    const [openItemId, setOpenItemId] = useState<string | null>(null);
    const isBatch = scanMode === 'batch';

    const handleRead = async (barcode: string): Promise<void> => {
        if (isBatch) {
            await enqueueRead(barcode);
        } else {
            haptics.play('impact');
            onSingleRead(barcode);
        }
    };

    const openQueue = (): void => navigation.navigate('ScanQueue');

    return (
        <Screen
            backdrop={
                <BarcodeCamera
                    isTorchOn={isTorchOn}
                    isPaused={isTyping || openItemId !== null}
                    onRead={handleRead}
                    onError={onCameraError}
                />
            }
        >
            <View style={styles.header}>
                <ScreenHeader
                    leading="close"
                    center={
                        <SegmentedControl
                            label="Scan mode"
                            options={MODE_OPTIONS}
                            value={scanMode}
                            onChange={(mode) => updateSettings({ scanMode: mode })}
                            style={styles.modeControl}
                        />
                    }
                    actions={
                        <IconButton
                            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                            variant={isTorchOn ? 'accent' : 'filled'}
                            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
                            onPress={() => setIsTorchOn(!isTorchOn)}
                        />
                    }
                />
            </View>
            <Viewfinder isTopAligned={isBatch} onTypeBarcode={() => setIsTyping(true)}>
                {isBatch && latestRead ? (
                    <ScanNotice read={latestRead} />
                ) : (
                    <AppText variant="bodyStrong" isCentered>
                        Hold a barcode in the frame
                    </AppText>
                )}
            </Viewfinder>
            {isBatch ? (
                <ScanQueuePanel onOpenItem={setOpenItemId} onReview={openQueue} />
            ) : (
                <View style={[styles.footer, { paddingBottom }]}>
                    <ScanQueueBanner onPress={openQueue} />
                </View>
            )}
            <BarcodeEntrySheet
                isOpen={isTyping}
                submitLabel={isBatch ? 'Add to Queue' : 'Look Up'}
                onSubmit={handleRead}
                onClose={() => setIsTyping(false)}
            />
            <ScanItemSheet itemId={openItemId} onClose={() => setOpenItemId(null)} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    // The viewfinder's scrim would otherwise dim the header.
    header: { zIndex: 1 },
    modeControl: { alignSelf: 'center', width: '100%', maxWidth: 200 },
    footer: {
        alignSelf: 'center',
        justifyContent: 'flex-end',
        width: '100%',
        maxWidth: SIZES.maxContentWidth,
        minHeight: 120,
        paddingHorizontal: SPACING.screen,
    },
});
