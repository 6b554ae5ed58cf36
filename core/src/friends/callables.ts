import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';
import { idSchema } from '../common/schemas';
import { inviteCodeSchema } from '../groups/inviteCode';
import { friendListSchema, friendSchema } from './friend';

const codeInputSchema = z.object({ code: inviteCodeSchema }).strict();

export const getFriendListCallable = { name: 'getFriendList', input: emptySchema, output: friendListSchema };

export const replaceFriendCodeCallable = {
  name: 'replaceFriendCode',
  input: emptySchema,
  output: friendListSchema.pick({ code: true }),
};

const friendPreviewSchema = friendSchema.omit({ streakCount: true }).extend({ isFriend: z.boolean() });
export type FriendPreview = z.infer<typeof friendPreviewSchema>;

export const previewFriendCallable = {
  name: 'previewFriend',
  input: codeInputSchema,
  output: friendPreviewSchema,
};

export const addFriendCallable = { name: 'addFriend', input: codeInputSchema, output: friendSchema };

export const removeFriendCallable = {
  name: 'removeFriend',
  input: z.object({ friendId: idSchema }).strict(),
  output: emptySchema,
};
