import { getErrorCode } from '@ambo/core/common/errors';
import { convertFirestoreError } from '../firebase/firestoreError';
import type { Session } from '../session/session';

/** A removed member's listeners can be refused before the membership change stops them. */
export function reportListenerError(session: Session, error: unknown): void {
  const errorCode = getErrorCode(convertFirestoreError(error));
  if (errorCode !== 'permission-denied' && errorCode !== 'offline') session.reportError(error);
}
