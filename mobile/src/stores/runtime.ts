import { DEFAULT_APPEARANCE } from '@ambo/core/account/preferences';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { createSession } from '@/services/session/createSession';
import type { Session } from '@/services/session/session';
import { subscribeToUid } from '@/services/signIn/signIn';
import { type Database, openDatabase } from '@/services/storage/database';
import {
  eraseDocuments,
  eraseQueuedWrites,
  readDeviceState,
  writeDeviceState,
} from '@/services/storage/deviceState';
import { subscribeToConnectivity } from '@/services/sync/connectivity';
import { type AppStore, createAppStore } from './appStore';
import { createQueryClient, invalidateSource } from './queryClient';

/** The state of one running app. No module holds any, so a test can run two or restart one. */
export interface Runtime {
  services: AppServices;
  database: Database;
  queryClient: QueryClient;
  store: AppStore;
  stop: () => void;
}

/** Makes a return to the foreground refetch stale queries, and pauses polling in the background. */
function connectFocusManager(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    subscription.remove();
    focusManager.setFocused(undefined);
  };
}

/** Resolves from SQLite alone. Firebase Auth confirms or ends the restored session afterwards. */
export async function startRuntime(
  services: AppServices,
  showError: (error: unknown) => void,
): Promise<Runtime> {
  const { reportError } = services;
  const database = await openDatabase(services.databaseName);
  const queryClient = createQueryClient({ showError, reportError });
  const deviceState = await readDeviceState(database);

  function startSession(uid: string | null): Session | null {
    const onChange = (path: string): void => void invalidateSource(queryClient, path).catch(reportError);
    return uid ? createSession({ services, database, uid, onChange }) : null;
  }

  const store = createAppStore(startSession(deviceState.uid), deviceState.appearance);

  function switchUser(uid: string | null): void {
    const { session, appearance } = store.getState();
    if (uid === (session?.uid ?? null)) return;
    session?.syncQueue.stop();
    queryClient.clear();
    eraseDocuments(database, uid).catch(reportError);
    // After an expired session, queued writes wait for the same user to sign in again.
    if (uid) eraseQueuedWrites(database, uid).catch(reportError);
    store.setState({ session: startSession(uid), appearance: uid ? appearance : DEFAULT_APPEARANCE });
  }

  const unsubscribes = [
    subscribeToUid(services.firebase.auth, switchUser),
    subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    connectFocusManager(),
    store.subscribe(({ session, appearance }) => {
      writeDeviceState(database, { uid: session?.uid ?? null, appearance }).catch(reportError);
    }),
  ];

  function stop(): void {
    for (const unsubscribe of unsubscribes) unsubscribe();
    store.getState().session?.syncQueue.stop();
    queryClient.clear();
  }

  return { services, database, queryClient, store, stop };
}
