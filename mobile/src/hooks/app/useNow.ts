import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 10_000;

/** The time in epoch milliseconds, updated every `TICK_INTERVAL_MS`. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
