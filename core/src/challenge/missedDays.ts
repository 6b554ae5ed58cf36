import { z } from 'zod/v3';
import { type AnswerKey, type Answers, gradeQuiz } from '../learn/grading';

/** The latest day on which each question was missed, by question id. */
export const missedDaysSchema = z.record(z.string());
export type MissedDays = z.infer<typeof missedDaysSchema>;

/** A missed question stays listed until it is answered correctly on a later day. */
export function recordAnswers(
  missedDays: MissedDays,
  keys: AnswerKey[],
  answers: Answers,
  day: string,
): MissedDays {
  const { missedQuestionIds } = gradeQuiz(keys, answers);
  const dayById = new Map(Object.entries(missedDays));
  for (const { id } of keys) {
    if ((dayById.get(id) ?? '') >= day) continue;
    if (missedQuestionIds.includes(id)) dayById.set(id, day);
    else dayById.delete(id);
  }
  return Object.fromEntries(dayById);
}
