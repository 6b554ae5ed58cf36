import { z } from 'zod/v3';
import { instantSchema } from '../common/schemas';

export const groupTypeSchema = z.enum(['parish', 'ministry', 'council', 'youth', 'community', 'other']);
export type GroupType = z.infer<typeof groupTypeSchema>;

/** The document `groups/{id}`. Its invite code is kept apart, where only leaders can read it. */
export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: groupTypeSchema,
  description: z.string(),
  imageUrl: z.string().nullable(),
  memberCount: z.number(),
  /** `null` once the creator's account is erased. */
  createdBy: z.string().nullable(),
  createdAt: instantSchema,
});
export type Group = z.infer<typeof groupSchema>;
