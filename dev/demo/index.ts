import path from 'node:path';
import axios, {HttpStatusCode} from 'axios';
import {runPython} from '../stack/backend';
import type {BackendConfig} from '../stack/backend';
import {waitForMail} from '../stack/mailbox';
import {DEV_DIRECTORY} from '../stack/paths';
import {DEMO_EMAIL, TEST_PASSWORD} from '../testLogins';

/** Writes the demo journal to the account that `accessToken` belongs to. */
async function seedDemoJournal(
  config: BackendConfig,
  accessToken: string,
): Promise<void> {
  await runPython(config, [
    path.join(DEV_DIRECTORY, 'demo/seed.py'),
    config.apiUrl,
    accessToken,
  ]);
}

/** Returns the account's token, or null if its password has been changed. */
async function openDemoAccount({
  apiUrl,
  mailboxFile,
}: BackendConfig): Promise<string | null> {
  const api = axios.create({baseURL: apiUrl, proxy: false});
  const postCredentials = (route: string, refusal: HttpStatusCode) =>
    api.post(
      route,
      {email: DEMO_EMAIL, password: TEST_PASSWORD},
      {validateStatus: status => status < 300 || status === refusal},
    );

  const login = await postCredentials(
    '/auth/login',
    HttpStatusCode.Unauthorized,
  );
  if (login.status !== HttpStatusCode.Unauthorized) {
    return login.data.accessToken;
  }
  const signup = await postCredentials('/auth/signup', HttpStatusCode.Conflict);
  if (signup.status === HttpStatusCode.Conflict) {
    return null;
  }
  const {accessToken} = signup.data;
  const {code} = await waitForMail(mailboxFile, DEMO_EMAIL);
  await api.post(
    '/account/email/confirm',
    {code},
    {headers: {Authorization: `Bearer ${accessToken}`}},
  );
  return accessToken;
}

/** Creates and fills the demo account. Returns its login, for the terminal. */
export async function seedDemoAccount(config: BackendConfig): Promise<string> {
  const accessToken = await openDemoAccount(config);
  if (accessToken === null) {
    return `${DEMO_EMAIL}, with the password that you set`;
  }
  await seedDemoJournal(config, accessToken);
  return `${DEMO_EMAIL} / ${TEST_PASSWORD}`;
}
