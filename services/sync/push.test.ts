import {setUpFakeServer} from '../../test/support/fakeServerFixture';
import {logSession, STEAMER_LANE} from '../../test/support/journal';
import {createBoard} from '../database/boards';
import {countEntriesByState} from '../database/outbox';
import {
  createSessions,
  deleteSession,
  updateSession,
} from '../database/sessions';
import {pullChanges} from './pull';
import {pushOutbox} from './push';

const fixture = setUpFakeServer();
const runPush = () => pushOutbox(fixture.database, fixture.api);
const countEntries = () => countEntriesByState(fixture.database);
const getRoutes = () => fixture.server.requests.map(request => request.route);

function importSessions(sessionCount: number): Promise<string[]> {
  const input = {
    spotId: STEAMER_LANE,
    startAt: '2020-01-01T15:00:00Z',
    stars: 3,
  };
  return createSessions(
    fixture.database,
    Array(sessionCount).fill(input),
    'bulk',
  );
}

it('sends a board before a session, and clears both entries', async () => {
  await logSession(fixture.database);
  await createBoard(fixture.database, {
    name: 'Twin',
    type: 'fish',
    lengthIn: null,
  });
  await runPush();

  expect(getRoutes()).toEqual(['POST /boards', 'POST /sessions']);
  expect(await countEntries()).toEqual({
    ready: 0,
    deferred: 0,
    awaitingParent: 0,
    rejected: 0,
  });
});

it('sends only the delete of a session that was deleted before it was sent', async () => {
  const {id} = await logSession(fixture.database);
  await deleteSession(fixture.database, id);
  await runPush();

  expect(getRoutes()).toEqual([`DELETE /sessions/${id}`]);
});

it('sends a session again if it changed while in flight', async () => {
  const session = await logSession(fixture.database, {stars: 4});
  fixture.server.respond = async ({body}) => {
    if (body.stars === 4) {
      await updateSession(fixture.database, session, {stars: 5});
    }
    return undefined;
  };
  await runPush();

  expect(fixture.server.requests.map(request => request.body.stars)).toEqual([
    4, 5,
  ]);
});

it.each([401, 429, 500])(
  'keeps an entry after a %i, and sends it in the next pass',
  async status => {
    await logSession(fixture.database);
    fixture.server.respond = () => ({status});
    expect(await runPush()).toMatchObject({sentCount: 0, error: {status}});

    fixture.server.respond = () => undefined;
    expect(await runPush()).toMatchObject({sentCount: 1, error: null});
  },
);

it('retries a 404 only after the next pull', async () => {
  await pullChanges(fixture.database, fixture.api);
  await logSession(fixture.database);
  fixture.server.respond = () => ({status: 404});
  await runPush();
  fixture.server.respond = () => undefined;
  expect((await runPush()).sentCount).toBe(0);

  await pullChanges(fixture.database, fixture.api);
  expect((await runPush()).sentCount).toBe(1);
});

it('keeps a rejected entry without sending it again', async () => {
  await logSession(fixture.database);
  fixture.server.respond = () => ({status: 422});
  await runPush();
  await runPush();

  expect(getRoutes()).toHaveLength(1);
  expect((await countEntries()).rejected).toBe(1);
});

it('does not let entries that always fail block the others', async () => {
  const failingIds = (await importSessions(20)).slice(0, 10);
  fixture.server.respond = ({body}) =>
    failingIds.includes(String(body.id)) ? {status: 500} : undefined;
  for (let pass = 0; pass < 3; pass++) {
    await runPush();
  }

  const {ready, deferred} = await countEntries();
  expect(ready + deferred).toBe(10);
});

it('spares a failing server the rest of a long outbox', async () => {
  await importSessions(100);
  fixture.server.respond = () => ({status: 500});
  await runPush();

  expect(getRoutes()).toHaveLength(4);
});

it('sends a session that is logged during a 9,000-row import in the next batch', async () => {
  await importSessions(9000);
  fixture.server.respond = async request => {
    if (request === fixture.server.requests[0]) {
      await logSession(fixture.database, {stars: 5});
    }
    return undefined;
  };

  expect((await runPush()).hasMore).toBe(true);
  expect(
    fixture.server.requests.findIndex(request => request.body.stars === 5),
  ).toBe(4);
}, 120_000);
