import {
  addFriendCallable,
  getFriendListCallable,
  removeFriendCallable,
  replaceFriendCodeCallable,
} from '@ambo/core/friends/callables';
import { type Friend, type FriendList, friendListSchema } from '@ambo/core/friends/friend';
import { callFunction } from '../firebase/callFunction';
import type { Session } from '../session/session';
import type { CacheCollection } from '../storage/cache';

const FRIEND_LIST_ID = 'current';

export const friendLists: CacheCollection<FriendList> = {
  path: 'friendList',
  schema: friendListSchema,
  getId: () => FRIEND_LIST_ID,
};

export function readFriendList({ cache }: Session): Promise<FriendList | null> {
  return cache.get(friendLists, FRIEND_LIST_ID);
}

/** An aborted download is not stored: it may predate a change, or a sign-out. */
export async function downloadFriendList(session: Session, signal: AbortSignal): Promise<FriendList> {
  const friendList = await callFunction(session.functions, getFriendListCallable, {});
  if (!signal.aborted) await session.cache.put(friendLists, friendList);
  return friendList;
}

function replaceCachedFriend({ cache }: Session, friendId: string, replacements: Friend[]): Promise<void> {
  return cache.update(friendLists, FRIEND_LIST_ID, ({ code, friends }) => ({
    code,
    friends: [...friends.filter(({ userId }) => userId !== friendId), ...replacements],
  }));
}

export async function addFriend(session: Session, code: string): Promise<void> {
  const friend = await callFunction(session.functions, addFriendCallable, { code });
  await replaceCachedFriend(session, friend.userId, [friend]);
}

export async function removeFriend(session: Session, friendId: string): Promise<void> {
  await callFunction(session.functions, removeFriendCallable, { friendId });
  await replaceCachedFriend(session, friendId, []);
}

export async function replaceFriendCode(session: Session): Promise<void> {
  const { code } = await callFunction(session.functions, replaceFriendCodeCallable, {});
  await session.cache.update(friendLists, FRIEND_LIST_ID, (friendList) => ({ ...friendList, code }));
}
