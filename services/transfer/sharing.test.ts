import {createApi} from '../api/client';
import {
  createFakeCapabilities,
  type FakeCapabilities,
} from '../../test/fakes/capabilities';
import {createTestDatabase} from '../../test/support/database';
import {logSession} from '../../test/support/journal';
import {shareCsvExport, shareZipExport, type ExportContext} from './exporting';

let device: FakeCapabilities;
let context: ExportContext;

beforeEach(async () => {
  device = createFakeCapabilities({isOnline: false});
  context = {
    device,
    database: await createTestDatabase(() => new Date(2026, 6, 20, 12)),
    api: createApi({apiUrl: device.apiUrl, getToken: () => 'token'}),
  };
  await logSession(context.database);
});
afterEach(() => device.controls.dispose());

it('shares the CSV offline and leaves no copy behind', async () => {
  await shareCsvExport(context, '.');

  expect(device.controls.sharedFiles).toMatchObject([
    {
      uri: expect.stringMatching(/\/glassoff-2026-07-20\.csv$/),
      mimeType: 'text/csv',
    },
  ]);
  expect(await device.files.getTemporaryFileCount()).toBe(0);
});

it('shares nothing after a cancellation', async () => {
  await shareCsvExport(context, '.', {signal: AbortSignal.abort()});

  expect(device.controls.sharedFiles).toEqual([]);
  expect(await device.files.getTemporaryFileCount()).toBe(0);
});

it('rejects and shares nothing when the server refuses the ZIP', async () => {
  jest
    .spyOn(device.files, 'download')
    .mockResolvedValue({status: 401, uri: null});

  await expect(shareZipExport(context)).rejects.toMatchObject({
    status: 401,
  });

  expect(device.controls.sharedFiles).toEqual([]);
});
