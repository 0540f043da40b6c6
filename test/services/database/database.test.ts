import { sql } from 'drizzle-orm';

import { createDatabase } from '../../../src/services/database/database';
import { prepareDatabase } from '../../../src/services/database/prepareDatabase';
import { openNodeSqlite } from '../../support/nodeSqlite';

const FIRST_MIGRATION = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('stored')"];

const createMigratedDatabase = async () => {
    const database = createDatabase(openNodeSqlite());
    await prepareDatabase(database, [FIRST_MIGRATION]);
    return database;
};

const readItems = (database) => database.executor.all(sql`SELECT * FROM items`).execute();

it('applies only the migrations that are new', async () => {
    const database = await createMigratedDatabase();

    await prepareDatabase(database, [FIRST_MIGRATION, ['ALTER TABLE items ADD year INTEGER']]);

    expect(await readItems(database)).toEqual([['stored', null]]);
});

it('keeps the stored rows when a migration fails', async () => {
    const database = await createMigratedDatabase();

    await expect(
        prepareDatabase(database, [FIRST_MIGRATION, ['DELETE FROM items', 'INVALID']]),
    ).rejects.toThrow();

    expect(await readItems(database)).toEqual([['stored']]);
});

it('refuses a database of a newer version', async () => {
    await expect(prepareDatabase(await createMigratedDatabase(), [])).rejects.toThrow(
        'Database version 1 is newer',
    );
});

it('hides uncommitted rows from other statements', async () => {
    const database = await createMigratedDatabase();
    let concurrentRead;

    const write = database.runTransaction(async (transaction) => {
        await transaction.run(sql`INSERT INTO items VALUES ('uncommitted')`);
        concurrentRead = readItems(database);
        throw new Error('Interrupted');
    });

    await expect(write).rejects.toThrow('Interrupted');
    expect(await concurrentRead).toEqual([['stored']]);
});
