import { AppError } from '@ambo/core/common/errors';
import { signOut } from 'firebase/auth';
import { removePushTokens } from '../push/syncPushToken';
import type { Database } from '../storage/database';
import { eraseQueuedWrites } from '../storage/deviceState';
import { withTimeout } from '../sync/withTimeout';
import type { Session } from './session';

const FLUSH_TIMEOUT_MS = 15_000;

/** Signs out and drops what is still queued. The session store erases the cached documents. */
export async function endSession(session: Session, database: Database): Promise<void> {
  await eraseQueuedWrites(database, null);
  await signOut(session.auth);
}

/** Rejects with the code `offline`, and stays signed in, while a write is unsent or a push token remains. */
export async function signOutSafely(session: Session, database: Database): Promise<void> {
  const isFlushed = await withTimeout(session.syncQueue.flush(), FLUSH_TIMEOUT_MS);
  if (!isFlushed) throw new AppError('offline', 'The sync queue still holds unsent writes');
  await removePushTokens(session);
  await endSession(session, database);
}
