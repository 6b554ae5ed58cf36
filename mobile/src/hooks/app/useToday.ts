import { formatDay } from '@ambo/core/common/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CLOCK_CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The local `YYYY-MM-DD`. It changes at midnight and after a change of time zone. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => formatDay(new Date()));
}
