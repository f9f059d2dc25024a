// The app's services against the real server.
import {DAY_MS} from '../../models/localTime';
import {getConflictingNotes} from '../../models/notes';
import {ApiError} from '../../services/api/errors';
import {
  createBoard,
  deleteBoard,
  listBoards,
} from '../../services/database/boards';
import {createSpot, deleteSpot} from '../../services/database/customSpots';
import {getSession, hasSessions} from '../../services/database/sessionList';
import {
  chooseNotes,
  deleteSession,
  updateSession,
} from '../../services/database/sessions';
import {listCustomSpots} from '../../services/database/spots';
import type {Database} from '../../services/database/database';
import {pushOutbox} from '../../services/sync/push';
import {backUpAccount} from '../support/accountBackup';
import {createTestDatabase} from '../support/database';
import {logSession, readSession} from '../support/journal';
import {setUpSyncTests} from './syncFixture';

const REEF = {name: 'Reef', lat: 36.95, lon: -122.02};
const fixture = setUpSyncTests();
let phone: Database;
let tablet: Database;
let elapsedMs: number;

beforeEach(async () => {
  elapsedMs = 0;
  const getNow = () => new Date(Date.now() + elapsedMs);
  [phone, tablet] = await Promise.all([
    createTestDatabase(getNow),
    createTestDatabase(getNow),
  ]);
});

it('syncs zeros and notes with special characters unchanged', async () => {
  const values = {
    waveHeightFt: 0,
    manualWindKn: 0,
    manualWindDirDeg: 0,
    manualTideFt: 0,
  };
  const {id} = await logSession(phone, {
    ...values,
    notes: ' 🌊 "100%" <b>\0\n\ud83c',
  });
  await fixture.syncDatabases(phone, tablet);

  expect((await readSession(tablet, id)).session).toMatchObject({
    ...values,
    notes: ' 🌊 "100%" <b>\n',
  });
});

it('stores one session when the response to its POST is lost', async () => {
  await logSession(phone);
  const interceptorId = fixture.api.http.interceptors.response.use(() => {
    throw new ApiError('timeout', 'the response is lost');
  });
  expect((await pushOutbox(phone, fixture.api)).sentCount).toBe(0);
  fixture.api.http.interceptors.response.eject(interceptorId);
  expect((await pushOutbox(phone, fixture.api)).sentCount).toBe(1);

  expect((await fixture.account.api.get('/sessions')).data.items).toHaveLength(
    1,
  );
});

it('keeps a session deleted when a tablet that edited it reconnects 100 days later', async () => {
  const session = await logSession(phone);
  await fixture.syncDatabases(phone, tablet);
  await deleteSession(phone, session.id);
  await fixture.syncDatabases(phone);
  elapsedMs = 100 * DAY_MS;
  await updateSession(tablet, session, {stars: 1});
  await pushOutbox(tablet, fixture.api);
  await fixture.syncDatabases(tablet, phone);

  expect([await hasSessions(phone), await hasSessions(tablet)]).toEqual([
    false,
    false,
  ]);
  expect((await fixture.account.api.get('/sessions')).data.items).toEqual([]);
});

it('keeps both of two concurrent notes until one is chosen', async () => {
  const session = await logSession(phone, {notes: 'first'});
  await fixture.syncDatabases(phone, tablet);
  await updateSession(phone, session, {notes: 'from the phone'});
  elapsedMs = 1000;
  await updateSession(tablet, session, {notes: 'from the tablet'});
  await fixture.syncDatabases(phone, tablet, phone);

  const conflicted = (await readSession(phone, session.id)).session;
  expect([conflicted.notes, ...getConflictingNotes(conflicted)]).toEqual([
    'from the tablet',
    'from the phone',
  ]);

  await chooseNotes(phone, conflicted, 'from the phone');
  await fixture.syncDatabases(phone, tablet);
  expect(
    (await readSession(tablet, session.id)).session.noteVersions,
  ).toMatchObject([{text: 'from the phone'}]);
});

it('restores, as retired, a deleted board that another device has used', async () => {
  const boardId = await createBoard(phone, {
    name: 'Twin',
    type: 'fish',
    lengthIn: 70,
  });
  await fixture.syncDatabases(phone, tablet);
  await deleteBoard(phone, boardId);
  await logSession(tablet, {boardId});
  await fixture.syncDatabases(phone, tablet, phone);

  expect(await listBoards(phone)).toMatchObject([
    {id: boardId, retired: true, sessionCount: 1},
  ]);
});

it('deletes a board and a spot together with the only session that used them', async () => {
  const boardId = await createBoard(phone, {
    name: 'Twin',
    type: 'fish',
    lengthIn: 70,
  });
  const spotId = await createSpot(phone, REEF);
  const session = await logSession(phone, {boardId, spotId});
  await fixture.syncDatabases(phone);
  await deleteSession(phone, session.id);
  await deleteBoard(phone, boardId);
  await deleteSpot(phone, spotId);
  await fixture.syncDatabases(phone);

  expect([
    ...(await listBoards(phone)),
    ...(await listCustomSpots(phone)),
  ]).toEqual([]);
});

it('lets a new spot take the name of one that was just deleted', async () => {
  const spotId = await createSpot(phone, REEF);
  await fixture.syncDatabases(phone);
  await deleteSpot(phone, spotId);
  await createSpot(phone, REEF);
  await fixture.syncDatabases(phone);

  expect(await listCustomSpots(phone)).toMatchObject([{name: 'Reef'}]);
});

it('gives the second of two spots with one name a suffix, and both a station', async () => {
  await createSpot(phone, REEF);
  await createSpot(tablet, REEF);
  await fixture.syncDatabases(phone, tablet);

  expect(await listCustomSpots(tablet)).toMatchObject([
    {name: 'Reef', tideStationId: expect.any(String)},
    {name: 'Reef 2', tideStationId: expect.any(String)},
  ]);
});

it('repairs a server that was restored from an older backup', async () => {
  const deleted = await logSession(phone);
  await fixture.syncDatabases(phone);
  const restore = await backUpAccount(
    fixture.server.config.databaseUrl,
    fixture.account.user.id,
  );
  await deleteSession(phone, deleted.id);
  const added = await logSession(phone, {
    spotId: await createSpot(phone, REEF),
  });
  await fixture.syncDatabases(phone);
  await restore();
  await fixture.syncDatabases(phone, tablet);

  expect(await getSession(tablet, deleted.id)).toBeNull();
  expect((await readSession(tablet, added.id)).spot?.name).toBe('Reef');
});
