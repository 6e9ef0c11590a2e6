import { useCallback, useEffect, useState } from 'react';

/** Returns the seconds left, which follow the clock even in the background, and a restart function. */
export function useCountdown(
  initialSec: number,
): [remainingSec: number, restart: (durationSec: number) => void] {
  const [deadline, setDeadline] = useState(
    () => Date.now() + initialSec * 1000,
  );
  const [remainingSec, setRemainingSec] = useState(initialSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () =>
        setRemainingSec(Math.max(0, Math.ceil((deadline - Date.now()) / 1000))),
      250,
    );
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  const restart = useCallback((durationSec: number) => {
    setDeadline(Date.now() + durationSec * 1000);
    setRemainingSec(durationSec);
  }, []);

  return [remainingSec, restart];
}
