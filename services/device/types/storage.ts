/** The keychain on iOS and the keystore on Android. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted key-value storage, for values that are not secret. */
export interface PreferenceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes its transactions. */
export interface DatabaseConnection {
  /** Runs one statement and returns its rows, each with values in column order. */
  execute(sql: string, params: readonly SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  /** Opens `fileName`, creating it if it is missing. */
  open(fileName: string): Promise<DatabaseConnection>;
  /** Deletes an existing database whose connection is closed. */
  delete(fileName: string): Promise<void>;
}
