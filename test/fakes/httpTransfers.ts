import {randomUUID} from 'node:crypto';
import {request} from 'node:http';
import type {IncomingMessage, RequestOptions} from 'node:http';
import {buffer} from 'node:stream/consumers';

import {runTransfer} from '../../services/device/runTransfer';
import type {
  DownloadOptions,
  UploadOptions,
  UploadResponse,
} from '../../services/device/types';

interface HttpResponse {
  status: number;
  contentType?: string;
  body: Buffer;
}

// `node:http` is used because the React Native Jest presets replace fetch and FormData.
async function sendRequest(
  url: string,
  options: RequestOptions,
  body?: Buffer,
): Promise<HttpResponse> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, {...options, agent: false}, resolve)
      .on('error', reject)
      .end(body);
  });
  return {
    status: response.statusCode ?? 0,
    contentType: response.headers['content-type'],
    body: await buffer(response),
  };
}

export function uploadBytes(
  content: Buffer,
  fileName: string,
  options: UploadOptions,
): Promise<UploadResponse> {
  const boundary = randomUUID();
  const partPrefix = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const body = Buffer.concat([
    ...Object.entries(options.fields).map(([name, value]) =>
      Buffer.from(`${partPrefix}"${name}"\r\n\r\n${value}\r\n`),
    ),
    Buffer.from(
      `${partPrefix}"file"; filename="${fileName}"\r\nContent-Type: ${options.mimeType}\r\n\r\n`,
    ),
    content,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
  const headers = {
    ...options.headers,
    'Content-Type': `multipart/form-data; boundary=${boundary}`,
  };

  return runTransfer(options, async ({signal, reportProgress}) => {
    const response = await sendRequest(
      options.url,
      {method: 'POST', headers, signal},
      body,
    );
    reportProgress(body.length, body.length);
    return {status: response.status, body: response.body.toString()};
  });
}

export function downloadBytes(options: DownloadOptions): Promise<HttpResponse> {
  return runTransfer(options, async ({signal, reportProgress}) => {
    const response = await sendRequest(options.url, {
      headers: options.headers,
      signal,
    });
    reportProgress(response.body.length, response.body.length);
    return response;
  });
}
