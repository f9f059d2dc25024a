import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import {createBackgroundTask, getBackoffDelayMs} from '../backgroundTask';
import type {BackgroundTask} from '../backgroundTask';
import {
  claimNextUpload,
  finishUpload,
  getNextUploadTime,
  requeueDelayedUploads,
  requeueInterruptedUploads,
} from '../database/uploads';
import type {Upload} from '../database/uploads';
import type {MediaContext} from './context';
import {uploadFile} from './uploadFile';
import type {UploadFailure} from './uploadFile';

// Each attempt can cost a whole video's data, so uploads wait longer than text: 15 s to 15 min.
const BACKOFF_FACTOR = 15;

export interface UploadProgress {
  mediaId: string | null;
  percent: number;
}

export interface UploadQueue extends BackgroundTask {
  progress: StoreApi<UploadProgress>;
  /** Aborts the current upload if it reads `path`. */
  cancelUpload(path: string): void;
}

/** Uploads one file at a time, on a connection that journal sync does not use. */
export function createUploadQueue(context: MediaContext): UploadQueue {
  const {database} = context;
  const progress = createStore<UploadProgress>(() => ({
    mediaId: null,
    percent: 0,
  }));
  let current: {upload: Upload; controller: AbortController} | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isBackoffSkipped = false;

  function recordFailure(
    upload: Upload,
    {code, isRetryable}: UploadFailure,
  ): Promise<void> {
    const uploadAttemptCount = upload.uploadAttemptCount + 1;
    const retryAt = new Date(
      database.getNow().getTime() +
        BACKOFF_FACTOR * getBackoffDelayMs(uploadAttemptCount),
    );
    return finishUpload(database, upload.id, {
      uploadState: 'failed',
      uploadAttemptCount,
      uploadErrorCode: code,
      nextUploadAt: isRetryable ? retryAt.toISOString() : null,
    });
  }

  async function processUpload(
    upload: Upload,
    stopSignal: AbortSignal,
  ): Promise<void> {
    const controller = new AbortController();
    current = {upload, controller};
    if (stopSignal.aborted) {
      controller.abort();
    }
    progress.setState({mediaId: upload.id, percent: 0});
    const failure = await uploadFile(context, upload, {
      signal: controller.signal,
      onProgress: fraction =>
        progress.setState({percent: Math.floor(fraction * 100)}),
    }).catch((error: unknown) => {
      console.error(`uploading media ${upload.id} failed`, error);
      return {code: 'local_error', isRetryable: true};
    });
    current = null;

    if (failure === null) {
      await finishUpload(database, upload.id, {uploadState: 'done'});
    } else if (controller.signal.aborted) {
      await finishUpload(database, upload.id, {uploadState: 'queued'});
    } else {
      await recordFailure(upload, failure);
    }
  }

  async function scheduleRetry(): Promise<void> {
    const nextTime = await getNextUploadTime(database);
    clearTimeout(retryTimer);
    if (nextTime) {
      retryTimer = setTimeout(
        task.request,
        nextTime.getTime() - database.getNow().getTime(),
      );
    }
  }

  const task = createBackgroundTask({
    async run(signal) {
      // Runs never overlap, so nothing is really uploading at this point.
      await requeueInterruptedUploads(database);
      if (isBackoffSkipped) {
        isBackoffSkipped = false;
        await requeueDelayedUploads(database);
      }
      while (!signal.aborted) {
        const upload = await claimNextUpload(database);
        if (!upload) {
          return scheduleRetry();
        }
        await processUpload(upload, signal);
      }
    },
  });

  return {
    progress,
    request: task.request,
    start() {
      isBackoffSkipped = true;
      task.start();
    },
    async stop() {
      current?.controller.abort();
      await task.stop();
      clearTimeout(retryTimer);
    },
    cancelUpload(path) {
      if (current?.upload.localPath === path) {
        current.controller.abort();
      }
    },
  };
}
