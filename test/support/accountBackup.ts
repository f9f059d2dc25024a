import {randomUUID} from 'node:crypto';
import {escapeLiteral} from 'pg';
import {executeSql} from './realServer';

// Parents first.
const TABLES = ['board', 'spot', 'surf_session', 'media', 'sync_change'];

/**
 * Copies one account's rows on the real server. The returned function restores
 * them and replaces the sync epoch, as an operator's restore does for everyone.
 */
export async function backUpAccount(
  databaseUrl: string,
  userId: string,
): Promise<() => Promise<void>> {
  const schema = `backup_${randomUUID().replaceAll('-', '')}`;
  const owner = escapeLiteral(userId);
  const executeStatements = async (statements: string[]) => {
    await executeSql(databaseUrl, statements.join(';'));
  };
  await executeStatements([
    `CREATE SCHEMA ${schema}`,
    `CREATE TABLE ${schema}.account AS SELECT sync_version FROM account WHERE id = ${owner}`,
    ...TABLES.map(
      table =>
        `CREATE TABLE ${schema}.${table} AS SELECT * FROM ${table} WHERE owner_id = ${owner}`,
    ),
  ]);
  return () =>
    executeStatements([
      ...TABLES.toReversed().map(
        table => `DELETE FROM ${table} WHERE owner_id = ${owner}`,
      ),
      ...TABLES.map(
        table => `INSERT INTO ${table} SELECT * FROM ${schema}.${table}`,
      ),
      `UPDATE account SET sync_version = (SELECT sync_version FROM ${schema}.account) WHERE id = ${owner}`,
      'UPDATE sync_epoch SET id = gen_random_uuid()',
      `DROP SCHEMA ${schema} CASCADE`,
    ]);
}
