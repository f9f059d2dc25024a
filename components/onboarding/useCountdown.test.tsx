import {act, renderHook} from '@testing-library/react-native';

import {useCountdown} from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useCountdown', () => {
  it('counts down each second', async () => {
    const {result} = await renderHook(() => useCountdown(30, true));

    await act(() => jest.advanceTimersByTime(12_000));

    expect(result.current.remainingS).toBe(18);
  });

  it('includes the time during which timers were paused', async () => {
    const {result} = await renderHook(() => useCountdown(30, true));

    jest.setSystemTime(Date.now() + 60_000);
    await act(() => jest.advanceTimersByTime(1000));

    expect(result.current.remainingS).toBe(0);
  });

  it('stays at zero until restartCountdown is called', async () => {
    const {result} = await renderHook(() => useCountdown(30, false));
    expect(result.current.remainingS).toBe(0);

    await act(() => result.current.restartCountdown());

    expect(result.current.remainingS).toBe(30);
  });
});
