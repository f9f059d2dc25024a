import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getResult` and returns its first result other than false or undefined. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Promise<Result | false | undefined>,
  timeoutMs = 30_000,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result !== false && result !== undefined) {
      return result;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
