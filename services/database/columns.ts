// The column selections that produce each model type.
import {getTableColumns} from 'drizzle-orm';
import {boards, media, sessions, spots} from './schema';

function omitColumns<Columns extends object, Name extends keyof Columns>(
  columns: Columns,
  names: readonly Name[],
): Omit<Columns, Name> {
  const selection = {...columns};
  names.forEach(name => delete selection[name]);
  return selection;
}

const SYNC_FIELDS = [
  'deleted',
  'createdAt',
  'updatedAt',
  'fieldTimestamps',
] as const;

/** Selects a `SurfSession`. */
export const sessionColumns = omitColumns(getTableColumns(sessions), [
  'localDate',
  'localWeekday',
  'localHour',
  'isCaptureOutstanding',
  'searchText',
]);

/** Selects a `BoardRecord`. */
export const boardRecordColumns = omitColumns(getTableColumns(boards), [
  'searchText',
]);

/** Selects a `Board`. */
export const boardColumns = omitColumns(boardRecordColumns, SYNC_FIELDS);

/** Selects a `CustomSpotRecord`. */
export const spotRecordColumns = omitColumns(getTableColumns(spots), [
  'searchText',
  'builtIn',
  'aliases',
  'region',
  'countryCode',
]);

/** Selects a `Spot`. */
export const spotColumns = omitColumns(getTableColumns(spots), [
  'searchText',
  ...SYNC_FIELDS,
]);

/** Selects a `Media`. */
export const mediaColumns = omitColumns(getTableColumns(media), [
  'uploadAttemptCount',
  'nextUploadAt',
  'uploadErrorCode',
]);
