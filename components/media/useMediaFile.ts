import {useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';

import type {UploadState} from '../../models/media';
import type {Attachment} from '../../models/mediaDraft';
import {PATH_FIELDS, type FileVariant} from '../../services/media/fileNames';
import {useAccount} from '../generic/AccountContext';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {useIsOnline} from '../generic/useIsOnline';

/** An item of an unsaved form has no `uploadState`. */
export type DisplayedMedia = Attachment & {uploadState?: UploadState};

export interface MediaFile {
  /** Null unless `status` is 'ready'. */
  uri: string | null;
  status: 'ready' | 'loading' | 'offline' | 'failed';
  /** Of the download, from 0 to 1. */
  progress: number;
  retry: () => void;
}

/** Returns the item's local file, and downloads it first if this device lacks it. */
export function useMediaFile(
  item: DisplayedMedia,
  variant: FileVariant,
  isDownloadEnabled = true,
): MediaFile {
  const {media} = useAccount();
  const {files} = useDeviceServices();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  // The server makes a video's poster, so there is none before the upload.
  const isPosterPending =
    variant === 'thumbnail' &&
    item.kind === 'video' &&
    item.uploadState !== 'done';
  const {data, isError, isFetching, refetch} = useQuery({
    queryKey: ['mediaFile', item.id, variant],
    queryFn: ({signal}) =>
      media.getFileUri(item, variant, {
        signal,
        onProgress: variant === 'file' ? setProgress : undefined,
      }),
    enabled: isDownloadEnabled && !isPosterPending,
  });

  const retryIfFailed = useEffectEvent(() => isError && refetch());
  useEffect(() => {
    if (isOnline) {
      retryIfFailed();
    }
  }, [isOnline]);

  // Using the known path at once spares a scrolling list a blank frame.
  const path = item[PATH_FIELDS[variant]];
  const uri =
    data ?? (path === null || isError ? null : files.resolveUri(path));
  const failureStatus = isOnline ? 'failed' : 'offline';
  const missingStatus = isError && !isFetching ? failureStatus : 'loading';
  return {
    uri,
    status: uri === null ? missingStatus : 'ready',
    progress,
    retry: () => refetch(),
  };
}
