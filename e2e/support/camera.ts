import { test as baseTest, type Page } from '@playwright/test';
import { raw as encodeBarcode } from 'bwip-js/node';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FRAME = { width: 480, height: 1040 };
const FRAMES_PER_SECOND = 4;
const FRAMES_PER_BARCODE = 6;
const MODULE_WIDTH = 2;
const LABEL = { left: 115, top: 250, width: 250, height: 130 };
const BARS = { left: 145, top: 272, height: 86 };
const LUMA = { background: 70, label: 225, bar: 20 };
const NEUTRAL_CHROMA = 128;

/** Draws one YUV 4:2:0 frame. Null draws no barcode. */
const drawFrame = (barcode: string | null) => {
    const pixelCount = FRAME.width * FRAME.height;
    const frame = Buffer.alloc(pixelCount * 1.5, NEUTRAL_CHROMA).fill(
        LUMA.background,
        0,
        pixelCount,
    );
    const fillRectangle = ({ left, top, width, height }: typeof LABEL, luma: number) => {
        for (let row = top; row < top + height; row += 1) {
            frame.fill(luma, row * FRAME.width + left, row * FRAME.width + left + width);
        }
    };
    if (barcode) {
        fillRectangle(LABEL, LUMA.label);
        // `sbs` holds the alternating widths of bars and spaces, in modules.
        const [{ sbs }] = encodeBarcode('ean13', barcode.padStart(13, '0')) as { sbs: number[] }[];
        let left = BARS.left;
        sbs.forEach((moduleCount, index) => {
            const width = moduleCount * MODULE_WIDTH;
            fillRectangle({ ...BARS, left, width }, index % 2 === 0 ? LUMA.bar : LUMA.label);
            left += width;
        });
    }
    return Buffer.concat([Buffer.from('FRAME\n'), frame]);
};

/** Encodes a Y4M video that shows `barcodes` one after another. */
const encodeVideo = (barcodes: (string | null)[]) =>
    Buffer.concat([
        Buffer.from(
            `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F${FRAMES_PER_SECOND}:1 Ip C420jpeg\n`,
        ),
        ...barcodes.flatMap((barcode) => Array(FRAMES_PER_BARCODE).fill(drawFrame(barcode))),
    ]);

interface FakeCamera {
    /** Sets the looping video that the camera shows from its next start. */
    showBarcodes(barcodes: string[]): Promise<void>;
}

/** Runs Chromium with a fake camera that sees nothing at first. Camera access is granted. */
export const test = baseTest.extend<{ camera: FakeCamera }, { videoPath: string }>({
    videoPath: [
        async ({ browserName }, runWorker) => {
            const directory = await mkdtemp(join(tmpdir(), `gatefold-${browserName}-`));
            await runWorker(join(directory, 'camera.y4m'));
            await rm(directory, { recursive: true });
        },
        { scope: 'worker' },
    ],
    launchOptions: async ({ launchOptions, videoPath }, runWorker) =>
        runWorker({
            ...launchOptions,
            args: [
                '--use-fake-device-for-media-stream',
                `--use-file-for-fake-video-capture=${videoPath}`,
            ],
        }),
    camera: [
        async ({ context, videoPath }, runTest) => {
            await context.grantPermissions(['camera']);
            await writeFile(videoPath, encodeVideo([null]));
            await runTest({
                showBarcodes: (barcodes) => writeFile(videoPath, encodeVideo(barcodes)),
            });
        },
        { auto: true },
    ],
});

/** Chromium denies every permission that is missing from the granted list. */
export const denyCameraAccess = async (page: Page) => {
    await page.context().clearPermissions();
    await page.context().grantPermissions([]);
};
