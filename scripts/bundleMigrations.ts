// The phone has no migrations directory to read, so the statements that
// drizzle-kit wrote are bundled as one JSON module.
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {readMigrationFiles} from 'drizzle-orm/migrator';

const migrationsFolder = join(__dirname, '../services/database/migrations');
const statements = readMigrationFiles({migrationsFolder}).map(migration =>
  migration.sql.map(statement => statement.trim()),
);

writeFileSync(
  join(migrationsFolder, 'statements.json'),
  `${JSON.stringify(statements, null, 2)}\n`,
);
