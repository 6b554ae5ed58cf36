import { AppError } from '@ambo/core/common/errors';
import { reportMessageCallable } from '@ambo/core/reports/callables';
import { requireMember } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';
import { storeReport } from './storeReport';

export const reportMessage = defineCallable(reportMessageCallable, async (context, input) => {
  const { groupId, messageId, reason, note } = input;
  const message = await context.db.runTransaction(async (transaction) => {
    await requireMember(transaction, context, groupId);
    return transaction.get(context.db.doc(`groups/${groupId}/messages/${messageId}`));
  });
  // A message that its sender deleted meanwhile is still reported, with empty text.
  const senderId: string | undefined = message.get('senderId');
  if (!senderId) throw new AppError('not-found', `Message ${messageId} is missing or has no senderId`);

  await storeReport(context, {
    kind: 'message',
    subjectId: messageId,
    text: message.get('text'),
    reason,
    note,
    groupId,
    reportedUserId: senderId,
  });
  return {};
});
