import { useEffect, useState } from 'react';

/** Counts down against the clock, because timers stop while the user is in the messages app. */
export function useCountdown(durationSeconds: number) {
  const [endsAt, setEndsAt] = useState(() => Date.now() + durationSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((endsAt - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  function restart() {
    setEndsAt(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restart };
}
