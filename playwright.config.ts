import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/scripts/chromium';
import { getDevServerCommand } from './dev/scripts/devServerCommand';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 640 },
];

const screenshotProjects = (['dark', 'light'] as const).flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
        name: `screenshots-${colorScheme}-${viewport.width}`,
        testDir: 'e2e/screenshots',
        use: { colorScheme, viewport, deviceScaleFactor: 2 },
    })),
);

export default defineConfig({
    timeout: 120_000,
    expect: { timeout: 20_000 },
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: VIEWPORTS[0],
        locale: 'en-US',
        actionTimeout: 20_000,
        contextOptions: { reducedMotion: 'reduce' },
        launchOptions: { executablePath: findChromiumPath() },
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
        ...screenshotProjects,
    ],
    webServer: [
        {
            command: `${getDevServerCommand('127.0.0.1', API_PORT)} --temporary-database`,
            url: `${API_URL}/health`,
            env: { PUBLIC_URL: API_URL, RATELIMIT_ENABLED: 'false', REDIS_URL: '' },
            gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
            timeout: 120_000,
        },
        {
            command: `node --import tsx dev/scripts/servePreview.ts ${PREVIEW_PORT}`,
            url: PREVIEW_URL,
        },
    ],
});
