import { z } from 'zod/v3';
import { instantSchema } from '../common/schemas';
import { LESSONS } from '../learn/catalog';
import { getMastery, type Learner } from '../learn/learner';

/** A group has at most one assignment for each lesson. */
export const MAX_ASSIGNMENT_COUNT = LESSONS.length;

/** The document `groups/{groupId}/assignments/{id}`. */
export const assignmentSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  lessonId: z.string(),
  note: z.string(),
  dueAt: instantSchema,
  /** The leader who wrote `note`, or `null` once their account is erased. */
  authorId: z.string().nullable(),
  createdAt: instantSchema,
  summaryStatus: z.enum(['pending', 'ready', 'tooFewParticipants']),
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** The document `completions/{userId}` of an assignment. It holds no score, level or time. */
export const completionSchema = z.object({ userId: z.string() });

export function isAssignmentCompleted(learner: Learner, { lessonId }: Assignment): boolean {
  return getMastery(learner, lessonId) > 0;
}

/** `storedDueAt` may stay in the past, so that the note of an overdue assignment can be edited. */
export function isNewDueTimePast(dueAt: number, now: Date, storedDueAt: number | undefined): boolean {
  return dueAt !== storedDueAt && dueAt <= now.getTime();
}
