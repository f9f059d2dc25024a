import type {BoardRecord} from '../../models/board';
import {normalizeInstant} from '../../models/localTime';
import type {MediaRecord} from '../../models/media';
import type {SyncedRecord} from '../../models/merge';
import type {SurfSession} from '../../models/session';
import type {CustomSpotRecord} from '../../models/spot';
import type {SyncedEntity, TombstonedEntity} from '../database/schema';
import type {Api} from './client';
import {ApiError} from './errors';
import type {Schemas} from './types';

const PAGE_SIZE = 500;
// A page can exceed 1 MB, and Android applies the timeout to the whole download.
const PAGE_TIMEOUT_MS = 120_000;
const PATHS = {
  session: '/sessions',
  board: '/boards',
  spot: '/spots',
  media: '/media',
};

export interface RemoteChanges {
  sessions: SurfSession[];
  boards: BoardRecord[];
  spots: CustomSpotRecord[];
  media: MediaRecord[];
  deletedSessionIds: string[];
  deletedMediaIds: string[];
}

export interface ChangePage extends Omit<Schemas['SyncPage'], 'changes'> {
  changes: RemoteChanges;
}

type Change = Schemas['SyncPage']['changes'][number];

function normalizeCreatedAt<T extends {createdAt: string}>(record: T): T {
  return {...record, createdAt: normalizeInstant(record.createdAt)};
}

function normalizeSession(record: Schemas['SessionRecord']): SurfSession {
  const {startAt, captureRequestedAt, manualNextTideAt} = record;
  return {
    ...normalizeCreatedAt(record),
    startAt: normalizeInstant(startAt),
    captureRequestedAt:
      captureRequestedAt && normalizeInstant(captureRequestedAt),
    manualNextTideAt: manualNextTideAt && normalizeInstant(manualNextTideAt),
  };
}

function groupChanges(changes: Change[]): RemoteChanges {
  const groups: RemoteChanges = {
    sessions: [],
    boards: [],
    spots: [],
    media: [],
    deletedSessionIds: [],
    deletedMediaIds: [],
  };
  for (const {entity, id, record} of changes) {
    if (record === null) {
      groups[
        entity === 'session' ? 'deletedSessionIds' : 'deletedMediaIds'
      ].push(id);
    } else if (entity === 'session') {
      groups.sessions.push(normalizeSession(record));
    } else if (entity === 'board') {
      groups.boards.push(normalizeCreatedAt(record));
    } else if (entity === 'spot') {
      groups.spots.push(normalizeCreatedAt(record));
    } else if (entity === 'media') {
      groups.media.push(normalizeCreatedAt(record));
    }
  }
  return groups;
}

export async function fetchChanges(
  api: Api,
  cursor: number,
  signal?: AbortSignal,
): Promise<ChangePage> {
  const {data} = await api.http.get<Schemas['SyncPage']>('/sync', {
    params: {cursor, limit: PAGE_SIZE},
    timeout: PAGE_TIMEOUT_MS,
    signal,
  });
  return {...data, changes: groupChanges(data.changes)};
}

/** Returns the server's version of one record, or null if it has none. */
export async function fetchRecord(
  api: Api,
  entity: SyncedEntity,
  id: string,
): Promise<RemoteChanges | null> {
  try {
    const {data: record} = await api.http.get(`${PATHS[entity]}/${id}`);
    return groupChanges([{entity, id, record}]);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') {
      return null;
    }
    throw error;
  }
}

/** Creates the record, or merges it into the server's by its field timestamps. */
export async function postRecord(
  api: Api,
  entity: SyncedEntity,
  record: SyncedRecord,
  signal?: AbortSignal,
): Promise<void> {
  await api.http.post(PATHS[entity], record, {signal});
}

export async function deleteRecord(
  api: Api,
  entity: TombstonedEntity,
  id: string,
  signal?: AbortSignal,
): Promise<void> {
  await api.http.delete(`${PATHS[entity]}/${id}`, {signal});
}
