import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import type { Session } from '../session/session';

/** Reports whether the phone has a network link, at once and after each change. */
export function subscribeToConnectivity(onChange: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

/** Firestore backs off for up to a minute after an outage. Restarting its network ends the wait. */
async function resumeSync({ firestore, syncQueue }: Session): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
  await syncQueue.flush();
}

/** Flushes the queue now, on each reconnect and on each return to the foreground. */
export function keepQueueFlushed(session: Session): () => void {
  let wasOnline = true;
  const unsubscribe = subscribeToConnectivity((isOnline) => {
    if (isOnline && !wasOnline) resumeSync(session).catch(session.reportError);
    wasOnline = isOnline;
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') resumeSync(session).catch(session.reportError);
  });
  session.syncQueue.flush().catch(session.reportError);

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
