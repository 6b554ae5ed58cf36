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
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;
