import type { StoreApi } from 'zustand/vanilla';

export const waitForState = <State>(store: StoreApi<State>, predicate: (state: State) => boolean) =>
    new Promise<void>((resolve) => {
        const checkState = () => {
            if (predicate(store.getState())) {
                unsubscribe();
                resolve();
            }
        };
        const unsubscribe = store.subscribe(checkState);
        checkState();
    });
