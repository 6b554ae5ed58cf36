import { z } from 'zod/v3';
import { daySchema } from '../common/schemas';
import type { Learner } from '../learn/learner';
import { recordActiveDay } from '../learn/streak';

export const CHALLENGE_TALENTS = 5;
const CHALLENGE_PASSING_SCORE = 60;

export const gradedChallengeSchema = z.object({
  challengeDay: daySchema,
  /** The day that counts for the streak: later than `challengeDay` if midnight passed meanwhile. */
  completionDay: daySchema,
  score: z.number(),
});
export type GradedChallenge = z.infer<typeof gradedChallengeSchema>;

export function getChallengeTalents(score: number): number {
  return score >= CHALLENGE_PASSING_SCORE ? CHALLENGE_TALENTS : 0;
}

export function isChallengeCompleted(learner: Learner, challengeDay: string): boolean {
  return challengeDay in learner.challengeScoreByDay;
}

/** Idempotent: only the first result for a `challengeDay` changes anything. */
export function applyChallenge(learner: Learner, challenge: GradedChallenge): Learner {
  const { challengeDay, completionDay, score } = challenge;
  if (isChallengeCompleted(learner, challengeDay)) return learner;
  return {
    ...recordActiveDay(learner, completionDay),
    masteryByLessonId: learner.masteryByLessonId,
    talents: learner.talents + getChallengeTalents(score),
    challengeScoreByDay: { ...learner.challengeScoreByDay, [challengeDay]: score },
  };
}
