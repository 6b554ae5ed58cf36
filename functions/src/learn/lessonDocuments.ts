import { instantSchema } from '@ambo/core/common/schemas';
import { answerKeySchema } from '@ambo/core/learn/grading';
import { type LessonProgress, lessonProgressSchema } from '@ambo/core/learn/lessonProgress';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import type { UserContext } from '../runtime/definitions';

/** The answer keys of one version of a lesson, kept so that a correction voids no offline attempt. */
export const deliverySchema = z.object({ answerKeys: z.array(answerKeySchema), deliveredAt: instantSchema });

export function getDeliveryReference(
  { db, uid }: UserContext,
  lessonId: string,
  version: string,
): DocumentReference {
  return db.doc(`users/${uid}/deliveredLessons/${lessonId}_${version}`);
}

export function getProgressReference({ db, uid }: UserContext, lessonId: string): DocumentReference {
  return db.doc(`users/${uid}/lessonProgress/${lessonId}`);
}

/** A missing document reads as a lesson that was never opened. */
export function parseProgress(
  snapshot: DocumentSnapshot | undefined,
  userId: string,
  lessonId: string,
): LessonProgress {
  return lessonProgressSchema.parse({ userId, lessonId, ...snapshot?.data() });
}
