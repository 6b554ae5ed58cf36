import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';
import { idSchema, timeZoneSchema } from '../common/schemas';
import { reportNoteSchema } from '../reports/report';
import { answersSchema } from './grading';
import { learnerSchema } from './learner';
import { lessonIdSchema, lessonSchema, levelSchema } from './lesson';

export const startLessonCallable = {
  name: 'startLesson',
  input: z.object({ lessonId: lessonIdSchema, level: levelSchema, timeZone: timeZoneSchema }).strict(),
  output: lessonSchema,
};

/** Strict, so that a request that carries a score is refused. */
export const attemptSchema = z
  .object({
    clientId: idSchema,
    lessonId: lessonIdSchema,
    lessonVersion: idSchema,
    level: levelSchema,
    answers: answersSchema,
    completedAt: z.number(),
    timeZone: timeZoneSchema,
  })
  .strict();

export const submitAttemptCallable = {
  name: 'submitAttempt',
  input: attemptSchema,
  output: learnerSchema,
};

export const mistakeReasonSchema = z.enum(['teaching', 'answer', 'citation', 'wording']);

export const reportMistakeCallable = {
  name: 'reportMistake',
  input: z
    .object({
      contentId: z.string().regex(/^[1-8]-[1-8]-[cq]\d{1,3}$/),
      reason: mistakeReasonSchema,
      note: reportNoteSchema,
    })
    .strict(),
  output: emptySchema,
};
