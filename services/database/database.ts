import type {BaseSQLiteDatabase} from 'drizzle-orm/sqlite-core';
import {drizzle} from 'drizzle-orm/sqlite-proxy';
import type {SqliteRemoteResult} from 'drizzle-orm/sqlite-proxy';
import {v4 as createUuid} from 'uuid';
import type {WriteContext} from '../../models/timestamps';
import type {DatabaseConnection} from '../device/types';
import {createSerialQueue} from '../serialQueue';
import {applyMigrations} from './migrate';
import migrations from './migrations/statements.json';
import {syncState} from './schema';
import type {SyncedEntity} from './schema';

const DEVICE_ID_LENGTH = 8;

/** 'outbox': entries were queued or removed. 'syncProgress': a push or pull advanced. */
export type ChangedEntity =
  | SyncedEntity
  | 'draft'
  | 'outbox'
  | 'syncProgress'
  | 'import'
  | 'obsoleteFile';
export type ChangeListener = (changed: ReadonlySet<ChangedEntity>) => void;

type Orm = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** A database, or a transaction on it. */
export interface Queryable {
  orm: Orm;
  getNow(): Date;
  /**
   * Runs `task` in a transaction, or joins the current one. `task` must query
   * through its argument: the database itself waits until `task` has settled.
   */
  write<T>(task: (transaction: Transaction) => Promise<T>): Promise<T>;
}

export interface Transaction extends Queryable {
  context: WriteContext;
  /** Names `entity` to the subscribers once the transaction has committed. */
  markChanged(entity: ChangedEntity): void;
}

export interface Database extends Queryable {
  /** Returns the function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

function createOrm(execute: DatabaseConnection['execute']): Orm {
  return drizzle(
    async (sql, params, method) => {
      const rows = await execute(sql, params);
      return {rows: method === 'get' ? rows[0] : rows};
    },
    // The driver reads `casing` only from its third argument.
    undefined,
    {casing: 'snake_case'},
  );
}

async function getOrCreateDeviceId(orm: Orm): Promise<string> {
  const row = await orm.select().from(syncState).get();
  if (row) {
    return row.deviceId;
  }
  const deviceId = createUuid().slice(0, DEVICE_ID_LENGTH);
  await orm.insert(syncState).values({deviceId});
  return deviceId;
}

/** Migrates `connection` and takes ownership of it. Throws a `MigrationError`. */
export async function openDatabase(
  connection: DatabaseConnection,
  getNow: () => Date = () => new Date(),
): Promise<Database> {
  const enqueue = createSerialQueue();
  const listeners = new Set<ChangeListener>();
  const directOrm = createOrm((sql, params) => connection.execute(sql, params));
  let deviceId: string;
  try {
    await applyMigrations(connection, migrations);
    deviceId = await getOrCreateDeviceId(directOrm);
  } catch (error) {
    await connection.close();
    throw error;
  }

  async function write<T>(
    task: (transaction: Transaction) => Promise<T>,
  ): Promise<T> {
    const changed = new Set<ChangedEntity>();
    const result = await enqueue(() =>
      directOrm.transaction(orm => {
        const transaction: Transaction = {
          orm,
          getNow,
          context: {now: getNow(), deviceId},
          markChanged: entity => changed.add(entity),
          write: nestedTask => nestedTask(transaction),
        };
        return task(transaction);
      }),
    );
    if (changed.size > 0) {
      listeners.forEach(listener => listener(changed));
    }
    return result;
  }

  return {
    orm: createOrm((sql, params) =>
      enqueue(() => connection.execute(sql, params)),
    ),
    getNow,
    write,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
