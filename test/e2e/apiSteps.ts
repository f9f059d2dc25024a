import {randomUUID} from 'node:crypto';

import {expect, type TestAccount} from './harness';

type RecordPath = '/sessions' | '/boards' | '/spots';

export const STEAMER_LANE = {
  id: 'us-steamer-lane',
  lat: 36.9515,
  lon: -122.0245,
};

/** 1 July 2026, 06:30 in Bali, which is still 30 June in UTC and in Los Angeles. */
export const ULUWATU_DAWN = {
  spotId: 'id-uluwatu',
  startAt: '2026-06-30T22:30:00Z',
};

/** Creates a record through the API, and returns its id. */
export async function postRecord(
  account: TestAccount,
  path: RecordPath,
  fields: object,
): Promise<string> {
  const id = randomUUID();
  await account.api.post(path, {id, ...fields});
  return id;
}

/** Defaults to four stars at Steamer Lane on 7 March 2026. */
export function postSession(
  account: TestAccount,
  fields: object = {},
): Promise<string> {
  return postRecord(account, '/sessions', {
    spotId: STEAMER_LANE.id,
    startAt: '2026-03-07T15:00:00Z',
    stars: 4,
    ...fields,
  });
}

export function postSpot(
  account: TestAccount,
  name: string,
  location = {lat: 36.949, lon: -122.066, timeZone: 'America/Los_Angeles'},
): Promise<string> {
  return postRecord(account, '/spots', {name, ...location});
}

export function postBoard(account: TestAccount, name: string): Promise<string> {
  return postRecord(account, '/boards', {name, type: 'fish'});
}

export async function listRecords(
  account: TestAccount,
  path: RecordPath | '/media',
): Promise<Record<string, unknown>[]> {
  return (await account.api.get(path)).data.items;
}

/** Waits until the server has `count` records. */
export async function expectRecordCount(
  account: TestAccount,
  path: RecordPath | '/media',
  count: number,
): Promise<void> {
  await expect.poll(() => listRecords(account, path)).toHaveLength(count);
}
