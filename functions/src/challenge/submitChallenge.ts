import { submitChallengeCallable } from '@ambo/core/challenge/callables';
import { applyChallenge, getChallengeTalents, isChallengeCompleted } from '@ambo/core/challenge/challenge';
import { recordAnswers } from '@ambo/core/challenge/missedDays';
import { AppError } from '@ambo/core/common/errors';
import { gradeQuiz } from '@ambo/core/learn/grading';
import { learnerSchema } from '@ambo/core/learn/learner';
import { requireUser } from '../account/requireUser';
import { bridgeSkippedDay, clampCompletionTime } from '../learn/completionTime';
import { defineCallable } from '../runtime/definitions';
import { getLocalDay } from '../runtime/localDay';
import { getChallengeReference, storedChallengeSchema } from './challengeDocument';
import { readMissedDays, writeMissedDays } from './missedDays';

/** The first submission for a day counts. A later one returns the learner unchanged. */
export const submitChallenge = defineCallable(submitChallengeCallable, (context, submission) => {
  const { db, uid, now } = context;
  const { challengeDay, answers, timeZone } = submission;
  const userReference = db.doc(`users/${uid}`);

  return db.runTransaction(async (transaction) => {
    const [userSnapshot, challengeSnapshot] = await transaction.getAll(
      userReference,
      getChallengeReference(context, challengeDay),
    );
    const user = requireUser(userSnapshot);
    if (isChallengeCompleted(user, challengeDay)) return learnerSchema.parse(user);
    if (!challengeSnapshot?.exists) {
      throw new AppError('not-found', `The challenge of ${challengeDay} was not delivered`);
    }

    const { questions, deliveredAt } = storedChallengeSchema.parse(challengeSnapshot.data());
    const { score } = gradeQuiz(questions, answers);
    const completedAt = clampCompletionTime(submission.completedAt, deliveredAt, now);
    const completionDay = getLocalDay(completedAt, timeZone);
    const learner = applyChallenge(bridgeSkippedDay(user, completedAt, timeZone), {
      challengeDay,
      completionDay,
      score,
    });
    const missedDays = await readMissedDays(transaction, context);

    writeMissedDays(transaction, context, recordAnswers(missedDays, questions, answers, completionDay));
    transaction.update(userReference, { ...learner, timeZone });
    transaction.create(db.doc(`users/${uid}/dailyChallengeResults/${challengeDay}`), {
      userId: uid,
      date: challengeDay,
      score,
      talentsEarned: getChallengeTalents(score),
    });
    return learner;
  });
});
