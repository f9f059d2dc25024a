import {ApiError} from './api/errors';
import {createBackgroundTask, getBackoffDelayMs} from './backgroundTask';

const OFFLINE = new ApiError('no_connection', 'offline');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [1, 1000],
  [3, 4000],
  [2000, 60_000],
])(
  'waits between half and all of the backoff after %i failures',
  (failureCount, maxDelayMs) => {
    const delayMs = getBackoffDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  },
);

it('runs once more for any number of requests during a run', async () => {
  const run = jest.fn(async () => undefined);
  const task = createBackgroundTask({run});
  task.start();
  task.request();
  task.request();
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(2);
});

it('retries until a run succeeds', async () => {
  const run = jest
    .fn()
    .mockRejectedValueOnce(OFFLINE)
    .mockRejectedValueOnce(OFFLINE)
    .mockResolvedValue(undefined);
  createBackgroundTask({run}).start();
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(3);
});

it('holds requests until Retry-After has passed', async () => {
  const error = new ApiError('rate_limited', 'slow down', {retryAfterS: 30});
  const run = jest
    .fn()
    .mockRejectedValueOnce(error)
    .mockResolvedValue(undefined);
  const task = createBackgroundTask({run});
  task.start();
  task.request();

  await jest.advanceTimersByTimeAsync(30_000);
  expect(run).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(run).toHaveBeenCalledTimes(2);
});

it('neither retries nor accepts requests once stopped', async () => {
  const run = jest.fn().mockRejectedValue(OFFLINE);
  const task = createBackgroundTask({run});
  task.start();
  await task.stop();
  task.request();
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(1);
});
