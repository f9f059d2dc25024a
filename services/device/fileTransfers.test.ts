import {
  Directory,
  DownloadTask,
  File,
  Paths,
  UploadType,
} from 'expo-file-system';

import {downloadFile, uploadFile} from './fileTransfers';

const request = {
  url: 'https://api.example.com/media',
  headers: {Authorization: 'Bearer token'},
  idleTimeoutMs: 30_000,
};

afterEach(jest.restoreAllMocks);

describe('uploadFile', () => {
  const options = {
    ...request,
    path: 'clip.mp4',
    mimeType: 'video/mp4',
    fields: {id: 'a'},
  };

  beforeAll(() => new File(Paths.document, options.path).create());

  it('streams the file as the multipart field "file"', async () => {
    const upload = jest.spyOn(File.prototype, 'upload');
    await uploadFile(options);
    expect(upload).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'video/mp4',
        parameters: {id: 'a'},
        headers: request.headers,
      }),
    );
  });

  it('resolves with an error status and its body', async () => {
    jest
      .spyOn(File.prototype, 'upload')
      .mockResolvedValue({status: 413, body: '{}', headers: {}});
    expect(await uploadFile(options)).toEqual({status: 413, body: '{}'});
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    jest
      .spyOn(File.prototype, 'upload')
      .mockImplementation(async (_url, uploadOptions) => {
        uploadOptions?.onProgress?.({bytesSent: 1, totalBytes: 4});
        return {status: 201, body: '', headers: {}};
      });
    await uploadFile({...options, onProgress});
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('rejects with reason cancelled when the signal aborts', async () => {
    const controller = new AbortController();
    const response = uploadFile({...options, signal: controller.signal});
    controller.abort();
    await expect(response).rejects.toMatchObject({reason: 'cancelled'});
  });

  it('does not report a missing file as a network failure', async () => {
    await expect(uploadFile({...options, path: 'missing.mp4'})).rejects.toThrow(
      'No file exists at path missing.mp4',
    );
  });
});

describe('downloadFile', () => {
  const options = {...request, fileName: 'journal.zip'};

  function failDownload(status: number | null): void {
    jest
      .spyOn(DownloadTask.prototype, 'downloadAsync')
      .mockRejectedValue(new Error('Unable to download'));
    jest
      .spyOn(DownloadTask.prototype, 'response', 'get')
      .mockReturnValue({status, headers: {}});
  }

  it('downloads with the headers to a temporary file of the given name', async () => {
    const createTask = jest.spyOn(File, 'createDownloadTask');
    const response = await downloadFile(options);
    const [url, file, taskOptions] = createTask.mock.lastCall!;
    expect([url, file.name, taskOptions?.headers]).toEqual([
      request.url,
      'journal.zip',
      request.headers,
    ]);
    expect(response).toEqual({status: 200, uri: file.uri});
  });

  it('resolves with an error status and no file', async () => {
    failDownload(401);
    expect(await downloadFile(options)).toEqual({status: 401, uri: null});
  });

  it.each(['Content-Type', 'content-type'])(
    'reports the type of a %s header',
    async name => {
      jest
        .spyOn(DownloadTask.prototype, 'response', 'get')
        .mockReturnValue({status: 200, headers: {[name]: 'application/zip'}});
      expect((await downloadFile(options)).contentType).toBe('application/zip');
    },
  );

  it.each([null, 200])(
    'rejects with reason network when the connection fails with status %s',
    async status => {
      failDownload(status);
      await expect(downloadFile(options)).rejects.toMatchObject({
        reason: 'network',
      });
    },
  );

  it('leaves nothing in the cache after a failure', async () => {
    const directory = new Directory(Paths.cache, 'temporary');
    directory.create({intermediates: true, idempotent: true});
    const entryCount = directory.list().length;
    failDownload(500);
    await downloadFile(options);
    expect(directory.list()).toHaveLength(entryCount);
  });
});
