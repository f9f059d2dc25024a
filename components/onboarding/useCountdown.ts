import {useEffect, useState} from 'react';

interface Countdown {
  remainingS: number;
  restartCountdown: () => void;
}

/** Follows the clock, because timers pause while the surfer is in the mail app. */
export function useCountdown(
  durationS: number,
  isInitiallyRunning: boolean,
): Countdown {
  const [now, setNow] = useState(Date.now);
  const [startedAt, setStartedAt] = useState(isInitiallyRunning ? now : 0);
  const remainingS = Math.max(
    0,
    durationS - Math.floor((now - startedAt) / 1000),
  );
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  function restartCountdown(): void {
    const restartedAt = Date.now();
    setNow(restartedAt);
    setStartedAt(restartedAt);
  }
  return {remainingS, restartCountdown};
}
