import { challengeSchema } from '@ambo/core/challenge/callables';
import { instantSchema } from '@ambo/core/common/schemas';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { UserContext } from '../runtime/definitions';

/** A copy of the day's questions, so that neither a new lesson nor a correction changes them. */
export const storedChallengeSchema = challengeSchema.extend({ deliveredAt: instantSchema });

export function getChallengeReference({ db, uid }: UserContext, challengeDay: string): DocumentReference {
  return db.doc(`users/${uid}/dailyChallenges/${challengeDay}`);
}
