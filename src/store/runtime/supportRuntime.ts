import type { Startable } from './baseRuntime';
import type { CoreRuntime } from './coreRuntime';

export type SupportRuntime = Startable;

// PLACEHOLDER
export const createSupportRuntime = async (_core: CoreRuntime): Promise<SupportRuntime> => ({
    start: () => () => undefined,
});
