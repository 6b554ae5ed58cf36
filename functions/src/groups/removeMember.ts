import { removeMemberCallable } from '@ambo/core/groups/callables';
import { defineCallable } from '../runtime/definitions';
import { prepareMembershipEnd } from './endMembership';
import { readMembership } from './groupDocuments';
import { requireLeader } from './requireMembership';

export const removeMember = defineCallable(removeMemberCallable, (context, key) =>
  context.db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, key.groupId);
    const membership = await readMembership(transaction, context.db, key);
    if (membership?.status !== 'active') return {};
    const endMembership = await prepareMembershipEnd(transaction, context, membership);
    endMembership();
    return {};
  }),
);
