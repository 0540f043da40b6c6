import type { Unsubscribe } from '../types/services';

export const combineUnsubscribes =
    (unsubscribes: Unsubscribe[]): Unsubscribe =>
    () =>
        unsubscribes.forEach((unsubscribe) => unsubscribe());
