import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';
import { idSchema } from '../common/schemas';
import { groupSchema } from './group';
import { groupFormSchema, joinRequestFormSchema } from './groupForm';
import { imageUrlSchema } from './image';
import { inviteCodeSchema } from './inviteCode';
import { membershipSchema } from './membership';

const groupKeySchema = z.object({ groupId: idSchema }).strict();
const memberKeySchema = groupKeySchema.extend({ userId: idSchema });

/** The phone chooses `groupId`, so that a repeated request makes one group. */
export const createGroupCallable = {
  name: 'createGroup',
  input: groupFormSchema.merge(groupKeySchema).extend({ imageUrl: imageUrlSchema.nullable() }),
  output: z.object({ group: groupSchema, membership: membershipSchema }),
};

/** Without `imageUrl` the image stays as it is. `null` removes it. */
export const updateGroupCallable = {
  name: 'updateGroup',
  input: groupFormSchema.merge(groupKeySchema).extend({ imageUrl: imageUrlSchema.nullish() }),
  output: groupSchema,
};

export const deleteGroupCallable = { name: 'deleteGroup', input: groupKeySchema, output: emptySchema };

/** The document `groups/{groupId}/leaderData/invite`. */
export const groupInviteSchema = z.object({ code: inviteCodeSchema });

export const regenerateInviteCodeCallable = {
  name: 'regenerateInviteCode',
  input: groupKeySchema,
  output: groupInviteSchema,
};

const invitePreviewSchema = z.object({
  group: groupSchema.omit({ createdBy: true, createdAt: true }),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const previewInviteCallable = {
  name: 'previewInvite',
  input: z.object({ code: inviteCodeSchema }).strict(),
  output: invitePreviewSchema,
};

export const requestToJoinCallable = {
  name: 'requestToJoin',
  input: joinRequestFormSchema.extend({ code: inviteCodeSchema }).strict(),
  output: membershipSchema,
};

export const decideJoinRequestCallable = {
  name: 'decideJoinRequest',
  input: memberKeySchema.extend({ status: z.enum(['active', 'rejected']) }),
  output: emptySchema,
};

export const setMemberRoleCallable = {
  name: 'setMemberRole',
  input: memberKeySchema.extend({ role: membershipSchema.shape.role }),
  output: emptySchema,
};

export const removeMemberCallable = { name: 'removeMember', input: memberKeySchema, output: emptySchema };

/** Also withdraws a pending request, and dismisses a rejected one. */
export const leaveGroupCallable = { name: 'leaveGroup', input: groupKeySchema, output: emptySchema };
