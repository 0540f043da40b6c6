import type { Startable } from './baseRuntime';
import type { CoreRuntime } from './coreRuntime';

export type TransferRuntime = Startable;

// PLACEHOLDER
export const createTransferRuntime = async (_core: CoreRuntime): Promise<TransferRuntime> => ({
    start: () => () => undefined,
});
