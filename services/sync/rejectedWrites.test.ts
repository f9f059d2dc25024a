import type {SurfSession} from '../../models/session';
import {EMPTY_SYNC_PAGE} from '../../test/fakeServer';
import {setUpFakeServer} from '../../test/support/fakeServerFixture';
import {logSession, readSession} from '../../test/support/journal';
import {getSession} from '../database/sessionList';
import {updateSession} from '../database/sessions';
import {updateSyncState} from '../database/syncState';
import {pullChanges} from './pull';
import {pushOutbox} from './push';
import {
  discardRejectedWrite,
  listRejectedWrites,
  retryRejectedWrite,
} from './rejectedWrites';
import type {RejectedWrite} from './rejectedWrites';

const fixture = setUpFakeServer();
const discardWrite = () =>
  discardRejectedWrite(fixture.database, fixture.api, write);
const getStars = async () =>
  (await readSession(fixture.database, original.id)).session.stars;
let original: SurfSession;
let write: RejectedWrite;

beforeEach(async () => {
  original = await logSession(fixture.database, {stars: 4});
  await updateSession(fixture.database, original, {stars: 1});
  const body = {
    code: 'validation_error',
    message: 'invalid',
    fields: [{field: 'stars'}],
  };
  fixture.server.respond = () => ({status: 422, body});
  await pushOutbox(fixture.database, fixture.api);
  [write] = await listRejectedWrites(fixture.database);
});

it('describes the record and the refused fields', () => {
  expect(write).toMatchObject({
    entity: 'session',
    name: 'Steamer Lane',
    startTime: {startAt: original.startAt},
    rejection: {code: 'validation_error', fields: ['stars']},
  });
});

it('sends the record again on retry', async () => {
  fixture.server.respond = () => undefined;
  await retryRejectedWrite(fixture.database, write);

  expect((await pushOutbox(fixture.database, fixture.api)).sentCount).toBe(1);
});

it("returns to the server's version on discard", async () => {
  fixture.server.respond = () => ({body: original});
  await discardWrite();

  expect(await getStars()).toBe(4);
  expect(await listRejectedWrites(fixture.database)).toEqual([]);
});

it('deletes a record that the server never had on discard', async () => {
  fixture.server.respond = () => ({status: 404});
  await discardWrite();

  expect(await getSession(fixture.database, original.id)).toBeNull();
});

it('discards nothing when the server does not answer', async () => {
  fixture.server.respond = () => ({status: 500});

  await expect(discardWrite()).rejects.toMatchObject({status: 500});
  expect(await getStars()).toBe(1);
});

it('keeps an edit that is made during a discard', async () => {
  fixture.server.respond = async () => {
    await updateSession(fixture.database, original, {stars: 2});
    return {body: original};
  };
  await discardWrite();

  expect(await getStars()).toBe(2);
});

describe('when another device deletes the session', () => {
  async function pullTombstone(): Promise<void> {
    const {syncEpoch} = EMPTY_SYNC_PAGE;
    const changes = [{entity: 'session', id: original.id, record: null}];
    await updateSyncState(fixture.database, {syncEpoch});
    fixture.server.respond = () => ({body: {...EMPTY_SYNC_PAGE, changes}});
    await pullChanges(fixture.database, fixture.api);
  }

  it('no longer lists it', async () => {
    await pullTombstone();

    expect(await listRejectedWrites(fixture.database)).toEqual([]);
  });

  it('does not bring it back by a discard that is in flight', async () => {
    fixture.server.respond = async () => {
      await pullTombstone();
      return {body: original};
    };
    await discardWrite();

    expect(await getSession(fixture.database, original.id)).toBeNull();
  });
});
