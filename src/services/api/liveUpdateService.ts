import { io, type Socket } from 'socket.io-client';

import type { LiveCredentials, LiveEvent, LiveUpdateService } from '../../types/services';

const LIVE_EVENTS: LiveEvent[] = [
    'connect',
    'disconnect',
    'albums_changed',
    'account_changed',
    'support_changed',
];
const MAX_RECONNECTION_DELAY_MS = 30_000;

interface Connection {
    socket: Socket;
    listeners: Set<(event: LiveEvent) => void>;
}

export const createLiveUpdateService = (apiUrl: string): LiveUpdateService => {
    const connections = new Map<string, Connection>();

    const openConnection = (credentials: LiveCredentials): Connection => {
        const { origin, pathname } = new URL(apiUrl);
        const socket = io(origin, {
            path: `${pathname.replace(/\/$/, '')}/socket.io`,
            auth: credentials,
            transports: ['websocket'],
            forceNew: true,
            reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        });
        const listeners: Connection['listeners'] = new Set();
        for (const event of LIVE_EVENTS) {
            socket.on(event, () => listeners.forEach((listener) => listener(event)));
        }
        return { socket, listeners };
    };

    return {
        subscribe(credentials, listener) {
            const key = JSON.stringify(credentials);
            const connection = connections.get(key) ?? openConnection(credentials);
            connections.set(key, connection);
            connection.listeners.add(listener);
            return () => {
                if (connection.listeners.delete(listener) && connection.listeners.size === 0) {
                    connections.delete(key);
                    connection.socket.disconnect();
                }
            };
        },
    };
};
