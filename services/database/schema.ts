// A pulled child can arrive before its parent, so synced tables have no foreign
// keys and no secondary unique indexes.
import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type {BoardType} from '../../models/board';
import type {
  CapturedConditions,
  TideTrend,
  TideType,
} from '../../models/conditions';
import type {MediaKind, PhotoEdit, UploadState} from '../../models/media';
import type {NoteVersion} from '../../models/notes';
import type {Preferences} from '../../models/preferences';
import type {FieldTimestamps} from '../../models/timestamps';

export type SyncedEntity = 'session' | 'board' | 'spot' | 'media';
export type TombstonedEntity = 'session' | 'media';
export type OutboxState = 'ready' | 'deferred' | 'awaitingParent' | 'rejected';

export interface Rejection {
  code: string;
  fields: string[];
}

const syncedColumns = {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  fieldTimestamps: text({mode: 'json'}).$type<FieldTimestamps>().notNull(),
};

export const sessions = sqliteTable(
  'sessions',
  {
    spotId: text().notNull(),
    startAt: text().notNull(),
    utcOffsetMin: integer().notNull(),
    durationMin: integer(),
    stars: integer().notNull(),
    waveHeightFt: real(),
    boardId: text(),
    // These five are derived on write, for filtering.
    localDate: text().notNull(),
    localWeekday: integer().notNull(),
    localHour: integer().notNull(),
    isCaptureOutstanding: integer({mode: 'boolean'}).notNull(),
    searchText: text().notNull(),
    manualTideFt: real(),
    manualTideTrend: text().$type<TideTrend>(),
    manualNextTideType: text().$type<TideType>(),
    manualNextTideAt: text(),
    manualWindKn: real(),
    manualWindDirDeg: real(),
    manualGustKn: real(),
    manualSwellFt: real(),
    manualSwellPeriodS: real(),
    manualSwellDirDeg: real(),
    captureRequestedAt: text(),
    capturedConditions: text({mode: 'json'}).$type<CapturedConditions>(),
    notes: text().notNull(),
    noteVersions: text({mode: 'json'}).$type<NoteVersion[]>().notNull(),
    replacedNoteTimestamps: text({mode: 'json'}).$type<string[]>().notNull(),
    ...syncedColumns,
  },
  table => [
    index('sessions_start_at').on(table.startAt, table.id),
    index('sessions_local_date').on(table.localDate),
    index('sessions_spot').on(table.spotId, table.startAt, table.id),
    index('sessions_board').on(table.boardId, table.startAt, table.id),
    index('sessions_capture').on(
      table.isCaptureOutstanding,
      table.captureRequestedAt,
    ),
  ],
);

/** Maintained by triggers on `sessions`, so that a session's number needs no scan. */
export const sessionMonthCounts = sqliteTable('session_month_counts', {
  /** YYYY-MM of `startAt`, in UTC. */
  month: text().primaryKey(),
  sessionCount: integer().notNull(),
});

export const boards = sqliteTable('boards', {
  ...syncedColumns,
  name: text().notNull(),
  type: text().$type<BoardType>().notNull(),
  lengthIn: real(),
  retired: integer({mode: 'boolean'}).notNull(),
  deleted: integer({mode: 'boolean'}).notNull(),
  searchText: text().notNull(),
});

/** Custom spots, and a copy of each built-in spot that a session has used. */
export const spots = sqliteTable('spots', {
  ...syncedColumns,
  name: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  timeZone: text().notNull(),
  tideStationId: text(),
  builtIn: integer({mode: 'boolean'}).notNull(),
  aliases: text({mode: 'json'}).$type<string[]>().notNull(),
  region: text(),
  countryCode: text(),
  deleted: integer({mode: 'boolean'}).notNull(),
  searchText: text().notNull(),
});

export const media = sqliteTable(
  'media',
  {
    id: text().primaryKey(),
    sessionId: text().notNull(),
    kind: text().$type<MediaKind>().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationS: real(),
    editedFromId: text(),
    photoEdit: text({mode: 'json'}).$type<PhotoEdit>(),
    createdAt: text().notNull(),
    localPath: text(),
    thumbnailPath: text(),
    uploadState: text().$type<UploadState>().notNull(),
    uploadAttemptCount: integer().notNull().default(0),
    nextUploadAt: text(),
    uploadErrorCode: text(),
  },
  table => [
    index('media_session').on(table.sessionId, table.createdAt, table.id),
    index('media_edited_from')
      .on(table.editedFromId)
      .where(sql`edited_from_id is not null`),
    index('media_upload_state').on(table.uploadState),
  ],
);

/** Files whose rows are deleted. Listing them with the delete survives a crash. */
export const obsoleteFiles = sqliteTable('obsolete_files', {
  path: text().primaryKey(),
});

/** Files that were picked for a form that has not been saved yet. */
export const unattachedFiles = sqliteTable('unattached_files', {
  path: text().primaryKey(),
});

export const tombstones = sqliteTable(
  'tombstones',
  {
    entity: text().$type<TombstonedEntity>().notNull(),
    entityId: text().notNull(),
  },
  table => [primaryKey({columns: [table.entity, table.entityId]})],
);

export const outbox = sqliteTable(
  'outbox',
  {
    entity: text().$type<SyncedEntity>().notNull(),
    entityId: text().notNull(),
    /** Incremented by each write, which tells whether a row changed while in flight. */
    revision: integer().notNull().default(0),
    /** Lower values are sent first. */
    priority: integer().notNull(),
    state: text().$type<OutboxState>().notNull().default('ready'),
    failureCount: integer().notNull().default(0),
    rejection: text({mode: 'json'}).$type<Rejection>(),
  },
  table => [
    primaryKey({columns: [table.entity, table.entityId]}),
    index('outbox_order').on(table.state, table.priority, table.failureCount),
  ],
);

/** Has exactly one row. */
export const syncState = sqliteTable('sync_state', {
  deviceId: text().primaryKey(),
  cursor: integer().notNull().default(0),
  syncEpoch: text(),
  hasCompletedFirstDownload: integer({mode: 'boolean'})
    .notNull()
    .default(false),
  unsentPreferences: text({mode: 'json'}).$type<Partial<Preferences>>(),
});

export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  value: text({mode: 'json'}).notNull(),
});

export const importBatches = sqliteTable('import_batches', {
  id: text().primaryKey(),
  fileName: text().notNull(),
  createdAt: text().notNull(),
  sessionCount: integer().notNull(),
});

/** The records that an import created, for undo and for recognizing a repeated row. */
export const importedRecords = sqliteTable(
  'imported_records',
  {
    batchId: text().notNull(),
    entity: text().$type<SyncedEntity>().notNull(),
    entityId: text().notNull(),
    fingerprint: text(),
  },
  table => [
    primaryKey({columns: [table.batchId, table.entity, table.entityId]}),
    index('imported_records_fingerprint').on(table.fingerprint),
  ],
);
