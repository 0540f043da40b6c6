import type { CameraViewProps } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';

import { normalizeBarcode } from '../../utils/barcode';
import { createReadFilter } from '../../utils/readFilter';
import { useRuntime } from '../useRuntime';

type ReaderProps = Required<Pick<CameraViewProps, 'onBarcodeScanned' | 'onCameraReady'>>;

/** Returns CameraView props that call `onRead` once for each valid code that comes into view. */
export const useBarcodeReader = (
    onRead: (barcode: string) => void,
    isPaused: boolean,
): ReaderProps => {
    const { getCurrentTime } = useRuntime().services;
    const [readFilter] = useState(() => createReadFilter(getCurrentTime));
    // The camera may keep the callback that it was given when scanning started.
    const listenerRef = useRef<typeof onRead>(null);

    useEffect(() => {
        listenerRef.current = isPaused ? null : onRead;
    });

    useEffect(() => {
        if (!isPaused) {
            readFilter.restartCooldown();
        }
    }, [isPaused, readFilter]);

    return {
        onCameraReady: readFilter.restartCooldown,
        onBarcodeScanned({ data }) {
            // The platforms disagree on the `type` of a UPC-A code, so only the digits count.
            const barcode = normalizeBarcode(data);
            if (barcode && listenerRef.current && readFilter.acceptRead(barcode)) {
                listenerRef.current(barcode);
            }
        },
    };
};
