import {useState} from 'react';

import {MAX_VIDEO_DURATION_S} from '../../models/media';
import type {Attachment} from '../../models/mediaDraft';
import type {
  DeviceCapabilities,
  MediaPickerResult,
} from '../../services/device/types';
import type {RefusalReason} from '../../services/media/importing';
import {useAccount} from '../generic/AccountContext';
import {useDeviceServices} from '../generic/DeviceServicesContext';

export type MediaSource = 'library' | 'photo' | 'video';

export type PickerProblem =
  | {
      type:
        | 'cameraDenied'
        | 'libraryDenied'
        | 'cameraUnavailable'
        | 'pickerFailed'
        | 'full';
    }
  | {type: 'refused'; refusals: RefusalReason[]};

export interface MediaPickerState {
  /** The number of picked items that are being imported. */
  importCount: number;
  problem: PickerProblem | null;
  setProblem: (problem: PickerProblem | null) => void;
  /** Returns the imported items, and sets `problem` for anything that went wrong. */
  pickMedia: (source: MediaSource, maxCount: number) => Promise<Attachment[]>;
}

async function openPicker(
  {mediaPicker, permissions}: DeviceCapabilities,
  source: MediaSource,
  maxCount: number,
): Promise<MediaPickerResult> {
  if (source === 'library') {
    return mediaPicker.pickFromLibrary(maxCount);
  }
  if ((await permissions.request('camera')) === 'denied') {
    return {status: 'permissionDenied'};
  }
  return source === 'photo'
    ? mediaPicker.capturePhoto()
    : mediaPicker.captureVideo(MAX_VIDEO_DURATION_S);
}

export function useMediaPicker(): MediaPickerState {
  const device = useDeviceServices();
  const {media} = useAccount();
  const [importCount, setImportCount] = useState(0);
  const [problem, setProblem] = useState<PickerProblem | null>(null);

  async function pickMedia(
    source: MediaSource,
    maxCount: number,
  ): Promise<Attachment[]> {
    setProblem(null);
    try {
      const result = await openPicker(device, source, maxCount);
      if (result.status === 'permissionDenied') {
        setProblem({
          type: source === 'library' ? 'libraryDenied' : 'cameraDenied',
        });
      } else if (result.status === 'cameraUnavailable') {
        setProblem({type: 'cameraUnavailable'});
      } else if (result.status === 'picked') {
        setImportCount(Math.min(result.items.length, maxCount));
        const {attachments, refusals} = await media.importPickedMedia(
          result.items,
          maxCount,
        );
        setProblem(refusals.length > 0 ? {type: 'refused', refusals} : null);
        return attachments;
      }
    } catch (error) {
      console.warn(`picking media from source ${source} failed`, error);
      setProblem({type: 'pickerFailed'});
    } finally {
      setImportCount(0);
    }
    return [];
  }

  return {importCount, problem, setProblem, pickMedia};
}
