import { usagePeriodSchema } from '@ambo/core/account/usagePeriod';
import { getUtcMonth } from '@ambo/core/angel/quota';
import { AppError } from '@ambo/core/common/errors';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import type { UserContext } from '../runtime/definitions';
import { getLocalDay } from '../runtime/localDay';

const angelUsageSchema = usagePeriodSchema.pick({ angelCount: true }).extend({
  /** Messages being answered. They hold a part of the quota until `expiresAt` (epoch milliseconds). */
  angelReservations: z.object({ questionId: z.string(), expiresAt: z.number() }).array().default([]),
});
export type AngelUsage = z.infer<typeof angelUsageSchema>;

/** A burst of questions contends for the same documents, which the default five attempts can lose. */
export const TRANSACTION_OPTIONS = { maxAttempts: 15 };

export function getUsageReference({ db, uid, now }: UserContext): DocumentReference {
  return db.doc(`users/${uid}/usagePeriods/${getUtcMonth(now)}`);
}

export function parseUsage(snapshot: DocumentSnapshot | undefined): AngelUsage {
  return angelUsageSchema.parse(snapshot?.data() ?? {});
}

export function writeUsage(transaction: Transaction, context: UserContext, usage: AngelUsage): void {
  const fields = { ...usage, userId: context.uid, month: getUtcMonth(context.now) };
  transaction.set(getUsageReference(context), fields, { merge: true });
}

/** Throws `angel-unavailable` at the project's daily cap. Returns the write that counts this call. */
export async function checkProjectLimit(
  transaction: Transaction,
  { db, now, services }: UserContext,
): Promise<() => void> {
  const { maxCallsPerDay } = services.languageModel.getModel();
  const reference = db.doc(`angelDailyCalls/${getLocalDay(now.getTime(), 'UTC')}`);
  const callCount = Number((await transaction.get(reference)).get('callCount') ?? 0);
  if (callCount >= maxCallsPerDay) {
    throw new AppError('angel-unavailable', `The project is limited to ${maxCallsPerDay} model calls a day`);
  }
  return () => transaction.set(reference, { callCount: callCount + 1 });
}
