import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';
import { idSchema } from '../common/schemas';
import { lessonIdSchema } from '../learn/lesson';

export const MAX_ASSIGNMENT_NOTE_LENGTH = 500;
const LATEST_DUE_AT = Date.UTC(2100, 0);

export const assignmentFormSchema = z.object({
  dueAt: z.number().int().positive().max(LATEST_DUE_AT),
  note: z.string().trim().max(MAX_ASSIGNMENT_NOTE_LENGTH, 'study.form.noteTooLong'),
});
export type AssignmentForm = z.infer<typeof assignmentFormSchema>;

const assignmentKeySchema = z.object({ groupId: idSchema, assignmentId: idSchema });
export type AssignmentKey = z.infer<typeof assignmentKeySchema>;

/** The phone chooses `assignmentId`, so that a repeated request creates nothing more. */
export const createAssignmentCallable = {
  name: 'createAssignment',
  input: assignmentKeySchema.merge(assignmentFormSchema).extend({ lessonId: lessonIdSchema }).strict(),
  output: emptySchema,
};

export const updateAssignmentCallable = {
  name: 'updateAssignment',
  input: assignmentKeySchema.merge(assignmentFormSchema).strict(),
  output: emptySchema,
};

export const withdrawAssignmentCallable = {
  name: 'withdrawAssignment',
  input: assignmentKeySchema.strict(),
  output: emptySchema,
};
