/** Collects drizzle-kit's SQL files into the JSON module that the app bundles. */
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrations = readMigrationFiles({ migrationsFolder: 'src/services/database/migrations' });
const statements = migrations.map(({ sql }) => sql.map((statement) => statement.trim()));
writeFileSync(
    'src/services/database/migrations.generated.json',
    `${JSON.stringify(statements, null, 4)}\n`,
);
