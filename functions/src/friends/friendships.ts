import { type User, userSchema } from '@ambo/core/account/user';
import { type Friend, MAX_FRIEND_COUNT } from '@ambo/core/friends/friend';
import { getCurrentStreak } from '@ambo/core/learn/streak';
import type { DocumentReference, DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import { getLocalDay } from '../runtime/localDay';

/** The same document for either order of `userIds`. */
export function getFriendshipReference(db: Firestore, userIds: [string, string]): DocumentReference {
  return db.doc(`friendships/${[...userIds].sort().join('_')}`);
}

export function createFriendshipData(userIds: [string, string], now: Date): object {
  const [userA, userB] = [...userIds].sort();
  return { userA, userB, userIds, createdAt: now };
}

export function queryFriendships(db: Firestore, uid: string): Query {
  return db.collection('friendships').where('userIds', 'array-contains', uid).limit(MAX_FRIEND_COUNT);
}

/** The user of `snapshot`, or `null` if that account is missing, deleted, suspended or blocks `viewerId`. */
export function parseVisibleUser(snapshot: DocumentSnapshot, viewerId: string): User | null {
  if (!snapshot.exists) return null;
  const user = userSchema.parse(snapshot.data());
  const isHidden = user.deletionRequestedAt || user.suspendedAt || user.blockedUserIds.includes(viewerId);
  return isHidden ? null : user;
}

/** The streak lapses by the friend's own calendar, not the viewer's. */
export function describeFriend(user: User, now: Date): Friend {
  const today = getLocalDay(now.getTime(), user.timeZone ?? 'UTC');
  return { userId: user.authId, displayName: user.displayName, streakCount: getCurrentStreak(user, today) };
}
