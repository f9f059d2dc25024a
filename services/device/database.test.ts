import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';

import {database} from './database';

const mockStatement = {
  executeForRawResultAsync: jest.fn(),
  finalizeAsync: jest.fn(),
};
const mockConnection = {
  prepareAsync: jest.fn(async () => mockStatement),
  closeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => mockConnection),
  deleteDatabaseAsync: jest.fn(),
}));

beforeEach(jest.clearAllMocks);

it('opens a connection of its own', async () => {
  await database.open('journal.db');
  expect(openDatabaseAsync).toHaveBeenCalledWith('journal.db', {
    useNewConnection: true,
  });
});

it('binds positional parameters and returns positional rows', async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({
    getAllAsync: async () => [[0, null]],
  });
  const connection = await database.open('journal.db');
  expect(await connection.execute('select ?, ?', [0, null])).toEqual([
    [0, null],
  ]);
  expect(mockStatement.executeForRawResultAsync).toHaveBeenCalledWith([
    0,
    null,
  ]);
});

it('finalizes a statement that fails', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(
    new Error('disk is full'),
  );
  const connection = await database.open('journal.db');
  await expect(connection.execute('vacuum', [])).rejects.toThrow(
    'disk is full',
  );
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('closes and deletes a database', async () => {
  await (await database.open('journal.db')).close();
  await database.delete('journal.db');
  expect(mockConnection.closeAsync).toHaveBeenCalledTimes(1);
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('journal.db');
});
