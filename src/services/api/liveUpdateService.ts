import { io } from 'socket.io-client';

import type { LiveCredentials, LiveEvent, LiveUpdateService } from '../../types/services';

const LIVE_EVENTS: LiveEvent[] = [
    'connect',
    'disconnect',
    'albums_changed',
    'account_changed',
    'support_changed',
];
const MAX_RECONNECTION_DELAY_MS = 30_000;
const REFUSAL_RETRY_DELAY_MS = 10_000;

interface Connection {
    listeners: Set<(event: LiveEvent) => void>;
    close(): void;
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
        const emitEvent = (event: LiveEvent): void =>
            listeners.forEach((listener) => listener(event));
        for (const event of LIVE_EVENTS) {
            socket.on(event, () => emitEvent(event));
        }

        // Socket.IO reconnects by itself after a network failure, but not after a refusal.
        let retryTimer: ReturnType<typeof setTimeout> | undefined;
        socket.on('connect_error', ({ message }) => {
            if (message === 'unauthorized') {
                emitEvent('disconnect');
            } else if (!socket.active) {
                retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
            }
        });

        return {
            listeners,
            close() {
                clearTimeout(retryTimer);
                socket.disconnect();
            },
        };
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
                    connection.close();
                }
            };
        },
    };
};
