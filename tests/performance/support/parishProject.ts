import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { createAccount } from '../../support/accounts';
import { addCleanup } from '../../support/cleanups';
import { backendAddress, readDocument, TEST_FIRESTORE_SETTINGS } from '../../support/database';
import { type AccountSize, createUserFields } from './accountSizes';
import { createMembership, createParishDocuments, listNumbers, PARISH_ID } from './parishData';

const BATCH_SIZE = 500;
const { host, ports } = backendAddress;

/**
 * Each size is a project of its own on the emulator, with the rules and no triggers: seeding would
 * otherwise start 40,000 function runs.
 */
function createApp({ name }: AccountSize) {
  const app = initializeApp({ projectId: `demo-ambo-${name}` }, randomUUID());
  addCleanup(() => deleteApp(app));
  return app;
}

export function connectAs(size: AccountSize, uid: string, port = ports.firestore) {
  const firestore = initializeFirestore(createApp(size), TEST_FIRESTORE_SETTINGS);
  connectFirestoreEmulator(firestore, host, port, { mockUserToken: { sub: uid } });
  return firestore;
}

/** The Lite SDK keeps no local copy of what it writes, which makes bulk writes fast. */
function connectAsOwner(size: AccountSize) {
  const firestore = lite.getFirestore(createApp(size));
  lite.connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken: 'owner' });
  return firestore;
}

/** Merges pairs of path and fields into the project of `size`. */
export async function writeDocuments(size: AccountSize, documents) {
  const firestore = connectAsOwner(size);
  for (let offset = 0; offset < documents.length; offset += BATCH_SIZE) {
    const batch = lite.writeBatch(firestore);
    for (const [path, fields] of documents.slice(offset, offset + BATCH_SIZE)) {
      batch.set(lite.doc(firestore, path), fields, { merge: true });
    }
    await batch.commit();
  }
}

/** Seeds the project on first use, and adds a new leader to all of its groups. */
export async function createParishLeader(size: AccountSize) {
  const parish = await lite.getDoc(lite.doc(connectAsOwner(size), 'groups', PARISH_ID));
  if (!parish.exists()) await writeDocuments(size, createParishDocuments(size));
  const account = await createAccount(createUserFields(size));
  const { createdAt, consentedAt, ...user } = await readDocument(`users/${account.uid}`);
  const instants = { createdAt: createdAt.toDate(), consentedAt: consentedAt.toDate() };
  await writeDocuments(size, [
    [`users/${account.uid}`, { ...user, ...instants, ...createUserFields(size) }],
    ...listNumbers(size.groupCount).map((number) =>
      createMembership(`group-${number}`, account.uid, number === 1 ? 'leader' : 'member'),
    ),
  ]);
  return account;
}
