import {runTransfer} from './runTransfer';
import type {TransferContext} from './runTransfer';

const options = {
  url: 'https://api.example.com',
  headers: {},
  idleTimeoutMs: 1000,
};

/** Starts a transfer that ends only when it is aborted. */
function startTransfer(onProgress?: (fraction: number) => void) {
  const transfer = jest.fn(
    ({signal}: TransferContext) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('aborted'))),
      ),
  );
  const result = runTransfer({...options, onProgress}, transfer);
  return {result, context: transfer.mock.lastCall![0]};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects with reason timeout after idleTimeoutMs without progress', async () => {
  const {result} = startTransfer();
  jest.advanceTimersByTime(1000);
  await expect(result).rejects.toMatchObject({reason: 'timeout'});
});

it('restarts the timeout on progress', () => {
  const {context} = startTransfer();
  jest.advanceTimersByTime(999);
  context.reportProgress(1, 2);
  jest.advanceTimersByTime(999);
  expect(context.signal.aborted).toBe(false);
});

it('reports no fraction when the total is unknown', () => {
  const onProgress = jest.fn();
  startTransfer(onProgress).context.reportProgress(10, -1);
  expect(onProgress).not.toHaveBeenCalled();
});

it('does not start when the signal has already aborted', async () => {
  const controller = new AbortController();
  const transfer = jest.fn();
  controller.abort();
  await expect(
    runTransfer({...options, signal: controller.signal}, transfer),
  ).rejects.toMatchObject({reason: 'cancelled'});
  expect(transfer).not.toHaveBeenCalled();
});
