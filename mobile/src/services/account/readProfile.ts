import { applyChallenge } from '@ambo/core/challenge/challenge';
import { applyAttempt } from '@ambo/core/learn/learner';
import { challengeOperation } from '../challenge/challengeOperations';
import { attemptOperation } from '../learn/attemptOperation';
import type { Session } from '../session/session';
import { getQueuePath, type SyncOperation } from '../sync/syncOperation';
import { preferencesOperation } from './preferencesOperation';
import { type Profile, PROFILE_ID, profiles } from './userCache';

export const PROFILE_SOURCES = [
  profiles.path,
  getQueuePath(attemptOperation),
  getQueuePath(challengeOperation),
  getQueuePath(preferencesOperation),
];

async function listPendingPayloads<Payload>(
  session: Session,
  operation: SyncOperation<Payload>,
): Promise<Payload[]> {
  const writes = await session.syncQueue.list(operation);
  return writes.filter(({ errorCode }) => !errorCode).map(({ payload }) => payload);
}

/** The stored profile with queued writes applied, or `null` until the server has first answered. */
export async function readProfile(session: Session): Promise<Profile | null> {
  // The queue is read first: a write that is sent meanwhile is then in at least one of the two.
  const attempts = await listPendingPayloads(session, attemptOperation);
  const challenges = await listPendingPayloads(session, challengeOperation);
  const preferenceChanges = await listPendingPayloads(session, preferencesOperation);
  const profile = await session.cache.get(profiles, PROFILE_ID);
  if (!profile?.user) return profile;

  let { user } = profile;
  for (const { attempt, score, day } of attempts)
    user = { ...user, ...applyAttempt(user, { ...attempt, score, day }) };
  for (const { result } of challenges) user = { ...user, ...applyChallenge(user, result) };
  for (const change of preferenceChanges) user = { ...user, ...change };
  return { user };
}
