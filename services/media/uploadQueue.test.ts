import {eq} from 'drizzle-orm';
import {HOUR_MS} from '../../models/localTime';
import type {UploadState} from '../../models/media';
import {logSession} from '../../test/support/journal';
import {setUpMediaService} from '../../test/support/mediaFixture';
import {waitUntil} from '../../test/support/realServer';
import {deleteMediaWithEdits} from '../database/media';
import {media} from '../database/schema';
import {retryUpload} from '../database/uploads';
import type {Upload} from '../database/uploads';
import {TransferError} from '../device/transferError';
import type {FileStorage, UploadOptions, UploadResponse} from '../device/types';
import {pushOutbox} from '../sync/push';

const fixture = setUpMediaService();
let upload: jest.SpiedFunction<FileStorage['upload']>;

function acceptUpload({fields}: UploadOptions): Promise<UploadResponse> {
  return Promise.resolve({status: 200, body: JSON.stringify({id: fields.id})});
}

function waitForAbort({
  signal,
  onProgress,
}: UploadOptions): Promise<UploadResponse> {
  onProgress?.(0.625);
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () =>
      reject(new TransferError('cancelled')),
    ),
  );
}

async function readUpload(id: string): Promise<Upload> {
  const [row] = await fixture.database.orm
    .select()
    .from(media)
    .where(eq(media.id, id));
  return row;
}

async function waitForState(id: string, state: UploadState): Promise<Upload> {
  await waitUntil(
    `upload state ${state}`,
    async () => (await readUpload(id)).uploadState === state,
  );
  return readUpload(id);
}

function waitForAttempts(attemptCount: number): Promise<unknown> {
  return waitUntil(
    `${attemptCount} upload attempts`,
    async () => upload.mock.calls.length >= attemptCount,
  );
}

const getUploadedIds = () => upload.mock.calls.map(([{fields}]) => fields.id);

beforeEach(() => {
  upload = jest
    .spyOn(fixture.device.files, 'upload')
    .mockImplementation(acceptUpload);
  fixture.service.uploadQueue.start();
});

it('uploads a saved item by path, with its fields and the token', async () => {
  const {id, localPath, createdAt} = await fixture.attachItem();
  await waitForState(id, 'done');
  expect(upload.mock.calls).toMatchObject([
    [
      {
        path: localPath,
        headers: {Authorization: 'Bearer token'},
        fields: {id, sessionId: fixture.sessionId, createdAt},
      },
    ],
  ]);
});

it('waits until the text of the session has been sent', async () => {
  const sentSessionId = fixture.sessionId;
  const unsentSession = await logSession(fixture.database);
  fixture.sessionId = unsentSession.id;
  const waiting = await fixture.attachItem();
  fixture.sessionId = sentSessionId;
  const later = await fixture.attachItem();
  await waitForState(later.id, 'done');
  expect(getUploadedIds()).toEqual([later.id]);

  await pushOutbox(fixture.database, fixture.api);
  await waitForState(waiting.id, 'done');
});

it('reports progress', async () => {
  upload.mockImplementation(waitForAbort);
  const {id} = await fixture.attachItem();
  await waitForAttempts(1);
  expect(fixture.service.uploadQueue.progress.getState()).toEqual({
    mediaId: id,
    percent: 62,
  });
});

it.each<[string, () => Promise<UploadResponse>]>([
  ['a 500', async () => ({status: 500, body: ''})],
  ['a timeout', () => Promise.reject(new TransferError('timeout'))],
  ["a captive portal's 200", async () => ({status: 200, body: '<html>'})],
])(
  'fails after %s, keeps the file and schedules a retry',
  async (_name, respond) => {
    upload.mockImplementation(respond);
    const {id, localPath} = await fixture.attachItem();
    expect((await waitForState(id, 'failed')).nextUploadAt).not.toBeNull();
    expect(fixture.device.files.listStoredPaths()).toContain(localPath);
  },
);

it('doubles the delay after each failure', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  upload.mockResolvedValue({status: 503, body: ''});
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const {id} = await fixture.attachItem();
  const delaysS: number[] = [];
  for (const attemptCount of [1, 2, 3]) {
    await waitForAttempts(attemptCount);
    const {nextUploadAt} = await waitForState(id, 'failed');
    delaysS.push((Date.parse(nextUploadAt ?? '') - Date.now()) / 1000);
    now.mockReturnValue(Date.now() + HOUR_MS);
    fixture.service.uploadQueue.request();
  }
  expect(delaysS).toEqual([15, 30, 60]);
});

it('retries by itself when the delay ends', async () => {
  await fixture.service.uploadQueue.stop();
  const {id} = await fixture.attachItem();
  upload.mockImplementationOnce(async () => {
    // The failure is then recorded on a clock that is a full delay behind.
    jest
      .spyOn(fixture.database, 'getNow')
      .mockReturnValueOnce(new Date(Date.now() - 14_700));
    return {status: 500, body: ''};
  });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  fixture.service.uploadQueue.start();
  await waitForState(id, 'done');
  expect(upload).toHaveBeenCalledTimes(2);
});

it('skips the delay on reconnect', async () => {
  upload.mockRejectedValueOnce(new TransferError('network'));
  const {id} = await fixture.attachItem();
  await waitForState(id, 'failed');
  fixture.service.uploadQueue.start();
  await waitForState(id, 'done');
});

it('leaves a refused item until Retry, and uploads the others', async () => {
  upload.mockResolvedValueOnce({
    status: 422,
    body: '{"code":"video_too_long","message":""}',
  });
  const refused = await fixture.attachItem();
  await waitForState(refused.id, 'failed');
  fixture.service.uploadQueue.start();
  await waitForState((await fixture.attachItem()).id, 'done');
  expect(await readUpload(refused.id)).toMatchObject({
    uploadState: 'failed',
    uploadErrorCode: 'video_too_long',
  });

  await retryUpload(fixture.database, refused.id);
  await waitForState(refused.id, 'done');
});

it('queues an item again when the connection is lost', async () => {
  upload.mockImplementation(waitForAbort);
  const {id} = await fixture.attachItem();
  await waitForAttempts(1);
  await fixture.service.uploadQueue.stop();
  expect(await readUpload(id)).toMatchObject({
    uploadState: 'queued',
    uploadAttemptCount: 0,
  });
});

it('resumes an item that was uploading when the app was killed', async () => {
  await fixture.restart();
  const {id} = await fixture.attachItem();
  await fixture.database.orm.update(media).set({uploadState: 'uploading'});
  fixture.service.uploadQueue.start();
  await waitForState(id, 'done');
});

it('aborts the upload of a deleted item and moves on', async () => {
  upload.mockImplementationOnce(waitForAbort);
  const deleted = await fixture.attachItem();
  await waitForAttempts(1);
  const next = await fixture.attachItem();
  await deleteMediaWithEdits(fixture.database, [deleted.id]);
  await waitForState(next.id, 'done');
});
