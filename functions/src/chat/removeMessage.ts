import { removeMessageCallable } from '@ambo/core/chat/callables';
import { getDeletionFields } from '@ambo/core/chat/message';
import { AppError } from '@ambo/core/common/errors';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';

export const removeMessage = defineCallable(removeMessageCallable, (context, { groupId, messageId }) =>
  context.db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, groupId);
    const message = await transaction.get(context.db.doc(`groups/${groupId}/messages/${messageId}`));
    if (!message.exists) throw new AppError('not-found', `Message ${messageId} does not exist`);
    if (message.get('status') === 'sent') transaction.update(message.ref, getDeletionFields('leader'));
    return {};
  }),
);
