import type {ComponentRef, RefObject} from 'react';
import type {View} from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface PixelRect extends PixelSize {
  x: number;
  y: number;
}

/** A temporary, upright JPEG without metadata. */
export interface ImageFile extends PixelSize {
  uri: string;
}

/** The steps run in the order crop, rotation, size. */
export interface ImageTransform {
  crop?: PixelRect;
  /** Clockwise degrees. */
  rotation?: 0 | 90 | 180 | 270;
  size?: PixelSize;
}

export type ViewRef = RefObject<ComponentRef<typeof View> | null>;

export interface ImageProcessor {
  /** Converts any picked photo, scaling it down to at most `maxEdgePx` on its long edge. */
  importPhoto(uri: string, maxEdgePx: number): Promise<ImageFile>;
  transformImage(uri: string, transform: ImageTransform): Promise<ImageFile>;
  /**
   * Captures a mounted view with `collapsable={false}` at exactly `size`. Android
   * scales the view's own pixels, so lay it out at `size / PixelRatio.get()`.
   */
  captureView(viewRef: ViewRef, size: PixelSize): Promise<ImageFile>;
}

/**
 * A temporary file. A photo has yet to go through `importPhoto`. For a video,
 * iOS reports the size before rotation, and Android truncates `durationS`.
 */
export type PickedMedia =
  | {kind: 'photo'; uri: string}
  | (PixelSize & {
      kind: 'video';
      uri: string;
      mimeType: string;
      durationS: number;
    });

export type MediaPickerResult =
  | {status: 'picked'; items: PickedMedia[]}
  | {status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable'};

export interface MediaPicker {
  /** Opens the system picker, which needs no permission. `selectionLimit` is at least 1. */
  pickFromLibrary(selectionLimit: number): Promise<MediaPickerResult>;
  /** Needs the `camera` permission. */
  capturePhoto(): Promise<MediaPickerResult>;
  /** Needs the `camera` permission. */
  captureVideo(maxDurationS: number): Promise<MediaPickerResult>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Returns null when cancelled. Read the file with `files.readBytes`. */
  pickCsv(): Promise<PickedDocument | null>;
}

export interface CropOptions {
  image: ImageFile;
  /** Width divided by height, or null for a free crop. */
  aspectRatio: number | null;
  labels: {title: string; confirm: string; cancel: string};
  /** Colors as #RRGGBB. */
  colors: {background: string; text: string; accent: string};
}

export interface Cropper {
  /** Returns whole pixels within `image`, or null when cancelled. */
  selectCropRect(options: CropOptions): Promise<PixelRect | null>;
}

export interface SharedFile {
  uri: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also when it is dismissed. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface CameraRoll {
  /** Needs the `savePhotos` permission. */
  saveImage(uri: string): Promise<void>;
}
