import {and, count, eq, notInArray, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {splitIntoBatches} from './batches';
import type {Queryable, Transaction} from './database';
import {outbox} from './schema';
import type {OutboxState, Rejection, SyncedEntity} from './schema';

/** A 'bulk' write, such as an import, is sent after every 'interactive' one. */
export type WritePriority = 'interactive' | 'bulk';
export type OutboxEntry = typeof outbox.$inferSelect;
export type OutboxKey = Pick<OutboxEntry, 'entity' | 'entityId'>;

export type PushOutcome =
  | {state: 'sent'}
  | {state: 'deferred' | 'awaitingParent'}
  | {state: 'rejected'; rejection: Rejection};

const PRIORITIES = {parent: 0, interactive: 1, bulk: 2};

function matchKey({entity, entityId}: OutboxKey): SQL | undefined {
  return and(eq(outbox.entity, entity), eq(outbox.entityId, entityId));
}

export async function enqueueWrites(
  transaction: Transaction,
  entity: SyncedEntity,
  entityIds: readonly string[],
  writePriority: WritePriority = 'interactive',
): Promise<void> {
  const isParent = entity === 'board' || entity === 'spot';
  const priority = PRIORITIES[isParent ? 'parent' : writePriority];
  for (const batch of splitIntoBatches(entityIds)) {
    await transaction.orm
      .insert(outbox)
      .values(batch.map(entityId => ({entity, entityId, priority})))
      .onConflictDoUpdate({
        target: [outbox.entity, outbox.entityId],
        set: {
          revision: sql`${outbox.revision} + 1`,
          priority: sql`min(${outbox.priority}, ${priority})`,
          state: 'ready',
          failureCount: 0,
          rejection: null,
        },
      });
    transaction.markChanged('outbox');
  }
}

/** Returns up to `limit` ready entries that share the most urgent priority. */
export async function listNextEntries(
  database: Queryable,
  limit: number,
  excludedPriorities: number[],
): Promise<OutboxEntry[]> {
  const entries = await database.orm
    .select()
    .from(outbox)
    .where(
      and(
        eq(outbox.state, 'ready'),
        notInArray(outbox.priority, excludedPriorities),
      ),
    )
    .orderBy(outbox.priority, outbox.failureCount)
    .limit(limit);
  return entries.filter(entry => entry.priority === entries[0].priority);
}

/** Leaves the entry ready if its row changed after `entry` was read. */
export async function recordOutcome(
  transaction: Transaction,
  entry: OutboxEntry,
  outcome: PushOutcome,
): Promise<void> {
  const isUnchanged = and(matchKey(entry), eq(outbox.revision, entry.revision));
  if (outcome.state === 'sent') {
    await transaction.orm.delete(outbox).where(isUnchanged);
  } else {
    await transaction.orm
      .update(outbox)
      .set({...outcome, failureCount: entry.failureCount + 1})
      .where(isUnchanged);
  }
  transaction.markChanged('syncProgress');
}

/** Makes the entries in `state` ready again, and returns their count. */
export async function releaseEntries(
  database: Queryable,
  state: OutboxState,
): Promise<number> {
  const releasedEntries = await database.orm
    .update(outbox)
    .set({state: 'ready'})
    .where(eq(outbox.state, state))
    .returning({entityId: outbox.entityId});
  return releasedEntries.length;
}

export async function removeEntry(
  transaction: Transaction,
  key: OutboxKey,
): Promise<void> {
  await transaction.orm.delete(outbox).where(matchKey(key));
  transaction.markChanged('outbox');
}

export function getEntry(
  database: Queryable,
  key: OutboxKey,
): Promise<OutboxEntry | undefined> {
  return database.orm.select().from(outbox).where(matchKey(key)).get();
}

export function listRejectedEntries(
  database: Queryable,
): Promise<OutboxEntry[]> {
  return database.orm.select().from(outbox).where(eq(outbox.state, 'rejected'));
}

export async function countEntriesByState(
  database: Queryable,
): Promise<Record<OutboxState, number>> {
  const rows = await database.orm
    .select({state: outbox.state, entryCount: count()})
    .from(outbox)
    .groupBy(outbox.state);
  const counts = {ready: 0, deferred: 0, awaitingParent: 0, rejected: 0};
  for (const {state, entryCount} of rows) {
    counts[state] = entryCount;
  }
  return counts;
}
