import {getTableColumns, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {Transaction} from './database';
import type {boards, sessions, spots} from './schema';

// Keeps the widest table well under SQLite's 32,766 parameters a statement.
const ROWS_PER_STATEMENT = 200;

/** Splits `items` into batches that each fit one SQL statement. */
export function splitIntoBatches<T>(items: readonly T[]): T[][] {
  const batches: T[][] = [];
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    batches.push(items.slice(start, start + ROWS_PER_STATEMENT));
  }
  return batches;
}

/** Inserts `rows`, overwriting every column of those whose id exists. */
export async function upsertRows<
  Table extends typeof sessions | typeof boards | typeof spots,
>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const set: Record<string, SQL> = {};
  for (const field of Object.keys(getTableColumns(table))) {
    set[field] = sql`excluded.${sql.identifier(toSnakeCase(field))}`;
  }
  for (const batch of splitIntoBatches(rows)) {
    await transaction.orm
      .insert<typeof sessions | typeof boards | typeof spots>(table)
      .values(batch)
      .onConflictDoUpdate({target: table.id, set});
  }
}
