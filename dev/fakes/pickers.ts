import type {
  DocumentPicker,
  MediaPicker,
  MediaPickerResult,
  Permissions,
  PickedMedia,
} from '../../services/device/types';
import {registerFile} from './fileRegistry';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    const finish = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

async function describeMedia(file: File): Promise<PickedMedia> {
  const uri = registerFile(file);
  if (!file.type.startsWith('video/')) {
    return {kind: 'photo', uri};
  }
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = resolve;
    video.onerror = () =>
      reject(new Error(`Cannot decode the video ${file.name}`));
    video.src = uri;
  });
  return {
    kind: 'video',
    uri,
    mimeType: file.type,
    width: video.videoWidth,
    height: video.videoHeight,
    durationS: video.duration,
  };
}

// A browser cannot enforce the selection limit, and neither can some Android pickers.
async function chooseMedia(
  accept: string,
  multiple: boolean,
): Promise<MediaPickerResult> {
  const files = await chooseFiles(accept, multiple);
  return files.length === 0
    ? {status: 'cancelled'}
    : {status: 'picked', items: await Promise.all(files.map(describeMedia))};
}

export function createMediaPicker(permissions: Permissions): MediaPicker {
  async function captureMedia(accept: string): Promise<MediaPickerResult> {
    const status = await permissions.check('camera');
    return status === 'granted'
      ? chooseMedia(accept, false)
      : {status: 'permissionDenied'};
  }

  return {
    pickFromLibrary: () => chooseMedia('image/*,video/*', true),
    capturePhoto: () => captureMedia('image/*'),
    captureVideo: () => captureMedia('video/*'),
  };
}

export const documentPicker: DocumentPicker = {
  async pickCsv() {
    const [file] = await chooseFiles('.csv,.tsv,.txt', false);
    return file
      ? {uri: registerFile(file), name: file.name, sizeBytes: file.size}
      : null;
  },
};
