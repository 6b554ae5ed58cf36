import { withdrawAssignmentCallable } from '@ambo/core/study/callables';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';
import { getAssignmentReference } from './assignmentDocuments';

export const withdrawAssignment = defineCallable(withdrawAssignmentCallable, (context, input) =>
  context.db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, input.groupId);
    transaction.delete(getAssignmentReference(context.db, input));
    return {};
  }),
);
