import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlExecutor } from './database';

// Both statements bind their values as one JSON parameter. That avoids SQLite's parameter limit,
// and one string crosses the native boundary faster than thousands of values.

/** Builds `column IN (...)` for any number of `values`. */
export const isAnyOf = (column: SQLiteColumn | SQL, values: readonly (string | number)[]): SQL =>
    sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;

/** Inserts `rows`, replacing every column of the rows whose primary key exists. */
export const upsertRows = async <Table extends SQLiteTable>(
    executor: SqlExecutor,
    table: Table,
    rows: Table['$inferSelect'][],
): Promise<void> => {
    const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
    const rowValues = rows.map((row: Record<string, unknown>) => columns.map(([key]) => row[key]));
    const columnNames = columns.map(([, { name }]) => `"${name}"`).join(', ');
    const extractions = columns.map((_, index) => `value ->> ${index}`).join(', ');
    const assignments = columns
        .filter(([, column]) => !column.primary)
        .map(([, { name }]) => `"${name}" = excluded."${name}"`)
        .join(', ');

    // Without MATERIALIZED, SQLite renders `value` again for each column.
    // It requires a WHERE clause between INSERT ... SELECT and ON CONFLICT.
    await executor.run(sql`
        WITH input AS MATERIALIZED (SELECT value FROM json_each(${JSON.stringify(rowValues)}))
        INSERT INTO ${table} (${sql.raw(columnNames)})
        SELECT ${sql.raw(extractions)} FROM input WHERE true
        ON CONFLICT DO UPDATE SET ${sql.raw(assignments)}`);
};
