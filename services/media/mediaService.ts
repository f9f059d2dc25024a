import type {PhotoEdit} from '../../models/media';
import type {Attachment} from '../../models/mediaDraft';
import {createBackgroundTask} from '../backgroundTask';
import {
  listObsoletePaths,
  markUnattachedFilesObsolete,
  removeObsoletePath,
} from '../database/mediaFiles';
import type {ImageFile, PickedMedia} from '../device/types';
import {createSerialQueue} from '../serialQueue';
import type {MediaContext} from './context';
import {createDownloader} from './downloads';
import type {GetFileUri} from './downloads';
import {importEditedPhoto, importPickedMedia} from './importing';
import type {ImportResult} from './importing';
import {createUploadQueue} from './uploadQueue';
import type {UploadQueue} from './uploadQueue';

export interface MediaService {
  /** The sync engine starts and stops it. */
  uploadQueue: UploadQueue;
  /** The results stay unattached until `saveMediaDraft` stores them. */
  importPickedMedia(
    items: readonly PickedMedia[],
    maxCount: number,
  ): Promise<ImportResult>;
  /** The result stays unattached until `saveMediaDraft` or `savePhotoEdit` stores it. */
  importEditedPhoto(
    originalId: string,
    image: ImageFile,
    photoEdit: PhotoEdit,
  ): Promise<Attachment>;
  /** Deletes the imported files that no row and no stored draft names. Call it when a form ends. */
  removeUnattachedFiles(): Promise<void>;
  getFileUri: GetFileUri;
  /** Resolves once the database can be closed. */
  dispose(): Promise<void>;
}

/** Also removes the files that the last run of the app left behind. */
export function createMediaService(context: MediaContext): MediaService {
  const {database, device} = context;
  const uploadQueue = createUploadQueue(context);
  // A form that closes during an import cleans up after that import has ended.
  const enqueue = createSerialQueue();

  async function removeObsoleteFiles(): Promise<void> {
    for (const path of await listObsoletePaths(database)) {
      uploadQueue.cancelUpload(path);
      await device.files.deleteFile(path);
      await removeObsoletePath(database, path);
    }
  }

  function removeUnattachedFiles(): Promise<void> {
    return enqueue(async () => {
      await markUnattachedFilesObsolete(database);
      await removeObsoleteFiles();
    });
  }

  const cleanupTask = createBackgroundTask({run: removeObsoleteFiles});
  const unsubscribe = database.subscribe(changed => {
    if (changed.has('obsoleteFile')) {
      cleanupTask.request();
    }
    // A push can have sent the session that an upload waits for.
    if (changed.has('media') || changed.has('syncProgress')) {
      uploadQueue.request();
    }
  });
  cleanupTask.start();
  removeUnattachedFiles().catch((error: unknown) =>
    console.error('removing unattached files failed', error),
  );

  return {
    uploadQueue,
    importPickedMedia: (items, maxCount) =>
      enqueue(() => importPickedMedia(context, items, maxCount)),
    importEditedPhoto: (originalId, image, photoEdit) =>
      enqueue(() => importEditedPhoto(context, originalId, image, photoEdit)),
    removeUnattachedFiles,
    getFileUri: createDownloader(context),
    async dispose() {
      unsubscribe();
      await enqueue(() =>
        Promise.all([uploadQueue.stop(), cleanupTask.stop()]),
      );
    },
  };
}
