// Turns temporary files from a picker or the editor into stored attachments.
import {v4 as createUuid} from 'uuid';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_EDGE_PX,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_S,
} from '../../models/media';
import type {PhotoEdit} from '../../models/media';
import type {Attachment} from '../../models/mediaDraft';
import {addUnattachedFile} from '../database/mediaFiles';
import type {ImageFile, PickedMedia} from '../device/types';
import type {MediaContext} from './context';
import {getFileName} from './fileNames';

const THUMBNAIL_EDGE_PX = 1024;
const VIDEO_EXTENSIONS_BY_MIME_TYPE: Record<string, string | undefined> = {
  'video/mp4': 'mp4',
  'video/x-m4v': 'mp4',
  'video/3gpp': 'mp4',
  'video/quicktime': 'mov',
};

export type RefusalReason =
  | 'tooMany'
  | 'photoTooLarge'
  | 'videoTooLong'
  | 'videoTooLarge'
  | 'unsupportedVideo'
  | 'importFailed';

export interface ImportResult {
  attachments: Attachment[];
  /** One reason for each picked item that was not attached. */
  refusals: RefusalReason[];
}

async function storeFile(
  {database, device, directory}: MediaContext,
  uri: string,
  fileName: string,
): Promise<string> {
  const path = `${directory}/${fileName}`;
  try {
    await addUnattachedFile(database, path);
    await device.files.moveToDocuments(uri, path);
  } catch (error) {
    await device.files.deleteTemporaryFile(uri);
    throw error;
  }
  return path;
}

async function storePhoto(
  context: MediaContext,
  {uri, width, height}: ImageFile,
  createdAt: Date,
): Promise<Attachment> {
  const {files, images} = context.device;
  const id = createUuid();
  const localPath = await storeFile(
    context,
    uri,
    getFileName({id, kind: 'photo'}, 'file'),
  );
  const thumbnail = await images.importPhoto(
    files.resolveUri(localPath),
    THUMBNAIL_EDGE_PX,
  );
  return {
    id,
    kind: 'photo',
    width,
    height,
    durationS: null,
    editedFromId: null,
    photoEdit: null,
    createdAt: createdAt.toISOString(),
    localPath,
    thumbnailPath: await storeFile(
      context,
      thumbnail.uri,
      getFileName({id, kind: 'photo'}, 'thumbnail'),
    ),
  };
}

async function importPhoto(
  context: MediaContext,
  uri: string,
  createdAt: Date,
): Promise<Attachment | RefusalReason> {
  const {files, images} = context.device;
  const image = await images.importPhoto(uri, MAX_PHOTO_EDGE_PX);
  if ((await files.getSizeBytes(image.uri)) > MAX_PHOTO_BYTES) {
    await files.deleteTemporaryFile(image.uri);
    return 'photoTooLarge';
  }
  return storePhoto(context, image, createdAt);
}

async function importVideo(
  context: MediaContext,
  {uri, mimeType, width, height, durationS}: PickedMedia & {kind: 'video'},
  createdAt: Date,
): Promise<Attachment | RefusalReason> {
  // In whole seconds, because a recording capped at 60 s runs a few frames over.
  if (Math.floor(durationS) > MAX_VIDEO_DURATION_S) {
    return 'videoTooLong';
  }
  const extension = VIDEO_EXTENSIONS_BY_MIME_TYPE[mimeType];
  if (extension === undefined) {
    return 'unsupportedVideo';
  }
  if ((await context.device.files.getSizeBytes(uri)) > MAX_VIDEO_BYTES) {
    return 'videoTooLarge';
  }
  const id = createUuid();
  return {
    id,
    kind: 'video',
    width,
    height,
    durationS,
    editedFromId: null,
    photoEdit: null,
    createdAt: createdAt.toISOString(),
    localPath: await storeFile(context, uri, `${id}.${extension}`),
    thumbnailPath: null,
  };
}

async function importItem(
  context: MediaContext,
  item: PickedMedia,
  createdAt: Date,
): Promise<Attachment | RefusalReason> {
  try {
    return item.kind === 'photo'
      ? await importPhoto(context, item.uri, createdAt)
      : await importVideo(context, item, createdAt);
  } catch (error) {
    console.warn(`importing a picked ${item.kind} failed`, error);
    return 'importFailed';
  }
}

/** Attaches at most `maxCount` items in order, and deletes every picked temporary file. */
export async function importPickedMedia(
  context: MediaContext,
  items: readonly PickedMedia[],
  maxCount: number,
): Promise<ImportResult> {
  const result: ImportResult = {attachments: [], refusals: []};
  const startMs = context.database.getNow().getTime();
  for (const [index, item] of items.entries()) {
    // `createdAt` is the display order, so no two items may share one.
    const outcome =
      result.attachments.length < maxCount
        ? await importItem(context, item, new Date(startMs + index))
        : 'tooMany';
    if (typeof outcome === 'string') {
      result.refusals.push(outcome);
    } else {
      result.attachments.push(outcome);
    }
    await context.device.files.deleteTemporaryFile(item.uri);
  }
  return result;
}

/** Takes over the temporary file of `image`. */
export async function importEditedPhoto(
  context: MediaContext,
  originalId: string,
  image: ImageFile,
  photoEdit: PhotoEdit,
): Promise<Attachment> {
  const photo = await storePhoto(context, image, context.database.getNow());
  return {...photo, editedFromId: originalId, photoEdit};
}
