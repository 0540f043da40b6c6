import { readFileSync } from 'node:fs';

import { readAlbumListItems } from '../../../src/services/albums/albumListQueries';
import { createDatabase } from '../../../src/services/database/database';
import MIGRATIONS from '../../../src/services/database/migrations.generated.json';
import { prepareDatabase } from '../../../src/services/database/prepareDatabase';
import { openNodeSqlite } from '../../support/nodeSqlite';

const openVersion1Database = async () => {
    const connection = openNodeSqlite();
    const database = createDatabase(connection);
    await prepareDatabase(database, MIGRATIONS.slice(0, 1));
    const script = readFileSync(require.resolve('./version1.sql'), 'utf8');
    for (const statement of script.trim().split(';\n')) {
        await connection.execute(statement);
    }
    return { connection, database };
};

it.each(['albums', 'album_listings', 'scan_items', 'synced_covers'])(
    'keeps the rows of %s from version 1',
    async (tableName) => {
        const { connection, database } = await openVersion1Database();
        const expectedRows = await connection.execute(`SELECT * FROM ${tableName}`);

        await prepareDatabase(database);

        expect(await connection.execute(`SELECT * FROM ${tableName}`)).toEqual(expectedRows);
    },
);

it.each(['bj', 'jóga'])('finds an album from version 1 by "%s"', async (searchText) => {
    const { database } = await openVersion1Database();
    await prepareDatabase(database);
    const query = { filter: {}, searchText, sortKey: 'artist', sortDirection: 'ascending' };

    const items = await readAlbumListItems(database.executor, query, { offset: 0, limit: 10 });

    expect(items).toMatchObject([{ title: 'Homogenic' }]);
});
