import { AppError } from '@ambo/core/common/errors';
import { reportMemberCallable } from '@ambo/core/reports/callables';
import { requireMember } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';
import { storeReport } from './storeReport';

export const reportMember = defineCallable(reportMemberCallable, async (context, input) => {
  const { groupId, userId, reason, note } = input;
  const displayName = await context.db.runTransaction<string>(async (transaction) => {
    const { role } = await requireMember(transaction, context, groupId);
    const membership = await transaction.get(context.db.doc(`groups/${groupId}/memberships/${userId}`));
    // Only leaders may learn who has asked to join.
    const isVisible = role === 'leader' ? membership.exists : membership.get('hasJoined');
    if (!isVisible) throw new AppError('not-found', `userId is not a member of group ${groupId}`);
    return membership.get('displayName');
  });

  await storeReport(context, {
    kind: 'member',
    subjectId: userId,
    text: displayName,
    reason,
    note,
    groupId,
    reportedUserId: userId,
  });
  return {};
});
