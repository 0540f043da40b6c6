import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { getDevServerCommand } from '../../dev/scripts/devServerCommand';

const URL_LINE_PATTERN = /^Gatefold server: (\S+)$/;
const MAX_LOG_LENGTH = 4_000;

export interface ServerProcess {
    url: string;
    stop(): Promise<void>;
}

/** Starts the real server on a free loopback port, with a database that `stop` drops. */
export const startServer = async (): Promise<ServerProcess> => {
    const child = spawn(`${getDevServerCommand('127.0.0.1', 0)} --temporary-database`, {
        shell: true,
        env: { ...process.env, RATELIMIT_ENABLED: 'false' },
    });
    const exit = once(child, 'close');
    let errorLog = '';
    child.stderr.on('data', (chunk) => {
        errorLog = `${errorLog}${chunk}`.slice(-MAX_LOG_LENGTH);
    });

    const url = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            const match = URL_LINE_PATTERN.exec(line);
            if (match) {
                resolve(match[1]);
            }
        });
        exit.then(([code]) => reject(new Error(`Server exited with code ${code}: ${errorLog}`)));
    });

    return {
        url,
        async stop() {
            child.kill();
            await exit;
        },
    };
};
