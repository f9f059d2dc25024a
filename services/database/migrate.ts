import type {DatabaseConnection} from '../device/types';
import {MigrationError} from './errors';

/** The SQL statements of each migration, oldest first. */
export type Migrations = readonly (readonly string[])[];

/** Applies the pending migrations in one transaction: all of them or none. */
export async function applyMigrations(
  connection: DatabaseConnection,
  migrations: Migrations,
): Promise<void> {
  const rows = await connection.execute('PRAGMA user_version', []);
  const version = Number(rows[0][0]);
  if (version > migrations.length) {
    throw new MigrationError(
      `schema version ${version} is newer than the supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) {
    return;
  }
  await connection.execute('BEGIN', []);
  try {
    for (const statement of migrations.slice(version).flat()) {
      await connection.execute(statement, []);
    }
    await connection.execute(`PRAGMA user_version = ${migrations.length}`, []);
    await connection.execute('COMMIT', []);
  } catch (error) {
    // After a disk error SQLite has already rolled back, and ROLLBACK fails.
    await Promise.allSettled([connection.execute('ROLLBACK', [])]);
    throw new MigrationError(
      `migration from schema version ${version} to ${migrations.length} failed`,
      {cause: error},
    );
  }
}
