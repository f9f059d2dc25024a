import type {SessionValues} from '../../models/session';
import {
  getSessionDraftKey,
  type DraftTarget,
  type SessionDraft,
} from '../../models/sessionDraft';
import {createTestDatabase} from '../../test/support/database';
import {createBoard} from './boards';
import type {Database} from './database';
import {saveDraft} from './drafts';
import {
  createSessionDraft,
  getStoredSessionDraft,
  submitSessionDraft,
} from './sessionDrafts';
import {getSession} from './sessionList';
import {createSession, deleteSession, updateSession} from './sessions';

const TIME_ZONE = 'America/Los_Angeles';
const OLD_SESSION = {
  spotId: 'us-steamer-lane',
  startAt: '2025-01-05T15:00:00.000Z',
  stars: 3,
};

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function openDraft(target: DraftTarget) {
  return (await createSessionDraft(database, target, TIME_ZONE))!;
}

function submitDraft(
  target: DraftTarget,
  draft: SessionDraft,
  changes: Partial<SessionValues>,
) {
  const values = {...draft.values, ...changes} as SessionValues;
  return submitSessionDraft(database, {
    target,
    draft,
    values,
    capturedConditions: null,
  });
}

it('starts a new session on the last board ridden', async () => {
  const boardId = await createBoard(database, {
    name: 'Twin',
    type: 'fish',
    lengthIn: null,
  });
  await createSession(database, {...OLD_SESSION, boardId});

  expect((await openDraft({})).values.boardId).toBe(boardId);
});

it('starts a session for a calendar day on that morning', async () => {
  expect((await openDraft({date: '2025-01-17'})).values.startAt).toBe(
    '2025-01-17T16:00:00.000Z',
  );
});

it('has no draft for a deleted session', async () => {
  const sessionId = await createSession(database, OLD_SESSION);
  await deleteSession(database, sessionId);

  expect(await createSessionDraft(database, {sessionId}, TIME_ZONE)).toBeNull();
});

it('deletes the stored draft when it is submitted', async () => {
  const draft = await openDraft({});
  await saveDraft(database, getSessionDraftKey({}), draft);

  await submitDraft({}, draft, OLD_SESSION);

  expect(await getStoredSessionDraft(database, {})).toBeNull();
});

it('deletes the draft of a session that is deleted', async () => {
  const target = {sessionId: await createSession(database, OLD_SESSION)};
  await saveDraft(
    database,
    getSessionDraftKey(target),
    await openDraft(target),
  );

  await deleteSession(database, target.sessionId);

  expect(await getStoredSessionDraft(database, target)).toBeNull();
});

it('keeps a field that changed while a restored draft was stored', async () => {
  const target = {sessionId: await createSession(database, OLD_SESSION)};
  const draft = await openDraft(target);
  await saveDraft(database, getSessionDraftKey(target), draft);
  await updateSession(database, draft.openedSession!, {stars: 5});

  await submitDraft(target, (await getStoredSessionDraft(database, target))!, {
    notes: 'Glassy',
  });

  expect((await getSession(database, target.sessionId))?.session).toMatchObject(
    {stars: 5, notes: 'Glassy'},
  );
});

it('saves an edit as a new session if the edited one was deleted meanwhile', async () => {
  const target = {sessionId: await createSession(database, OLD_SESSION)};
  const draft = await openDraft(target);
  await deleteSession(database, target.sessionId);

  const savedId = await submitDraft(target, draft, {notes: 'Glassy'});

  expect((await getSession(database, savedId))?.session.notes).toBe('Glassy');
});
