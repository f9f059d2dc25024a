import {File, Paths, UploadType} from 'expo-file-system';

import {runTransfer} from './runTransfer';
import {createTemporaryDirectory, deleteTemporaryFile} from './temporaryFiles';
import type {
  DownloadOptions,
  DownloadResponse,
  UploadOptions,
  UploadResponse,
} from './types';

export async function uploadFile(
  options: UploadOptions,
): Promise<UploadResponse> {
  const file = new File(Paths.document, options.path);
  if (!file.exists) {
    throw new Error(`No file exists at path ${options.path}`);
  }
  const {status, body} = await runTransfer(
    options,
    ({signal, reportProgress}) =>
      file.upload(options.url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: options.mimeType,
        parameters: options.fields,
        headers: options.headers,
        // Lets iOS finish a long video while the phone is locked.
        sessionType: 'background',
        signal,
        onProgress: ({bytesSent, totalBytes}) =>
          reportProgress(bytesSent, totalBytes),
      }),
  );
  return {status, body};
}

export function downloadFile(
  options: DownloadOptions,
): Promise<DownloadResponse> {
  return runTransfer(options, async ({signal, reportProgress}) => {
    const file = new File(createTemporaryDirectory(), options.fileName);
    const task = File.createDownloadTask(options.url, file, {
      headers: options.headers,
      // A background session waits for a connection instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({bytesWritten, totalBytes}) =>
        reportProgress(bytesWritten, totalBytes),
    });
    try {
      await task.downloadAsync();
      const {status, headers} = task.response;
      // The case of header names varies by platform.
      const contentType = Object.entries(headers).find(
        ([name]) => name.toLowerCase() === 'content-type',
      )?.[1];
      return {status: status ?? 200, contentType, uri: file.uri};
    } catch (error) {
      deleteTemporaryFile(file.uri);
      // The library rejects an error status in the same way as a lost connection.
      const {status} = task.response;
      if (status !== null && status >= 300) {
        return {status, uri: null};
      }
      throw error;
    } finally {
      task.release();
    }
  });
}
