import { z } from 'zod/v3';
import { shuffleItems } from '../common/shuffle';
import { type Question, QUESTIONS_PER_QUIZ, questionSchema } from './lesson';

export const answerKeySchema = questionSchema.pick({ id: true, type: true, level: true, answer: true });
export type AnswerKey = z.infer<typeof answerKeySchema>;

/** The chosen option texts by question id. */
export const answersSchema = z
  .record(z.string().max(16), z.array(z.string().max(200)).max(8))
  .refine((answers) => Object.keys(answers).length <= QUESTIONS_PER_QUIZ, 'too many answers');
export type Answers = z.infer<typeof answersSchema>;

export interface QuizGrade {
  /** 0 to 100. */
  score: number;
  missedQuestionIds: string[];
}

/** All or nothing. Only an `order` question depends on the order of `selection`. */
export function gradeAnswer(key: Pick<AnswerKey, 'type' | 'answer'>, selection: string[]): boolean {
  if (selection.length !== key.answer.length) return false;
  if (key.type === 'order') return key.answer.every((option, index) => selection[index] === option);
  return key.answer.every((option) => selection.includes(option));
}

export function gradeQuiz(keys: AnswerKey[], answers: Answers): QuizGrade {
  const missedKeys = keys.filter((key) => !gradeAnswer(key, answers[key.id] ?? []));
  return {
    score: Math.round((100 * (keys.length - missedKeys.length)) / keys.length),
    missedQuestionIds: missedKeys.map(({ id }) => id),
  };
}

/** The questions that have an answer in `answers`, and a wrong one. */
export function getMissedQuestions(questions: Question[], answers: Answers): Question[] {
  return questions.filter((question) => {
    const selection = answers[question.id];
    return selection !== undefined && !gradeAnswer(question, selection);
  });
}

/** True and False keep their order, and an `order` question never starts out solved. */
export function shuffleOptions(question: Question, getRandom: () => number): Question {
  if (question.type === 'truefalse') return question;
  const options = shuffleItems(question.options, getRandom);
  const isSolved = question.type === 'order' && gradeAnswer(question, options);
  return { ...question, options: isSolved ? options.reverse() : options };
}
