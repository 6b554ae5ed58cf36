import { AppError } from '@ambo/core/common/errors';
import { setMemberRoleCallable } from '@ambo/core/groups/callables';
import { defineCallable } from '../runtime/definitions';
import { requireAnotherLeader } from './endMembership';
import { getMembershipReference, readMembership } from './groupDocuments';
import { requireLeader } from './requireMembership';

export const setMemberRole = defineCallable(setMemberRoleCallable, (context, { role, ...key }) => {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, key.groupId);
    const membership = await readMembership(transaction, db, key);
    if (membership?.status !== 'active')
      throw new AppError('not-found', `userId is not an active member of group ${key.groupId}`);
    if (role === 'member') await requireAnotherLeader(transaction, db, membership);
    transaction.update(getMembershipReference(db, key), { role });
    return {};
  });
});
