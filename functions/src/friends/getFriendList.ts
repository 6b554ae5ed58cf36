import { getFriendListCallable } from '@ambo/core/friends/callables';
import { requireUser } from '../account/requireUser';
import { defineCallable } from '../runtime/definitions';
import { createOwnCode, findOwnCode } from './friendCodes';
import { describeFriend, parseVisibleUser, queryFriendships } from './friendships';

/** Also creates the caller's code on first use, so that the phone can show it offline afterwards. */
export const getFriendList = defineCallable(getFriendListCallable, async (context) => {
  const { db, uid, now } = context;
  const { blockedUserIds } = requireUser(await db.doc(`users/${uid}`).get());
  const [code, friendships] = await Promise.all([
    db.runTransaction(
      async (transaction) => (await findOwnCode(transaction, context)) ?? createOwnCode(transaction, context),
    ),
    queryFriendships(db, uid).get(),
  ]);

  const friendReferences = friendships.docs
    .flatMap((friendship): string[] => friendship.get('userIds'))
    .filter((userId) => userId !== uid && !blockedUserIds.includes(userId))
    .map((userId) => db.doc(`users/${userId}`));
  const snapshots = friendReferences.length > 0 ? await db.getAll(...friendReferences) : [];
  const users = snapshots.flatMap((snapshot) => parseVisibleUser(snapshot, uid) ?? []);
  return { code, friends: users.map((user) => describeFriend(user, now)) };
});
