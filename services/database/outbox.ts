import {and, count, eq, inArray, notInArray, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {splitIntoBatches} from './batches';
import type {Queryable, Transaction} from './database';
import {boards, outbox, spots} from './schema';
import type {OutboxState, Rejection, SyncedEntity} from './schema';

/** A 'bulk' write, such as an import, is sent after every 'interactive' one. */
export type WritePriority = 'interactive' | 'bulk';
export type OutboxEntry = typeof outbox.$inferSelect;
export type OutboxKey = Pick<OutboxEntry, 'entity' | 'entityId'>;

export type PushOutcome =
  | {state: 'sent'}
  | {state: 'deferred' | 'awaitingParent'}
  | {state: 'rejected'; rejection: Rejection};

const PRIORITIES = {
  earlyDelete: -1,
  parent: 0,
  interactive: 1,
  bulk: 2,
  lateDelete: 3,
};

function matchKey({entity, entityId}: OutboxKey): SQL | undefined {
  return and(eq(outbox.entity, entity), eq(outbox.entityId, entityId));
}

async function upsertEntries(
  transaction: Transaction,
  entity: SyncedEntity,
  entityIds: readonly string[],
  priority: number,
  priorityIfQueued: number | SQL = priority,
): Promise<void> {
  for (const batch of splitIntoBatches(entityIds)) {
    await transaction.orm
      .insert(outbox)
      .values(batch.map(entityId => ({entity, entityId, priority})))
      .onConflictDoUpdate({
        target: [outbox.entity, outbox.entityId],
        set: {
          revision: sql`${outbox.revision} + 1`,
          priority: priorityIfQueued,
          state: 'ready',
          failureCount: 0,
          rejection: null,
        },
      });
    transaction.markChanged('outbox');
  }
}

/**
 * A deleted board or spot follows any unsent sessions, because the server would
 * restore it for a session whose old version still references it. Without any, it goes
 * first, which frees its name for a new spot.
 */
async function enqueueParents(
  transaction: Transaction,
  entity: 'board' | 'spot',
  entityIds: readonly string[],
): Promise<void> {
  const {orm} = transaction;
  const table = entity === 'board' ? boards : spots;
  const deletedRows = await orm
    .select({id: table.id})
    .from(table)
    .where(eq(table.deleted, true));
  const deletedIds = new Set(deletedRows.map(row => row.id));
  const sessionEntry = await orm
    .select()
    .from(outbox)
    .where(eq(outbox.entity, 'session'))
    .limit(1)
    .get();
  await upsertEntries(
    transaction,
    entity,
    entityIds.filter(id => !deletedIds.has(id)),
    PRIORITIES.parent,
  );
  await upsertEntries(
    transaction,
    entity,
    entityIds.filter(id => deletedIds.has(id)),
    sessionEntry ? PRIORITIES.lateDelete : PRIORITIES.earlyDelete,
  );
}

/** Call it after the rows have been written. Boards and spots ignore `writePriority`. */
export function enqueueWrites(
  transaction: Transaction,
  entity: SyncedEntity,
  entityIds: readonly string[],
  writePriority: WritePriority = 'interactive',
): Promise<void> {
  if (entity === 'board' || entity === 'spot') {
    return enqueueParents(transaction, entity, entityIds);
  }
  const priority = PRIORITIES[writePriority];
  return upsertEntries(
    transaction,
    entity,
    entityIds,
    priority,
    sql`min(${outbox.priority}, ${priority})`,
  );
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

export async function removeEntries(
  transaction: Transaction,
  entity: SyncedEntity,
  entityIds: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(entityIds)) {
    const removedEntries = await transaction.orm
      .delete(outbox)
      .where(and(eq(outbox.entity, entity), inArray(outbox.entityId, batch)))
      .returning({entityId: outbox.entityId});
    if (removedEntries.length > 0) {
      transaction.markChanged('outbox');
    }
  }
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
