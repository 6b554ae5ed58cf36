import { AppError } from '@ambo/core/common/errors';
import { FirebaseError } from 'firebase/app';

/** Maps the Firestore errors that users can act on to `AppError`, and returns others unchanged. */
export function convertFirestoreError(error: unknown): unknown {
  // FirebaseError's constructor resets the prototype, so nothing is an instance of FirestoreError.
  if (!(error instanceof FirebaseError)) return error;
  if (error.code === 'permission-denied') return new AppError('permission-denied', error.message);
  if (error.code === 'not-found') return new AppError('not-found', error.message);
  if (error.code === 'unavailable') return new AppError('offline', error.message);
  return error;
}

/** For `.catch` on a Firestore read or write. */
export function rethrowFirestoreError(error: unknown): never {
  throw convertFirestoreError(error);
}
