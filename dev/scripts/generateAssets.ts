/** Renders the disc images, the app icons and the splash image into assets/. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { COLORS } from '../../src/theme/colors';
import { findChromiumPath } from './chromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const { accent, background, gradientTop, onAccent } = COLORS.dark;

const drawCircle = (inset: string, style: string): string =>
    `<div style="position:absolute;inset:${inset};border-radius:50%;${style}"></div>`;

/** `groovePitch` is the distance between grooves, as a percentage of the radius. */
const drawVinyl = (groovePitch: number, labelColor = accent): string =>
    [
        drawCircle('0', 'background:#55514d'),
        drawCircle(
            '0.8%',
            `background:repeating-radial-gradient(closest-side,#0e0e0e 0,#0e0e0e ${groovePitch * 0.45}%,#414141 ${groovePitch * 0.72}%,#0e0e0e ${groovePitch}%)`,
        ),
        drawCircle(
            '2%',
            'background:repeating-conic-gradient(from 35deg,#fff0 0,#ffffff47 27deg,#fff0 54deg,#fff0 180deg)',
        ),
        drawCircle('30%', 'background:#111'),
        drawCircle('34%', `background:${labelColor}`),
        drawCircle('48.4%', `background:${background}`),
    ].join('');

const drawCd = (): string =>
    [
        drawCircle('0', 'background:#b9bcc6'),
        drawCircle(
            '1%',
            'background:repeating-conic-gradient(#dfe1ea 0,#f8cfe8 45deg,#bfe3ff 90deg,#d3f5dd 120deg,#fff3c2 150deg,#dfe1ea 180deg)',
        ),
        drawCircle('33%', 'background:#b4b7c2'),
        drawCircle('35%', 'background:#e6e8ee'),
        drawCircle('42%', 'background:#c9ccd5'),
        drawCircle('44%', `background:${background}`),
    ].join('');

/** Draws a sleeve with a barcode and its disc, `scale` times as wide as the image. */
const drawLogo = (scale: number): string => {
    const bars = [26, 46, 34, 56, 22]
        .map(
            (height) =>
                `<div style="width:8%;height:${height}%;border-radius:99px;background:${onAccent}"></div>`,
        )
        .join('');
    return `<div style="position:absolute;inset:0;scale:${scale}">
        <div style="position:absolute;inset:18% 0 18% 36%">${drawVinyl(4, '#ffefcf')}</div>
        <div style="position:absolute;inset:16% 32% 16% 0;border-radius:13%;display:flex;gap:5%;
            align-items:center;justify-content:center;
            background:linear-gradient(150deg,#ffc06b,${accent} 45%,#f08519)">${bars}</div>
    </div>`;
};

const ICON_BACKGROUND = `<div style="position:absolute;inset:0;background:linear-gradient(${gradientTop},#24110a)"></div>`;

const ASSETS = [
    { fileName: 'discs/vinyl-small.png', size: 168, html: drawVinyl(11) },
    { fileName: 'discs/vinyl-large.png', size: 640, html: drawVinyl(4) },
    { fileName: 'discs/cd-small.png', size: 168, html: drawCd() },
    { fileName: 'discs/cd-large.png', size: 640, html: drawCd() },
    { fileName: 'icon.png', size: 1024, html: ICON_BACKGROUND + drawLogo(0.74) },
    // Android masks an adaptive icon to a circle as small as 61% of its width.
    { fileName: 'adaptive-icon.png', size: 1024, html: drawLogo(0.5) },
    { fileName: 'splash-icon.png', size: 1024, html: drawLogo(0.78) },
];

const generateAssets = async (): Promise<void> => {
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    const page = await browser.newPage();
    for (const { fileName, size, html } of ASSETS) {
        await page.setViewportSize({ width: size, height: size });
        await page.setContent(html);
        await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, fileName),
            omitBackground: true,
        });
    }
    await browser.close();
};

void generateAssets();
