import { z } from 'zod/v3';
import { shuffleItems } from '../common/shuffle';
import { type Question, questionSchema } from '../learn/lesson';

export const MIN_PARTICIPANT_COUNT = 5;
const SUMMARY_QUESTION_COUNT = 3;

/** The one document in an assignment's `summaries`. */
export const summarySchema = z.object({ questions: z.array(questionSchema) });

/**
 * Always three of `questions`, in their given order, with ties drawn at random. A shorter list or a
 * ranking would reveal that nobody missed some question. `attempts` holds each one's missed ids.
 */
export function pickMostMissed(
  questions: Question[],
  attempts: string[][],
  getRandom: () => number,
): Question[] {
  const countMisses = ({ id }: Question): number =>
    attempts.filter((missedIds) => missedIds.includes(id)).length;
  const mostMissed = shuffleItems(questions, getRandom)
    .sort((first, second) => countMisses(second) - countMisses(first))
    .slice(0, SUMMARY_QUESTION_COUNT);
  return questions.filter((question) => mostMissed.includes(question));
}
