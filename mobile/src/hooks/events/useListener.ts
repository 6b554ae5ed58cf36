import { useEffect, useState } from 'react';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { Observer } from '@/services/events/cachedQuery';

/** The part of a TanStack query result that `QueryState` renders. */
export interface ListenerResult<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<void>;
}

/** Runs a Firestore listener while mounted. A failed one never resumes, so `refetch` starts another. */
export function useListener<Data>(subscribe: (observer: Observer<Data>) => () => void): ListenerResult<Data> {
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<{ source: typeof subscribe; data?: Data; error?: Error }>();

  useEffect(
    () =>
      subscribe({
        onChange: (data) => setState({ source: subscribe, data }),
        onError: (error) =>
          setState({ source: subscribe, error: error instanceof Error ? error : new Error(String(error)) }),
      }),
    [subscribe, attemptCount],
  );

  const currentState = state?.source === subscribe ? state : undefined;
  return {
    data: currentState?.data,
    error: currentState?.error ?? null,
    isPaused: !isOnline,
    refetch: async () => {
      setState(undefined);
      setAttemptCount((count) => count + 1);
    },
  };
}
