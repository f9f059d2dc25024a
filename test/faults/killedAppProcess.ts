// The app's services in a process that sends itself SIGKILL just before one SQL statement.
import {sessionValuesSchema} from '../../models/validation';
import {createAccountController} from '../../services/account';
import type {SignedInState} from '../../services/account';
import {saveCredentials} from '../../services/account/storage';
import type {Credentials} from '../../services/account/storage';
import {
  getStoredSessionDraft,
  submitSessionDraft,
} from '../../services/database/sessionDrafts';
import type {DatabaseFiles} from '../../services/device/types';
import {createFakeCapabilities} from '../fakes/capabilities';

export interface KillOptions {
  action: 'saveDraft' | 'sync';
  /** A regular expression for the statement's text, followed by its parameters as JSON. */
  statementPattern: string;
}

export interface ProcessOptions extends KillOptions {
  apiUrl: string;
  directory: string;
  credentials: Credentials;
}

function killBeforeStatement(
  files: DatabaseFiles,
  pattern: RegExp,
): DatabaseFiles {
  return {
    ...files,
    async open(fileName) {
      const connection = await files.open(fileName);
      // Without a cache, uncommitted pages reach the file, and SQLite must roll them back.
      await connection.execute('PRAGMA cache_size = 1', []);
      return {
        ...connection,
        execute(sql, params) {
          if (pattern.test(`${sql} ${JSON.stringify(params)}`)) {
            process.kill(process.pid, 'SIGKILL');
          }
          return connection.execute(sql, params);
        },
      };
    },
  };
}

async function saveDraft({database}: SignedInState): Promise<void> {
  const draft = await getStoredSessionDraft(database, {});
  if (!draft) {
    throw new Error('a draft of a new session must be stored');
  }
  await submitSessionDraft(database, {
    target: {},
    draft,
    values: sessionValuesSchema.parse(draft.values),
    capturedConditions: null,
  });
}

async function runApp(options: ProcessOptions): Promise<void> {
  const device = createFakeCapabilities(options);
  await saveCredentials(device.secureStorage, options.credentials);
  const controller = createAccountController({
    ...device,
    database: killBeforeStatement(
      device.database,
      new RegExp(options.statementPattern),
    ),
  });
  await controller.start();
  const state = controller.getState();
  if (state.status !== 'signedIn') {
    throw new Error(`status must be signedIn, received ${state.status}`);
  }
  if (options.action === 'saveDraft') {
    await saveDraft(state);
  } else {
    state.sync.start();
  }
}

runApp(JSON.parse(process.argv[2]));
