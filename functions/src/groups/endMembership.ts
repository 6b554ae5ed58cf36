import { AppError } from '@ambo/core/common/errors';
import type { Membership } from '@ambo/core/groups/membership';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../runtime/definitions';
import { getMembershipReference, getRequestNoteReference, queryLeaders } from './groupDocuments';

export async function isSoleLeader(
  transaction: Transaction,
  db: Firestore,
  membership: Membership,
): Promise<boolean> {
  if (membership.status !== 'active' || membership.role !== 'leader') return false;
  const leaders = await transaction.get(queryLeaders(db, membership.groupId, 2));
  return leaders.size < 2;
}

/** Throws `last-leader` if the group would have no leader without `membership`. */
export async function requireAnotherLeader(
  transaction: Transaction,
  db: Firestore,
  membership: Membership,
): Promise<void> {
  if (await isSoleLeader(transaction, db, membership)) {
    throw new AppError('last-leader', `Group ${membership.groupId} has no other leader`);
  }
}

/**
 * Ends a `membership` of any status that `transaction` has read, or throws `last-leader`. Returns
 * the writes, because a transaction must finish its reads first. A former member's document stays,
 * to name their messages, unless `shouldErase` is set.
 */
export async function prepareMembershipEnd(
  transaction: Transaction,
  { db, now }: Context,
  membership: Membership,
  { shouldErase = false } = {},
): Promise<() => void> {
  const groupSnapshot = await transaction.get(db.doc(`groups/${membership.groupId}`));
  if (groupSnapshot.exists) await requireAnotherLeader(transaction, db, membership);

  return () => {
    const reference = getMembershipReference(db, membership);
    if (shouldErase || !membership.hasJoined) transaction.delete(reference);
    else transaction.update(reference, { status: 'removed', role: 'member', decidedAt: now });
    transaction.delete(getRequestNoteReference(db, membership));
    if (groupSnapshot.exists && membership.status === 'active') {
      transaction.update(groupSnapshot.ref, { memberCount: FieldValue.increment(-1) });
    }
  };
}
