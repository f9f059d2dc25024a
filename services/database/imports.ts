import {and, count, desc, eq} from 'drizzle-orm';
import {v4 as createUuid} from 'uuid';
import type {JournalIndex} from '../../models/transfer/analysis';
import type {ImportPlan, PlannedSession} from '../../models/transfer/plan';
import {splitIntoBatches} from './batches';
import {createBoard, deleteBoard, listBoards, setBoardRetired} from './boards';
import {createSpot, deleteSpot} from './customSpots';
import type {Queryable, Transaction} from './database';
import {importBatches, importedRecords, sessions} from './schema';
import {createSessions, deleteSessions, modifySession} from './sessions';
import {listCustomSpots, listSpots} from './spots';

export type ImportBatch = typeof importBatches.$inferSelect;

export async function loadJournalIndex(
  database: Queryable,
): Promise<JournalIndex> {
  const records = await database.orm
    .select({
      id: importedRecords.entityId,
      fingerprint: importedRecords.fingerprint,
    })
    .from(importedRecords);
  const fingerprints = new Map(records.map(row => [row.id, row.fingerprint]));
  const {id, spotId, startAt, stars} = sessions;
  const rows = await database.orm
    .select({id, spotId, startAt, stars})
    .from(sessions);
  return {
    spots: await listSpots(database),
    boards: await listBoards(database),
    sessions: rows.map(row => ({
      ...row,
      fingerprint: fingerprints.get(row.id) ?? null,
    })),
  };
}

/** Returns the id of each created record by its provisional id. */
async function createSpotsAndBoards(
  transaction: Transaction,
  batchId: string,
  {newSpots, newBoards}: ImportPlan,
): Promise<Map<string, string>> {
  const createdIds = new Map<string, string>();
  for (const spot of newSpots.values()) {
    const entityId = await createSpot(transaction, spot);
    createdIds.set(spot.id, entityId);
    await transaction.orm
      .insert(importedRecords)
      .values({batchId, entity: 'spot', entityId});
  }
  for (const board of newBoards.values()) {
    const entityId = await createBoard(transaction, board);
    createdIds.set(board.id, entityId);
    if (board.retired) {
      await setBoardRetired(transaction, entityId, true);
    }
    await transaction.orm
      .insert(importedRecords)
      .values({batchId, entity: 'board', entityId});
  }
  return createdIds;
}

async function createPlannedSessions(
  transaction: Transaction,
  batchId: string,
  planned: readonly PlannedSession[],
  createdIds: ReadonlyMap<string, string>,
): Promise<void> {
  const resolveId = (id: string): string => createdIds.get(id) ?? id;
  const inputs = planned.map(({values}) => ({
    ...values,
    spotId: resolveId(values.spotId),
    boardId: values.boardId && resolveId(values.boardId),
    capturedConditions: values.capturedConditions && {
      ...values.capturedConditions,
      spotId: resolveId(values.spotId),
    },
  }));
  const ids = await createSessions(transaction, inputs, 'bulk');
  await transaction.orm.insert(importedRecords).values(
    planned.map(({fingerprint}, index) => ({
      batchId,
      entity: 'session' as const,
      entityId: ids[index],
      fingerprint,
    })),
  );
  for (const [index, {captureRequestedAt}] of planned.entries()) {
    if (captureRequestedAt !== null) {
      await modifySession(transaction, ids[index], () => ({
        captureRequestedAt,
      }));
    }
  }
}

/** Writes all of `plan` or none of it. Its sessions sync after any other write. */
export function writeImport(
  database: Queryable,
  fileName: string,
  plan: ImportPlan,
  onProgress?: (fraction: number) => void,
): Promise<ImportBatch> {
  return database.write(async transaction => {
    const batch = {
      id: createUuid(),
      fileName,
      createdAt: transaction.context.now.toISOString(),
      sessionCount: plan.sessions.length,
    };
    await transaction.orm.insert(importBatches).values(batch);
    const createdIds = await createSpotsAndBoards(transaction, batch.id, plan);
    let writtenCount = 0;
    for (const planned of splitIntoBatches(plan.sessions)) {
      await createPlannedSessions(transaction, batch.id, planned, createdIds);
      writtenCount += planned.length;
      onProgress?.(writtenCount / batch.sessionCount);
    }
    transaction.markChanged('import');
    return batch;
  });
}

/** Returns the imports that still have sessions, with that count, newest first. */
export function listImports(database: Queryable): Promise<ImportBatch[]> {
  const {id, fileName, createdAt} = importBatches;
  return database.orm
    .select({id, fileName, createdAt, sessionCount: count()})
    .from(importBatches)
    .innerJoin(
      importedRecords,
      and(
        eq(importedRecords.batchId, id),
        eq(importedRecords.entity, 'session'),
      ),
    )
    .innerJoin(sessions, eq(sessions.id, importedRecords.entityId))
    .groupBy(id)
    .orderBy(desc(createdAt));
}

/** Deletes the import's sessions, and those of its boards and spots that are then unused. */
export function undoImport(
  database: Queryable,
  batchId: string,
): Promise<void> {
  return database.write(async transaction => {
    const records = await transaction.orm
      .delete(importedRecords)
      .where(eq(importedRecords.batchId, batchId))
      .returning();
    await deleteSessions(
      transaction,
      records.filter(row => row.entity === 'session').map(row => row.entityId),
      'bulk',
    );
    const importedIds = new Set(records.map(row => row.entityId));
    const isObsolete = (record: {id: string; sessionCount: number}): boolean =>
      importedIds.has(record.id) && record.sessionCount === 0;
    for (const board of (await listBoards(transaction)).filter(isObsolete)) {
      await deleteBoard(transaction, board.id);
    }
    for (const spot of (await listCustomSpots(transaction)).filter(
      isObsolete,
    )) {
      await deleteSpot(transaction, spot.id);
    }
    await transaction.orm
      .delete(importBatches)
      .where(eq(importBatches.id, batchId));
    transaction.markChanged('import');
  });
}
