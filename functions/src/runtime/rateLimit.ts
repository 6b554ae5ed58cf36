import { AppError } from '@ambo/core/common/errors';
import type { Transaction } from 'firebase-admin/firestore';
import type { UserContext } from './definitions';
import { getLocalDay } from './localDay';

export interface RateLimit {
  action: string;
  maxPerDay: number;
}

/**
 * Reads the user's count for the UTC day and throws `rate-limited` at the limit. Returns the write
 * that counts this use, because a transaction must finish its reads before it writes.
 */
export async function checkRateLimit(
  transaction: Transaction,
  { db, uid, now }: UserContext,
  { action, maxPerDay }: RateLimit,
): Promise<() => void> {
  const reference = db.doc(`users/${uid}/rateLimits/${action}`);
  const stored = await transaction.get(reference);
  const day = getLocalDay(now.getTime(), 'UTC');
  const count = stored.get('day') === day ? Number(stored.get('count')) : 0;
  if (count >= maxPerDay) throw new AppError('rate-limited', `${action} is limited to ${maxPerDay} a day`);
  return () => transaction.set(reference, { userId: uid, day, count: count + 1 });
}

/** Counts one use in its own transaction, so that the use counts even if the action then fails. */
export async function consumeRateLimit(context: UserContext, limit: RateLimit): Promise<void> {
  await context.db.runTransaction(async (transaction) => {
    const countUse = await checkRateLimit(transaction, context, limit);
    countUse();
  });
}
