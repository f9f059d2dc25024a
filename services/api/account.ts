import type {Language} from '../../models/language';
import type {Preferences} from '../../models/preferences';
import type {Api} from './client';
import type {Schemas} from './types';

export type RemoteUser = Schemas['UserPublic'];
export type AuthResponse = Schemas['AuthResponse'];

export async function signUp(
  api: Api,
  request: Schemas['SignUpRequest'],
): Promise<AuthResponse> {
  return (await api.http.post<AuthResponse>('/auth/signup', request)).data;
}

export async function signInWithPassword(
  api: Api,
  request: Schemas['PasswordSignInRequest'],
): Promise<AuthResponse> {
  return (await api.http.post<AuthResponse>('/auth/login', request)).data;
}

export async function requestCode(
  api: Api,
  email: string,
  language: Language,
): Promise<void> {
  await api.http.post('/auth/code/request', {email, language});
}

export async function signInWithCode(
  api: Api,
  request: Schemas['CodeSignInRequest'],
): Promise<AuthResponse> {
  return (await api.http.post<AuthResponse>('/auth/code/verify', request)).data;
}

export async function renewToken(
  api: Api,
  signal: AbortSignal,
): Promise<AuthResponse> {
  return (
    await api.http.post<AuthResponse>('/auth/refresh', undefined, {signal})
  ).data;
}

export async function revokeToken(api: Api): Promise<void> {
  await api.http.post('/auth/logout');
}

export async function fetchUser(
  api: Api,
  signal: AbortSignal,
): Promise<RemoteUser> {
  return (await api.http.get<RemoteUser>('/account', {signal})).data;
}

export async function sendPreferences(
  api: Api,
  changes: Partial<Preferences>,
  signal: AbortSignal,
): Promise<RemoteUser> {
  return (await api.http.patch<RemoteUser>('/account', changes, {signal})).data;
}

export async function changePassword(
  api: Api,
  password: string,
): Promise<RemoteUser> {
  return (await api.http.put<RemoteUser>('/account/password', {password})).data;
}

export async function correctEmail(
  api: Api,
  email: string,
  language: Language,
): Promise<RemoteUser> {
  return (await api.http.put<RemoteUser>('/account/email', {email, language}))
    .data;
}

export async function confirmEmail(
  api: Api,
  code: string,
): Promise<RemoteUser> {
  return (await api.http.post<RemoteUser>('/account/email/confirm', {code}))
    .data;
}

export async function deleteAccount(api: Api): Promise<void> {
  await api.http.delete('/account');
}
