import {eq} from 'drizzle-orm';
import type {z} from 'zod';
import type {Queryable} from './database';
import {drafts} from './schema';

/** Returns null without a draft, or if an earlier app version stored another shape. */
export async function getDraft<T>(
  database: Queryable,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  const row = await database.orm
    .select()
    .from(drafts)
    .where(eq(drafts.key, key))
    .get();
  return row ? (schema.safeParse(row.value).data ?? null) : null;
}

export async function listDraftKeys(database: Queryable): Promise<string[]> {
  const rows = await database.orm.select({key: drafts.key}).from(drafts);
  return rows.map(row => row.key);
}

/** `value` must be serializable as JSON. */
export function saveDraft(
  database: Queryable,
  key: string,
  value: object,
): Promise<void> {
  return database.write(async transaction => {
    await transaction.orm
      .insert(drafts)
      .values({key, value})
      .onConflictDoUpdate({target: drafts.key, set: {value}});
    transaction.markChanged('draft');
  });
}

export function deleteDraft(database: Queryable, key: string): Promise<void> {
  return database.write(async transaction => {
    await transaction.orm.delete(drafts).where(eq(drafts.key, key));
    transaction.markChanged('draft');
  });
}
