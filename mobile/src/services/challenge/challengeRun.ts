import { challengeSchema, startChallengeCallable } from '@ambo/core/challenge/callables';
import { formatDay } from '@ambo/core/common/days';
import { daySchema } from '@ambo/core/common/schemas';
import { type Answers, answersSchema, gradeQuiz } from '@ambo/core/learn/grading';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v3';
import { getTimeZone } from '../device/timeZone';
import { callFunction } from '../firebase/callFunction';
import { flushProgress } from '../learn/flushProgress';
import type { Session } from '../session/session';
import type { CacheCollection } from '../storage/cache';
import { challengeOperation } from './challengeOperations';

const challengeRunSchema = challengeSchema.extend({
  clientId: z.string(),
  /** The day by the phone's clock, which may differ from the server's `challengeDay`. */
  openedDay: daySchema,
  answers: answersSchema,
});
export type ChallengeRun = z.infer<typeof challengeRunSchema>;

export const challengeRuns: CacheCollection<ChallengeRun> = {
  path: 'challengeRuns',
  schema: challengeRunSchema,
  getId: ({ openedDay }) => openedDay,
};

/** Fetches the day's questions and stores them in place of any earlier day's. */
export async function downloadChallenge(session: Session, openedDay: string): Promise<ChallengeRun> {
  await flushProgress(session);
  const challenge = await callFunction(session.functions, startChallengeCallable, {
    timeZone: getTimeZone(),
  });
  const run = { ...challenge, clientId: randomUUID(), openedDay, answers: {} };
  await session.cache.replace(challengeRuns, [run]);
  return run;
}

export function saveChallengeAnswers({ cache }: Session, run: ChallengeRun, answers: Answers): Promise<void> {
  return cache.put(challengeRuns, { ...run, answers });
}

export function finishChallenge({ syncQueue }: Session, run: ChallengeRun, answers: Answers): Promise<void> {
  const { clientId, challengeDay, questions } = run;
  const now = new Date();
  return syncQueue.enqueue(challengeOperation, clientId, {
    submission: { challengeDay, answers, completedAt: now.getTime(), timeZone: getTimeZone() },
    result: { challengeDay, completionDay: formatDay(now), score: gradeQuiz(questions, answers).score },
  });
}
