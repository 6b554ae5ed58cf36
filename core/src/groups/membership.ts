import { z } from 'zod/v3';
import { instantSchema } from '../common/schemas';

/** The document `groups/{groupId}/memberships/{userId}`. */
export const membershipSchema = z.object({
  groupId: z.string(),
  userId: z.string(),
  role: z.enum(['leader', 'member']),
  /** A member who leaves is `removed` too. */
  status: z.enum(['pending', 'active', 'rejected', 'removed']),
  /** The user is or was an active member, so other members may read their name. */
  hasJoined: z.boolean(),
  displayName: z.string(),
  groupName: z.string(),
  requestedAt: instantSchema,
  decidedAt: instantSchema.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** The most groups that one user can be active or pending in. */
export const MAX_GROUP_COUNT = 50;
