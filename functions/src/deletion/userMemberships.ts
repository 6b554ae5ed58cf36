import type { Group } from '@ambo/core/groups/group';
import { type Membership, membershipSchema } from '@ambo/core/groups/membership';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { isSoleLeader } from '../groups/endMembership';
import { requireGroup } from '../groups/groupDocuments';

const MAX_MEMBERSHIP_COUNT = 1000;

/** The active and pending memberships of `uid` come first, so the limit can cut off only ended ones. */
export async function readUserMemberships(
  transaction: Transaction,
  db: Firestore,
  uid: string,
): Promise<Membership[]> {
  const { docs } = await transaction.get(
    db
      .collectionGroup('memberships')
      .where('userId', '==', uid)
      .orderBy('status')
      .limit(MAX_MEMBERSHIP_COUNT),
  );
  return docs.map((document) => membershipSchema.parse(document.data()));
}

/** The groups in which `uid` is the only leader. */
export function findSolelyLedGroups(db: Firestore, uid: string): Promise<Group[]> {
  return db.runTransaction(
    async (transaction) => {
      const groups: Group[] = [];
      for (const membership of await readUserMemberships(transaction, db, uid)) {
        if (await isSoleLeader(transaction, db, membership)) {
          groups.push(await requireGroup(transaction, db, membership.groupId));
        }
      }
      return groups;
    },
    { readOnly: true },
  );
}
