/** Starts the server and Expo, and stops both when either ends. Arguments go to `expo start`. */
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { DEV_API_PORT } from '../ports';
import { getDevServerCommand } from './devServerCommand';

const LOOPBACK_ADDRESS = '127.0.0.1';

const findLanAddress = (): string =>
    Object.values(networkInterfaces())
        .flat()
        .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? LOOPBACK_ADDRESS;

if (!existsSync('server/.venv')) {
    console.error(
        'server/.venv does not exist. Run the server install command in README.md first.',
    );
    process.exit(1);
}

const expoArguments = process.argv.slice(2);
const isLoopbackOnly = expoArguments.includes('--localhost');
const host = isLoopbackOnly ? LOOPBACK_ADDRESS : '0.0.0.0';
// Cover and share links must open on a phone too.
const publicUrl = `http://${isLoopbackOnly ? LOOPBACK_ADDRESS : findLanAddress()}:${DEV_API_PORT}`;

const childProcesses = [
    spawn(getDevServerCommand(host, DEV_API_PORT), {
        shell: true,
        env: { PUBLIC_URL: publicUrl, ...process.env },
        stdio: ['ignore', 'inherit', 'inherit'],
    }),
    // Expo gets the terminal's input for its keyboard commands.
    spawn('expo', ['start', '--dev-client', ...expoArguments, 'dev'], {
        stdio: 'inherit',
        // The root tsconfig.json covers dev/, so Expo must not create another.
        env: { ...process.env, EXPO_NO_TYPESCRIPT_SETUP: '1' },
    }),
];

const stopChildProcesses = (): void => childProcesses.forEach((child) => child.kill());

for (const child of childProcesses) {
    child.on('exit', (exitCode) => {
        process.exitCode ||= exitCode ?? 0;
        stopChildProcesses();
    });
}
process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);
