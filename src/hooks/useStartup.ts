import { useEffect, useState } from 'react';

import { createRuntime, type Runtime } from '../store/runtime/runtime';
import type { Services } from '../types/services';

export type Startup =
    | { status: 'loading' }
    | { status: 'failed'; error: unknown; retry(): void }
    | { status: 'ready'; runtime: Runtime };

/** Creates the runtime and keeps its background work running while the caller is mounted. */
export const useStartup = (services: Services): Startup => {
    const [startup, setStartup] = useState<Startup>({ status: 'loading' });
    const [attemptCount, setAttemptCount] = useState(1);

    useEffect(() => {
        let isCancelled = false;
        let stopRuntime: (() => void) | undefined;
        createRuntime(services)
            .then((runtime) => {
                if (!isCancelled) {
                    stopRuntime = runtime.start();
                    setStartup({ status: 'ready', runtime });
                }
            })
            .catch((error: unknown) => {
                if (!isCancelled) {
                    setStartup({
                        status: 'failed',
                        error,
                        retry: () => setAttemptCount(attemptCount + 1),
                    });
                }
            });
        return () => {
            isCancelled = true;
            stopRuntime?.();
        };
    }, [services, attemptCount]);

    return startup;
};
