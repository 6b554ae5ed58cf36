import { leaveGroupCallable } from '@ambo/core/groups/callables';
import { requireUser } from '../account/requireUser';
import { defineCallable } from '../runtime/definitions';
import { prepareMembershipEnd } from './endMembership';
import { readMembership } from './groupDocuments';

export const leaveGroup = defineCallable(leaveGroupCallable, (context, { groupId }) => {
  const { db, uid } = context;
  return db.runTransaction(async (transaction) => {
    requireUser(await transaction.get(db.doc(`users/${uid}`)));
    const membership = await readMembership(transaction, db, { groupId, userId: uid });
    if (!membership || membership.status === 'removed') return {};
    const endMembership = await prepareMembershipEnd(transaction, context, membership);
    endMembership();
    return {};
  });
});
