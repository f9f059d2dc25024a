// A child process takes over the phone's files and is killed. The app then starts on what is left.
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {startProcess} from '../../dev/stack/processes';
import {loadCredentials} from '../../services/account/storage';
import {getStoredSessionDraft} from '../../services/database/sessionDrafts';
import {hasSessions} from '../../services/database/sessionList';
import {logSession} from '../support/journal';
import {logSessionWithPhoto, storeDraftWithPhoto} from '../support/photos';
import {setUpFaultTests, waitForBackup, waitForSession} from './faultFixture';
import type {KillOptions} from './killedAppProcess';

const fixture = setUpFaultTests();
const getDatabase = () => fixture.phone.getAccount().database;
const getStatus = () => fixture.phone.getAccount().sync.getStatus();

// After a restart, sync waits, so only the child process sends what a test writes.
beforeEach(() => fixture.phone.restart());

/** Returns the names of the database files that the killed process left. */
async function killAndRestartApp(options: KillOptions): Promise<string[]> {
  const {controller, device} = fixture.phone;
  const {directory} = device.controls;
  const credentials = await loadCredentials(device.secureStorage);
  await controller.dispose();
  const child = startProcess({
    executable: process.execPath,
    args: [
      '--import=tsx',
      'killedAppProcess.ts',
      JSON.stringify({
        ...options,
        apiUrl: device.apiUrl,
        directory,
        credentials,
      }),
    ],
    cwd: __dirname,
    env: process.env,
  });
  if ((await child.exitCode) !== null) {
    throw new Error(`the app exited without a kill:\n${child.getOutput()}`);
  }
  const fileNames = readdirSync(path.join(directory, 'databases'));
  await fixture.phone.restart();
  return fileNames;
}

async function resumeSync(): Promise<void> {
  fixture.phone.getAccount().sync.start();
  await waitForBackup(fixture.phone);
}

it('keeps the draft and its photo, and no half of a session, after a kill mid-save', async () => {
  const {phone} = fixture;
  const draft = await storeDraftWithPhoto(phone);

  const fileNames = await killAndRestartApp({
    action: 'saveDraft',
    statementPattern: '^delete from "drafts"',
  });
  await phone.getAccount().media.removeUnattachedFiles();

  expect(fileNames).toContainEqual(expect.stringMatching(/\.db-journal$/));
  expect(await hasSessions(getDatabase())).toBe(false);
  expect(getStatus().unsentCount).toBe(0);
  expect(await getStoredSessionDraft(getDatabase(), {})).toEqual(draft);
  expect(phone.device.files.listStoredPaths()).toContain(
    draft.values.media.added[0].localPath,
  );
});

it('stores a session once after a kill between its response and the outbox update', async () => {
  const {id} = await logSession(getDatabase());

  await killAndRestartApp({
    action: 'sync',
    statementPattern: '^delete from "outbox"',
  });
  expect(getStatus()).toMatchObject({state: 'waiting', unsentCount: 1});
  await resumeSync();

  expect(await fixture.listServerIds('/sessions')).toEqual([id]);
});

it('stores a photo once after a kill between its response and the queue update', async () => {
  const {id} = await logSessionWithPhoto(fixture.phone);

  await killAndRestartApp({
    action: 'sync',
    statementPattern: '^update "media" .*\\["done"',
  });
  expect(getStatus().state).toBe('waiting');
  await resumeSync();

  expect(await fixture.listServerIds('/media')).toEqual([id]);
});

it('pulls a page again after a kill between its rows and its cursor', async () => {
  const tablet = await fixture.launchDevice();
  const {id} = await logSession(tablet.getAccount().database, {stars: 5});
  await waitForBackup(tablet);

  await killAndRestartApp({
    action: 'sync',
    statementPattern: '^update "sync_state" set "cursor"',
  });
  expect(await hasSessions(getDatabase())).toBe(false);
  fixture.phone.getAccount().sync.start();

  expect((await waitForSession(fixture.phone, id)).stars).toBe(5);
});
