import type { FirebaseClients } from '../firebase/firebaseClients';
import type { Cache } from '../storage/cache';
import type { SyncQueue } from '../sync/syncQueue';

/** One signed-in user's access to the server and to the phone's storage. Services take it first. */
export interface Session extends FirebaseClients {
  uid: string;
  cache: Cache;
  syncQueue: SyncQueue;
  reportError: (error: unknown) => void;
}
