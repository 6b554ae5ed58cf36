import { updateGroupCallable } from '@ambo/core/groups/callables';
import type { Firestore } from 'firebase-admin/firestore';
import { prepareImageChange } from '../media/imageDocuments';
import { defineCallable } from '../runtime/definitions';
import { checkRateLimit } from '../runtime/rateLimit';
import { requireGroup } from './groupDocuments';
import { requireLeader } from './requireMembership';

const UPDATE_LIMIT = { action: 'updateGroup', maxPerDay: 50 };
const RENAME_BATCH_SIZE = 400;

/** Each batch reads the current name, so concurrent and repeated renames end on the same one. */
async function copyGroupName(db: Firestore, groupId: string): Promise<void> {
  const updatedCount = await db.runTransaction(async (transaction) => {
    const { name } = await requireGroup(transaction, db, groupId);
    const staleMemberships = db.collection(`groups/${groupId}/memberships`).where('groupName', '!=', name);
    const { docs } = await transaction.get(staleMemberships.select().limit(RENAME_BATCH_SIZE));
    for (const { ref } of docs) transaction.update(ref, { groupName: name });
    return docs.length;
  });
  if (updatedCount === RENAME_BATCH_SIZE) await copyGroupName(db, groupId);
}

export const updateGroup = defineCallable(
  updateGroupCallable,
  async (context, { groupId, imageUrl, ...details }) => {
    const { db } = context;
    const updatedGroup = await db.runTransaction(async (transaction) => {
      await requireLeader(transaction, context, groupId);
      const group = await requireGroup(transaction, db, groupId);
      const nextUrl = imageUrl === undefined ? group.imageUrl : imageUrl;
      const countUse = await checkRateLimit(transaction, context, UPDATE_LIMIT);
      const changeImage = await prepareImageChange(transaction, context, {
        groupId,
        previousUrl: group.imageUrl,
        nextUrl,
      });

      countUse();
      changeImage();
      transaction.update(db.doc(`groups/${groupId}`), { ...details, imageUrl: nextUrl });
      return { ...group, ...details, imageUrl: nextUrl };
    });
    await copyGroupName(db, groupId);
    return updatedGroup;
  },
);
