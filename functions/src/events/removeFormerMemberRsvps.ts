import type { Membership } from '@ambo/core/groups/membership';
import { PAGE_SIZE } from '../runtime/scanQuery';
import type { Context } from '../runtime/definitions';

/** Deletes a user's answers in one group, unless they have rejoined. Each deletion starts a recount. */
export async function removeFormerMemberRsvps(
  { db }: Context,
  { groupId, userId }: Membership,
): Promise<void> {
  const rsvps = db.collectionGroup('rsvps').where('groupId', '==', groupId).where('userId', '==', userId);
  let deletedCount;
  do {
    deletedCount = await db.runTransaction(async (transaction) => {
      const membership = await transaction.get(db.doc(`groups/${groupId}/memberships/${userId}`));
      if (membership.get('status') === 'active') return 0;
      const { docs } = await transaction.get(rsvps.limit(PAGE_SIZE).select());
      for (const { ref } of docs) transaction.delete(ref);
      return docs.length;
    });
  } while (deletedCount === PAGE_SIZE);
}
