import type {SyncStatus} from '../../services/sync/status';
import {createTranslator} from '../../translation';
import {describeSyncStatus} from './describeSyncStatus';

const {t} = createTranslator(['en-US']);
const BACKED_UP: SyncStatus = {
  state: 'backedUp',
  unsentCount: 0,
  rejectedCount: 0,
  failedUploadCount: 0,
  errorCode: null,
  firstDownload: null,
};

describe('describeSyncStatus', () => {
  it.each<[Partial<SyncStatus>, string]>([
    [{}, 'Everything is backed up'],
    [{state: 'offline'}, 'Everything is backed up'],
    [
      {state: 'offline', unsentCount: 3},
      '3 changes are waiting for a connection',
    ],
    [{state: 'waiting', unsentCount: 1}, 'Backing up 1 change'],
    [
      {
        state: 'needsAttention',
        unsentCount: 5,
        rejectedCount: 1,
        failedUploadCount: 1,
      },
      '2 changes need your attention',
    ],
    [{firstDownload: {fraction: 0}}, 'Bringing in your journal'],
    [
      {state: 'needsSignIn', firstDownload: {fraction: 0.5}},
      'Sign in to keep backing up',
    ],
  ])('titles %j as %j', (status, expectedTitle) => {
    expect(describeSyncStatus(t, {...BACKED_UP, ...status}).title).toBe(
      expectedTitle,
    );
  });

  it.each<[SyncStatus['errorCode'], RegExp]>([
    ['service_unavailable', /server isn’t answering/],
    ['local_error', /free space/],
  ])('explains errorCode %s', (errorCode, expectedMessage) => {
    const status: SyncStatus = {
      ...BACKED_UP,
      state: 'waiting',
      unsentCount: 1,
      errorCode,
    };

    expect(describeSyncStatus(t, status).message).toMatch(expectedMessage);
  });
});
