import { answersSchema } from '@ambo/core/learn/grading';
import { type Lesson, lessonSchema, questionSchema } from '@ambo/core/learn/lesson';
import { type LessonStarts, lessonStartsSchema } from '@ambo/core/learn/lessonStarts';
import { z } from 'zod/v3';
import type { CacheCollection } from '../storage/cache';

/** A copy of the questions as first shown, so that a correction never changes a running quiz. */
const quizRunSchema = z.object({
  clientId: z.string(),
  lessonVersion: z.string(),
  questions: z.array(questionSchema),
  answers: answersSchema,
});
export type QuizRun = z.infer<typeof quizRunSchema>;

const lessonResultSchema = z.object({
  score: z.number(),
  talentsEarned: z.number(),
  missedQuestionIds: z.array(z.string()),
});
export type LessonResult = z.infer<typeof lessonResultSchema>;

/** How far the learner is in a lesson: the cards, then `quiz`, then `result`. */
const lessonRunSchema = z.object({
  lessonId: z.string(),
  level: z.number(),
  cardIndex: z.number(),
  quiz: quizRunSchema.nullable(),
  result: lessonResultSchema.nullable(),
});
export type LessonRun = z.infer<typeof lessonRunSchema>;

export const lessons: CacheCollection<Lesson> = {
  path: 'lessons',
  schema: lessonSchema,
  getId: ({ id }) => id,
};

export const lessonRuns: CacheCollection<LessonRun> = {
  path: 'lessonRuns',
  schema: lessonRunSchema,
  getId: ({ lessonId }) => lessonId,
};

/** The phone's own count, which includes starts made offline. */
export const localLessonStarts: CacheCollection<LessonStarts> = {
  path: 'lessonStarts',
  schema: lessonStartsSchema,
  getId: () => 'current',
};
