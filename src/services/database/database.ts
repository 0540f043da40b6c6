import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection } from '../../types/services';
import { logError } from '../../utils/errors';

export type SqlExecutor = SqliteRemoteDatabase;

export interface Database {
    /** Runs single statements between transactions, so it sees committed data only. */
    executor: SqlExecutor;
    /** `callback` must use its argument: `executor` waits until the transaction ends. */
    runTransaction<Result>(
        callback: (transaction: SqlExecutor) => Promise<Result>,
    ): Promise<Result>;
    close(): Promise<void>;
}

const createExecutor = (execute: SqliteConnection['execute']): SqlExecutor =>
    drizzle(async (statement, parameters, method) => {
        const rows = await execute(statement, parameters);
        // For `get`, Drizzle expects the first row itself, or undefined when there is none.
        return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });

/** Wraps `connection`. All transactions share it, so a mutex serializes them. */
export const createDatabase = (connection: SqliteConnection): Database => {
    const mutex = new Mutex();
    const transactionExecutor = createExecutor((statement, parameters) =>
        connection.execute(statement, parameters),
    );

    return {
        executor: createExecutor((statement, parameters) =>
            mutex.runExclusive(() => connection.execute(statement, parameters)),
        ),
        runTransaction: (callback) =>
            mutex.runExclusive(async () => {
                await connection.execute('BEGIN IMMEDIATE');
                try {
                    const result = await callback(transactionExecutor);
                    await connection.execute('COMMIT');
                    return result;
                } catch (error) {
                    // After a full disk SQLite has already rolled back, and ROLLBACK then fails.
                    await connection.execute('ROLLBACK').catch(logError);
                    throw error;
                }
            }),
        close: () => mutex.runExclusive(() => connection.close()),
    };
};
