import { type Href, useRouter } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useAppState, useRuntime } from './useRuntime';

/** Returns a function that opens a screen as soon as a user with a profile is signed in. */
export function useOpenWhenReady(): (route: Href) => void {
  const { store } = useRuntime();
  return useCallback((pendingRoute) => store.setState({ pendingRoute }), [store]);
}

/** Opens the pending route, once. */
export function usePendingRoute(): void {
  const { store } = useRuntime();
  const router = useRouter();
  const pendingRoute = useAppState((state) => state.pendingRoute);

  useEffect(() => {
    if (!pendingRoute) return;
    store.setState({ pendingRoute: null });
    router.navigate(pendingRoute);
  }, [pendingRoute, router, store]);
}
