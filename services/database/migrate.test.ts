import {join} from 'node:path';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {openNodeDatabase} from '../../test/fakes/database';
import {MigrationError} from './errors';
import {applyMigrations} from './migrate';
import bundledMigrations from './migrations/statements.json';

const FIRST = [
  'create table items (name text)',
  "insert into items values ('kept')",
];
const SECOND = ['alter table items add column size integer'];

it('applies only the pending migrations', async () => {
  const connection = openNodeDatabase(':memory:');
  await applyMigrations(connection, [FIRST]);
  await applyMigrations(connection, [FIRST, SECOND]);

  expect(await connection.execute('select * from items', [])).toEqual([
    ['kept', null],
  ]);
});

it('rolls back a failed migration and keeps the data and the version', async () => {
  const connection = openNodeDatabase(':memory:');
  await applyMigrations(connection, [FIRST]);

  await expect(
    applyMigrations(connection, [FIRST, ['delete from items', 'invalid sql']]),
  ).rejects.toThrow(MigrationError);
  expect(await connection.execute('select * from items', [])).toEqual([
    ['kept'],
  ]);
  expect(await connection.execute('pragma user_version', [])).toEqual([[1]]);
});

it('refuses a database that a newer app version has migrated', async () => {
  const connection = openNodeDatabase(':memory:');
  await applyMigrations(connection, [FIRST, SECOND]);

  await expect(applyMigrations(connection, [FIRST])).rejects.toThrow(
    MigrationError,
  );
});

it('bundles the statements of every migration file', () => {
  const files = readMigrationFiles({
    migrationsFolder: join(__dirname, 'migrations'),
  });

  expect(bundledMigrations).toEqual(
    files.map(file => file.sql.map(statement => statement.trim())),
  );
});
