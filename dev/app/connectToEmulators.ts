import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, type FirestoreSettings, initializeFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '@/services/firebase/firebaseClients';
import { type BackendAddress, PROJECT_ID } from '../backendAddress';

interface EmulatorOptions {
  address: BackendAddress;
  appName: string;
  persistence: Persistence;
  firestoreSettings?: FirestoreSettings;
}

export function connectToEmulators({
  address,
  appName,
  persistence,
  firestoreSettings = {},
}: EmulatorOptions): FirebaseClients {
  const { host, ports } = address;
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  const firestore = initializeFirestore(app, firestoreSettings);
  connectFirestoreEmulator(firestore, host, ports.firestore);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, firestore, functions };
}
