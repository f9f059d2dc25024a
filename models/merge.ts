import isEqual from 'fast-deep-equal';
import {createTimestamp, OLDEST_TIMESTAMP} from './timestamps';
import type {FieldTimestamps, WriteContext} from './timestamps';

export interface SyncedRecord {
  id: string;
  createdAt: string;
  updatedAt: string;
  fieldTimestamps: FieldTimestamps;
}

/** Maps a register name to the fields that share its timestamp. */
export type Registers<T> = Record<string, readonly (keyof T)[]>;

/** Declares one register per field, named after it. */
export function createFieldRegisters<Field extends string>(
  fields: readonly Field[],
): Record<string, Field[]> {
  return Object.fromEntries(fields.map(field => [field, [field]]));
}

/** For each register, the higher timestamp wins; on a tie `stored` stays. */
export function mergeRegisters<T extends {fieldTimestamps: FieldTimestamps}>(
  registers: Registers<T>,
  stored: T,
  incoming: T,
): T {
  const merged = {...stored};
  const fieldTimestamps = {...stored.fieldTimestamps};
  for (const [name, fields] of Object.entries(registers)) {
    const timestamp = incoming.fieldTimestamps[name] ?? OLDEST_TIMESTAMP;
    if (timestamp > (fieldTimestamps[name] ?? OLDEST_TIMESTAMP)) {
      fieldTimestamps[name] = timestamp;
      for (const field of fields) {
        merged[field] = incoming[field];
      }
    }
  }
  return {...merged, fieldTimestamps};
}

/** Returns the entries of `values` that are defined and differ from `original`. */
export function getChangedValues<T extends object>(
  original: T,
  values: Partial<T>,
): Partial<T> {
  const changes: Partial<T> = {};
  for (const field in values) {
    if (
      values[field] !== undefined &&
      !isEqual(values[field], original[field])
    ) {
      changes[field] = values[field];
    }
  }
  return changes;
}

/** Returns the bookkeeping fields of a record that this device creates. */
export function createSyncedRecord<T>(
  registers: Registers<T>,
  id: string,
  context: WriteContext,
): SyncedRecord {
  const timestamp = createTimestamp(context);
  return {
    id,
    createdAt: context.now.toISOString(),
    updatedAt: context.now.toISOString(),
    fieldTimestamps: Object.fromEntries(
      Object.keys(registers).map(name => [name, timestamp]),
    ),
  };
}

/** Applies a local edit, and timestamps each register that `changes` names. */
export function writeRegisters<T extends SyncedRecord>(
  registers: Registers<T>,
  record: T,
  changes: Partial<T>,
  context: WriteContext,
): T {
  const fieldTimestamps = {...record.fieldTimestamps};
  for (const [name, fields] of Object.entries(registers)) {
    if (fields.some(field => field in changes)) {
      fieldTimestamps[name] = createTimestamp(context, fieldTimestamps[name]);
    }
  }
  const updatedAt = context.now.toISOString();
  return {...record, ...changes, fieldTimestamps, updatedAt};
}
