export const MAX_MEDIA_PER_SESSION = 20;
export const MAX_VIDEO_DURATION_S = 60;
export const MAX_PHOTO_EDGE_PX = 4096;
export const MAX_PHOTO_BYTES = 30 * 1024 * 1024;
export const MAX_VIDEO_BYTES = 500 * 1024 * 1024;

export type MediaKind = 'photo' | 'video';
export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';
export type Rotation = 0 | 90 | 180 | 270;

/** In fractions of the upright original's width and height. */
export interface Crop {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** `x` and `y` are fractions of the upright original's width and height. */
export interface Overlay {
  type: 'sticker' | 'text';
  value: string;
  x: number;
  y: number;
  scale: number;
  rotation: number;
  color: string;
}

export interface PhotoEdit {
  crop: Crop;
  rotation: Rotation;
  overlays: Overlay[];
}

/** The fields that sync. They never change after the item is created. */
export interface MediaRecord {
  id: string;
  sessionId: string;
  kind: MediaKind;
  width: number;
  height: number;
  durationS: number | null;
  editedFromId: string | null;
  photoEdit: PhotoEdit | null;
  createdAt: string;
}

export interface Media extends MediaRecord {
  /** Relative to the documents directory; null while this device has no copy. */
  localPath: string | null;
  thumbnailPath: string | null;
  uploadState: UploadState;
}

type OrderedMedia = Pick<MediaRecord, 'id' | 'editedFromId' | 'createdAt'>;

/**
 * Returns one item per original, in the order of attachment: its newest edit,
 * or else the original itself.
 */
export function selectVisibleMedia<T extends OrderedMedia>(
  items: readonly T[],
): T[] {
  const oldestFirst = [...items].sort((first, second) =>
    first.createdAt + first.id < second.createdAt + second.id ? -1 : 1,
  );
  const visibleByOriginalId = new Map(
    oldestFirst
      .filter(item => item.editedFromId === null)
      .map(item => [item.id, item]),
  );
  for (const item of oldestFirst) {
    if (item.editedFromId !== null) {
      visibleByOriginalId.set(item.editedFromId, item);
    }
  }
  return [...visibleByOriginalId.values()];
}

/** Returns the first photo, or else the first video. */
export function selectCoverMedia<T extends Pick<MediaRecord, 'kind'>>(
  visibleItems: readonly T[],
): T | null {
  return (
    visibleItems.find(item => item.kind === 'photo') ??
    visibleItems.at(0) ??
    null
  );
}
