import {createTestDatabase} from '../../test/support/database';
import {logSession} from '../../test/support/journal';
import {countEntriesByState} from './outbox';
import {getSessionTotals} from './sessionList';

describe('write', () => {
  it('rolls back the row and its outbox entry when the task throws', async () => {
    const database = await createTestDatabase();
    const write = database.write(async transaction => {
      await logSession(transaction);
      throw new Error('interrupted');
    });

    await expect(write).rejects.toThrow('interrupted');
    expect((await getSessionTotals(database)).sessionCount).toBe(0);
    expect((await countEntriesByState(database)).ready).toBe(0);
  });

  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const database = await createTestDatabase();
    await Promise.allSettled([
      database.write(async transaction => {
        await logSession(transaction);
        throw new Error('interrupted');
      }),
      logSession(database),
    ]);

    expect((await getSessionTotals(database)).sessionCount).toBe(1);
  });

  it('notifies subscribers once per commit', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);
    await database.write(async transaction => {
      await logSession(transaction);
      await logSession(transaction);
    });

    expect(listener.mock.calls).toEqual([[new Set(['session', 'outbox'])]]);
  });

  it('does not notify subscribers of a rollback', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await expect(logSession(database, {stars: 6})).rejects.toThrow();
    expect(listener).not.toHaveBeenCalled();
  });
});
