import type {DownloadOptions, FileStorage} from '../device/types';
import type {Api} from './client';

/**
 * Streams `route` to a temporary file and returns its URI. Rejects with a
 * `TransferError` or an `ApiError`.
 */
export async function downloadFromApi(
  api: Pick<Api, 'describeRequest' | 'reportFailure'>,
  files: FileStorage,
  route: string,
  options: Omit<DownloadOptions, 'url' | 'headers'>,
): Promise<string> {
  const {status, contentType, uri} = await files.download({
    ...api.describeRequest(route),
    ...options,
  });
  if (uri === null) {
    throw api.reportFailure({status});
  }
  // No download of ours is text, so this is a proxy's own page with a success status.
  if (contentType?.startsWith('text/')) {
    await files.deleteTemporaryFile(uri);
    throw api.reportFailure({status});
  }
  return uri;
}
