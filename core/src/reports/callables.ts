import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';
import { idSchema } from '../common/schemas';
import { conductReasonSchema, groupReportSchema, reportNoteSchema } from './report';

const conductReportSchema = z.object({
  groupId: idSchema,
  reason: conductReasonSchema,
  note: reportNoteSchema,
});

export const reportMessageCallable = {
  name: 'reportMessage',
  input: conductReportSchema.extend({ messageId: idSchema }).strict(),
  output: emptySchema,
};

export const reportMemberCallable = {
  name: 'reportMember',
  input: conductReportSchema.extend({ userId: idSchema }).strict(),
  output: emptySchema,
};

export const listGroupReportsCallable = {
  name: 'listGroupReports',
  input: z.object({ groupId: idSchema }).strict(),
  output: z.array(groupReportSchema),
};

export const dismissReportCallable = {
  name: 'dismissReport',
  input: z.object({ groupId: idSchema, reportId: idSchema }).strict(),
  output: emptySchema,
};

export const listBlockedUsersCallable = {
  name: 'listBlockedUsers',
  input: emptySchema,
  /** `displayName` is `null` for a deleted account. */
  output: z.array(z.object({ userId: z.string(), displayName: z.string().nullable() })),
};
