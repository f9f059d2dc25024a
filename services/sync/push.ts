import type {Api} from '../api/client';
import {ApiError} from '../api/errors';
import {deleteRecord, postRecord} from '../api/records';
import type {Database} from '../database/database';
import {
  listNextEntries,
  recordOutcome,
  releaseEntries,
} from '../database/outbox';
import type {OutboxEntry, PushOutcome} from '../database/outbox';
import {boardStore, sessionStore, spotStore} from '../database/records';

const CONCURRENT_REQUEST_COUNT = 4;
// A pass is bounded so that an entry that failed once is not left behind a long import.
const BATCHES_PER_PASS = 25;
const STORES = {session: sessionStore, board: boardStore, spot: spotStore};

export interface PushResult {
  sentCount: number;
  /** Whether the pass ended at its bound, with entries possibly still ready. */
  hasMore: boolean;
  /** The last failure that calls for a retry with backoff. */
  error: ApiError | null;
}

interface Attempt {
  entry: OutboxEntry;
  outcome: PushOutcome;
  error?: ApiError;
}

async function sendEntry(
  database: Database,
  api: Api,
  {entity, entityId}: OutboxEntry,
  signal?: AbortSignal,
): Promise<void> {
  // The upload queue sends media records, so a media entry is always a delete.
  const [record] =
    entity === 'media' ? [] : await STORES[entity].load(database, [entityId]);
  if (record) {
    await postRecord(api, entity, record, signal);
  } else if (entity === 'session' || entity === 'media') {
    await deleteRecord(api, entity, entityId, signal);
  }
}

async function attemptEntry(
  database: Database,
  api: Api,
  entry: OutboxEntry,
  signal?: AbortSignal,
): Promise<Attempt> {
  try {
    await sendEntry(database, api, entry, signal);
    return {entry, outcome: {state: 'sent'}};
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.isRefusal) {
      const rejection = {code: error.code, fields: error.fields};
      return {entry, outcome: {state: 'rejected', rejection}};
    }
    return error.code === 'not_found'
      ? {entry, outcome: {state: 'awaitingParent'}}
      : {entry, outcome: {state: 'deferred'}, error};
  }
}

/** Sends one pass of the outbox, parents first. Each entry is tried at most once. */
export async function pushOutbox(
  database: Database,
  api: Api,
  signal?: AbortSignal,
): Promise<PushResult> {
  const result: PushResult = {sentCount: 0, hasMore: false, error: null};
  const failedPriorities: number[] = [];
  await releaseEntries(database, 'deferred');

  for (let batchIndex = 0; batchIndex < BATCHES_PER_PASS; batchIndex++) {
    const entries = await listNextEntries(
      database,
      CONCURRENT_REQUEST_COUNT,
      failedPriorities,
    );
    if (entries.length === 0 || signal?.aborted) {
      return result;
    }
    const attempts = await Promise.all(
      entries.map(entry => attemptEntry(database, api, entry, signal)),
    );
    await database.write(async transaction => {
      for (const {entry, outcome} of attempts) {
        await recordOutcome(transaction, entry, outcome);
      }
    });

    const errors = attempts.flatMap(attempt => attempt.error ?? []);
    const generalFailure = errors.find(error => error.affectsEveryRequest);
    result.sentCount += attempts.filter(
      ({outcome}) => outcome.state === 'sent',
    ).length;
    result.error = generalFailure ?? errors.at(0) ?? result.error;
    if (generalFailure) {
      return result;
    }
    // A failing server is spared the rest. The next pass starts with the untried entries.
    if (errors.length === CONCURRENT_REQUEST_COUNT) {
      failedPriorities.push(entries[0].priority);
    }
  }
  return {...result, hasMore: true};
}
