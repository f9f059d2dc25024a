import axios from 'axios';

import {runTransfer} from '../../services/device/runTransfer';
import type {
  DownloadOptions,
  UploadOptions,
  UploadResponse,
} from '../../services/device/types';

// The fetch adapter would stream the request body, which needs HTTP/2 in Chromium.
const client = axios.create({adapter: ['xhr', 'http'], validateStatus: null});

export function uploadFile(
  file: File,
  options: UploadOptions,
): Promise<UploadResponse> {
  const form = new FormData();
  Object.entries(options.fields).forEach(([name, value]) =>
    form.append(name, value),
  );
  form.append('file', new File([file], file.name, {type: options.mimeType}));

  return runTransfer(options, async ({signal, reportProgress}) => {
    const response = await client.post<string>(options.url, form, {
      headers: options.headers,
      responseType: 'text',
      signal,
      onUploadProgress: ({loaded, total = 0}) => reportProgress(loaded, total),
    });
    return {status: response.status, body: response.data};
  });
}

export function downloadFile(
  options: DownloadOptions,
): Promise<{status: number; file: File | null}> {
  return runTransfer(options, async ({signal, reportProgress}) => {
    const {status, data, headers} = await client.get<ArrayBuffer>(options.url, {
      headers: options.headers,
      responseType: 'arraybuffer',
      signal,
      onDownloadProgress: ({loaded, total = 0}) =>
        reportProgress(loaded, total),
    });
    const type = String(headers['content-type']);
    const isSuccess = status >= 200 && status < 300;
    return {
      status,
      file: isSuccess ? new File([data], options.fileName, {type}) : null,
    };
  });
}
