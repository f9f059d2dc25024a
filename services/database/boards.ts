import {and, desc, eq, isNotNull} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {v4 as createUuid} from 'uuid';
import {BOARD_REGISTERS} from '../../models/board';
import type {Board, BoardRecord, BoardValues} from '../../models/board';
import {
  createSyncedRecord,
  getChangedValues,
  writeRegisters,
} from '../../models/merge';
import {boardValuesSchema} from '../../models/validation';
import {boardColumns} from './columns';
import type {Queryable, Transaction} from './database';
import {InUseError, RecordNotFoundError} from './errors';
import {enqueueWrites} from './outbox';
import {boardStore} from './records';
import {boards, sessions} from './schema';

export interface BoardWithCount extends Board {
  sessionCount: number;
}

function selectBoards(
  database: Queryable,
  condition: SQL | undefined,
): Promise<BoardWithCount[]> {
  return database.orm
    .select({
      ...boardColumns,
      sessionCount: database.orm.$count(
        sessions,
        eq(sessions.boardId, boards.id),
      ),
    })
    .from(boards)
    .where(condition)
    .orderBy(boards.retired, boards.searchText);
}

/** Sorted by name, with the retired boards last. */
export function listBoards(database: Queryable): Promise<BoardWithCount[]> {
  return selectBoards(database, eq(boards.deleted, false));
}

export async function getBoard(
  database: Queryable,
  id: string,
): Promise<BoardWithCount | null> {
  const matches = await selectBoards(
    database,
    and(eq(boards.id, id), eq(boards.deleted, false)),
  );
  return matches.at(0) ?? null;
}

/** Returns the board that was ridden last, unless it is retired. */
export async function getLastBoard(database: Queryable): Promise<Board | null> {
  const lastBoardId = database.orm
    .select({boardId: sessions.boardId})
    .from(sessions)
    .where(isNotNull(sessions.boardId))
    .orderBy(desc(sessions.startAt))
    .limit(1);
  const board = await database.orm
    .select(boardColumns)
    .from(boards)
    .where(
      and(
        eq(boards.id, lastBoardId),
        eq(boards.retired, false),
        eq(boards.deleted, false),
      ),
    )
    .get();
  return board ?? null;
}

async function saveBoard(
  transaction: Transaction,
  board: BoardRecord,
): Promise<void> {
  await boardStore.save(transaction, [board]);
  await enqueueWrites(transaction, 'board', [board.id]);
}

async function writeBoardChanges(
  transaction: Transaction,
  id: string,
  changes: Partial<BoardRecord>,
): Promise<void> {
  const [board] = await boardStore.load(transaction, [id]);
  if (!board) {
    throw new RecordNotFoundError('board', id);
  }
  if (Object.keys(changes).length > 0) {
    await saveBoard(
      transaction,
      writeRegisters(BOARD_REGISTERS, board, changes, transaction.context),
    );
  }
}

/** Returns the new board's id. */
export function createBoard(
  database: Queryable,
  values: BoardValues,
): Promise<string> {
  return database.write(async transaction => {
    const id = createUuid();
    await saveBoard(transaction, {
      ...createSyncedRecord(BOARD_REGISTERS, id, transaction.context),
      ...boardValuesSchema.parse(values),
      retired: false,
      deleted: false,
    });
    return id;
  });
}

/** Saves the `values` that differ from `openedBoard`. */
export function updateBoard(
  database: Queryable,
  openedBoard: Board,
  values: Partial<BoardValues>,
): Promise<void> {
  return database.write(transaction => {
    const changes = getChangedValues<BoardValues>(openedBoard, values);
    return writeBoardChanges(
      transaction,
      openedBoard.id,
      boardValuesSchema.partial().parse(changes),
    );
  });
}

export function setBoardRetired(
  database: Queryable,
  id: string,
  retired: boolean,
): Promise<void> {
  return database.write(transaction =>
    writeBoardChanges(transaction, id, {retired}),
  );
}

/** Throws an `InUseError` if a session uses the board. */
export function deleteBoard(database: Queryable, id: string): Promise<void> {
  return database.write(async transaction => {
    const sessionCount = await transaction.orm.$count(
      sessions,
      eq(sessions.boardId, id),
    );
    if (sessionCount > 0) {
      throw new InUseError('board', id, sessionCount);
    }
    await writeBoardChanges(transaction, id, {deleted: true});
  });
}
