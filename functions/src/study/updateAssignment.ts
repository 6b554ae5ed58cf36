import { AppError } from '@ambo/core/common/errors';
import { updateAssignmentCallable } from '@ambo/core/study/callables';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';
import { getAssignmentReference, parseAssignment } from './assignmentDocuments';
import { checkAssignmentForm } from './checkAssignmentForm';

/** A new due date gives the group another chance at a summary, but never a second summary. */
export const updateAssignment = defineCallable(updateAssignmentCallable, (context, input) => {
  const { db, uid, now } = context;
  const { groupId, assignmentId, dueAt, note } = input;

  return db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, groupId);
    const snapshot = await transaction.get(getAssignmentReference(db, input));
    if (!snapshot.exists) throw new AppError('not-found', `Assignment ${assignmentId} does not exist`);
    const stored = parseAssignment(snapshot);
    checkAssignmentForm(input, now, stored.dueAt);

    const isReopened = dueAt !== stored.dueAt && stored.summaryStatus !== 'ready';
    transaction.update(snapshot.ref, {
      note,
      dueAt: new Date(dueAt),
      authorId: note === stored.note ? stored.authorId : uid,
      summaryStatus: isReopened ? 'pending' : stored.summaryStatus,
    });
    return {};
  });
});
