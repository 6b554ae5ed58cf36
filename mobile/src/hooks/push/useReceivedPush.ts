import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/app/useRuntime';
import type { ReceivedPush } from '@/services/push/push';

const VISIBLE_DURATION_MS = 8000;

/** The latest push that arrived in the foreground, for a few seconds. One for the open tab is dropped. */
export function useReceivedPush(): { receivedPush: ReceivedPush | null; dismiss: () => void } {
  const { push } = useServices();
  const { tab = 'chat' } = useGlobalSearchParams<{ tab?: string }>();
  const openTabRoute = `${usePathname()}?tab=${tab}`;
  const [receivedPush, setReceivedPush] = useState<ReceivedPush | null>(null);

  useEffect(
    () =>
      push.onReceive((received) => {
        if (received.route !== openTabRoute) setReceivedPush(received);
      }),
    [push, openTabRoute],
  );

  useEffect(() => {
    if (!receivedPush) return;
    const timer = setTimeout(() => setReceivedPush(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [receivedPush]);

  return { receivedPush, dismiss: () => setReceivedPush(null) };
}
