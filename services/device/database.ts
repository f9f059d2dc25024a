import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';

import type {DatabaseFiles} from './types';

export const database: DatabaseFiles = {
  async open(fileName) {
    // Without this option, connections to one file share a transaction.
    const connection = await openDatabaseAsync(fileName, {
      useNewConnection: true,
    });
    return {
      async execute(sql, params) {
        const statement = await connection.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<unknown[]>([
            ...params,
          ]);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => connection.closeAsync(),
    };
  },
  delete: fileName => deleteDatabaseAsync(fileName),
};
