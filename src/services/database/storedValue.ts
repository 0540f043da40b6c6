import { eq } from 'drizzle-orm';

import type { SqlExecutor } from './database';
import { appState } from './schema/appState';

export interface StoredValue<Value> {
    read(executor: SqlExecutor): Promise<Value | null>;
    /** Writing null removes the value. */
    write(executor: SqlExecutor, value: Value | null): Promise<void>;
}

/** Defines a typed accessor for the `app_state` row `key`. */
export const defineStoredValue = <Value>(key: string): StoredValue<Value> => ({
    async read(executor) {
        const [row] = await executor.select().from(appState).where(eq(appState.key, key));
        return row ? (row.value as Value) : null;
    },
    async write(executor, value) {
        if (value === null) {
            await executor.delete(appState).where(eq(appState.key, key));
            return;
        }
        await executor
            .insert(appState)
            .values({ key, value })
            .onConflictDoUpdate({ target: appState.key, set: { value } });
    },
});
