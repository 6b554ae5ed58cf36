import type { PushToken } from '@ambo/core/push/push';
import { useEffect } from 'react';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useServices } from '@/hooks/app/useRuntime';
import { useSession } from '@/hooks/app/useSession';
import { syncPushToken } from '@/services/push/syncPushToken';
import { usePushPermission } from './usePushPermission';

/** Gives this phone's token to the signed-in account while notifications are allowed. */
export function usePushTokenSync(): void {
  const session = useSession();
  const { push } = useServices();
  const permission = usePushPermission();
  const isOnline = useIsOnline();

  useEffect(() => {
    // The system needs a connection to issue a token.
    if (!permission || !isOnline) return;
    if (permission !== 'granted') {
      syncPushToken(session, null).catch(session.reportError);
      return;
    }

    let isActive = true;
    let latestValue: string | undefined;
    function handleToken(token: PushToken): void {
      // Asking for the token also reports it as a change.
      if (!isActive || token.value === latestValue) return;
      latestValue = token.value;
      syncPushToken(session, token).catch(session.reportError);
    }
    const unsubscribe = push.onTokenChange(handleToken);
    push.getToken().then(handleToken, session.reportError);
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [session, push, permission, isOnline]);
}
