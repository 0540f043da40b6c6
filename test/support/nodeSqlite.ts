import Libsql from 'libsql';

import type { SqliteConnection, SqliteValue } from '../../src/types/services';

/** Opens real SQLite in Node. */
export const openNodeSqlite = (path = ':memory:'): SqliteConnection => {
    const database = new Libsql(path);
    return {
        async execute(statementText, parameters = []) {
            const statement = database.prepare(statementText);
            if (statement.columns().length === 0) {
                statement.run(parameters);
                return [];
            }
            return statement.raw().all(parameters) as SqliteValue[][];
        },
        async close() {
            database.close();
        },
    };
};
