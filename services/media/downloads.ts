// Fetches the files that this device lacks, and keeps them for offline use.
import type {Attachment} from '../../models/mediaDraft';
import {downloadFromApi} from '../api/downloadFile';
import {RecordNotFoundError} from '../database/errors';
import {getMedia} from '../database/media';
import {setMediaPath} from '../database/mediaFiles';
import {createSerialQueue} from '../serialQueue';
import {TRANSFER_IDLE_TIMEOUT_MS} from './context';
import type {MediaContext} from './context';
import {getFileName, PATH_FIELDS} from './fileNames';
import type {FileVariant} from './fileNames';

const MAX_PARALLEL_THUMBNAIL_DOWNLOADS = 4;

export interface FileRequestOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Returns a local URI. Rejects with a `TransferError` or an `ApiError` if a download fails. */
export type GetFileUri = (
  item: Attachment,
  variant: FileVariant,
  options?: FileRequestOptions,
) => Promise<string>;

async function findStoredPath(
  {database, device}: MediaContext,
  item: Attachment,
  variant: FileVariant,
): Promise<string | null> {
  // `item` can be older than a download, and an item in a form has no row.
  const path = ((await getMedia(database, item.id)) ?? item)[
    PATH_FIELDS[variant]
  ];
  return path !== null && (await device.files.exists(path)) ? path : null;
}

async function downloadFile(
  {database, api, device: {files}, directory}: MediaContext,
  item: Attachment,
  variant: FileVariant,
  options: FileRequestOptions,
): Promise<string> {
  const fileName = getFileName(item, variant);
  const uri = await downloadFromApi(
    api,
    files,
    `/media/${item.id}/${variant}`,
    {...options, fileName, idleTimeoutMs: TRANSFER_IDLE_TIMEOUT_MS},
  );
  const path = `${directory}/${fileName}`;
  await files.moveToDocuments(uri, path);
  let isRecorded = false;
  try {
    isRecorded = await setMediaPath(
      database,
      item.id,
      PATH_FIELDS[variant],
      path,
    );
  } finally {
    if (!isRecorded) {
      await files.deleteFile(path);
    }
  }
  if (!isRecorded) {
    throw new RecordNotFoundError('media', item.id);
  }
  return path;
}

export function createDownloader(context: MediaContext): GetFileUri {
  const thumbnailQueues = Array.from(
    {length: MAX_PARALLEL_THUMBNAIL_DOWNLOADS},
    createSerialQueue,
  );
  let thumbnailCount = 0;

  return async (item, variant, options = {}) => {
    const download = () => downloadFile(context, item, variant, options);
    // A full file is what the surfer is looking at, so it waits for no thumbnail.
    const enqueueDownload = () =>
      variant === 'file'
        ? download()
        : thumbnailQueues[thumbnailCount++ % thumbnailQueues.length](download);
    const path =
      (await findStoredPath(context, item, variant)) ??
      (await enqueueDownload());
    return context.device.files.resolveUri(path);
  };
}
