import { z } from 'zod/v3';
import { shuffleItems } from '../common/shuffle';
import { type Question, questionSchema } from '../learn/lesson';

export const MIN_PARTICIPANT_COUNT = 5;
const MAX_SUMMARY_QUESTION_COUNT = 3;
/** At 1, a question's absence would prove that every participant answered it correctly. */
const MIN_MISS_COUNT = 2;

/** The one document in an assignment's `summaries`. */
export const summarySchema = z.object({ questions: z.array(questionSchema) });

/**
 * Up to three of `questions` that at least `MIN_MISS_COUNT` attempts missed, in their given order and
 * with ties drawn at random. `attempts` holds each one's missed ids.
 */
export function pickMostMissed(
  questions: Question[],
  attempts: string[][],
  getRandom: () => number,
): Question[] {
  const countMisses = ({ id }: Question): number =>
    attempts.filter((missedIds) => missedIds.includes(id)).length;
  const mostMissed = shuffleItems(questions, getRandom)
    .filter((question) => countMisses(question) >= MIN_MISS_COUNT)
    .sort((first, second) => countMisses(second) - countMisses(first))
    .slice(0, MAX_SUMMARY_QUESTION_COUNT);
  return questions.filter((question) => mostMissed.includes(question));
}
