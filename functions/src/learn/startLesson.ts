import { usagePeriodSchema } from '@ambo/core/account/usagePeriod';
import { getActiveTier } from '@ambo/core/account/user';
import { AppError } from '@ambo/core/common/errors';
import { startLessonCallable } from '@ambo/core/learn/callables';
import { getLessonSummary } from '@ambo/core/learn/catalog';
import { answerKeySchema } from '@ambo/core/learn/grading';
import { isLessonUnlocked, isLevelUnlocked } from '@ambo/core/learn/learner';
import { countLessonStart, getRemainingLessonStarts } from '@ambo/core/learn/lessonStarts';
import { requireUser } from '../account/requireUser';
import { defineCallable } from '../runtime/definitions';
import { getLocalDay } from '../runtime/localDay';
import { findOwnAssignments } from '../study/assignmentDocuments';
import { getDeliveryReference, getProgressReference, parseProgress } from './lessonDocuments';
import { loadLesson } from './loadLesson';

export const startLesson = defineCallable(
  startLessonCallable,
  async (context, { lessonId, level, timeZone }) => {
    const { db, uid, now } = context;
    const lesson = await loadLesson(lessonId);
    const today = getLocalDay(now.getTime(), timeZone);
    const month = today.slice(0, 7);
    const usageReference = db.doc(`users/${uid}/usagePeriods/${month}`);
    const progressReference = getProgressReference(context, lessonId);
    const deliveryReference = getDeliveryReference(context, lessonId, lesson.version);

    await db.runTransaction(async (transaction) => {
      const [userSnapshot, usageSnapshot, progressSnapshot, deliverySnapshot] = await transaction.getAll(
        db.doc(`users/${uid}`),
        usageReference,
        progressReference,
        deliveryReference,
      );
      const user = requireUser(userSnapshot);
      const isOpen =
        isLessonUnlocked(user, getLessonSummary(lessonId)) ||
        (await findOwnAssignments(transaction, context, lessonId)).length > 0;
      if (!isOpen) {
        throw new AppError('lesson-locked', `Lesson ${lessonId} is locked`);
      }
      if (!isLevelUnlocked(user, lessonId, level)) {
        throw new AppError('level-locked', `Level ${level} of lesson ${lessonId} is locked`);
      }

      const isResumed = parseProgress(progressSnapshot, uid, lessonId).openLevel === level;
      if (!isResumed) {
        const usage = usagePeriodSchema.parse({ userId: uid, month, ...usageSnapshot?.data() });
        if (getRemainingLessonStarts(usage, getActiveTier(user, now), today) === 0) {
          throw new AppError('lesson-limit-reached', `No lesson start remains on ${today}`);
        }
        transaction.set(
          usageReference,
          { userId: uid, month, ...countLessonStart(usage, today) },
          { merge: true },
        );
        transaction.set(progressReference, { userId: uid, lessonId, openLevel: level }, { merge: true });
      }
      if (!deliverySnapshot?.exists) {
        const answerKeys = lesson.questions.map((question) => answerKeySchema.parse(question));
        transaction.create(deliveryReference, { userId: uid, answerKeys, deliveredAt: now });
      }
    });
    return lesson;
  },
);
