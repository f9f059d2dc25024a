import {v4 as createUuid} from 'uuid';
import {NO_MANUAL_CONDITIONS} from '../../models/conditions';
import {getLocalDateTime, resolveLocalTime} from '../../models/localTime';
import {parseHeight} from '../../models/units';
import {createTestDatabase} from '../../test/support/database';
import {
  createCapture,
  insertPhotoRow,
  logSession,
  PLEASURE_POINT,
  readSession,
  STEAMER_LANE,
  ULUWATU,
} from '../../test/support/journal';
import type {Database} from './database';
import {RecordNotFoundError} from './errors';
import {media, obsoleteFiles, outbox} from './schema';
import {getSession, getSessionTotals} from './sessionList';
import {deleteSession, updateSession} from './sessions';

const NOW = '2026-03-08T20:00:00.000Z';
const TEN_DAYS_AGO = '2026-02-26T20:00:00.000Z';
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase(() => new Date(NOW));
});

describe('createSession', () => {
  it('saves once when it is called twice with one id', async () => {
    const id = createUuid();
    await Promise.all([logSession(database, {id}), logSession(database, {id})]);

    expect((await getSessionTotals(database)).sessionCount).toBe(1);
  });

  it('stores the UTC offset of the spot', async () => {
    const session = await logSession(database, {
      spotId: ULUWATU,
      startAt: '2025-06-30T22:30:00Z',
    });

    expect(getLocalDateTime(session)).toMatchObject({
      date: '2025-07-01',
      time: '06:30',
    });
  });

  it.each([
    [NOW, 'pending'],
    ['2026-03-06T20:00:00.000Z', 'pending'],
    ['2026-03-06T19:59:00.000Z', 'manual'],
  ])(
    'gives a session that starts at %s the status %s',
    async (startAt, status) => {
      const {id} = await logSession(database, {startAt});

      expect((await readSession(database, id)).conditions.status).toBe(status);
    },
  );

  it.each([
    [STEAMER_LANE, 'complete'],
    [ULUWATU, 'pending'],
  ])(
    'at Steamer Lane with a preview for %s has the status %s',
    async (spotId, status) => {
      const capturedConditions = createCapture({spotId, startAt: NOW});
      const {id} = await logSession(database, {capturedConditions});

      expect((await readSession(database, id)).conditions.status).toBe(status);
    },
  );

  it('keeps zeros as values', async () => {
    const capturedConditions = createCapture({
      spotId: STEAMER_LANE,
      startAt: NOW,
    });
    const {id} = await logSession(database, {
      waveHeightFt: 0,
      manualWindKn: 0,
      manualWindDirDeg: 0,
      manualTideFt: 0,
      capturedConditions,
    });

    expect(await readSession(database, id)).toMatchObject({
      session: {waveHeightFt: 0},
      conditions: {windKn: 0, windDirDeg: 0, tideFt: 0},
    });
  });

  it('drops NUL and half an emoji from the notes', async () => {
    const session = await logSession(database, {
      notes: 'a\0b 🌊 <b>"100%"\ud83c',
    });

    expect(session.notes).toBe('ab 🌊 <b>"100%"');
  });

  it.each([
    [{waveHeightFt: 75}, 'waveHeightFt', 'out_of_range'],
    [{waveHeightFt: NaN}, 'waveHeightFt', 'out_of_range'],
    [{startAt: '2026-03-08T21:01:00Z'}, 'startAt', 'in_future'],
    [{durationMin: 0}, 'durationMin', 'out_of_range'],
  ])('refuses %p', async (values, field, message) => {
    await expect(logSession(database, values)).rejects.toMatchObject({
      issues: [{path: [field], message}],
    });
  });
});

describe('updateSession', () => {
  it('keeps a field that changed after the form opened', async () => {
    const opened = await logSession(database);
    await updateSession(database, opened, {stars: 2});
    await updateSession(database, opened, {
      stars: opened.stars,
      durationMin: 90,
    });

    expect((await readSession(database, opened.id)).session).toMatchObject({
      stars: 2,
      durationMin: 90,
    });
  });

  it('changes nothing when a start before a daylight saving transition is saved again', async () => {
    const {startAt} = resolveLocalTime(
      '2026-03-07',
      '07:00',
      'America/Los_Angeles',
    );
    const opened = await logSession(database, {startAt});
    await database.orm.delete(outbox);
    await updateSession(database, opened, {
      startAt: '2026-03-07T07:00:00-08:00',
    });

    expect(opened).toMatchObject({
      startAt: '2026-03-07T15:00:00.000Z',
      utcOffsetMin: -480,
    });
    expect((await readSession(database, opened.id)).session).toEqual(opened);
    expect(await database.orm.$count(outbox)).toBe(0);
  });

  it('keeps 1.2 m as 3.937 ft through three edits of the notes', async () => {
    const {id} = await logSession(database, {
      waveHeightFt: parseHeight('1.2', 'm'),
    });
    for (const notes of ['one', 'two', 'three']) {
      await updateSession(database, (await readSession(database, id)).session, {
        notes,
      });
    }

    expect((await readSession(database, id)).session).toMatchObject({
      waveHeightFt: 3.937,
      noteVersions: [{text: 'three'}],
    });
  });

  it('takes the UTC offset of a new spot', async () => {
    const opened = await logSession(database);
    await updateSession(database, opened, {spotId: ULUWATU});

    expect((await readSession(database, opened.id)).session.utcOffsetMin).toBe(
      480,
    );
  });

  it('requests a new capture when the spot of a captured session changes', async () => {
    const capturedConditions = createCapture({
      spotId: STEAMER_LANE,
      startAt: TEN_DAYS_AGO,
    });
    const opened = await logSession(database, {
      startAt: TEN_DAYS_AGO,
      capturedConditions,
    });
    await updateSession(database, opened, {spotId: PLEASURE_POINT});

    expect((await readSession(database, opened.id)).conditions).toMatchObject({
      status: 'pending',
      tideFt: null,
    });
  });

  it('cancels a pending capture when the start moves out of the window', async () => {
    const opened = await logSession(database);
    await updateSession(database, opened, {startAt: TEN_DAYS_AGO});

    expect((await readSession(database, opened.id)).conditions.status).toBe(
      'manual',
    );
  });

  it('throws for a session that was deleted meanwhile', async () => {
    const opened = await logSession(database);
    await deleteSession(database, opened.id);

    await expect(updateSession(database, opened, {stars: 1})).rejects.toThrow(
      RecordNotFoundError,
    );
  });
});

it('returns to the captured values when the manual ones are cleared', async () => {
  const capturedConditions = createCapture({
    spotId: STEAMER_LANE,
    startAt: NOW,
  });
  const session = await logSession(database, {
    manualWindKn: 3,
    capturedConditions,
  });
  await updateSession(database, session, NO_MANUAL_CONDITIONS);

  expect((await readSession(database, session.id)).conditions).toMatchObject({
    status: 'complete',
    windKn: 11,
  });
});

it('deleteSession removes the media rows and lists their files for deletion', async () => {
  const {id} = await logSession(database);
  const photo = await insertPhotoRow(database, id);
  await deleteSession(database, id);

  expect(await getSession(database, id)).toBeNull();
  expect(await database.orm.$count(media)).toBe(0);
  expect(await database.orm.select().from(obsoleteFiles)).toEqual([
    {path: photo.localPath},
  ]);
});
