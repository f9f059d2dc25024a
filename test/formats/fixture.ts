// A fixture is one account as a release stored it, on the phone and on the server.
import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {SessionDraft} from '../../models/sessionDraft';
import type {JournalSnapshot} from '../simulation/journalSnapshot';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures');
export const FIXTURE_LOGIN = {
  email: 'fixture@example.com',
  password: 'stored formats',
};
/** The location and time of the fixture's forecast and of its newest synced session. */
export const FIXTURE_FORECAST = {
  lat: -8.815,
  lon: 115.086,
  at: '2026-06-30T22:30:00.000Z',
};

/** The values in the keychain and in AsyncStorage, by key. */
export interface StoredValues {
  secureStorage: Record<string, string>;
  preferenceStorage: Record<string, string>;
}

/** What the release that wrote the fixture read from it. */
export interface ExpectedContents {
  phoneJournal: JournalSnapshot;
  serverJournal: JournalSnapshot;
  draft: SessionDraft;
  unsentCount: number;
}

export function listFixtureNames(): string[] {
  return readdirSync(FIXTURES_DIRECTORY).filter(name =>
    name.startsWith('format-'),
  );
}

export function getFixturePaths(name: string) {
  const directory = path.join(FIXTURES_DIRECTORY, name);
  return {
    directory,
    phoneFiles: path.join(directory, 'phone'),
    storedValues: path.join(directory, 'phone-storage.json'),
    serverDump: path.join(directory, 'server/database.sql'),
    serverMedia: path.join(directory, 'server/media'),
    expectedContents: path.join(directory, 'expected.json'),
  };
}
