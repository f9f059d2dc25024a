import {randomUUID} from 'node:crypto';
import axios from 'axios';
import type {AxiosInstance} from 'axios';
import {TEST_PASSWORD} from '../../dev/testLogins';
import type {User} from '../../models/user';

export interface Credentials {
  email: string;
  password: string;
}

export interface TestAccount extends Credentials {
  user: User;
  accessToken: string;
  /** Calls the real API as this account, and throws on an error status. */
  api: AxiosInstance;
}

export function createCredentials(): Credentials {
  return {
    email: `surfer-${randomUUID().slice(0, 8)}@example.com`,
    password: TEST_PASSWORD,
  };
}

/** Signs up or in through the API. Each call gets its own token, as a device does. */
export async function authenticateAccount(
  apiUrl: string,
  route: 'signup' | 'login',
  {email, password}: Credentials = createCredentials(),
): Promise<TestAccount> {
  const api = axios.create({
    baseURL: apiUrl,
    proxy: false,
  });
  const {data} = await api.post(`/auth/${route}`, {email, password});
  api.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;
  return {email, password, user: data.user, accessToken: data.accessToken, api};
}
