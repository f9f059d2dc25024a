import {v4 as createUuid} from 'uuid';
import {EMPTY_SYNC_PAGE} from '../../test/fakeServer';
import {createTestDatabase} from '../../test/support/database';
import {setUpFakeServer} from '../../test/support/fakeServerFixture';
import {
  insertPhotoRow,
  logSession,
  readSession,
} from '../../test/support/journal';
import {createSpot} from '../database/customSpots';
import {spotStore} from '../database/records';
import {media, obsoleteFiles, outbox} from '../database/schema';
import {getSession} from '../database/sessionList';
import {deleteSession} from '../database/sessions';
import {getSpot} from '../database/spots';
import {getSyncState, updateSyncState} from '../database/syncState';
import {pullChanges} from './pull';

const fixture = setUpFakeServer();
const runPull = () => pullChanges(fixture.database, fixture.api);
const REEF = {name: 'Reef', lat: 34, lon: -120};

function pullChange(
  entity: string,
  id: string,
  record: object | null,
): Promise<void> {
  fixture.server.respond = () => ({
    body: {...EMPTY_SYNC_PAGE, changes: [{entity, id, record}]},
  });
  return runPull();
}

it('keeps the cursor of the last committed page when a later page fails', async () => {
  fixture.server.respond = ({query}) =>
    query.cursor === '0'
      ? {body: {...EMPTY_SYNC_PAGE, nextCursor: 500, hasMore: true}}
      : {status: 500};

  await expect(runPull()).rejects.toMatchObject({status: 500});
  expect(await getSyncState(fixture.database)).toMatchObject({
    cursor: 500,
    hasCompletedFirstDownload: false,
  });
});

it('waits longer for a page than for other responses', async () => {
  fixture.api.http.defaults.timeout = 1;
  fixture.server.respond = () => ({
    body: {...EMPTY_SYNC_PAGE, nextCursor: 500},
    delayMs: 100,
  });
  await runPull();

  expect((await getSyncState(fixture.database)).cursor).toBe(500);
});

it('changes only createdAt of a media item that it already has', async () => {
  const {id} = await logSession(fixture.database);
  const photo = await insertPhotoRow(fixture.database, id);
  const createdAt = '2026-03-07T16:00:00.000Z';

  await pullChange('media', photo.id, {...photo, createdAt, localPath: null});

  expect((await readSession(fixture.database, id)).media).toMatchObject([
    {createdAt, localPath: photo.localPath},
  ]);
});

it('accepts a session that arrives before its spot', async () => {
  const otherDatabase = await createTestDatabase();
  const spotId = await createSpot(otherDatabase, REEF);
  const session = await logSession(otherDatabase, {spotId});

  await pullChange('session', session.id, session);
  expect((await readSession(fixture.database, session.id)).spot).toBeNull();
  await pullChange(
    'spot',
    spotId,
    (await spotStore.load(otherDatabase, [spotId]))[0],
  );
  expect((await readSession(fixture.database, session.id)).spot?.name).toBe(
    'Reef',
  );
});

it('reports no session change for the echo of its own write', async () => {
  await runPull();
  const session = await logSession(fixture.database);
  const listener = jest.fn();
  fixture.database.subscribe(listener);
  await pullChange('session', session.id, {
    ...session,
    updatedAt: '2030-01-01T00:00:00Z',
  });

  expect(listener.mock.calls).toEqual([[new Set(['syncProgress'])]]);
});

it('does not bring back a session that was deleted here', async () => {
  const session = await logSession(fixture.database);
  await deleteSession(fixture.database, session.id);
  await pullChange('session', session.id, session);

  expect(await getSession(fixture.database, session.id)).toBeNull();
});

it('lists the files of a session for deletion when its tombstone arrives', async () => {
  const {id} = await logSession(fixture.database);
  const photo = await insertPhotoRow(fixture.database, id);
  await pullChange('session', id, null);

  expect(await fixture.database.orm.select().from(obsoleteFiles)).toEqual([
    {path: photo.localPath},
  ]);
});

it("takes the server's name when both sides have the same timestamp", async () => {
  const spotId = await createSpot(fixture.database, {...REEF, name: 'Reef 3'});
  const [spot] = await spotStore.load(fixture.database, [spotId]);
  await pullChange('spot', spotId, {...spot, name: 'Reef 2'});

  expect((await getSpot(fixture.database, spotId))?.name).toBe('Reef 2');
});

describe('on a new epoch', () => {
  beforeEach(() =>
    updateSyncState(fixture.database, {syncEpoch: createUuid(), cursor: 70}),
  );

  it('pulls from zero', async () => {
    await runPull();

    expect(
      fixture.server.requests.map(request => request.query.cursor),
    ).toEqual(['70', '0']);
  });

  it('queues every row and tombstone, but no built-in spot', async () => {
    const spotId = await createSpot(fixture.database, REEF);
    const kept = await logSession(fixture.database);
    const deleted = await logSession(fixture.database);
    await deleteSession(fixture.database, deleted.id);
    await fixture.database.orm.delete(outbox);
    await runPull();

    const entries = await fixture.database.orm.select().from(outbox);
    expect(entries.map(entry => entry.entityId).sort()).toEqual(
      [spotId, kept.id, deleted.id].sort(),
    );
  });

  it('uploads again only the media whose file it holds', async () => {
    const {id} = await logSession(fixture.database);
    await insertPhotoRow(fixture.database, id, {id: 'held'});
    await insertPhotoRow(fixture.database, id, {id: 'remote', localPath: null});
    await runPull();

    expect(
      await fixture.database.orm.select().from(media).orderBy(media.id),
    ).toMatchObject([
      {id: 'held', uploadState: 'queued'},
      {id: 'remote', uploadState: 'done'},
    ]);
  });
});
