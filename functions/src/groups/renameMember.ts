import { getMemberNameFields } from '@ambo/core/groups/memberSearch';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

/** Far above `MAX_GROUP_COUNT`, because former memberships carry the name too. */
const MAX_RENAMED_COUNT = 2000;

/** Reads and then updates every membership of `userId`. Call it after the transaction's other reads, before its writes. */
export async function renameMember(
  transaction: Transaction,
  db: Firestore,
  userId: string,
  displayName: string,
): Promise<void> {
  const memberships = await transaction.get(
    db.collectionGroup('memberships').where('userId', '==', userId).limit(MAX_RENAMED_COUNT),
  );
  const nameFields = getMemberNameFields(displayName);
  for (const { ref } of memberships.docs) transaction.update(ref, { ...nameFields });
}
