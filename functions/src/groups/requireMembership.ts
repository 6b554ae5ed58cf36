import { AppError } from '@ambo/core/common/errors';
import { type Membership, membershipSchema } from '@ambo/core/groups/membership';
import type { Transaction } from 'firebase-admin/firestore';
import { requireUser } from '../account/requireUser';
import type { UserContext } from '../runtime/definitions';

/** Reads the caller's account and active membership inside `transaction`, or throws. */
export async function requireMember(
  transaction: Transaction,
  { db, uid }: UserContext,
  groupId: string,
): Promise<Membership> {
  const [userSnapshot, membershipSnapshot] = await transaction.getAll(
    db.doc(`users/${uid}`),
    db.doc(`groups/${groupId}/memberships/${uid}`),
  );
  requireUser(userSnapshot);
  if (membershipSnapshot?.get('status') !== 'active') {
    throw new AppError('not-a-member', `The caller is not an active member of group ${groupId}`);
  }
  return membershipSchema.parse(membershipSnapshot.data());
}

export async function requireLeader(
  transaction: Transaction,
  context: UserContext,
  groupId: string,
): Promise<Membership> {
  const membership = await requireMember(transaction, context, groupId);
  if (membership.role !== 'leader')
    throw new AppError('not-a-leader', `The caller does not lead group ${groupId}`);
  return membership;
}
