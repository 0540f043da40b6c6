import type { Startable } from './baseRuntime';
import type { CoreRuntime } from './coreRuntime';

export type AccountRuntime = Startable;

// PLACEHOLDER
export const createAccountRuntime = async (_core: CoreRuntime): Promise<AccountRuntime> => ({
    start: () => () => undefined,
});
