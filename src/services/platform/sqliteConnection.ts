import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqliteValue } from '../../types/services';

const DATABASE_NAME = 'gatefold.db';

export const openSqliteConnection = async (): Promise<SqliteConnection> => {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
        async execute(statementText, parameters = []) {
            const statement = await database.prepareAsync(statementText);
            try {
                const result =
                    await statement.executeForRawResultAsync<Record<string, SqliteValue>>(
                        parameters,
                    );
                return await result.getAllAsync();
            } finally {
                await statement.finalizeAsync();
            }
        },
        close: () => database.closeAsync(),
    };
};
