import { AppError } from '@ambo/core/common/errors';
import { type Group, groupSchema } from '@ambo/core/groups/group';
import { getMemberNameFields } from '@ambo/core/groups/memberSearch';
import { type Membership, membershipSchema } from '@ambo/core/groups/membership';
import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

type MembershipKey = Pick<Membership, 'groupId' | 'userId'>;

export function getMembershipReference(db: Firestore, { groupId, userId }: MembershipKey): DocumentReference {
  return db.doc(`groups/${groupId}/memberships/${userId}`);
}

export function getRequestNoteReference(
  db: Firestore,
  { groupId, userId }: MembershipKey,
): DocumentReference {
  return db.doc(`groups/${groupId}/requestNotes/${userId}`);
}

export function queryLeaders(db: Firestore, groupId: string, maxCount: number): Query {
  return db
    .collection(`groups/${groupId}/memberships`)
    .where('status', '==', 'active')
    .where('role', '==', 'leader')
    .limit(maxCount);
}

export async function requireGroup(transaction: Transaction, db: Firestore, groupId: string): Promise<Group> {
  const snapshot = await transaction.get(db.doc(`groups/${groupId}`));
  if (!snapshot.exists) throw new AppError('not-found', `Group ${groupId} does not exist`);
  return groupSchema.parse({ id: groupId, ...snapshot.data() });
}

export async function readMembership(
  transaction: Transaction,
  db: Firestore,
  key: MembershipKey,
): Promise<Membership | null> {
  const snapshot = await transaction.get(getMembershipReference(db, key));
  return snapshot.exists ? membershipSchema.parse(snapshot.data()) : null;
}

/** The stored form of `membership`, with timestamps and the fields that sort and search it. */
export function serializeMembership(membership: Membership): Record<string, unknown> {
  const { displayName, requestedAt, decidedAt } = membership;
  return {
    ...membership,
    ...getMemberNameFields(displayName),
    requestedAt: new Date(requestedAt),
    decidedAt: decidedAt === null ? null : new Date(decidedAt),
  };
}
