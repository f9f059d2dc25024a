import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {
  Asset,
  CameraOptions,
  ImagePickerResponse,
} from 'react-native-image-picker';

import {permissions} from './permissions';
import type {MediaPicker, MediaPickerResult, PickedMedia} from './types';

function toPickedMedia({
  uri,
  type,
  width = 0,
  height = 0,
  duration,
}: Asset): PickedMedia {
  if (uri === undefined) {
    throw new Error('The media picker returned an asset without a uri');
  }
  // Only a video has a duration, whereas `type` can be missing.
  return duration === undefined
    ? {kind: 'photo', uri}
    : {
        kind: 'video',
        uri,
        mimeType: type ?? 'video/mp4',
        width,
        height,
        durationS: duration,
      };
}

function toResult({
  didCancel,
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): MediaPickerResult {
  switch (errorCode) {
    case 'camera_unavailable':
      return {status: 'cameraUnavailable'};
    case 'permission':
      return {status: 'permissionDenied'};
    case 'others':
      throw new Error(`The media picker failed: ${errorMessage ?? errorCode}`);
    default:
      return didCancel
        ? {status: 'cancelled'}
        : {status: 'picked', items: assets.map(toPickedMedia)};
  }
}

async function captureMedia(
  options: CameraOptions,
): Promise<MediaPickerResult> {
  // Without the permission, iOS opens a black camera and Android reports `others`.
  if ((await permissions.check('camera')) !== 'granted') {
    return {status: 'permissionDenied'};
  }
  return toResult(
    await launchCamera({...options, presentationStyle: 'fullScreen'}),
  );
}

export const mediaPicker: MediaPicker = {
  async pickFromLibrary(selectionLimit) {
    // The library reads 0 as unlimited.
    if (selectionLimit < 1) {
      throw new RangeError(
        `selectionLimit must be at least 1, received ${selectionLimit}`,
      );
    }
    const response = await launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit,
      // iOS then converts HEVC to H.264, which every other device can play.
      assetRepresentationMode: 'compatible',
    });
    return toResult(response);
  },
  capturePhoto: () => captureMedia({mediaType: 'photo'}),
  captureVideo: maxDurationS =>
    captureMedia({
      mediaType: 'video',
      videoQuality: 'high',
      durationLimit: maxDurationS,
    }),
};
