import {z} from 'zod';
import {parseJson} from '../../models/json';
import {DEFAULT_PREFERENCES, preferencesSchema} from '../../models/preferences';
import type {Preferences} from '../../models/preferences';
import {userSchema} from '../../models/user';
import type {PreferenceStorage, SecureStorage} from '../device/types';

const CREDENTIALS_KEY = 'credentials';
const PREFERENCES_KEY = 'preferences';

const credentialsSchema = z.object({
  accessToken: z.string(),
  issuedAt: z.iso.datetime(),
  user: userSchema,
});

export type Credentials = z.infer<typeof credentialsSchema>;

export function createCredentials({
  accessToken,
  user,
}: Omit<Credentials, 'issuedAt'>): Credentials {
  return {
    accessToken,
    issuedAt: new Date().toISOString(),
    user: userSchema.parse(user),
  };
}

export async function loadCredentials(
  storage: SecureStorage,
): Promise<Credentials | null> {
  const value = parseJson(await storage.getItem(CREDENTIALS_KEY));
  return credentialsSchema.safeParse(value).data ?? null;
}

export function saveCredentials(
  storage: SecureStorage,
  credentials: Credentials,
): Promise<void> {
  return storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(storage: SecureStorage): Promise<void> {
  return storage.removeItem(CREDENTIALS_KEY);
}

export async function loadPreferences(
  storage: PreferenceStorage,
): Promise<Preferences> {
  const value = parseJson(await storage.getItem(PREFERENCES_KEY));
  return preferencesSchema.safeParse(value).data ?? DEFAULT_PREFERENCES;
}

export function savePreferences(
  storage: PreferenceStorage,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
