import { shuffleItems } from '../common/shuffle';
import { shuffleOptions } from '../learn/grading';
import { getMastery, type Learner } from '../learn/learner';
import { getLessonId, type Question, QUESTIONS_PER_QUIZ } from '../learn/lesson';
import type { MissedDays } from './missedDays';

/** Every level has five questions of at least three types, so one lesson can meet this limit. */
const MAX_QUESTIONS_PER_TYPE = 3;

/** Orders `questions` at random, with one of each type before the second of any type. */
function interleaveTypes(questions: Question[], getRandom: () => number): Question[] {
  const countByType = new Map<string, number>();
  return shuffleItems(questions, getRandom)
    .map((question) => {
      const rank = countByType.get(question.type) ?? 0;
      countByType.set(question.type, rank + 1);
      return { question, rank };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ question }) => question);
}

/** Missed questions come first, then those of mastered levels. All are from completed lessons. */
export function pickChallengeQuestions(
  questions: Question[],
  learner: Learner,
  missedDays: MissedDays,
  getRandom: () => number,
): Question[] {
  const getLessonMastery = ({ id }: Question): number => getMastery(learner, getLessonId(id));
  const missed = questions.filter((question) => question.id in missedDays && getLessonMastery(question) > 0);
  const mastered = questions.filter(
    (question) => !(question.id in missedDays) && question.level <= getLessonMastery(question),
  );

  const picked: Question[] = [];
  for (const question of [...interleaveTypes(missed, getRandom), ...interleaveTypes(mastered, getRandom)]) {
    if (picked.length === QUESTIONS_PER_QUIZ) break;
    const typeCount = picked.filter(({ type }) => type === question.type).length;
    if (typeCount < MAX_QUESTIONS_PER_TYPE) picked.push(question);
  }
  return picked.map((question) => shuffleOptions(question, getRandom));
}

/** Up to five missed questions, those missed longest ago first. */
export function pickPracticeQuestions(
  questions: Question[],
  missedDays: MissedDays,
  getRandom: () => number,
): Question[] {
  const getMissedDay = ({ id }: Question): string => missedDays[id] ?? '';
  return shuffleItems(questions.filter(getMissedDay), getRandom)
    .sort((first, second) => getMissedDay(first).localeCompare(getMissedDay(second)))
    .slice(0, QUESTIONS_PER_QUIZ)
    .map((question) => shuffleOptions(question, getRandom));
}
