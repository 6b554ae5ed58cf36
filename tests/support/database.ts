import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocs,
  type Firestore,
  initializeFirestore,
  runTransaction,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { PROJECT_ID, readBackendAddress } from '../../dev/backendAddress';
import { addCleanup } from './cleanups';

export const backendAddress = readBackendAddress();

/** Without these, live updates stall on the React Native build under Jest. */
export const TEST_FIRESTORE_SETTINGS = { useFetchStreams: true, experimentalAutoDetectLongPolling: false };

// Tests cause refusals and outages on purpose, and the SDK logs each one.
setLogLevel('silent');

function connectFirestore(mockUserToken): Firestore {
  const firestore = initializeFirestore(
    initializeApp({ projectId: PROJECT_ID }, randomUUID()),
    TEST_FIRESTORE_SETTINGS,
  );
  connectFirestoreEmulator(firestore, backendAddress.host, backendAddress.ports.firestore, { mockUserToken });
  return firestore;
}

/** A client that the rules see as `uid`, or as signed out for `null`. */
export function getFirestoreAs(uid: string | null): Firestore {
  const firestore = connectFirestore(uid ? { sub: uid } : undefined);
  addCleanup(() => deleteApp(firestore.app));
  return firestore;
}

/** A client that bypasses the rules, for arranging and inspecting data in any kind of test. */
export const adminFirestore = connectFirestore('owner');
afterAll(() => deleteApp(adminFirestore.app));

/** Reads in a transaction, because `getDoc` listens, and the emulator's listeners can lag a write. */
export async function readDocument(path: string) {
  const snapshot = await runTransaction(adminFirestore, (transaction) =>
    transaction.get(doc(adminFirestore, path)),
  );
  return snapshot.data();
}

export async function readCollection(path: string) {
  return (await getDocs(collection(adminFirestore, path))).docs.map((document) => ({
    id: document.id,
    ...document.data(),
  }));
}

/** Merges `fields` into the document, creating it if needed. */
export function writeDocument(path: string, fields: object) {
  return setDoc(doc(adminFirestore, path), fields, { merge: true });
}
