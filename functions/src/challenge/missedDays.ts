import { type MissedDays, missedDaysSchema } from '@ambo/core/challenge/missedDays';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { UserContext } from '../runtime/definitions';

function getMissedDaysReference({ db, uid }: UserContext): DocumentReference {
  return db.doc(`users/${uid}/missedQuestions/all`);
}

export async function readMissedDays(transaction: Transaction, context: UserContext): Promise<MissedDays> {
  const snapshot = await transaction.get(getMissedDaysReference(context));
  return missedDaysSchema.parse(snapshot.get('missedDays') ?? {});
}

export function writeMissedDays(
  transaction: Transaction,
  context: UserContext,
  missedDays: MissedDays,
): void {
  transaction.set(getMissedDaysReference(context), { userId: context.uid, missedDays });
}
