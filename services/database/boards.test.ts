import {createTestDatabase} from '../../test/support/database';
import {logSession, readSession} from '../../test/support/journal';
import {
  createBoard,
  deleteBoard,
  getLastBoard,
  listBoards,
  setBoardRetired,
  updateBoard,
} from './boards';
import type {Database} from './database';
import {InUseError} from './errors';

let database: Database;
let boardId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  boardId = await createBoard(database, {
    name: ' Twin ',
    type: 'fish',
    lengthIn: 70,
  });
});

it('lists boards with their session counts, retired ones last', async () => {
  const retiredId = await createBoard(database, {
    name: 'Alaia',
    type: 'other',
    lengthIn: null,
  });
  await setBoardRetired(database, retiredId, true);
  await logSession(database, {boardId});

  expect(await listBoards(database)).toMatchObject([
    {name: 'Twin', sessionCount: 1},
    {name: 'Alaia', sessionCount: 0, retired: true},
  ]);
});

it('saves only the fields that changed since the form opened', async () => {
  const [opened] = await listBoards(database);
  await updateBoard(database, opened, {lengthIn: 72});
  await updateBoard(database, opened, {name: 'Keel', lengthIn: 70});

  expect(await listBoards(database)).toMatchObject([
    {name: 'Keel', lengthIn: 72},
  ]);
});

it('deletes an unused board', async () => {
  await deleteBoard(database, boardId);

  expect(await listBoards(database)).toEqual([]);
});

it('refuses to delete a board that is in use', async () => {
  await logSession(database, {boardId});

  await expect(deleteBoard(database, boardId)).rejects.toThrow(InUseError);
});

it('keeps a retired board on its sessions', async () => {
  const {id} = await logSession(database, {boardId});
  await setBoardRetired(database, boardId, true);

  expect((await readSession(database, id)).board?.name).toBe('Twin');
});

it('offers the last board ridden, unless it is retired', async () => {
  await logSession(database, {boardId, startAt: '2025-01-01T15:00:00Z'});
  await logSession(database);
  expect((await getLastBoard(database))?.id).toBe(boardId);

  await setBoardRetired(database, boardId, true);
  expect(await getLastBoard(database)).toBeNull();
});
