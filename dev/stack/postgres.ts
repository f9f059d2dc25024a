import {Client, escapeIdentifier} from 'pg';

/** The address of a role that may create databases. */
export const POSTGRES_URL =
  process.env.POSTGRES_URL ?? 'postgresql://postgres@127.0.0.1:5432/postgres';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeSql(
  databaseUrl: string,
  sql: string,
  params: unknown[] = [],
): Promise<Record<string, unknown>[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(sql, params)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  const rows = await executeSql(
    POSTGRES_URL,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await executeSql(POSTGRES_URL, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await executeSql(
    POSTGRES_URL,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}
