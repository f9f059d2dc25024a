import {v4 as createUuid} from 'uuid';

import type {CapturedConditions} from '../../models/conditions';
import {resolveLocalTime} from '../../models/localTime';
import {EMPTY_MEDIA_DRAFT} from '../../models/mediaDraft';
import {
  OPTIONAL_SESSION_DEFAULTS,
  type SessionValues,
} from '../../models/session';
import {
  getFormValues,
  getSessionDraftKey,
  sessionDraftSchema,
  type DraftTarget,
  type SessionDraft,
} from '../../models/sessionDraft';
import {getLastBoard} from './boards';
import type {Queryable} from './database';
import {deleteDraft, getDraft} from './drafts';
import {saveMediaDraft} from './media';
import {sessionStore} from './records';
import {createSession, updateSession} from './sessions';

/** Where a session that is logged for a calendar day starts, until the surfer changes it. */
const PAST_DAY_START_TIME = '08:00';

export function getStoredSessionDraft(
  database: Queryable,
  target: DraftTarget,
): Promise<SessionDraft | null> {
  return getDraft(database, getSessionDraftKey(target), sessionDraftSchema);
}

/** Returns the form's first state, or null if the session to edit no longer exists. */
export async function createSessionDraft(
  database: Queryable,
  {sessionId, date}: DraftTarget,
  deviceTimeZone: string,
): Promise<SessionDraft | null> {
  const openedAt = database.getNow().toISOString();
  if (sessionId !== undefined) {
    const [session] = await sessionStore.load(database, [sessionId]);
    return session
      ? {
          sessionId,
          openedAt,
          openedSession: session,
          values: getFormValues(session),
        }
      : null;
  }
  const lastBoard = await getLastBoard(database);
  return {
    sessionId: createUuid(),
    openedAt,
    openedSession: null,
    values: {
      ...OPTIONAL_SESSION_DEFAULTS,
      spotId: null,
      stars: null,
      startAt:
        date === undefined
          ? openedAt
          : resolveLocalTime(date, PAST_DAY_START_TIME, deviceTimeZone).startAt,
      isStartChosen: date !== undefined,
      boardId: lastBoard?.id ?? null,
      media: EMPTY_MEDIA_DRAFT,
    },
  };
}

interface DraftSubmission {
  target: DraftTarget;
  draft: SessionDraft;
  values: SessionValues;
  capturedConditions: CapturedConditions | null;
}

/**
 * Stores the session with its media and deletes the draft, in one transaction. Returns the
 * session's id, which is a new one if another device deleted the edited session meanwhile.
 */
export function submitSessionDraft(
  database: Queryable,
  {target, draft, values, capturedConditions}: DraftSubmission,
): Promise<string> {
  return database.write(async transaction => {
    const {openedSession} = draft;
    const input = {...values, capturedConditions};
    let {sessionId} = draft;
    if (openedSession === null) {
      await createSession(transaction, {...input, id: sessionId});
    } else if ((await sessionStore.load(transaction, [sessionId])).length > 0) {
      await updateSession(transaction, openedSession, input);
    } else {
      sessionId = await createSession(transaction, input);
    }
    await saveMediaDraft(transaction, sessionId, draft.values.media);
    await deleteDraft(transaction, getSessionDraftKey(target));
    return sessionId;
  });
}
