// Reads and writes whole synced records, and maintains their derived columns.
// Local edits and the pull both go through here.
import {inArray} from 'drizzle-orm';
import type {BoardRecord} from '../../models/board';
import {isCaptureOutstanding} from '../../models/capture';
import {getLocalDateTime} from '../../models/localTime';
import type {SurfSession} from '../../models/session';
import type {CustomSpotRecord} from '../../models/spot';
import {getSpotSearchText} from '../../models/spotSearch';
import {foldText} from '../../models/text';
import {splitIntoBatches, upsertRows} from './batches';
import {getBuiltInSpots} from './builtInSpots';
import {boardRecordColumns, sessionColumns, spotRecordColumns} from './columns';
import type {Queryable, Transaction} from './database';
import {boards, sessions, spots} from './schema';

export interface RecordStore<T> {
  /** Returns the records that exist among `ids`. */
  load(database: Queryable, ids: readonly string[]): Promise<T[]>;
  save(transaction: Transaction, records: readonly T[]): Promise<void>;
}

async function loadInBatches<T>(
  ids: readonly string[],
  loadBatch: (batch: string[]) => Promise<T[]>,
): Promise<T[]> {
  return (await Promise.all(splitIntoBatches(ids).map(loadBatch))).flat();
}

async function copyBuiltInSpots(
  transaction: Transaction,
  spotIds: readonly string[],
): Promise<void> {
  const copiedAt = transaction.context.now.toISOString();
  const rows = [...new Set(spotIds)]
    .flatMap(spotId => getBuiltInSpots().get(spotId) ?? [])
    .map(spot => ({
      ...spot,
      deleted: false,
      searchText: getSpotSearchText(spot),
      createdAt: copiedAt,
      updatedAt: copiedAt,
      fieldTimestamps: {},
    }));
  await upsertRows(transaction, spots, rows);
}

function createSessionRow(session: SurfSession): typeof sessions.$inferInsert {
  const {date, weekday, hour} = getLocalDateTime(session);
  return {
    ...session,
    localDate: date,
    localWeekday: weekday,
    localHour: hour,
    isCaptureOutstanding: isCaptureOutstanding(session),
    searchText: foldText(session.notes),
  };
}

export const sessionStore: RecordStore<SurfSession> = {
  load: (database, ids) =>
    loadInBatches(ids, batch =>
      database.orm
        .select(sessionColumns)
        .from(sessions)
        .where(inArray(sessions.id, batch)),
    ),
  async save(transaction, records) {
    await copyBuiltInSpots(
      transaction,
      records.map(session => session.spotId),
    );
    await upsertRows(transaction, sessions, records.map(createSessionRow));
    transaction.markChanged('session');
  },
};

export const boardStore: RecordStore<BoardRecord> = {
  load: (database, ids) =>
    loadInBatches(ids, batch =>
      database.orm
        .select(boardRecordColumns)
        .from(boards)
        .where(inArray(boards.id, batch)),
    ),
  async save(transaction, records) {
    const rows = records.map(board => ({
      ...board,
      searchText: foldText(board.name),
    }));
    await upsertRows(transaction, boards, rows);
    transaction.markChanged('board');
  },
};

export const spotStore: RecordStore<CustomSpotRecord> = {
  load: (database, ids) =>
    loadInBatches(ids, batch =>
      database.orm
        .select(spotRecordColumns)
        .from(spots)
        .where(inArray(spots.id, batch)),
    ),
  async save(transaction, records) {
    const rows = records.map(spot => ({
      ...spot,
      builtIn: false,
      aliases: [],
      region: null,
      countryCode: null,
      searchText: foldText(spot.name),
    }));
    await upsertRows(transaction, spots, rows);
    transaction.markChanged('spot');
  },
};
