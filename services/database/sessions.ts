import {v4 as createUuid} from 'uuid';
import {getChangedValues, writeRegisters} from '../../models/merge';
import {writeNotes} from '../../models/notes';
import {SESSION_REGISTERS} from '../../models/session';
import type {SurfSession} from '../../models/session';
import {getSessionDraftKey} from '../../models/sessionDraft';
import {createSessionBuilder, editSession} from '../../models/sessionEdit';
import type {NewSession, SessionEdit} from '../../models/sessionEdit';
import {sessionValuesSchema} from '../../models/validation';
import type {Queryable, Transaction} from './database';
import {deleteDraft} from './drafts';
import {RecordNotFoundError} from './errors';
import {enqueueWrites} from './outbox';
import type {WritePriority} from './outbox';
import {sessionStore} from './records';
import {getSpot} from './spots';
import {applyTombstones, findTombstonedIds} from './tombstones';

async function loadSession(
  database: Queryable,
  id: string,
): Promise<SurfSession> {
  const [session] = await sessionStore.load(database, [id]);
  if (!session) {
    throw new RecordNotFoundError('session', id);
  }
  return session;
}

async function saveSessions(
  transaction: Transaction,
  records: SurfSession[],
  priority?: WritePriority,
): Promise<void> {
  await sessionStore.save(transaction, records);
  await enqueueWrites(
    transaction,
    'session',
    records.map(session => session.id),
    priority,
  );
}

/** Returns the ids in input order. An `id` that is already in use is skipped. */
export function createSessions(
  database: Queryable,
  inputs: readonly NewSession[],
  priority: WritePriority,
): Promise<string[]> {
  return database.write(async transaction => {
    const buildSession = createSessionBuilder(transaction.context);
    const givenIds = inputs.flatMap(input => input.id ?? []);
    const usedIds = await findTombstonedIds(transaction, 'session', givenIds);
    for (const session of await sessionStore.load(transaction, givenIds)) {
      usedIds.add(session.id);
    }
    const timeZonesBySpotId = new Map<string, string>();
    const records: SurfSession[] = [];
    for (const input of inputs) {
      const timeZone =
        timeZonesBySpotId.get(input.spotId) ??
        (await getSpot(transaction, input.spotId))?.timeZone;
      if (timeZone === undefined) {
        throw new RecordNotFoundError('spot', input.spotId);
      }
      timeZonesBySpotId.set(input.spotId, timeZone);
      records.push(buildSession(input.id ?? createUuid(), input, timeZone));
    }
    await saveSessions(
      transaction,
      records.filter(session => !usedIds.has(session.id)),
      priority,
    );
    return records.map(session => session.id);
  });
}

/** Returns the session's id. Two calls with the same `input.id` save once. */
export async function createSession(
  database: Queryable,
  input: NewSession,
): Promise<string> {
  const [id] = await createSessions(database, [input], 'interactive');
  return id;
}

/** Saves the fields of `edit` that differ from `openedSession`. */
export function updateSession(
  database: Queryable,
  openedSession: SurfSession,
  edit: SessionEdit,
): Promise<void> {
  return database.write(async transaction => {
    const stored = await loadSession(transaction, openedSession.id);
    const {spotId = openedSession.spotId} = edit;
    const hasNewSpot = spotId !== openedSession.spotId;
    const spot = await getSpot(
      transaction,
      hasNewSpot ? spotId : stored.spotId,
    );
    if (hasNewSpot && !spot) {
      throw new RecordNotFoundError('spot', spotId);
    }
    const edited = editSession(
      {stored, opened: openedSession},
      edit,
      spot?.timeZone ?? null,
      transaction.context,
    );
    if (edited !== stored) {
      await saveSessions(transaction, [edited]);
    }
  });
}

/** Writes the fields that `getValues` derives from the stored session. */
export function modifySession(
  database: Queryable,
  id: string,
  getValues: (
    stored: SurfSession,
    transaction: Transaction,
  ) => Partial<SurfSession>,
): Promise<void> {
  return database.write(async transaction => {
    const stored = await loadSession(transaction, id);
    const changes = getChangedValues(stored, getValues(stored, transaction));
    if (Object.keys(changes).length > 0) {
      await saveSessions(transaction, [
        writeRegisters(SESSION_REGISTERS, stored, changes, transaction.context),
      ]);
    }
  });
}

/** Replaces every note version that `shownSession` has with `text`. */
export function chooseNotes(
  database: Queryable,
  shownSession: SurfSession,
  text: string,
): Promise<void> {
  return modifySession(database, shownSession.id, (stored, {context}) =>
    writeNotes(
      stored,
      sessionValuesSchema.shape.notes.parse(text),
      shownSession.noteVersions,
      context,
    ),
  );
}

export function deleteSessions(
  database: Queryable,
  ids: readonly string[],
  priority: WritePriority,
): Promise<void> {
  return database.write(async transaction => {
    await applyTombstones(transaction, 'session', ids);
    await enqueueWrites(transaction, 'session', ids, priority);
  });
}

export function deleteSession(database: Queryable, id: string): Promise<void> {
  return database.write(async transaction => {
    await deleteSessions(transaction, [id], 'interactive');
    await deleteDraft(transaction, getSessionDraftKey({sessionId: id}));
  });
}

/** Queues a conditions lookup whatever the session's age: Refresh and Retry. */
export function requestCapture(database: Queryable, id: string): Promise<void> {
  return modifySession(database, id, ({capturedConditions}, {context}) => {
    // The capture can come from a device whose clock is ahead of this one.
    const fetchedMs = capturedConditions
      ? Date.parse(capturedConditions.fetchedAt)
      : 0;
    const requestedMs = Math.max(context.now.getTime(), fetchedMs + 1);
    return {captureRequestedAt: new Date(requestedMs).toISOString()};
  });
}
