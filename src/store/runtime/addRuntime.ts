import type { Startable } from './baseRuntime';
import type { CoreRuntime } from './coreRuntime';

export type AddRuntime = Startable;

// PLACEHOLDER
export const createAddRuntime = async (_core: CoreRuntime): Promise<AddRuntime> => ({
    start: () => () => undefined,
});
