import { z } from 'zod/v3';
import { instantSchema } from '../common/schemas';

/** The document `groups/{groupId}/announcements/{id}`. */
export const announcementSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  /** `null` once the author's account is erased. */
  authorId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  pinned: z.boolean(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
});
export type Announcement = z.infer<typeof announcementSchema>;
