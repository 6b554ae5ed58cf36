import { previewFriendCallable } from '@ambo/core/friends/callables';
import { defineCallable } from '../runtime/definitions';
import { requireCodeOwner } from './friendCodes';
import { getFriendshipReference } from './friendships';

export const previewFriend = defineCallable(previewFriendCallable, async (context, { code }) => {
  const { authId: userId, displayName } = await requireCodeOwner(context, code);
  const friendship = await getFriendshipReference(context.db, [context.uid, userId]).get();
  return { userId, displayName, isFriend: friendship.exists };
});
