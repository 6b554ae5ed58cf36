import { removeFriendCallable } from '@ambo/core/friends/callables';
import { requireUser } from '../account/requireUser';
import { defineCallable } from '../runtime/definitions';
import { getFriendshipReference } from './friendships';

/** Ends the friendship for both users. */
export const removeFriend = defineCallable(removeFriendCallable, async ({ db, uid }, { friendId }) => {
  requireUser(await db.doc(`users/${uid}`).get());
  await getFriendshipReference(db, [uid, friendId]).delete();
  return {};
});
