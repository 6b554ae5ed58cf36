import { AppError } from '@ambo/core/common/errors';
import { FirestoreError } from 'firebase/firestore';

/** Maps the Firestore errors that users can act on to `AppError`, and returns others unchanged. */
export function convertFirestoreError(error: unknown): unknown {
  if (!(error instanceof FirestoreError)) return error;
  if (error.code === 'permission-denied') return new AppError('permission-denied', error.message);
  if (error.code === 'not-found') return new AppError('not-found', error.message);
  if (error.code === 'unavailable') return new AppError('offline', error.message);
  return error;
}

/** For `.catch` on a Firestore read or write. */
export function rethrowFirestoreError(error: unknown): never {
  throw convertFirestoreError(error);
}
