import { AppError } from '@ambo/core/common/errors';
import { rethrowFirestoreError } from '../firebase/firestoreError';
import type { Session } from '../session/session';
import { withStallRecovery } from './firestoreRecovery';

/** Waits for `write` through outages. A refusal after an expired sign-in leaves the row queued. */
export function awaitWrite({ auth, firestore, uid }: Session, write: Promise<void>): Promise<void> {
  return withStallRecovery(firestore, write).catch((error: unknown) => {
    if (auth.currentUser?.uid !== uid)
      throw new AppError('unauthenticated', 'The owner of the write is signed out');
    return rethrowFirestoreError(error);
  });
}
