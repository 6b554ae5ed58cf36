import { useEffect } from 'react';
import { useOpenWhenReady } from '@/hooks/app/usePendingRoute';
import { useServices } from '@/hooks/app/useRuntime';
import { usePushTokenSync } from './usePushTokenSync';

/** Keeps the phone's token registered, and opens the screen of a tapped notification. */
export function usePushSync(): void {
  const { push } = useServices();
  const openWhenReady = useOpenWhenReady();
  usePushTokenSync();
  useEffect(() => push.onOpen(openWhenReady), [push, openWhenReady]);
}
