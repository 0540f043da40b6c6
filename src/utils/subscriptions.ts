import type { Unsubscribe } from '../types/services';

export const combineUnsubscribes =
    (unsubscribes: Unsubscribe[]): Unsubscribe =>
    () =>
        unsubscribes.forEach((unsubscribe) => unsubscribe());

interface Emitter<Event> {
    subscribe(listener: (event: Event) => void): Unsubscribe;
    emitEvent(event: Event): void;
}

export const createEmitter = <Event = void>(): Emitter<Event> => {
    const listeners = new Set<(event: Event) => void>();
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    };
};
