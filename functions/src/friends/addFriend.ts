import { AppError } from '@ambo/core/common/errors';
import { addFriendCallable } from '@ambo/core/friends/callables';
import { MAX_FRIEND_COUNT } from '@ambo/core/friends/friend';
import { defineCallable } from '../runtime/definitions';
import { requireCodeOwner } from './friendCodes';
import {
  createFriendshipData,
  describeFriend,
  getFriendshipReference,
  queryFriendships,
} from './friendships';

/** Sharing a code is its owner's consent, so the friendship starts at once. A repeat changes nothing. */
export const addFriend = defineCallable(addFriendCallable, async (context, { code }) => {
  const { db, uid, now } = context;
  const owner = await requireCodeOwner(context, code);
  const userIds: [string, string] = [uid, owner.authId];
  const friendshipReference = getFriendshipReference(db, userIds);

  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(friendshipReference)).exists) return;
    const aggregates = await Promise.all(
      userIds.map((userId) => transaction.get(queryFriendships(db, userId).count())),
    );
    if (aggregates.some((aggregate) => aggregate.data().count >= MAX_FRIEND_COUNT)) {
      throw new AppError('friend-limit-reached', `A user may have at most ${MAX_FRIEND_COUNT} friends`);
    }
    transaction.create(friendshipReference, createFriendshipData(userIds, now));
  });
  return describeFriend(owner, now);
});
