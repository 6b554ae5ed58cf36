import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 10_000;

/** A clock that is accurate enough for an expiry and for the change of the month. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
