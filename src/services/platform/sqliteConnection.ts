import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqliteValue } from '../../types/services';
import { logError } from '../../utils/errors';

const DATABASE_NAME = 'gatefold.db';
const MAX_CACHED_STATEMENTS = 200;

/** Reuses prepared statements, which saves two native calls per query. Calls must not overlap. */
export const openSqliteConnection = async (): Promise<SqliteConnection> => {
    const database = await openDatabaseAsync(DATABASE_NAME);
    const cachedStatements = new Map<string, SQLiteStatement>();

    return {
        async execute(statementText, parameters = []) {
            const statement =
                cachedStatements.get(statementText) ?? (await database.prepareAsync(statementText));
            // A statement that fails keeps its error, so only a success returns it to the cache.
            cachedStatements.delete(statementText);
            try {
                const result =
                    await statement.executeForRawResultAsync<Record<string, SqliteValue>>(
                        parameters,
                    );
                const rows = await result.getAllAsync();
                if (cachedStatements.size < MAX_CACHED_STATEMENTS) {
                    cachedStatements.set(statementText, statement);
                }
                return rows;
            } finally {
                if (!cachedStatements.has(statementText)) {
                    await statement.finalizeAsync().catch(logError);
                }
            }
        },
        // Closing finalizes the cached statements.
        close: () => database.closeAsync(),
    };
};
