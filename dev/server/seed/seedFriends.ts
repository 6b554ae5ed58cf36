import { createFriendshipData, getFriendshipReference } from '../../../functions/src/friends/friendships';
import type { Context } from '../../../functions/src/runtime/definitions';

const FRIENDSHIPS: [string, string][] = [
  ['learner', 'plus'],
  ['learner', 'leader'],
  ['learner', 'agnes'],
  ['plus', 'leader'],
  ['plus', 'leo'],
  ['plus', 'clare'],
  ['plus', 'joseph'],
];

/** Kateri is nobody's friend yet, so any test login can add her. */
export const SAMPLE_FRIEND_CODE = 'KATER234';

export async function seedFriends({ db, now }: Context): Promise<void> {
  const batch = db.batch();
  for (const userIds of FRIENDSHIPS)
    batch.set(getFriendshipReference(db, userIds), createFriendshipData(userIds, now));
  batch.set(db.doc(`friendCodes/${SAMPLE_FRIEND_CODE}`), { userId: 'kateri', createdAt: now });
  await batch.commit();
}
