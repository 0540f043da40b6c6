/** Exports the iOS and Android release bundles and fails if one contains development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/release';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|bench)\//;

const listBundledModules = (platform: string): string[] => {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap(
            (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
        );
};

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

execFileSync(
    'expo',
    [
        'export',
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        ...(canCompileBytecode ? [] : ['--no-bytecode']),
        '--source-maps',
        '--output-dir',
        OUTPUT_DIRECTORY,
    ],
    { stdio: 'inherit', env: { GATEFOLD_API_URL: 'https://gatefold.example', ...process.env } },
);

for (const platform of PLATFORMS) {
    const modules = listBundledModules(platform);
    if (!modules.includes('/App.tsx')) {
        throw new Error(
            `The ${platform} source map does not list /App.tsx, so its paths cannot be checked`,
        );
    }
    const developmentModules = modules.filter((name) => DEVELOPMENT_MODULE_PATTERN.test(name));
    if (developmentModules.length > 0) {
        throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
    }
    console.log(`${platform}: ${modules.length} modules, no development code`);
}
