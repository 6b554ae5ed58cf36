import { submitPracticeCallable } from '@ambo/core/challenge/callables';
import { recordAnswers } from '@ambo/core/challenge/missedDays';
import { getLessonId } from '@ambo/core/learn/lesson';
import { requireUser } from '../account/requireUser';
import { clampCompletionTime } from '../learn/completionTime';
import { loadQuestions } from '../learn/loadLesson';
import { defineCallable } from '../runtime/definitions';
import { getLocalDay } from '../runtime/localDay';
import { readMissedDays, writeMissedDays } from './missedDays';

/** Changes only the list of missed questions. The tier is not checked: Plus may have lapsed offline. */
export const submitPractice = defineCallable(submitPracticeCallable, (context, submission) => {
  const { db, uid, now } = context;
  const { answers, timeZone } = submission;

  return db.runTransaction(async (transaction) => {
    const user = requireUser(await transaction.get(db.doc(`users/${uid}`)));
    const missedDays = await readMissedDays(transaction, context);
    const questionIds = Object.keys(missedDays).filter((id) => id in answers);
    const candidates = await loadQuestions(questionIds.map(getLessonId));
    const questions = candidates.filter(({ id }) => questionIds.includes(id));
    const day = getLocalDay(clampCompletionTime(submission.completedAt, user.createdAt, now), timeZone);
    writeMissedDays(transaction, context, recordAnswers(missedDays, questions, answers, day));
    return {};
  });
});
