import {mkdirSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {DatabaseSync} from 'node:sqlite';

import type {
  DatabaseConnection,
  DatabaseFiles,
} from '../../services/device/types';

/** Opens a SQLite file, or `:memory:`, with Node's own driver. */
export function openNodeDatabase(path: string): DatabaseConnection {
  const connection = new DatabaseSync(path);
  // No test cuts the power, so waiting for the disk proves nothing.
  connection.exec('PRAGMA synchronous = OFF');
  return {
    async execute(sql, params) {
      const statement = connection.prepare(sql);
      statement.setReturnArrays(true);
      return Array.from(statement.all(...params), row => Object.values(row));
    },
    close: async () => connection.close(),
  };
}

export function createFakeDatabaseFiles(directory: string): DatabaseFiles {
  mkdirSync(directory, {recursive: true});
  return {
    open: async fileName => openNodeDatabase(join(directory, fileName)),
    delete: async fileName => rmSync(join(directory, fileName)),
  };
}
