import { recordAnswers } from '@ambo/core/challenge/missedDays';
import { AppError } from '@ambo/core/common/errors';
import { submitAttemptCallable } from '@ambo/core/learn/callables';
import { gradeQuiz } from '@ambo/core/learn/grading';
import {
  applyAttempt,
  getMastery,
  isLevelUnlocked,
  learnerSchema,
  PASSING_SCORE,
} from '@ambo/core/learn/learner';
import { getLevelQuestions } from '@ambo/core/learn/lesson';
import { requireUser } from '../account/requireUser';
import { readMissedDays, writeMissedDays } from '../challenge/missedDays';
import { defineCallable } from '../runtime/definitions';
import { getLocalDay } from '../runtime/localDay';
import { findOwnAssignments } from '../study/assignmentDocuments';
import { writeCompletion } from '../study/completions';
import { bridgeSkippedDay, clampCompletionTime } from './completionTime';
import { deliverySchema, getDeliveryReference, getProgressReference, parseProgress } from './lessonDocuments';

/** A delivery proves that the lesson was unlocked. The quota is not checked: offline work counts. */
export const submitAttempt = defineCallable(submitAttemptCallable, (context, attempt) => {
  const { db, uid, now } = context;
  const { lessonId, level, timeZone } = attempt;
  const userReference = db.doc(`users/${uid}`);
  const attemptReference = db.doc(`users/${uid}/attempts/${attempt.clientId}`);
  const progressReference = getProgressReference(context, lessonId);

  return db.runTransaction(async (transaction) => {
    const [userSnapshot, attemptSnapshot, progressSnapshot, deliverySnapshot] = await transaction.getAll(
      userReference,
      attemptReference,
      progressReference,
      getDeliveryReference(context, lessonId, attempt.lessonVersion),
    );
    const user = requireUser(userSnapshot);
    if (attemptSnapshot?.exists) return learnerSchema.parse(user);
    if (!deliverySnapshot?.exists) {
      throw new AppError(
        'lesson-not-started',
        `Lesson ${lessonId} version ${attempt.lessonVersion} was not delivered`,
      );
    }
    if (!isLevelUnlocked(user, lessonId, level)) {
      throw new AppError('level-locked', `Level ${level} of lesson ${lessonId} is locked`);
    }

    const { answerKeys, deliveredAt } = deliverySchema.parse(deliverySnapshot.data());
    const levelKeys = getLevelQuestions(answerKeys, level);
    const { score, missedQuestionIds } = gradeQuiz(levelKeys, attempt.answers);
    const completedAt = clampCompletionTime(attempt.completedAt, deliveredAt, now);
    const day = getLocalDay(completedAt, timeZone);
    const learner = applyAttempt(bridgeSkippedDay(user, completedAt, timeZone), {
      lessonId,
      level,
      score,
      day,
    });
    const progress = parseProgress(progressSnapshot, uid, lessonId);
    const mastery = getMastery(learner, lessonId);
    const isNewlyCompleted = mastery > 0 && getMastery(user, lessonId) === 0;
    const missedDays = await readMissedDays(transaction, context);
    const assignments = isNewlyCompleted ? await findOwnAssignments(transaction, context, lessonId) : [];

    for (const assignment of assignments) writeCompletion(transaction, assignment, uid);
    writeMissedDays(transaction, context, recordAnswers(missedDays, levelKeys, attempt.answers, day));
    transaction.update(userReference, { ...learner, timeZone });
    transaction.create(attemptReference, { userId: uid, lessonId, level, score, missedQuestionIds, day });
    transaction.set(progressReference, {
      ...progress,
      mastery,
      bestScore: Math.max(progress.bestScore, score),
      completedAt: mastery > 0 ? new Date(progress.completedAt ?? completedAt) : null,
      openLevel: score >= PASSING_SCORE && progress.openLevel === level ? null : progress.openLevel,
      firstMissedQuestionIds: progress.firstMissedQuestionIds ?? (level === 1 ? missedQuestionIds : null),
    });
    return learner;
  });
});
