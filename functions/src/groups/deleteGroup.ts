import { deleteGroupCallable } from '@ambo/core/groups/callables';
import { defineCallable } from '../runtime/definitions';
import { prepareGroupDeletion } from './groupDeletion';
import { requireLeader } from './requireMembership';

export const deleteGroup = defineCallable(deleteGroupCallable, (context, { groupId }) =>
  context.db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, groupId);
    const writeDeletion = await prepareGroupDeletion(transaction, context, groupId);
    writeDeletion();
    return {};
  }),
);
