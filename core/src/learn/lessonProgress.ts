import { z } from 'zod/v3';
import { instantSchema } from '../common/schemas';

/** The document `users/{uid}/lessonProgress/{lessonId}`. */
export const lessonProgressSchema = z.object({
  userId: z.string(),
  lessonId: z.string(),
  mastery: z.number().default(0),
  bestScore: z.number().default(0),
  completedAt: instantSchema.nullable().default(null),
  /** The level that was started and not yet passed. Opening it again is not a lesson start. */
  openLevel: z.number().nullable().default(null),
  /** What the first attempt at level 1 missed, for a group's summary. `null` before that attempt. */
  firstMissedQuestionIds: z.array(z.string()).nullable().default(null),
  /** The groups whose summary has counted that attempt. */
  summarizedGroupIds: z.array(z.string()).default([]),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;
