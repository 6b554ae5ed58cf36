import { randomUUID } from 'node:crypto';
import { DEFAULT_APPEARANCE } from '@ambo/core/account/preferences';
import { userSchema } from '@ambo/core/account/user';
import { LESSONS } from '@ambo/core/learn/catalog';
import { NEW_LEARNER } from '@ambo/core/learn/learner';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCredential } from 'firebase/auth';
import { connectToEmulators } from '../../dev/app/connectToEmulators';
import { createTestCredential } from '../../dev/app/testCredential';
import { callFunction } from '../../mobile/src/services/firebase/callFunction';
import { addCleanup } from './cleanups';
import { backendAddress, TEST_FIRESTORE_SETTINGS, writeDocument } from './database';

/** User fields for a current Plus subscription. */
export const PLUS = { tier: 'plus', plusExpiresAt: new Date('2100-01-01') };

/** User fields for one star in each of the first `lessonCount` lessons. */
export function completeLessons(lessonCount: number) {
  const masteryByLessonId = Object.fromEntries(LESSONS.slice(0, lessonCount).map(({ id }) => [id, 1]));
  return { masteryByLessonId, talents: 10 * lessonCount };
}

export function writeUser(uid: string, fields: object = {}) {
  const defaults = {
    ...NEW_LEARNER,
    ...DEFAULT_APPEARANCE,
    authId: uid,
    displayName: 'Monica',
    tier: 'free',
  };
  const user = userSchema.parse({ ...defaults, createdAt: 0, consentedAt: 0 });
  return writeDocument(`users/${uid}`, {
    ...user,
    createdAt: new Date(),
    consentedAt: new Date(),
    ...fields,
  });
}

/** Signs in a new Auth account that has no profile. `call` reaches the Functions emulator. */
export async function createAuthAccount() {
  const loginId = randomUUID();
  const firebase = connectToEmulators({
    address: backendAddress,
    appName: loginId,
    persistence: inMemoryPersistence,
    firestoreSettings: TEST_FIRESTORE_SETTINGS,
  });
  addCleanup(() => deleteApp(firebase.auth.app));
  const { user } = await signInWithCredential(firebase.auth, createTestCredential(loginId));
  const call = (callable, input = {}) => callFunction(firebase.functions, callable, input, 100_000);
  return { ...firebase, loginId, uid: user.uid, call };
}

export type Account = Awaited<ReturnType<typeof createAuthAccount>>;

/** A signed-in account with a profile. `fields` override those of a new free user. */
export async function createAccount(fields: object = {}): Promise<Account> {
  const account = await createAuthAccount();
  await writeUser(account.uid, fields);
  return account;
}
