import { z } from 'zod/v3';
import { instantSchema } from '../common/schemas';

export const MAX_REPORT_NOTE_LENGTH = 500;

export const reportNoteSchema = z.string().trim().max(MAX_REPORT_NOTE_LENGTH, 'reports.noteTooLong');

/** Why a message or a member is reported. */
export const conductReasonSchema = z.enum(['harassment', 'hate', 'sexual', 'safety', 'spam', 'other']);
export type ConductReason = z.infer<typeof conductReasonSchema>;

/** The part of `reports/{id}` that a group's leaders see. It leaves out who reported. */
export const groupReportSchema = z.object({
  id: z.string(),
  kind: z.enum(['message', 'member']),
  subjectId: z.string(),
  /** `null` once that account is erased. */
  reportedUserId: z.string().nullable(),
  text: z.string(),
  reason: conductReasonSchema,
  note: z.string(),
  createdAt: instantSchema,
});
export type GroupReport = z.infer<typeof groupReportSchema>;
