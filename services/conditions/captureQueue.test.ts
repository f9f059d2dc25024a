import {FAILED_REPORT} from '../../models/capture';
import {DAY_MS} from '../../models/localTime';
import {setUpFakeServer} from '../../test/support/fakeServerFixture';
import {
  COMPLETE_REPORT,
  logSession,
  readSession,
  ULUWATU,
} from '../../test/support/journal';
import {getSession} from '../database/sessionList';
import {
  deleteSession,
  requestCapture,
  updateSession,
} from '../database/sessions';
import {captureOutstandingConditions} from './captureQueue';

const fixture = setUpFakeServer();
const runCaptureQueue = () =>
  captureOutstandingConditions(fixture.database, fixture.api);
const getConditions = async (id: string) =>
  (await readSession(fixture.database, id)).conditions;
const OLD_START_AT = '2025-01-05T12:00:00.000Z';

it('fetches once, for the start time at the spot and its station', async () => {
  const {id, startAt} = await logSession(fixture.database);
  await runCaptureQueue();
  await runCaptureQueue();

  const {spot, conditions} = await readSession(fixture.database, id);
  expect(fixture.server.requests).toMatchObject([
    {
      query: {
        at: startAt,
        lat: '36.9515',
        lon: '-122.0245',
        stationId: spot?.tideStationId,
      },
    },
  ]);
  expect(conditions).toMatchObject({status: 'complete', tideFt: 3.2});
});

it('does not fetch for an old session', async () => {
  await logSession(fixture.database, {startAt: OLD_START_AT});
  await runCaptureQueue();

  expect(fixture.server.requests).toEqual([]);
});

it('fetches for an old session on request', async () => {
  const {id} = await logSession(fixture.database, {startAt: OLD_START_AT});
  await requestCapture(fixture.database, id);
  await runCaptureQueue();

  expect((await getConditions(id)).status).toBe('complete');
});

it.each([429, 500])('stays pending after a %i', async status => {
  const {id} = await logSession(fixture.database);
  fixture.server.respond = () => ({status});

  await expect(runCaptureQueue()).rejects.toMatchObject({status});
  expect((await getConditions(id)).status).toBe('pending');
});

it('stays pending after the timeout', async () => {
  const {id} = await logSession(fixture.database);
  fixture.server.respond = () => ({delayMs: 15_000});

  await expect(runCaptureQueue()).rejects.toMatchObject({code: 'timeout'});
  expect((await getConditions(id)).status).toBe('pending');
});

it('fails when the server refuses the lookup', async () => {
  const {id} = await logSession(fixture.database);
  fixture.server.respond = () => ({status: 422});
  await runCaptureQueue();

  expect((await getConditions(id)).status).toBe('failed');
});

it('captures the other sessions when one lookup fails', async () => {
  const {id} = await logSession(fixture.database);
  fixture.clockOffsetMs = 1000;
  await logSession(fixture.database, {spotId: ULUWATU});
  fixture.server.respond = ({query}) =>
    query.lat === '-8.815' ? {status: 500} : undefined;

  await expect(runCaptureQueue()).rejects.toMatchObject({status: 500});
  expect((await getConditions(id)).status).toBe('complete');
});

it('still fetches 6 days after the save', async () => {
  const {id} = await logSession(fixture.database);
  fixture.clockOffsetMs = 6 * DAY_MS;
  await runCaptureQueue();

  expect((await getConditions(id)).status).toBe('complete');
});

it('fails after 7 days, until Retry', async () => {
  const {id} = await logSession(fixture.database);
  fixture.clockOffsetMs = 7.1 * DAY_MS;
  await runCaptureQueue();
  expect((await getConditions(id)).status).toBe('failed');

  await requestCapture(fixture.database, id);
  await runCaptureQueue();
  expect((await getConditions(id)).status).toBe('complete');
});

it('keeps a manual windKn and fills the other fields', async () => {
  const {id} = await logSession(fixture.database, {manualWindKn: 0});
  await runCaptureQueue();

  expect(await getConditions(id)).toMatchObject({
    status: 'manual',
    windKn: 0,
    swellFt: 4.5,
  });
});

it('discards a late response for the previous spot', async () => {
  const session = await logSession(fixture.database);
  fixture.server.respond = async () => {
    await updateSession(fixture.database, session, {spotId: ULUWATU});
    return undefined;
  };
  await runCaptureQueue();

  expect(
    (await readSession(fixture.database, session.id)).session
      .capturedConditions,
  ).toBeNull();
  expect((await getConditions(session.id)).status).toBe('pending');
});

it('discards a late response for a deleted session', async () => {
  const {id} = await logSession(fixture.database);
  fixture.server.respond = async () => {
    await deleteSession(fixture.database, id);
    return undefined;
  };
  await runCaptureQueue();

  expect(await getSession(fixture.database, id)).toBeNull();
});

it('refreshes a capture that a clock far ahead has stamped', async () => {
  fixture.clockOffsetMs = 100 * DAY_MS;
  const {id} = await logSession(fixture.database);
  await runCaptureQueue();
  fixture.clockOffsetMs = 0;
  fixture.server.respond = () => ({body: {...COMPLETE_REPORT, windKn: 20}});
  await requestCapture(fixture.database, id);
  await runCaptureQueue();
  await runCaptureQueue();

  expect((await getConditions(id)).windKn).toBe(20);
  expect(fixture.server.requests).toHaveLength(2);
});

it('keeps captured values that a refresh no longer finds', async () => {
  const {id} = await logSession(fixture.database);
  await runCaptureQueue();
  fixture.server.respond = () => ({
    body: {...FAILED_REPORT, status: 'partial', tideFt: 1},
  });
  await requestCapture(fixture.database, id);
  await runCaptureQueue();

  expect(await getConditions(id)).toMatchObject({
    status: 'complete',
    tideFt: 1,
    windKn: 11,
    swellDirDeg: 285,
  });
});
