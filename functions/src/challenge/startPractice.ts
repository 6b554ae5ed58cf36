import { getActiveTier } from '@ambo/core/account/user';
import { startPracticeCallable } from '@ambo/core/challenge/callables';
import { pickPracticeQuestions } from '@ambo/core/challenge/pickQuestions';
import { AppError } from '@ambo/core/common/errors';
import { getLessonId } from '@ambo/core/learn/lesson';
import { requireUser } from '../account/requireUser';
import { loadQuestions } from '../learn/loadLesson';
import { defineCallable } from '../runtime/definitions';
import { readMissedDays } from './missedDays';

export const startPractice = defineCallable(startPracticeCallable, async (context) => {
  const { db, uid, now } = context;
  const missedDays = await db.runTransaction(async (transaction) => {
    const user = requireUser(await transaction.get(db.doc(`users/${uid}`)));
    if (getActiveTier(user, now) !== 'plus') throw new AppError('plus-required', 'Practice requires Plus');
    return readMissedDays(transaction, context);
  });
  const candidates = await loadQuestions(Object.keys(missedDays).map(getLessonId));
  return { questions: pickPracticeQuestions(candidates, missedDays, Math.random) };
});
