import { AppError } from '@ambo/core/common/errors';
import { MAX_GROUP_COUNT } from '@ambo/core/groups/membership';
import type { Transaction } from 'firebase-admin/firestore';
import type { UserContext } from '../runtime/definitions';

/** Throws `group-limit-reached` if the caller cannot be active or pending in one more group. */
export async function requireGroupCapacity(
  transaction: Transaction,
  { db, uid }: UserContext,
): Promise<void> {
  const memberships = db
    .collectionGroup('memberships')
    .where('userId', '==', uid)
    .where('status', 'in', ['active', 'pending'])
    .limit(MAX_GROUP_COUNT);
  const { count } = (await transaction.get(memberships.count())).data();
  if (count >= MAX_GROUP_COUNT)
    throw new AppError('group-limit-reached', `The caller is in ${MAX_GROUP_COUNT} groups`);
}
