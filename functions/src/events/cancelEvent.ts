import { AppError } from '@ambo/core/common/errors';
import { cancelEventCallable } from '@ambo/core/events/callables';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';
import { getEventReference } from './eventDocuments';

export const cancelEvent = defineCallable(cancelEventCallable, async (context, { groupId, eventId }) => {
  const { db, uid, now } = context;
  await db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, groupId);
    const stored = await transaction.get(getEventReference(db, groupId, eventId));
    if (!stored.exists) throw new AppError('not-found', `Event ${eventId} does not exist`);
    if (stored.get('isCancelled')) return;
    transaction.update(stored.ref, { isCancelled: true, reminderDueAt: null, authorId: uid, updatedAt: now });
  });
  return {};
});
