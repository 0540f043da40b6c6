import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import zxingReaderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** A fixed threshold reads some glossy labels that the adaptive one misses. */
const BINARIZERS: ReaderOptions['binarizer'][] = ['LocalAverage', 'FixedThreshold'];

interface DetectedBarcode {
    format: string;
    rawValue: string;
    boundingBox: DOMRectReadOnly;
}

const readPixels = (frame: ImageBitmap): ImageData => {
    const context = new OffscreenCanvas(frame.width, frame.height).getContext('2d');
    if (!context) {
        throw new Error('OffscreenCanvas has no 2d context');
    }
    context.drawImage(frame, 0, 0);
    return context.getImageData(0, 0, frame.width, frame.height);
};

/** The part of the browser's Barcode Detection API that expo-camera calls. */
class BarcodeDetector {
    async detect(frame: ImageBitmap): Promise<DetectedBarcode[]> {
        const pixels = readPixels(frame);
        for (const binarizer of BINARIZERS) {
            const [result] = await readBarcodes(pixels, {
                formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
                binarizer,
            });
            if (result) {
                return [
                    {
                        format: result.format,
                        rawValue: result.text,
                        boundingBox: new DOMRectReadOnly(),
                    },
                ];
            }
        }
        return [];
    }
}

/** Stands in for the phone's decoder. expo-camera would otherwise load one from a CDN. */
export const installBarcodeDetector = (): void => {
    prepareZXingModule({ overrides: { locateFile: () => zxingReaderUrl } });
    Object.assign(globalThis, { BarcodeDetector });
};
