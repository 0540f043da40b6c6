import { getDevServerCommand } from '../../dev/scripts/devServerCommand';
import { startLineProcess } from './lineProcess';
import type { StorageSettings } from './sync/serverStorage';

const URL_PREFIX = 'Gatefold server: ';

export interface ServerProcess {
    url: string;
    stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ServerOptions {
    port?: number;
    /** Keeps the data when the server stops. By default, it is temporary. */
    storage?: StorageSettings;
}

/** Starts the real server on loopback, by default on a free port. */
export const startServer = async ({
    port = 0,
    storage,
}: ServerOptions = {}): Promise<ServerProcess> => {
    const server = startLineProcess(
        `${getDevServerCommand('127.0.0.1', port)} ${storage ? '' : '--temporary-database'}`,
        { ...storage, RATELIMIT_ENABLED: 'false' },
    );
    return { url: (await server.readLine()).replace(URL_PREFIX, ''), stop: server.sendSignal };
};
