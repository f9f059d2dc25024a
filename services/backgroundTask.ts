import {ApiError} from './api/errors';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Work that needs the network and a valid token. */
export interface BackgroundService {
  /** Starts the work, or, if it has started, makes it try again now. */
  start(): void;
  /** Resolves once the service has stopped using the database. */
  stop(): Promise<void>;
}

export interface BackgroundTask extends BackgroundService {
  /** Runs now, or once more after the current run. Does nothing while stopped. */
  request(): void;
}

interface BackgroundTaskOptions {
  /** A rejection schedules a retry. `signal` aborts when the task stops. */
  run(signal: AbortSignal): Promise<void>;
  /** The interval between a successful run and the next one. */
  repeatIntervalMs?: number;
  onSettled?(error: Error | null): void;
}

/** Returns an exponential delay with jitter; `failureCount` starts at 1. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/** Creates a task that never overlaps itself and retries with backoff. */
export function createBackgroundTask({
  run,
  repeatIntervalMs,
  onSettled,
}: BackgroundTaskOptions): BackgroundTask {
  let controller: AbortController | null = null;
  let currentRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;
  let isRateLimited = false;
  let failureCount = 0;

  function scheduleRun(delayMs: number): void {
    timer = setTimeout(() => {
      isRateLimited = false;
      request();
    }, delayMs);
  }

  function handleSuccess(): void {
    failureCount = 0;
    if (repeatIntervalMs !== undefined) {
      scheduleRun(repeatIntervalMs);
    }
    onSettled?.(null);
  }

  function handleFailure(error: Error): void {
    if (!(error instanceof ApiError)) {
      console.error('A background task failed', error);
    }
    const retryAfterS = error instanceof ApiError ? error.retryAfterS : null;
    failureCount += 1;
    isRateLimited = retryAfterS !== null;
    scheduleRun((retryAfterS ?? 0) * 1000 + getBackoffDelayMs(failureCount));
    onSettled?.(error);
  }

  function request(): void {
    isRequested = true;
    if (!controller || currentRun || isRateLimited) {
      return;
    }
    isRequested = false;
    clearTimeout(timer);
    const {signal} = controller;
    currentRun = run(signal)
      .then(
        () => (signal.aborted ? undefined : handleSuccess()),
        error => (signal.aborted ? undefined : handleFailure(error)),
      )
      .finally(() => {
        currentRun = null;
        if (isRequested) {
          request();
        }
      });
  }

  return {
    request,
    start() {
      controller ??= new AbortController();
      failureCount = 0;
      isRateLimited = false;
      request();
    },
    async stop() {
      controller?.abort();
      controller = null;
      clearTimeout(timer);
      await currentRun;
    },
  };
}
