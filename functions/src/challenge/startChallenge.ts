import { challengeSchema, startChallengeCallable } from '@ambo/core/challenge/callables';
import { isChallengeCompleted } from '@ambo/core/challenge/challenge';
import { pickChallengeQuestions } from '@ambo/core/challenge/pickQuestions';
import { AppError } from '@ambo/core/common/errors';
import { countCompletedLessons } from '@ambo/core/learn/learner';
import { requireUser } from '../account/requireUser';
import { loadQuestions } from '../learn/loadLesson';
import { defineCallable } from '../runtime/definitions';
import { getLocalDay } from '../runtime/localDay';
import { getChallengeReference } from './challengeDocument';
import { readMissedDays } from './missedDays';

/** Picks the day's questions on the first call, and returns the same ones on every later call. */
export const startChallenge = defineCallable(startChallengeCallable, async (context, { timeZone }) => {
  const { db, uid, now } = context;
  const challengeDay = getLocalDay(now.getTime(), timeZone);
  const challengeReference = getChallengeReference(context, challengeDay);

  return db.runTransaction(async (transaction) => {
    const [userSnapshot, challengeSnapshot] = await transaction.getAll(
      db.doc(`users/${uid}`),
      challengeReference,
    );
    const user = requireUser(userSnapshot);
    if (isChallengeCompleted(user, challengeDay)) {
      throw new AppError('challenge-completed', `The challenge of ${challengeDay} is completed`);
    }
    if (challengeSnapshot?.exists) return challengeSchema.parse(challengeSnapshot.data());
    if (countCompletedLessons(user) === 0) {
      throw new AppError('challenge-unavailable', 'The caller has completed no lesson');
    }

    const candidates = await loadQuestions(Object.keys(user.masteryByLessonId));
    const missedDays = await readMissedDays(transaction, context);
    const questions = pickChallengeQuestions(candidates, user, missedDays, Math.random);
    transaction.create(challengeReference, { userId: uid, challengeDay, questions, deliveredAt: now });
    return { challengeDay, questions };
  });
});
