// The account controller and its background work against the real server.
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {getSession, hasSessions} from '../../services/database/sessionList';
import {logSession, readSession} from '../support/journal';
import {
  SERVER_STARTUP_TIMEOUT_MS,
  startRealServer,
  waitForMail,
  waitUntil,
} from '../support/realServer';
import type {RealServer} from '../support/realServer';
import {authenticateAccount, createCredentials} from '../support/testAccount';
import {setUpTestApps} from '../support/testApp';
import type {TestApp} from '../support/testApp';

const launchApp = setUpTestApps();
let server: RealServer;
let phone: TestApp;
let email: string;
let password: string;

async function launchTablet(): Promise<TestApp> {
  const tablet = await launchApp(server.config.apiUrl);
  await tablet.controller.signIn(email, password);
  await tablet.waitForSync('backedUp');
  return tablet;
}

async function readCode(recipient: string, index: number): Promise<string> {
  return (
    (await waitForMail(server.config.mailboxFile, recipient, index)).code ?? ''
  );
}

async function countServerSessions(credentials: {
  email: string;
  password: string;
}): Promise<number> {
  const {api} = await authenticateAccount(
    server.config.apiUrl,
    'login',
    credentials,
  );
  return (await api.get('/sessions')).data.items.length;
}

beforeAll(async () => {
  server = await startRealServer();
}, SERVER_STARTUP_TIMEOUT_MS);
afterAll(() => server.stop());

beforeEach(async () => {
  ({email, password} = createCredentials());
  phone = await launchApp(server.config.apiUrl);
  await phone.controller.signUp(email, password);
});

it('shows a new session, with its tide, on a second device without any action', async () => {
  const tablet = await launchTablet();
  const {id} = await logSession(phone.getAccount().database);

  const conditions = await waitUntil('the capture on the tablet', async () => {
    const detail = await getSession(tablet.getAccount().database, id);
    return detail?.conditions.status === 'partial' && detail.conditions;
  });
  expect(conditions).toMatchObject({tideFt: expect.any(Number), windKn: null});
});

it(
  'delivers a session that was logged while the API was down, once it is back',
  async () => {
    const tablet = await launchTablet();
    await server.stopService('api', 'SIGKILL');
    const {id} = await logSession(phone.getAccount().database);
    await phone.waitForSync('offline');
    await server.startService('api');

    const detail = await waitUntil(
      'the session on the tablet',
      async () => (await getSession(tablet.getAccount().database, id)) ?? false,
      SERVER_STARTUP_TIMEOUT_MS,
    );
    expect(detail.session.stars).toBe(4);
  },
  2 * SERVER_STARTUP_TIMEOUT_MS,
);

it('confirms a corrected address and keeps the password', async () => {
  const correctedEmail = createCredentials().email;
  await phone.controller.correctEmail(correctedEmail);
  await phone.controller.confirmEmail(await readCode(correctedEmail, 0));

  expect(phone.getAccount().user).toMatchObject({
    email: correctedEmail,
    isEmailConfirmed: true,
    hasPassword: true,
  });
});

it('stays signed in after a wrong confirmation code', async () => {
  const wrongCode =
    (await readCode(email, 0)) === '000000' ? '111111' : '000000';

  await expect(phone.controller.confirmEmail(wrongCode)).rejects.toMatchObject({
    code: 'invalid_code',
  });
  expect(phone.getAccount().needsSignIn).toBe(false);
});

it('signs in with a code, and then sets a password', async () => {
  const newEmail = createCredentials().email;
  const tablet = await launchApp(server.config.apiUrl);
  await tablet.controller.requestCode(newEmail);
  const user = await tablet.controller.signInWithCode(
    newEmail,
    await readCode(newEmail, 0),
  );
  expect(user.hasPassword).toBe(false);

  await tablet.controller.changePassword(password);
  expect(tablet.getAccount().user.hasPassword).toBe(true);
});

it("gives a second device the account's theme and units", async () => {
  await phone.controller.setPreferences({themeId: 'oled', heightUnit: 'm'});
  const {api} = phone.getAccount();
  await waitUntil(
    'the preferences',
    async () => (await api.http.get('/account')).data.themeId === 'oled',
  );

  expect((await launchTablet()).controller.getState().preferences).toEqual({
    themeId: 'oled',
    heightUnit: 'm',
    windUnit: 'kn',
  });
});

it('erases the copy on a second device when the account is deleted', async () => {
  const tablet = await launchTablet();
  await phone.controller.deleteAccount();
  tablet.device.controls.setForeground(true);

  const databaseDirectory = join(tablet.device.controls.directory, 'databases');
  await waitUntil(
    'the erasure',
    async () => readdirSync(databaseDirectory).length === 0,
  );
  expect(tablet.controller.getState()).toMatchObject({
    status: 'signedOut',
    wasAccountDeleted: true,
  });
});

describe('with three unsent sessions and a revoked token', () => {
  let sessionId: string;

  beforeEach(async () => {
    phone.device.controls.setOnline(false);
    for (const stars of [3, 4, 5]) {
      sessionId = (await logSession(phone.getAccount().database, {stars})).id;
    }
    await (await launchTablet()).controller.changePassword(password);
    phone.device.controls.setOnline(true);
    await phone.waitForSync('needsSignIn');
  });

  it('keeps the journal usable', async () => {
    expect(phone.getAccount().needsSignIn).toBe(true);
    expect(
      (await readSession(phone.getAccount().database, sessionId)).session.stars,
    ).toBe(5);
  });

  it('sends all three after the next sign-in', async () => {
    await phone.controller.signIn(email, password);
    await phone.waitForSync('backedUp');

    expect(await countServerSessions({email, password})).toBe(3);
  });

  it('neither shows nor sends them to a second account, and keeps them for the first', async () => {
    const other = createCredentials();
    await phone.controller.signUp(other.email, other.password);
    await phone.waitForSync('backedUp');
    expect(await hasSessions(phone.getAccount().database)).toBe(false);
    expect(await countServerSessions(other)).toBe(0);

    await phone.controller.signOut();
    await phone.controller.signIn(email, password);
    await phone.waitForSync('backedUp');
    expect(await countServerSessions({email, password})).toBe(3);
  });
});
