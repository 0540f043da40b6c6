import { sql } from 'drizzle-orm';

import type { Database } from './database';
import MIGRATIONS from './migrations.generated.json';

const PAGE_CACHE_KIBIBYTES = 32_768;

/**
 * Configures the connection and applies the migrations that follow `PRAGMA user_version`.
 * Each migration is one transaction, so a failure leaves the stored data as it was.
 */
export const prepareDatabase = async (
    database: Database,
    migrations: string[][] = MIGRATIONS,
): Promise<void> => {
    await database.executor.run(sql`PRAGMA journal_mode = WAL`);
    await database.executor.run(sql.raw(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`));

    const [storedVersion] = await database.executor.get<[number]>(sql`PRAGMA user_version`);
    if (storedVersion > migrations.length) {
        throw new Error(
            `Database version ${storedVersion} is newer than supported version ${migrations.length}`,
        );
    }
    for (const [index, statements] of migrations.slice(storedVersion).entries()) {
        await database.runTransaction(async (transaction) => {
            for (const statement of statements) {
                await transaction.run(sql.raw(statement));
            }
            await transaction.run(sql.raw(`PRAGMA user_version = ${storedVersion + index + 1}`));
        });
    }
};
