import {TransferError} from './transferError';
import type {TransferOptions} from './types';

export interface TransferContext {
  signal: AbortSignal;
  /** `totalBytes` is not positive when it is unknown. */
  reportProgress(transferredBytes: number, totalBytes: number): void;
}

/** Runs `transfer` with the idle timeout and cancellation of `options`. */
export async function runTransfer<Result>(
  {idleTimeoutMs, signal, onProgress}: TransferOptions,
  transfer: (context: TransferContext) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) {
    throw new TransferError('cancelled');
  }
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, idleTimeoutMs);
  signal?.addEventListener('abort', abort);

  try {
    return await transfer({
      signal: controller.signal,
      reportProgress(transferredBytes, totalBytes) {
        clearTimeout(timer);
        timer = setTimeout(abort, idleTimeoutMs);
        if (totalBytes > 0) {
          onProgress?.(transferredBytes / totalBytes);
        }
      },
    });
  } catch (error) {
    if (signal?.aborted) {
      throw new TransferError('cancelled', error);
    }
    throw new TransferError(
      controller.signal.aborted ? 'timeout' : 'network',
      error,
    );
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
