import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Session } from '../session/session';
import { restartNetwork } from './firestoreRecovery';

/** Reports whether the phone has a network link, at once and after each change. */
export function subscribeToConnectivity(onChange: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

async function resumeSync({ firestore, syncQueue }: Session): Promise<void> {
  await restartNetwork(firestore);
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
